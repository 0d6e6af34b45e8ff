import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. `randomUUID` is missing in a browser on plain HTTP. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (place, index: number) => {
    const digit = (bytes[index] ?? 0) % 16;
    return (place === 'x' ? digit : 8 + (digit % 4)).toString(16);
  });
}
