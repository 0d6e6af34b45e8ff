import type { ReactElement } from 'react';
import { useSignedIn } from '@/features/account/application/hooks';
import { ImportOffer } from '@/features/backup/ui/ImportOffer';
import type { Meal } from '@/features/meals/domain/meal';
import { CheckInScreen } from '@/features/meals/ui/CheckInScreen';
import { MealDetailScreen } from '@/features/meals/ui/MealDetailScreen';
import { MealNotes } from '@/features/notes/ui/MealNotes';
import { RemindersScreen } from '@/features/reminders/ui/RemindersScreen';
import {
  useAccess,
  useSubscription,
  useSubscriptionServices,
} from '@/features/subscription/application/hooks';
import { TestStoreScreen } from '@/features/subscription/ui/TestStoreScreen';
import { TodayScreen } from '@/features/today/ui/TodayScreen';
import { useDiary } from '@/shared/diary/hooks';
import type { ScreenProps } from '@/shared/navigation/routes';
import { monthOf } from '@/shared/time/day';
import { showToast } from '@/shared/ui/toast';
import { navigationRef } from './Navigation';

// Routes whose screens need something from a feature that they may not import.

export function TodayRoute(): ReactElement {
  return <TodayScreen offer={useSignedIn().greeting === 'import' && <ImportOffer />} />;
}

export function CheckInRoute({ route }: ScreenProps<'CheckIn'>): ReactElement {
  const { clock } = useDiary();
  const subscription = useSubscription();

  function announceSaved({ id, day }: Meal): void {
    const today = clock.today();
    const addNote = (): void =>
      navigationRef.navigate('NoteEditor', { mealId: id, mealMonth: monthOf(day) });
    showToast({
      message: day === today ? 'Saved' : `Saved to ${clock.formats().relativeDay(day, today)}`,
      action: subscription.state.getState().access.allowed
        ? { label: 'Add note', onPress: addNote }
        : undefined,
    });
  }

  return <CheckInScreen params={route.params} onSaved={announceSaved} />;
}

export function MealDetailRoute({ route }: ScreenProps<'MealDetail'>): ReactElement {
  return <MealDetailScreen mealRef={route.params} notesOf={(meal) => <MealNotes meal={meal} />} />;
}

export function RemindersRoute(): ReactElement {
  return <RemindersScreen paused={!useAccess().allowed} />;
}

export function TestStoreRoute(): ReactElement | null {
  const { testStore } = useSubscriptionServices();
  return testStore && <TestStoreScreen store={testStore} />;
}
