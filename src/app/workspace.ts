import type { Account } from '@/features/account/application/account';
import type { Session } from '@/features/account/domain/session';
import { checkInForm, mealStore } from '@/features/meals/application/meals';
import { noteStore } from '@/features/notes/application/noteStore';
import { preferencesCell } from '@/features/preferences/application/preferences';
import type { SubscriptionServices } from '@/features/subscription/application/hooks';
import {
  createSubscription,
  type TrialAuthority,
} from '@/features/subscription/application/subscription';
import { withTestTrial } from '@/features/subscription/infrastructure/localBilling';
import { drinkStore } from '@/features/water/application/drinks';
import { openDiary, type Diary } from '@/shared/diary/diary';
import { monthOf } from '@/shared/time/day';
import type { Adapters } from './adapters';

/** What exists while one user is signed in. */
export interface Workspace extends SubscriptionServices {
  diary: Diary;
  /** Reads what Today shows, so that it is drawn once and whole. It never rejects. */
  prepare(): Promise<void>;
}

export function createWorkspace(adapters: Adapters, account: Account, session: Session): Workspace {
  const { testStore } = adapters;
  const { userId } = session;
  const diary = openDiary(adapters.device, userId);
  const server: TrialAuthority = {
    knownStart: async () => session.trialStartedAt,
    report: (startedAt) => account.reportTrial(userId, startedAt),
  };
  const authority = testStore ? withTestTrial(testStore, userId, server) : server;
  const subscription = createSubscription(diary, adapters.billingFor(diary), authority);

  async function prepare(): Promise<void> {
    const month = monthOf(diary.clock.today());
    // Whatever fails here is named on screen, with Retry.
    await Promise.allSettled([
      subscription.load({ onboarding: session.greeting === 'onboarding' }),
      preferencesCell(diary).load(),
      checkInForm.drafts(diary).load(),
      ...[mealStore, noteStore, drinkStore].map((store) => store(diary).settle()),
      mealStore(diary).month(month).load(),
      drinkStore(diary).month(month).load(),
    ]);
  }

  return { diary, subscription, testStore, prepare };
}
