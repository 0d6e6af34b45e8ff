import { eraseAllDiaries, eraseDiary, type Device } from '@/shared/diary/diary';
import { openCell, type Cell } from '@/shared/storage/cell';
import { createNamespace } from '@/shared/storage/namespace';
import type { Credentials, SignedInReply } from '../domain/api';
import { signInRecordSchema, type Session, type SignInRecord } from '../domain/session';
import { AuthError, isRefusal, type AuthGateway, type TrialReport } from './authGateway';

export interface TokenStore {
  get(): Promise<string | null>;
  set(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Account {
  record: Cell<SignInRecord>;
  signUp(credentials: Credentials): Promise<void>;
  logIn(credentials: Credentials): Promise<void>;
  requestReset(email: string): Promise<void>;
  finishGreeting(): Promise<void>;
  reportTrial(userId: string, startedAt: string): Promise<TrialReport>;
  /** Keeps the diary, and hides it. */
  signOut(): Promise<void>;
  /** Deletes the sign-in record and then the diary. The password stands in for a refused token. */
  deleteAccount(password?: string): Promise<void>;
  /** Signs out and removes the diary, leaving the server alone. */
  removeFromDevice(userId: string): Promise<void>;
  /** Finishes a deletion that was cut off. */
  resumeDeletion(): Promise<void>;
  /** Leaves the device as a reinstall would. */
  forgetEverything(): Promise<void>;
}

/** Room held back, so that someone who signs out of a full device can sign in again to export. */
const RESERVE = { name: 'reserve', text: ' '.repeat(256) };

export function createAccount(device: Device, gateway: AuthGateway, tokens: TokenStore): Account {
  const record = openCell(createNamespace(device.storage, 'device/'), {
    name: 'sign-in',
    holds: 'sign-in',
    schema: signInRecordSchema,
    initial: { session: null, erasing: null },
  });

  async function change(patch: Partial<SignInRecord>): Promise<void> {
    await record.update((current) => ({ ...current, ...patch }));
  }

  async function changeSession(patch: Partial<Session>): Promise<void> {
    await record.update((current) =>
      current.session ? { ...current, session: { ...current.session, ...patch } } : current,
    );
  }

  // The token is stored behind its owner's id, so it is never sent for another account.
  async function tokenOf(userId: string): Promise<string> {
    const stored = await tokens.get();
    if (!stored?.startsWith(`${userId} `)) throw new AuthError('refused');
    return stored.slice(userId.length + 1);
  }

  async function finishErasing(): Promise<void> {
    const { erasing, session } = await record.load();
    if (erasing === null) return;
    await eraseDiary(device, erasing);
    if (!session) await tokens.clear();
    await change({ erasing: null });
  }

  async function begin(
    reply: SignedInReply,
    email: string,
    greeting: Session['greeting'],
  ): Promise<void> {
    const { token, userId, createdAt, trialStartedAt } = reply;
    await finishErasing();
    await record.store.remove([RESERVE.name]);
    await tokens.set(`${userId} ${token}`);
    await change({
      session: { userId, email, createdAt, trialStartedAt, greeting, deleting: false },
    });
    await record.store.set(RESERVE.name, RESERVE.text).catch(() => undefined);
  }

  async function removeFromDevice(userId: string): Promise<void> {
    // Someone else may have signed in while the server was answering.
    await record.update(({ session }) => ({
      session: session?.userId === userId ? null : session,
      erasing: userId,
    }));
    await finishErasing();
  }

  /** The token goes first: if it has deleted the account already, no password works any more. */
  async function deleteOnServer({ userId, email }: Session, password?: string): Promise<void> {
    try {
      await gateway.deleteAccount(await tokenOf(userId));
    } catch (error) {
      if (password === undefined || !isRefusal(error)) throw error;
      const fresh = await gateway.logIn({ email, password });
      // The address may have been given up and signed up again since.
      if (fresh.userId !== userId) throw error;
      await tokens.set(`${userId} ${fresh.token}`);
      await gateway.deleteAccount(fresh.token);
    }
  }

  async function deleteAccount(password?: string): Promise<void> {
    const { session } = await record.load();
    if (!session) throw new AuthError('refused');
    await changeSession({ deleting: true });
    try {
      await deleteOnServer(session, password);
    } catch (error) {
      // The user is told that it failed, so it must not happen by surprise at a later launch.
      await changeSession({ deleting: false });
      throw error;
    }
    await removeFromDevice(session.userId);
  }

  return {
    record,
    deleteAccount,
    removeFromDevice,
    signUp: async (credentials) =>
      begin(await gateway.signUp(credentials), credentials.email, 'onboarding'),
    logIn: async (credentials) =>
      begin(await gateway.logIn(credentials), credentials.email, 'import'),
    requestReset: (email) => gateway.requestReset(email),
    finishGreeting: () => changeSession({ greeting: 'done' }),
    reportTrial: async (userId, startedAt) => gateway.reportTrial(await tokenOf(userId), startedAt),

    async signOut() {
      const { session } = await record.load();
      const token = session && (await tokenOf(session.userId).catch(() => null));
      await change({ session: null });
      // A token left behind is inert without the session.
      await tokens.clear().catch(() => undefined);
      // Signing out works offline too.
      if (token) gateway.logOut(token).catch(() => undefined);
    },

    async resumeDeletion() {
      await finishErasing();
      if ((await record.load()).session?.deleting) await deleteAccount();
    },

    async forgetEverything() {
      await eraseAllDiaries(device);
      await change({ session: null });
      // Again, for whatever was written before the open diary closed.
      await eraseAllDiaries(device);
    },
  };
}
