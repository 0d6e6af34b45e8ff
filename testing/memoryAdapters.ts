import { createStandInGateway } from '@/features/account/infrastructure/standInGateway';
import { createMemoryScheduler } from '@/features/reminders/infrastructure/memoryScheduler';
import {
  createLocalBilling,
  openTestStore,
} from '@/features/subscription/infrastructure/localBilling';
import { createMemoryDevice } from './memoryDevice';

/** The app's adapters in memory. The token is kept on the disk, so it outlives a launch too. */
export function createMemoryAdapters(options = {}) {
  const device = createMemoryDevice(options);
  const testStore = openTestStore(device);
  const scheduler = createMemoryScheduler();
  const files = {
    shared: [],
    /** The text of the file that the user picks next. */
    next: null,
    share: async (name, text) => void files.shared.push({ name, text }),
    pick: async () =>
      files.next === null
        ? null
        : { bytes: Buffer.byteLength(files.next), text: async () => files.next },
    sweep: async () => void (files.shared.length = 0),
  };
  return {
    device,
    gateway: createStandInGateway(device.keyValue),
    tokens: {
      get: () => device.keyValue.get('keychain'),
      set: (token) => device.keyValue.set('keychain', token),
      clear: () => device.keyValue.remove(['keychain']),
    },
    billingFor: (diary) => createLocalBilling(testStore, diary),
    testStore,
    scheduler,
    createScheduler: () => scheduler,
    files,
  };
}
