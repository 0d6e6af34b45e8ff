import type { Credentials, SignedInReply } from '../domain/api';

export type AuthFailure =
  | 'unreachable'
  | 'timeout'
  /** 401: a wrong password, an unknown address, or a token that the server no longer knows. */
  | 'refused'
  | 'taken'
  | 'throttled'
  | 'commonPassword'
  | 'invalid'
  | 'serverFault';

export class AuthError extends Error {
  constructor(readonly kind: AuthFailure) {
    super(`Sign-in service: ${kind}`);
  }
}

export const isRefusal = (error: unknown): boolean =>
  error instanceof AuthError && error.kind === 'refused';

export interface TrialReport {
  trialStartedAt: string | null;
  /** Null from the stand-in, which tells no time. */
  serverTime: string | null;
}

/** Every method rejects with an `AuthError`, and with nothing else. */
export interface AuthGateway {
  signUp(credentials: Credentials): Promise<SignedInReply>;
  logIn(credentials: Credentials): Promise<SignedInReply>;
  requestReset(email: string): Promise<void>;
  logOut(token: string): Promise<void>;
  /** Repeating it with the same token succeeds again, so an interrupted deletion can resume. */
  deleteAccount(token: string): Promise<void>;
  /** Reports a start (the first one stands) and answers with the start on record. */
  reportTrial(token: string, startedAt: string): Promise<TrialReport>;
}
