import type { DeviceStorage, Lock } from '@/shared/storage/keyValue';
import { createQueue } from '@/shared/storage/queue';
import { asyncKeyValue } from './asyncKeyValue';

const WRITE_LOCK = 'diary-write';
const REVISION = 'revision';
const REVISION_LOCK = 'diary-revision:';
const CATCH_UP_LIMIT_MS = 1000;

const seenRevision = (): number => Number(localStorage.getItem(REVISION));
let withdrawRevision: (() => void) | undefined;

/**
 * Each tab reads its own copy of localStorage, which can lag behind the lock. So a writer
 * numbers its turn, in localStorage and as the name of a lock that it keeps, and the next
 * writer waits until its copy has reached that number.
 */
async function catchUp({ held = [] }: LockManagerSnapshot): Promise<number> {
  const announced = held
    .filter(({ name }) => name?.startsWith(REVISION_LOCK))
    .map(({ name = '' }) => Number(name.slice(REVISION_LOCK.length)));
  const newest = Math.max(0, ...announced);
  if (seenRevision() < newest) {
    await new Promise<void>((resolve) => {
      // The limit covers site data that was cleared while a tab stayed open.
      const timer = setTimeout(finish, CATCH_UP_LIMIT_MS);
      const check = (): void => (seenRevision() >= newest ? finish() : undefined);
      function finish(): void {
        clearTimeout(timer);
        removeEventListener('storage', check);
        resolve();
      }
      addEventListener('storage', check);
    });
  }
  return Math.max(newest, seenRevision());
}

async function announce(revision: number): Promise<void> {
  try {
    // A fixed width lets it be rewritten in a full store.
    localStorage.setItem(REVISION, String(revision).padStart(12, '0'));
  } catch {
    return;
  }
  const withdrawPrevious = withdrawRevision;
  await new Promise<void>((granted) => {
    void navigator.locks.request(REVISION_LOCK + revision, { mode: 'shared' }, () => {
      granted();
      return new Promise<void>((withdraw) => (withdrawRevision = withdraw));
    });
  });
  withdrawPrevious?.();
}

/** Settles with the work itself, so that the caller does not wait for the hand-over. */
const acrossTabs: Lock = (work) =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(WRITE_LOCK, async () => {
        // With nobody waiting, the lock was already ours when that look was taken.
        const early = await look;
        const revision = await catchUp(
          early.pending?.length ? await navigator.locks.query() : early,
        );
        await work().then(resolve, reject);
        await announce(revision + 1);
      })
      .catch(reject);
    // Asked straight behind the request, which spares a second trip to the browser.
    const look = navigator.locks.query();
  });

export const deviceStorage: DeviceStorage = {
  keyValue: asyncKeyValue,
  // Browsers offer locks only on HTTPS and localhost.
  exclusive: isSecureContext ? acrossTabs : createQueue(),
  onOutsideChange(listener) {
    const relay = ({ key }: StorageEvent): void => listener(key);
    addEventListener('storage', relay);
    return () => removeEventListener('storage', relay);
  },
};
