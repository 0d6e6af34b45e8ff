import type { DeviceStorage } from '@/shared/storage/keyValue';
import { createQueue } from '@/shared/storage/queue';
import { asyncKeyValue } from './asyncKeyValue';

export const deviceStorage: DeviceStorage = {
  keyValue: asyncKeyValue,
  exclusive: createQueue(),
  onOutsideChange: () => () => undefined,
};
