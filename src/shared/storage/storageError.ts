export type StorageFailure = 'unreadable' | 'full' | 'tooLarge' | 'unwritable';

const EXPLANATIONS: Record<StorageFailure, string> = {
  unreadable: 'What is already stored could not be read, so nothing was changed.',
  full: 'This device has no storage space left for the diary. Free some space and try again.',
  tooLarge: 'One month holds up to 1.5 MB of entries, and this would go past that.',
  unwritable: 'The device did not accept the change.',
};

export class StorageError extends Error {
  constructor(
    readonly kind: StorageFailure,
    cause?: unknown,
  ) {
    super(EXPLANATIONS[kind], { cause });
  }
}

/** Browsers, SQLite on Android and files on iOS each word a full store in their own way. */
export function writeError(cause: unknown): StorageError {
  const full = /quota|full|space|ENOSPC/i.test(String(cause));
  return new StorageError(full ? 'full' : 'unwritable', cause);
}

/** Why a change failed, as a sentence for the user. */
export function explainFailure(error: unknown): string {
  return error instanceof StorageError ? error.message : EXPLANATIONS.unwritable;
}
