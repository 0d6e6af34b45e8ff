import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { counted } from '@/shared/text/words';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { useAccess, useSubscription, useSubscriptionState } from '../application/hooks';
import { TRIAL_TERMS, trialLeft } from './wording';

const LAST_TRIAL_DAYS = 2;
const LAST_CACHE_HOURS = 24;

/** Today's quiet word on the trial or the subscription, when one is due. */
export function AccessNotice(): ReactElement | null {
  const navigation = useNavigation();
  const subscription = useSubscription();
  const access = useAccess();
  const checking = useSubscriptionState((state) => state.checking);
  const unexplained = useSubscriptionState((state) => state.trialUnexplained);

  if (access.cacheHoursLeft !== null && access.cacheHoursLeft <= LAST_CACHE_HOURS) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={`Your subscription could not be checked lately. Connect within ${counted(Math.max(1, access.cacheHoursLeft), 'hour')} to keep the diary open.`}
      >
        <Button
          variant="quiet"
          label="Check now"
          busy={checking}
          onPress={() => void subscription.check()}
        />
      </Notice>
    );
  }
  if (access.reason !== 'trial') return null;
  if (access.trialDaysLeft <= LAST_TRIAL_DAYS) {
    return (
      <Notice icon="leaf-outline" message={`${trialLeft(access)}. Your diary is kept either way.`}>
        <Button variant="quiet" label="See plans" onPress={() => navigation.navigate('Plans')} />
      </Notice>
    );
  }
  if (!unexplained) return null;
  return (
    <Notice icon="leaf-outline" message={TRIAL_TERMS}>
      <Button
        variant="quiet"
        label="Got it"
        onPress={() => subscription.state.setState({ trialUnexplained: false })}
      />
    </Notice>
  );
}
