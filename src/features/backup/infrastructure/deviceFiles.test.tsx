import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFiles } from './deviceFiles';

/** Texts by address. A folder is an address that holds null. */
const mockDisk = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
  }
  class Directory extends Entry {
    create(options) {
      if (this.exists && !options?.idempotent) throw new Error('It exists already');
      mockDisk.set(this.uri, null);
    }
    delete() {
      if (!this.exists) throw new Error('It does not exist');
      for (const uri of mockDisk.keys()) if (uri.startsWith(this.uri)) mockDisk.delete(uri);
    }
  }
  class MockFile extends Entry {
    static pickFileAsync = jest.fn();
    get size() {
      return mockDisk.get(this.uri).length;
    }
    async text() {
      return mockDisk.get(this.uri);
    }
    write(text) {
      if (!mockDisk.has(this.uri.replace(/\/[^/]+$/, ''))) throw new Error('No such folder');
      mockDisk.set(this.uri, text);
    }
    async move(folder, options) {
      const moved = new MockFile(folder, this.uri.split('/').at(-1));
      if (moved.exists && !options?.overwrite) throw new Error('It exists already');
      moved.write(mockDisk.get(this.uri));
      mockDisk.delete(this.uri);
      this.uri = moved.uri;
    }
  }
  return { Directory, File: MockFile, Paths: { cache: new Directory('file:///cache') } };
});

beforeEach(() => mockDisk.clear());

test('an export is shared as JSON, and stays until it is swept', async () => {
  await deviceFiles.share('diary.json', '{"first":1}');
  await deviceFiles.share('diary.json', '{}');
  const uri = 'file:///cache/exports/diary.json';
  expect(shareAsync).toHaveBeenLastCalledWith(uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect(mockDisk.get(uri)).toBe('{}');
  await deviceFiles.sweep();
  await deviceFiles.sweep();
  expect(mockDisk.size).toBe(0);
});

test('a picker that is cancelled picks nothing', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
  expect(await deviceFiles.pick()).toBeNull();
});

test('the copy that iOS makes of a picked file is swept, and Android’s original is not', async () => {
  const { uri, kept } = Platform.select({
    ios: { uri: 'file:///tmp/Inbox/diary.json', kept: [] },
    android: { uri: 'content://downloads/7', kept: ['content://downloads/7'] },
  });
  await deviceFiles.share('diary.json', 'an earlier export');
  mockDisk.set(uri, '{"meals":[]}');
  File.pickFileAsync.mockResolvedValue({ result: new File(uri), canceled: false });

  const picked = await deviceFiles.pick();
  expect([picked.bytes, await picked.text()]).toEqual([12, '{"meals":[]}']);
  await deviceFiles.sweep();
  expect([...mockDisk.keys()]).toEqual(kept);
});
