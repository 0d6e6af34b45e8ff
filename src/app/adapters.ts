import type { TokenStore } from '@/features/account/application/account';
import type { AuthGateway } from '@/features/account/application/authGateway';
import type { Files } from '@/features/backup/application/files';
import type { Scheduler } from '@/features/reminders/application/scheduler';
import type { Billing } from '@/features/subscription/application/billing';
import type { TestStore } from '@/features/subscription/application/testStore';
import type { Device, Diary } from '@/shared/diary/diary';

/** Everything that differs between a phone, a browser and a test. */
export interface Adapters {
  device: Device;
  gateway: AuthGateway;
  tokens: TokenStore;
  billingFor(diary: Diary): Billing;
  /** Only beside the local billing. */
  testStore: TestStore | null;
  /** Called once, after the first screen is up. */
  createScheduler(): Scheduler;
  files: Files;
}
