import type { Lock } from './keyValue';

/** A lock within one process: work runs in the order it was asked for. */
export function createQueue(): Lock {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}
