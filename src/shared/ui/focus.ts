import { AccessibilityInfo, Platform, type View } from 'react-native';

/** Moves the screen reader, or the keyboard in a browser, to a control. */
export function moveFocus(target: View | null): void {
  if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}

/** Speaks text that appears away from the focus. Android does so by itself for a live region. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** On a phone every option stays focusable: arrow keys do not step through a group there. */
export const outOfTabOrder = (_skipped: boolean): { tabIndex?: 0 | -1 } => ({});
