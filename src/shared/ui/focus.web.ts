import type { View } from 'react-native';

export function moveFocus(target: View | null): void {
  (target as HTMLElement | null)?.focus({ preventScroll: true });
}

/** Live regions do this in a browser. */
export function announce(_message: string): void {}

export const outOfTabOrder = (skipped: boolean): { tabIndex?: 0 | -1 } => ({
  tabIndex: skipped ? -1 : 0,
});
