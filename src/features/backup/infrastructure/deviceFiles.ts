import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Files } from '../application/files';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

function createdFolder(): Directory {
  const folder = exportsFolder();
  folder.create({ idempotent: true });
  return folder;
}

export const deviceFiles: Files = {
  async share(name, text) {
    const file = new File(createdFolder(), name);
    await file.write(text);
    // The receiving app may still be reading after this resolves, so the file is swept later.
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Any type: messengers and cloud drives often relabel a JSON file.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    if (!file) return null;
    // iOS hands over a copy, which has to be swept too. Android hands over the user's own file.
    if (Platform.OS === 'ios') await file.move(createdFolder(), { overwrite: true });
    return { bytes: file.size, text: () => file.text() };
  },

  async sweep() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};
