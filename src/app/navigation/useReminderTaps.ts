import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useReminderSync } from '@/features/reminders/application/hooks';
import { useSubscriptionState } from '@/features/subscription/application/hooks';

/** A tapped reminder opens the check-in, a new note or Today, and never passes the lock. */
export function useReminderTaps(): void {
  const navigation = useNavigation();
  const reminders = useReminderSync();
  const allowed = useSubscriptionState((state) => state.access.allowed);
  const checking = useSubscriptionState((state) => state.access.reason === 'checking');

  useEffect(() => {
    // The tap that launched the app waits for the store's answer.
    if (checking) return;
    return reminders.onTap((kind) => {
      if (allowed && kind === 'checkin') navigation.navigate('CheckIn');
      else if (allowed && kind === 'note') navigation.navigate('NoteEditor');
      else navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    });
  }, [navigation, reminders, allowed, checking]);
}
