import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader, or the keyboard in a browser, to a control. */
export function moveFocus(target: View | null): void {
  if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}

/** Speaks text that appears away from the focus. Live regions are missing on iOS, and patchy on Android. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** On a phone every option stays focusable: arrow keys do not step through a group there. */
export const outOfTabOrder = (_skipped: boolean): { tabIndex?: 0 | -1 } => ({});

// A phone's screen reader moves to a new screen, and back from a dialog, by itself.
export function focusScreenIfLost(): void {}
export const rememberFocus = (): (() => void) => () => undefined;
