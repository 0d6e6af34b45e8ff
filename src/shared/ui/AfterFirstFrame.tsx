import { startTransition, useEffect, useState, type ReactNode } from 'react';

/** Holds back what lies further down, so that a screen appears without waiting for it. */
export function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return due ? children : null;
}
