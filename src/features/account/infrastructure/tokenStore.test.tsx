import * as SecureStore from 'expo-secure-store';
import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: async (key) => keychain.get(key)?.value ?? null,
    setItemAsync: async (key, value, options) => void keychain.set(key, { value, ...options }),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

test('the token lives in the secure store, and does not move to another device', async () => {
  await tokenStore.set('secret');
  expect(await tokenStore.get()).toBe('secret');
  expect([...SecureStore.keychain.values()]).toEqual([
    { value: 'secret', keychainAccessible: 'this device only' },
  ]);
  await tokenStore.clear();
  expect(await tokenStore.get()).toBeNull();
});
