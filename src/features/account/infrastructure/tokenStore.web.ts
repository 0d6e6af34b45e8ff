import { asyncKeyValue } from '@/shared/platform/asyncKeyValue';
import type { TokenStore } from '../application/account';

const KEY = 'session-token';

/** A browser has no keychain. */
export const tokenStore: TokenStore = {
  get: () => asyncKeyValue.get(KEY),
  set: (token) => asyncKeyValue.set(KEY, token),
  clear: () => asyncKeyValue.remove([KEY]),
};
