const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/** React Native Web gives roles no keys but Enter. This adds Space, and arrows within a group. */
function addKeys(): void {
  document.addEventListener('keydown', (event) => {
    if (event.altKey || event.ctrlKey || event.metaKey) return;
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

/** A browser swaps screens at once, so a double tap's second half would land on the next screen. */
function ignoreStrayDoubleTaps(): void {
  let first: Element | null = null;
  const guard = (event: MouseEvent): void => {
    const control = (event.target as Element).closest('[role]');
    if (event.detail <= 1) first = control;
    else if (control !== first) event.stopPropagation();
  };
  document.addEventListener('click', guard, { capture: true });
}

export function installInput(): void {
  addKeys();
  ignoreStrayDoubleTaps();
}
