import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValue } from '@/shared/storage/keyValue';

export const asyncKeyValue: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, text) => AsyncStorage.setItem(key, text),
  // The library rejects an empty list.
  remove: async (keys) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined),
  keys: () => AsyncStorage.getAllKeys(),
};
