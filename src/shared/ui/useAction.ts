import { useRef, useState } from 'react';
import { explainFailure } from '@/shared/storage/storageError';

/** Work that is done sooner needs no spinner, which would only flash and delay it. */
const SPINNER_AFTER_MS = 150;

export interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run(...args: Args): Promise<void>;
  busy: boolean;
  /** Why the last run failed, as a sentence. */
  failure: string | null;
  clearFailure(): void;
}

export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown> | void,
  explain: (error: unknown) => string = explainFailure,
): Action<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    const spinner = setTimeout(() => setBusy(true), SPINNER_AFTER_MS);
    setFailure(null);
    try {
      await work(...args);
    } catch (error) {
      setFailure(explain(error));
    } finally {
      clearTimeout(spinner);
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, failure, clearFailure: () => setFailure(null) };
}
