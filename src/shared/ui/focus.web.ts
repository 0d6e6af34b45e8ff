import type { View } from 'react-native';

export function moveFocus(target: View | null): void {
  (target as HTMLElement | null)?.focus({ preventScroll: true });
}

/** Live regions do this in a browser. */
export function announce(_message: string): void {}

export const outOfTabOrder = (skipped: boolean): { tabIndex?: 0 | -1 } => ({
  tabIndex: skipped ? -1 : 0,
});

const inReach = (element: Element): boolean =>
  !element.closest('[aria-hidden=true]') && element.getClientRects().length > 0;

/** When the focused control has left with its screen, the new screen's title takes over. */
export function focusScreenIfLost(): void {
  requestAnimationFrame(() => {
    const focused = document.activeElement;
    if (focused && focused !== document.body && inReach(focused)) return;
    const title = [...document.querySelectorAll('h1')].find(inReach);
    if (!title) return;
    title.tabIndex = -1;
    title.style.outline = 'none';
    title.focus({ preventScroll: true });
  });
}

/** Returns the way back to whatever has the focus now. */
export function rememberFocus(): () => void {
  const opener = document.activeElement as HTMLElement | null;
  return () => opener?.focus({ preventScroll: true });
}
