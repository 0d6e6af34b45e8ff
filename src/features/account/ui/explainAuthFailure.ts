import { explainFailure } from '@/shared/storage/storageError';
import { AuthError, type AuthFailure } from '../application/authGateway';

const EXPLANATIONS: Record<AuthFailure, string> = {
  unreachable: 'The sign-in service could not be reached. Check your connection and try again.',
  timeout: 'This is taking longer than usual. Please try again.',
  refused: 'That e-mail and password do not match. Check them, or reset your password.',
  taken: 'That e-mail already has an account. Sign in, or reset your password.',
  throttled: 'There have been many tries in a short time. Wait a while, then try again.',
  commonPassword:
    'That password is among the most common ones. Choose one that is harder to guess.',
  invalid: 'The e-mail or password was not accepted. Check them and try again.',
  serverFault: 'The sign-in service has a problem just now. Try again in a moment.',
};

export const explainAuthFailure = (error: unknown): string =>
  error instanceof AuthError ? EXPLANATIONS[error.kind] : explainFailure(error);
