import type * as z from 'zod/mini';
import { StorageError } from './storageError';

const STORE_VERSION = 1;

/** Android saves a value of about 2 MB and then cannot read it. */
const MAX_VALUE_BYTES = 1_500_000;
const MAX_BYTES_PER_UNIT = 3;

export function seal(data: unknown): string {
  const text = JSON.stringify({ version: STORE_VERSION, data });
  const couldBeTooLarge = text.length * MAX_BYTES_PER_UNIT > MAX_VALUE_BYTES;
  if (couldBeTooLarge && new TextEncoder().encode(text).length > MAX_VALUE_BYTES) {
    throw new StorageError('tooLarge');
  }
  return text;
}

export type Unsealed<T> = { whole: true; value: T } | { whole: false; remains: unknown };

export function unseal<T>(text: string, schema: z.ZodMiniType<T>): Unsealed<T> {
  let envelope: { version?: unknown; data?: unknown } | null;
  try {
    envelope = JSON.parse(text);
  } catch {
    return { whole: false, remains: undefined };
  }
  // A later release wrote it. It is not damaged, so it must not be written over.
  if (Number(envelope?.version) > STORE_VERSION) throw new StorageError('unreadable');
  const parsed = schema.safeParse(envelope?.data);
  return parsed.success
    ? { whole: true, value: parsed.data }
    : { whole: false, remains: envelope?.data };
}
