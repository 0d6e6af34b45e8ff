import type { KeyValue } from './keyValue';

const PREFIX = 'quarantine/';

export interface QuarantinedText {
  key: string;
  text: string;
}

/** Keeps a copy of text that does not parse. The same text is kept once, however often it is met. */
export async function quarantine(store: KeyValue, key: string, text: string): Promise<void> {
  for (let copy = 1; ; copy += 1) {
    const name = `${PREFIX}${copy}/${key}`;
    const kept = await store.get(name);
    if (kept === text) return;
    if (kept === null) return store.set(name, text);
  }
}

export async function quarantinedTexts(store: KeyValue): Promise<QuarantinedText[]> {
  const names = (await store.keys()).filter((name) => name.startsWith(PREFIX)).sort();
  return Promise.all(
    names.map(async (name) => ({
      key: name.split('/').slice(2).join('/'),
      text: (await store.get(name)) ?? '',
    })),
  );
}
