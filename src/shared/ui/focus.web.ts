import type { View } from 'react-native';

export function moveFocus(target: View | null): void {
  (target as HTMLElement | null)?.focus({ preventScroll: true });
}

/** Live regions do this in a browser. */
export function announce(_message: string): void {}

export const outOfTabOrder = (skipped: boolean): { tabIndex?: 0 | -1 } => ({
  tabIndex: skipped ? -1 : 0,
});

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/** React Native Web gives roles no keys but Enter. This adds Space, and arrows within a group. */
export function installKeyboardSupport(): void {
  document.addEventListener('keydown', (event) => {
    const control = event.target as HTMLElement;
    const role = control.getAttribute('role') ?? '';
    const group = control.closest('[role=radiogroup], [role=tablist]');
    const step = STEPS[event.key];
    if (event.key === ' ' && ['radio', 'checkbox', 'switch', 'tab'].includes(role)) {
      event.preventDefault();
      control.click();
    } else if (step && group) {
      event.preventDefault();
      const peers = [...group.querySelectorAll<HTMLElement>(`[role=${role}]`)];
      const next = peers.at((peers.indexOf(control) + step) % peers.length);
      next?.focus();
      next?.click();
    }
  });
}
