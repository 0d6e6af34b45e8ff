import { useEffect, type ReactElement } from 'react';
import { WelcomeScreen } from '@/features/account/ui/WelcomeScreen';
import { useReminderSync } from '@/features/reminders/application/hooks';
import { LegalScreen } from '@/features/settings/ui/LegalScreen';
import { Navigation, Stack, STACK_PROPS } from './navigation/Navigation';

export function SignedOut(): ReactElement {
  const reminders = useReminderSync();
  useEffect(() => void reminders.follow(null), [reminders]);
  return (
    <Navigation home="Welcome">
      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
      </Stack.Navigator>
    </Navigation>
  );
}
