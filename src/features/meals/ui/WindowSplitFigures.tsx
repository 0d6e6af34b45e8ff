import type { ReactElement } from 'react';
import { Count, Counts } from '@/shared/ui/Figure';
import type { WindowSplit } from '../domain/tally';

export function WindowSplitFigures({ split }: { split: WindowSplit }): ReactElement {
  return (
    <Counts>
      <Count label="From hunger" value={split.hunger} />
      <Count label="To close the window" value={split.closing} />
      <Count label="Other reasons" value={split.other} />
    </Counts>
  );
}
