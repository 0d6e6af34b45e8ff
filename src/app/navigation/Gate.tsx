import { useSyncExternalStore, type ReactElement } from 'react';
import { useSignedIn } from '@/features/account/application/hooks';
import { ImportScreen } from '@/features/backup/ui/ImportScreen';
import { DayScreen } from '@/features/calendar/ui/DayScreen';
import { FastingScreen } from '@/features/fasting/ui/FastingScreen';
import { NoteEditorScreen } from '@/features/notes/ui/NoteEditorScreen';
import { OnboardingScreen } from '@/features/onboarding/ui/OnboardingScreen';
import { ReminderEditorScreen } from '@/features/reminders/ui/ReminderEditorScreen';
import { DeleteAccountScreen } from '@/features/settings/ui/DeleteAccountScreen';
import { LegalScreen } from '@/features/settings/ui/LegalScreen';
import {
  useSubscriptionServices,
  useSubscriptionState,
} from '@/features/subscription/application/hooks';
import { PlansScreen } from '@/features/subscription/ui/PlansScreen';
import { WaterSettingsScreen } from '@/features/water/ui/WaterSettingsScreen';
import { layers } from '@/shared/navigation/layers';
import { FORMS } from './linking';
import { navigationRef, Stack, STACK_PROPS } from './Navigation';
import { CheckInRoute, MealDetailRoute, RemindersRoute, TestStoreRoute } from './routes';
import { Tabs } from './Tabs';

const onNavigation = (listener: () => void): (() => void) =>
  navigationRef.addListener('state', listener);

function openForms(): string[] {
  const routes = navigationRef.isReady() ? (navigationRef.getRootState()?.routes ?? []) : [];
  return FORMS.filter((form) => routes.some(({ name }) => name === form));
}

/**
 * The lock. A screen that is not registered cannot be reached by a link, Back or a reload.
 * A form that is open when access ends stays until it is closed, so that it can be saved.
 */
export function Gate(): ReactElement {
  const onboarding = useSignedIn().greeting === 'onboarding';
  const { testStore } = useSubscriptionServices();
  const allowed = useSubscriptionState((state) => state.access.allowed);
  const forms = useSyncExternalStore(onNavigation, () => String(allowed ? FORMS : openForms()));

  if (onboarding) {
    return (
      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </Stack.Navigator>
    );
  }
  // `getComponent` keeps a screen's code from being run until it is opened.
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {forms.includes('CheckIn') && (
        <Stack.Screen name="CheckIn" component={CheckInRoute} options={layers.form} />
      )}
      {forms.includes('NoteEditor') && (
        <Stack.Screen
          name="NoteEditor"
          getComponent={() => NoteEditorScreen}
          options={layers.form}
        />
      )}
      {allowed && (
        <>
          <Stack.Screen name="MealDetail" component={MealDetailRoute} />
          <Stack.Screen name="DayView" getComponent={() => DayScreen} />
          <Stack.Screen name="Plans" getComponent={() => PlansScreen} />
        </>
      )}
      <Stack.Screen name="Fasting" getComponent={() => FastingScreen} />
      <Stack.Screen name="WaterSettings" getComponent={() => WaterSettingsScreen} />
      <Stack.Screen name="Reminders" component={RemindersRoute} />
      <Stack.Screen name="ReminderEditor" getComponent={() => ReminderEditorScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
      {testStore && <Stack.Screen name="TestStore" component={TestStoreRoute} />}
    </Stack.Navigator>
  );
}
