import type { ReactElement } from 'react';

/** The library measures itself and draws twice in a browser, where CSS needs neither. */
export function Gradient({ kind = 'header' }: { kind?: 'header' | 'mint' }): ReactElement {
  const backgroundImage = `linear-gradient(var(--color-${kind}), var(--color-${kind}-deep))`;
  return <div style={{ position: 'absolute', inset: 0, backgroundImage }} />;
}
