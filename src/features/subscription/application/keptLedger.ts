import type { Diary } from '@/shared/diary/diary';
import { defineCell } from '@/shared/storage/cell';
import { EMPTY_LEDGER, ledgerSchema, mergeLedgers, type Ledger } from '../domain/ledger';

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

  function takeStored(): boolean {
    const stored = cell.peek();
    if (!stored || stored === seen) return false;
    seen = stored;
    ledger = mergeLedgers(stored, ledger);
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
        .update((stored) => (seen = ledger = mergeLedgers(ledger, stored)))
        // The next reading of the clock writes it again.
        .catch(() => undefined);
      writing -= 1;
    },
    watch: (listener) =>
      diary.store.open.subscribe(() => {
        if (writing === 0 && takeStored()) listener();
      }),
  };
}
