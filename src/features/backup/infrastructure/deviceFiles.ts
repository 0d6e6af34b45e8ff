import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../application/files';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

export const deviceFiles: Files = {
  async share(name, text) {
    const folder = exportsFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    await file.write(text);
    // The receiving app may still be reading after this resolves, so the file is swept later.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Any type: messengers and cloud drives often relabel a JSON file.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { bytes: file.size, text: () => file.text() };
  },

  async sweep() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};
