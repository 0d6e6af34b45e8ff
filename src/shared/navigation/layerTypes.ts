import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

type Presentation = Pick<NativeStackNavigationOptions, 'presentation'>;

/** How screens lie over one another. */
export interface Layers {
  screen: Presentation;
  form: Presentation;
  layout(props: { children: ReactElement }): ReactElement;
  /** Shows what lies beneath this screen at once, and then has `close` remove the screen. */
  useLift(): (close: () => void) => void;
}
