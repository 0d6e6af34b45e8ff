import type { Lock } from '@/shared/storage/keyValue';

const WRITE_LOCK = 'diary-write';
const REVISION = 'revision';
const REVISION_LOCK = 'diary-revision:';
const CATCH_UP_LIMIT_MS = 1000;
/** Longer than a tap lasts, and the most that another tab waits for one that wrote nothing. */
const RESERVED_MS = 300;

const seenRevision = (): number => Number(localStorage.getItem(REVISION));
let withdrawRevision: (() => void) | undefined;

/**
 * Each tab reads its own copy of localStorage, which can lag behind the lock. So a writer
 * numbers its turn, in localStorage and as the name of a lock that it keeps, and the next
 * writer waits until its copy has reached that number.
 */
async function catchUp(): Promise<number> {
  const { held = [] } = await navigator.locks.query();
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

type EndTurn = (used: boolean) => void;

/** Resolves once no other tab can write, and this one has seen all that they wrote. */
const takeTurn = (): Promise<EndTurn> =>
  new Promise((begin, reject) => {
    navigator.locks
      .request(WRITE_LOCK, async () => {
        const revision = await catchUp();
        const used = await new Promise<boolean>(begin);
        if (used) await announce(revision + 1);
      })
      .catch(reject);
  });

/** A lock that all tabs share. Work runs in the order it was asked for. */
export function createTabLock(): Lock {
  let reserved: Promise<EndTurn> | undefined;

  // A turn takes two trips to the browser, which fit into the time that a finger is down.
  function reserve({ target }: PointerEvent): void {
    // Other controls show their result first, and a write that came sooner would delay it.
    const onButton = target instanceof Element && target.closest('[role=button]');
    if (reserved || !onButton) return;
    const turn = takeTurn();
    // A refusal matters only to the write that takes this turn.
    const granted = turn.catch(() => undefined);
    reserved = turn;
    setTimeout(() => {
      if (reserved !== turn) return;
      reserved = undefined;
      void granted.then((end) => end?.(false));
    }, RESERVED_MS);
  }
  addEventListener('pointerdown', reserve, { capture: true });

  return async (work) => {
    const turn = reserved ?? takeTurn();
    reserved = undefined;
    const end = await turn;
    try {
      return await work();
    } finally {
      end(true);
    }
  };
}
