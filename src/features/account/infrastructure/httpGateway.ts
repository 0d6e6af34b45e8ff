import * as z from 'zod/mini';

import { AuthError, type AuthFailure, type AuthGateway } from '../application/authGateway';
import { apiPaths, errorReplySchema, signedInSchema, trialReplySchema } from '../domain/api';

const TIMEOUT_MS = 10_000;

interface Call {
  method: 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  token?: string;
}

interface Answer {
  status: number;
  text: string;
}

async function exchange(baseUrl: string, { method, path, body, token }: Call): Promise<Answer> {
  // React Native has no AbortSignal.timeout.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      credentials: 'omit',
      signal: deadline.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch {
    throw new AuthError(deadline.signal.aborted ? 'timeout' : 'unreachable');
  } finally {
    clearTimeout(timer);
  }
}

function read<Reply>(schema: z.ZodMiniType<Reply>, text: string): Reply {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new AuthError('serverFault');
  }
}

/** Only the server's own words count: a proxy's 401 says nothing about the user's password. */
function failureOf({ status, text }: Answer): AuthFailure {
  if (status === 429) return 'throttled';
  const { error } = read(errorReplySchema, text);
  const isServersFault = error === 'expiredLink' || error === 'notFound' || error === 'busy';
  return isServersFault ? 'serverFault' : error;
}

export function createHttpGateway(baseUrl: string): AuthGateway {
  const origin = baseUrl.trim().replace(/\/+$/, '');

  /** The exact status is demanded, so a Wi-Fi login page's 200 never confirms a deletion. */
  async function send(call: Call, successStatus: number): Promise<string> {
    const answer = await exchange(origin, call);
    if (answer.status !== successStatus) throw new AuthError(failureOf(answer));
    return answer.text;
  }

  return {
    async signUp({ email, password }) {
      const body = { email, password };
      return read(signedInSchema, await send({ method: 'POST', path: apiPaths.signUp, body }, 201));
    },
    async logIn({ email, password }) {
      const body = { email, password };
      return read(signedInSchema, await send({ method: 'POST', path: apiPaths.logIn, body }, 200));
    },
    async requestReset(email) {
      await send({ method: 'POST', path: apiPaths.requestReset, body: { email } }, 202);
    },
    async logOut(token) {
      await send({ method: 'POST', path: apiPaths.logOut, token }, 204);
    },
    async deleteAccount(token) {
      await send({ method: 'DELETE', path: apiPaths.account, token }, 204);
    },
    async reportTrial(token, startedAt) {
      const call: Call = { method: 'PUT', path: apiPaths.trial, token, body: { startedAt } };
      return read(trialReplySchema, await send(call, 200));
    },
  };
}
