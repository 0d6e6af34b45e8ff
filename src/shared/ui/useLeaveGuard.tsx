import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { layers } from '@/shared/navigation/layers';
import { Confirm } from './Dialog';

export interface LeaveGuard {
  /** Render this: it is the question, while there is one. */
  question: ReactElement | null;
  /** Leaves without asking, after a save. `onClosing` takes what the screen beneath need not wait for. */
  leave(onClosing?: () => void): void;
}

/** Asks before a changed form is closed, by its button, a swipe or the back key. */
export function useLeaveGuard(
  changed: boolean,
  what: string,
  onDiscard?: () => Promise<unknown>,
): LeaveGuard {
  const navigation = useNavigation();
  const lift = layers.useLift();
  const leaving = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(changed, ({ data }) =>
    leaving.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    leave(onClosing) {
      leaving.current = true;
      const close = (): void => {
        onClosing?.();
        if (navigation.isFocused()) navigation.goBack();
      };
      if (navigation.isFocused()) lift(close);
      else close();
    },
    question: held && (
      <Confirm
        title={`Discard ${what}?`}
        message="What you entered here has not been saved."
        confirm="Discard"
        cancel="Keep editing"
        onDismiss={() => setHeld(null)}
        onConfirm={async () => {
          await onDiscard?.();
          setHeld(null);
          navigation.dispatch(held);
        }}
      />
    ),
  };
}
