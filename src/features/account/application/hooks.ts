import { createServiceContext } from '@/shared/diary/serviceContext';
import type { Session } from '../domain/session';
import type { Account } from './account';

export const [AccountProvider, useAccount] = createServiceContext<Account>('account');
export const [SignedInProvider, useSignedIn] = createServiceContext<Session>('session');
