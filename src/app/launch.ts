import { createStore, type StoreApi } from 'zustand/vanilla';
import { createAccount, type Account } from '@/features/account/application/account';
import type { Session } from '@/features/account/domain/session';
import {
  createReminderSync,
  type ReminderSync,
} from '@/features/reminders/application/reminderSync';
import { hideToast, showToast } from '@/shared/ui/toast';
import type { Adapters } from './adapters';
import { createWorkspace, type Workspace } from './workspace';

export type Phase =
  | { name: 'starting' | 'unreadable' | 'signedOut' }
  | { name: 'open'; session: Session; workspace: Workspace };

export interface Launch {
  adapters: Adapters;
  account: Account;
  reminders: ReminderSync;
  phase: StoreApi<Phase>;
  /** Reads who is signed in. Call it again after `unreadable`. */
  start(): Promise<void>;
}

/** Follows the sign-in record: each user gets a workspace, which closes when they leave. */
export function createLaunch(adapters: Adapters): Launch {
  const account = createAccount(adapters.device, adapters.gateway, adapters.tokens);
  const phase = createStore<Phase>(() => ({ name: 'starting' }));
  let current: { workspace: Workspace; prepared: Promise<void> } | undefined;

  // It is swept again at the next launch.
  const sweepExports = (): void => void adapters.files.sweep().catch(() => undefined);

  async function followRecord(): Promise<void> {
    const session = account.record.peek()?.session;
    if (session === undefined) return;
    if (current && current.workspace.diary.userId !== session?.userId) {
      current.workspace.diary.store.close();
      current = undefined;
      hideToast();
      sweepExports();
    }
    if (session === null) return phase.setState({ name: 'signedOut' }, true);
    if (!current) {
      const workspace = createWorkspace(adapters, account, session);
      current = { workspace, prepared: workspace.prepare() };
    }
    const { workspace, prepared } = current;
    await prepared;
    if (account.record.peek()?.session === session)
      phase.setState({ name: 'open', session, workspace }, true);
  }

  account.record.store.open.subscribe(() => void followRecord());

  async function start(): Promise<void> {
    try {
      await account.record.load();
    } catch {
      return phase.setState({ name: 'unreadable' }, true);
    }
    await followRecord();
    account
      .resumeDeletion()
      .catch(() => showToast({ message: 'Deleting your account did not finish.' }));
    setTimeout(sweepExports);
  }

  const reminders = createReminderSync(adapters.device, adapters.createScheduler);
  return { adapters, account, reminders, phase, start };
}
