import type { ReactElement } from 'react';
import { TRIAL_TERMS } from '@/features/subscription/ui/wording';
import type { ScreenProps } from '@/shared/navigation/routes';
import { Card } from '@/shared/ui/Card';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

const TERMS = {
  'What this app is':
    'Food Hunger Diary is a journal for adults who want to understand their eating. It gives no medical advice or treatment. If eating causes you distress, a clinician can help.',
  'The trial': `${TRIAL_TERMS} Each account has one trial.`,
  'The subscription':
    'You buy it from your app store, at the price shown there. It renews until you cancel it in the store, which also handles refunds. Deleting your account or the app does not cancel it. If the store cannot be reached, the diary stays open for 72 hours after the last check.',
  'Your diary':
    'What you write is yours. It is stored on this device only, so it is lost with the device or the app unless you have exported it. An ended trial or subscription never deletes it.',
};

const PRIVACY = {
  'On this device':
    'Meals, notes, water, settings and reminders stay on this device. They are not sent to us, and the phone app keeps them out of cloud backups. An export goes only where you send it.',
  'On our server':
    'For signing in we keep your e-mail address, a hash of your password, your signed-in sessions, and when your account and your trial began. Your network address goes into the server’s log, and a hash of it limits repeated attempts. The hash of an address that you signed in from is kept for 90 days. We write to you only when a password reset is asked for.',
  'Nobody else':
    'The app has no advertising, analytics or tracking. Payments are handled by your app store, and we never see your payment details.',
  Deleting:
    'Delete account, in Settings, removes your record from the server and your diary from this device. A diary on another device, and files that you exported, stay until you remove them. The server’s log and backups are not changed.',
};

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const isPrivacy = route.params?.page === 'privacy';
  return (
    <Screen back title={isPrivacy ? 'Privacy' : 'Terms'}>
      {Object.entries(isPrivacy ? PRIVACY : TERMS).map(([title, text]) => (
        <Card key={title} title={title}>
          <Text variant="small" tone="muted">
            {text}
          </Text>
        </Card>
      ))}
    </Screen>
  );
}
