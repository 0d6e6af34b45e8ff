import { counted } from '@/shared/text/words';
import type { Outcome } from '../application/subscription';
import type { Access } from '../domain/access';
import { TRIAL_DAYS } from '../domain/ledger';

export const TRIAL_TERMS = `Your free trial lasts ${TRIAL_DAYS} days. After that, Today, Notes, Calendar and Insights need a subscription. Nothing is charged automatically, and you can always export your diary.`;

export const trialLeft = ({ trialDaysLeft }: Access): string =>
  `${counted(trialDaysLeft, 'day')} left in your trial`;

export function statusOf(access: Access): string {
  const what = access.lapsed ? 'Subscription' : 'Trial';
  return {
    subscribed: 'Subscribed',
    cached: 'Subscribed, as of the last check. The store cannot be reached just now.',
    trial: trialLeft(access),
    checking: 'Checking your subscription',
    unverified: 'Your subscription could not be checked',
    ended: access.showRetry
      ? `${what} ended. The store cannot be reached just now.`
      : `${what} ended${access.lapsed ? '' : ', not subscribed'}`,
  }[access.reason];
}

/** Cancelling needs no comment. */
export const OUTCOME_MESSAGES: Record<Outcome, string | null> = {
  subscribed: 'You are subscribed. Thank you.',
  restored: 'Your subscription is restored.',
  nothingFound: 'No subscription was found for this store account.',
  cancelled: null,
  pending:
    'Your purchase is waiting for approval. Your subscription starts as soon as the store confirms it.',
  notAllowed: 'Purchases are not allowed on this device or store account. Check its restrictions.',
  unreachable: 'The store could not be reached. Check your connection and try again.',
};
