import type { DeviceStorage } from '@/shared/storage/keyValue';
import { createQueue } from '@/shared/storage/queue';
import { asyncKeyValue } from './asyncKeyValue';
import { createTabLock } from './tabLock';

export const deviceStorage: DeviceStorage = {
  keyValue: asyncKeyValue,
  // Browsers offer locks only on HTTPS and localhost.
  exclusive: isSecureContext ? createTabLock() : createQueue(),
  onOutsideChange(listener) {
    const relay = ({ key }: StorageEvent): void => listener(key);
    addEventListener('storage', relay);
    return () => removeEventListener('storage', relay);
  },
};
