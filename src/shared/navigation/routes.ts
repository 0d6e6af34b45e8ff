import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryRef } from '@/shared/entries/ref';
import type { Day, Month } from '@/shared/time/day';

export type TabRoutes = {
  Today: undefined;
  Notes: undefined;
  Calendar: undefined;
  Insights: undefined;
  Settings: undefined;
};

/** A form opens blank, on a stored entry (`id` and `month`), or on a draft. */
export type FormParams = Partial<EntryRef> & { draftId?: string };

export type Routes = {
  Welcome: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Behind the lock.
  CheckIn: FormParams | undefined;
  NoteEditor: (FormParams & { mealId?: string; mealMonth?: Month }) | undefined;
  MealDetail: EntryRef;
  DayView: { day: Day };
  Plans: undefined;

  // Part of Settings, and open while locked.
  Fasting: undefined;
  WaterSettings: undefined;
  Reminders: undefined;
  ReminderEditor: { id?: string } | undefined;
  Import: undefined;
  TestStore: undefined;
  DeleteAccount: undefined;
  Legal: { page: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how React Navigation takes its types
    interface RootParamList extends Routes {}
  }
}
