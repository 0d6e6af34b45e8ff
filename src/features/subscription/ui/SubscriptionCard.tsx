import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/shared/ui/Card';
import { Notice } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { useAccess, useSubscriptionServices, useSubscriptionState } from '../application/hooks';
import { ManageSubscriptionRow } from './ManageSubscriptionRow';
import { OUTCOME_MESSAGES, statusOf } from './wording';

/** The subscription's part of Settings. */
export function SubscriptionCard(): ReactElement {
  const navigation = useNavigation();
  const { subscription, testStore } = useSubscriptionServices();
  const access = useAccess();
  const restoring = useSubscriptionState((state) => state.busy === 'restore');
  const pending = useSubscriptionState((state) => state.pending);
  const [result, setResult] = useState<{ message: string | null; reason: string }>();

  async function restore(): Promise<void> {
    setResult(undefined);
    const outcome = await subscription.restore();
    const { reason } = subscription.state.getState().access;
    setResult({ message: outcome && OUTCOME_MESSAGES[outcome], reason });
  }

  return (
    <Card flush title="Subscription">
      <Row
        icon="leaf-outline"
        title={statusOf(access)}
        caption={pending ? 'A purchase is waiting for approval' : 'Status'}
      />
      {access.reason === 'trial' && (
        <Row
          icon="pricetags-outline"
          title="See plans"
          onPress={() => navigation.navigate('Plans')}
        />
      )}
      <Row
        icon="refresh-outline"
        title="Restore purchases"
        busy={restoring}
        onPress={() => void restore()}
      />
      {!!result?.message && result.reason === access.reason && (
        <View className="px-4 py-1">
          <Notice kind="result" message={result.message} />
        </View>
      )}
      <ManageSubscriptionRow />
      {testStore && (
        <Row
          icon="flask-outline"
          fill="butter"
          title="Test store"
          caption="Try each outcome. No money is charged."
          onPress={() => navigation.navigate('TestStore')}
        />
      )}
    </Card>
  );
}
