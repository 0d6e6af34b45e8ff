import './motion.css';
import type { ReactElement, ReactNode } from 'react';

/** A browser animates with CSS, which keeps Reanimated out of its bundle. */
export function Rise({ children }: { children: ReactNode }): ReactElement {
  return <div className="rise">{children}</div>;
}
