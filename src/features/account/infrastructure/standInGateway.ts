import * as z from 'zod/mini';

import type { KeyValue } from '@/shared/storage/keyValue';
import { createQueue } from '@/shared/storage/queue';

import { AuthError, type AuthFailure, type AuthGateway } from '../application/authGateway';
import {
  credentialsSchema,
  emailSchema,
  signedInSchema,
  trialRequestSchema,
  type SignedInReply,
} from '../domain/api';

const TOKEN_PREFIX = 'stand-in-token-';

interface StandInGateway extends AuthGateway {
  /** Every call fails this way until it is given null. */
  failWith(kind: AuthFailure | null): void;
}

const userIdOf = (email: string): string => `stand-in-${encodeURIComponent(email)}`;
const keyOf = (userId: string): string => `stand-in/${userId}`;

function ownerOf(token: string): string {
  if (!token.startsWith(TOKEN_PREFIX)) throw new AuthError('refused');
  return token.slice(TOKEN_PREFIX.length);
}

function checked<Value>(schema: z.ZodMiniType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new AuthError('invalid');
  return result.data;
}

/** Accounts with no server: any valid password signs in, and each address has one fixed token. */
export function createStandInGateway(store: KeyValue): StandInGateway {
  let failure: AuthFailure | null = null;
  const inTurn = createQueue();

  /** Calls take turns, since most of them read a record and then write it. */
  function answer<Reply>(work: () => Promise<Reply>): Promise<Reply> {
    if (failure) return Promise.reject(new AuthError(failure));
    return inTurn(work).catch((error: unknown) => {
      throw error instanceof AuthError ? error : new AuthError('serverFault');
    });
  }

  async function find(userId: string): Promise<SignedInReply | null> {
    const text = await store.get(keyOf(userId));
    return text === null ? null : signedInSchema.parse(JSON.parse(text));
  }

  async function save(account: SignedInReply): Promise<SignedInReply> {
    await store.set(keyOf(account.userId), JSON.stringify(account));
    return account;
  }

  function create(userId: string): Promise<SignedInReply> {
    const createdAt = new Date().toISOString();
    return save({ token: TOKEN_PREFIX + userId, userId, createdAt, trialStartedAt: null });
  }

  return {
    failWith(kind) {
      failure = kind;
    },
    signUp: (credentials) =>
      answer(async () => {
        const userId = userIdOf(checked(credentialsSchema, credentials).email);
        if (await find(userId)) throw new AuthError('taken');
        return create(userId);
      }),
    logIn: (credentials) =>
      answer(async () => {
        const userId = userIdOf(checked(credentialsSchema, credentials).email);
        return (await find(userId)) ?? create(userId);
      }),
    requestReset: (email) =>
      answer(async () => {
        checked(emailSchema, email);
      }),
    logOut: () => answer(() => Promise.resolve()),
    deleteAccount: (token) => answer(() => store.remove([keyOf(ownerOf(token))])),
    reportTrial: (token, startedAt) =>
      answer(async () => {
        checked(trialRequestSchema, { startedAt });
        const account = await find(ownerOf(token));
        if (!account) throw new AuthError('refused');
        const trialStartedAt = account.trialStartedAt ?? new Date(startedAt).toISOString();
        await save({ ...account, trialStartedAt });
        return { trialStartedAt, serverTime: null };
      }),
  };
}
