import type { ReactElement, ReactNode } from 'react';
import { loadReanimated } from './loadReanimated';

export function Rise({ children }: { children: ReactNode }): ReactElement {
  const { RisingView } = loadReanimated();
  return <RisingView>{children}</RisingView>;
}
