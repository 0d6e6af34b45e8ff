import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';

const LONGEST_PAUSE_MS = 250;

interface BackgroundWork {
  /** Starts after a random pause, so that the next request cannot time the work either. */
  later(work: () => Promise<void>): void;
  settled(): Promise<void>;
}

export function createBackgroundWork(onFailure: (error: unknown) => void): BackgroundWork {
  const running = new Set<Promise<void>>();
  return {
    later(work) {
      const job = pause(randomInt(LONGEST_PAUSE_MS))
        .then(work)
        .catch(onFailure)
        .finally(() => running.delete(job));
      running.add(job);
    },
    async settled() {
      await Promise.all(running);
    },
  };
}
