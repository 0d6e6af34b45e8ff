import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Confirm } from './Dialog';

export interface LeaveGuard {
  /** Render this: it is the question, while there is one. */
  question: ReactElement | null;
  /** Leaves without asking, after a save. */
  leave(): void;
}

/** Asks before a changed form is closed, by its button, a swipe or the back key. */
export function useLeaveGuard(
  changed: boolean,
  what: string,
  onDiscard?: () => Promise<unknown>,
): LeaveGuard {
  const navigation = useNavigation();
  const leaving = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(changed, ({ data }) =>
    leaving.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    leave() {
      leaving.current = true;
      if (navigation.isFocused()) navigation.goBack();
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
