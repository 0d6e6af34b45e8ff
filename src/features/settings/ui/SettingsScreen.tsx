import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAccount, useSignedIn } from '@/features/account/application/hooks';
import { BackupCard } from '@/features/backup/ui/BackupCard';
import { scheduleName } from '@/features/fasting/domain/window';
import { usePreferences } from '@/features/preferences/application/preferences';
import { goalOn } from '@/features/preferences/domain/preferences';
import { SubscriptionCard } from '@/features/subscription/ui/SubscriptionCard';
import { amountName } from '@/features/water/ui/amountName';
import { useFormats, useToday } from '@/shared/diary/hooks';
import { Card } from '@/shared/ui/Card';
import { LegalLinks } from '@/shared/ui/LegalLinks';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { saveOrOfferRetry } from '@/shared/ui/toast';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const formats = useFormats();
  const preferences = usePreferences();
  const { fastingEnabled, fastHours, windowStart } = preferences;
  const { goalMl, units } = goalOn(preferences, useToday());
  return (
    <Screen title="Settings" subtitle={useSignedIn().email}>
      <StorageNotice />
      <Card flush title="Diary">
        <Row
          icon="water-outline"
          fill="water"
          title="Water goal and units"
          caption={`${amountName(goalMl, units, formats)} a day`}
          onPress={() => navigation.navigate('WaterSettings')}
        />
        <Row
          icon="hourglass-outline"
          fill="lilac"
          title="Fasting"
          caption={
            fastingEnabled
              ? `${scheduleName(fastHours)}, window opens at ${formats.time(windowStart)}`
              : 'Off'
          }
          onPress={() => navigation.navigate('Fasting')}
        />
        <Row
          icon="notifications-outline"
          fill="peach"
          title="Reminders"
          caption="For check-ins, water and notes"
          onPress={() => navigation.navigate('Reminders')}
        />
      </Card>
      <SubscriptionCard />
      <BackupCard />
      <Card flush title="Account">
        <Row
          icon="log-out-outline"
          fill="inset"
          title="Sign out"
          caption="Your diary stays on this device"
          onPress={() => void saveOrOfferRetry(account.signOut)}
        />
        <Row
          icon="trash-outline"
          fill="alert"
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <LegalLinks />
    </Screen>
  );
}
