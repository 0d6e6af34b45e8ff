import type { Diary } from '@/shared/diary/diary';
import { defineCell } from '@/shared/storage/cell';
import {
  adoptLedger,
  EMPTY_LEDGER,
  ledgerSchema,
  mergeLedgers,
  type Ledger,
} from '../domain/ledger';

export const ledgerCell = defineCell({
  name: 'access',
  holds: 'trial and subscription status',
  schema: ledgerSchema,
  initial: EMPTY_LEDGER,
});

export interface KeptLedger {
  current(): Ledger;
  /** Resolves to false if the stored ledger could not be read. */
  load(): Promise<boolean>;
  /** Takes effect at once, and resolves when the write has been tried. */
  set(ledger: Ledger): Promise<void>;
  /** Reports a ledger that another browser tab stored. */
  watch(listener: () => void): () => void;
}

/** Memory leads and the store follows, so that a full device never locks out someone who paid. */
export function keepLedger(diary: Diary): KeptLedger {
  const cell = ledgerCell(diary);
  let ledger = EMPTY_LEDGER;
  let seen: Ledger | undefined;

  function takeStored(stored = cell.peek()): boolean {
    if (!stored || stored === seen) return false;
    ledger = seen ? mergeLedgers(stored, ledger) : adoptLedger(stored, ledger);
    seen = stored;
    return true;
  }

  let writing = 0;
  return {
    current: () => ledger,
    async load() {
      await cell.load().catch(() => undefined);
      if (!seen) takeStored();
      return seen !== undefined;
    },
    async set(next) {
      ledger = next;
      writing += 1;
      await cell
        .update((stored) => {
          if (!seen) takeStored(stored);
          return (ledger = mergeLedgers(ledger, stored));
        })
        // After a failure, the next reading of the clock writes it again.
        .catch(() => undefined);
      seen = cell.peek() ?? seen;
      writing -= 1;
    },
    watch: (listener) =>
      diary.store.open.subscribe(() => {
        if (writing === 0 && takeStored()) listener();
      }),
  };
}
