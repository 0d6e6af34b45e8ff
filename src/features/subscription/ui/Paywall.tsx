import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import type { IconName } from '@/shared/ui/Icon';
import { LegalLinks } from '@/shared/ui/LegalLinks';
import { Loading, Notice } from '@/shared/ui/Notice';
import { Sheet, SheetBar, SheetIntro } from '@/shared/ui/Sheet';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';
import type { Plan } from '../application/billing';
import { useSubscriptionServices, useSubscriptionState } from '../application/hooks';
import type { Outcome } from '../application/subscription';
import type { Access } from '../domain/access';
import { usePlans } from './usePlans';
import { OUTCOME_MESSAGES, statusOf, trialLeft } from './wording';

const DIARY_IS_KEPT = 'Your diary is kept, and you can always export it.';
const PLAN_NAMES = { year: 'Yearly', month: 'Monthly' };

const priceOf = ({ price, period }: Plan): string => `${price} a ${period}`;

function introOf(access: Access): { icon: IconName; title: string; hint: string } {
  if (access.reason === 'unverified') {
    return {
      icon: 'cloud-offline-outline',
      title: statusOf(access),
      hint: `The store has not confirmed it for more than 72 hours. Connect and try again. ${DIARY_IS_KEPT}`,
    };
  }
  if (access.allowed) {
    return {
      icon: 'leaf-outline',
      title: access.reason === 'trial' ? trialLeft(access) : 'You are subscribed',
      hint: `If you subscribe today, billing starts now, not when the trial ends. ${DIARY_IS_KEPT}`,
    };
  }
  return {
    icon: 'leaf-outline',
    title: access.lapsed ? 'Your subscription has ended' : 'Your trial has ended',
    hint: `${access.lapsed ? '' : '0 trial days left. '}Subscribe to go on with check-ins, notes and insights. ${DIARY_IS_KEPT}`,
  };
}

/** Stands in for a locked tab, or with `onClose` opens over Settings during the trial. */
export function Paywall({ onClose }: { onClose?(): void }): ReactElement {
  const { subscription, testStore } = useSubscriptionServices();
  const { access, busy, checking, pending } = useSubscriptionState((state) => state);
  const navigation = useNavigation();
  const { plans, reload } = usePlans();
  const [chosenId, setChosenId] = useState<string>();
  const [outcome, setOutcome] = useState<Outcome | 'retried' | null>(null);

  const offered = Array.isArray(plans) ? plans : [];
  const chosen = offered.find(({ productId }) => productId === chosenId) ?? offered[0];
  const top = <SheetBar title="Food Hunger Diary" onClose={onClose} />;

  async function attempt(action: Promise<Outcome | null>): Promise<void> {
    setOutcome(null);
    const result = await action;
    if (result !== 'subscribed' && result !== 'restored') return setOutcome(result);
    showToast({ message: OUTCOME_MESSAGES[result] ?? '' });
  }

  function retry(): void {
    setOutcome('retried');
    reload();
    void subscription.check();
  }

  if (access.reason === 'checking') {
    return (
      <Sheet inTab top={top}>
        <SheetIntro
          level={2}
          icon="sync-outline"
          title={statusOf(access)}
          hint="This takes a few seconds at most."
        />
        <Loading label={statusOf(access)} />
      </Sheet>
    );
  }

  const retryFailed = !checking && (access.showRetry || plans === 'failed');
  const told = outcome === 'retried' ? retryFailed && 'unreachable' : outcome;
  const message = told && told !== 'pending' && OUTCOME_MESSAGES[told];
  const retryLeads = access.reason === 'unverified' || plans === 'failed';
  const footer = (
    <>
      {!!message && (
        <Notice kind={outcome === 'nothingFound' ? 'result' : 'problem'} message={message} />
      )}
      {retryLeads && <Button label="Retry" busy={checking} onPress={retry} />}
      {chosen && (
        <Button
          label={`Subscribe for ${priceOf(chosen)}`}
          variant={retryLeads ? 'secondary' : 'primary'}
          busy={busy === 'purchase'}
          disabled={busy === 'restore'}
          onPress={() => void attempt(subscription.purchase(chosen.productId))}
        />
      )}
      <View className="flex-row flex-wrap justify-center">
        <Button
          label="Restore"
          variant="quiet"
          busy={busy === 'restore'}
          disabled={busy === 'purchase'}
          onPress={() => void attempt(subscription.restore())}
        />
        {access.showRetry && !retryLeads && (
          <Button
            label="Retry"
            variant="quiet"
            busy={checking}
            disabled={busy !== null}
            onPress={retry}
          />
        )}
      </View>
    </>
  );

  return (
    <Sheet tallFooter inTab={!onClose} top={top} footer={footer}>
      <SheetIntro level={2} {...introOf(access)} />
      <StorageNotice />
      {pending && (
        <Notice kind="result" icon="hourglass-outline" message={OUTCOME_MESSAGES.pending ?? ''}>
          <Button compact variant="secondary" label="Check again" busy={checking} onPress={retry} />
        </Notice>
      )}
      {plans === 'loading' && <Loading label="Loading plans" />}
      {plans === 'failed' && access.reason !== 'unverified' && (
        <Notice
          icon="cloud-offline-outline"
          message="The plans could not be loaded from the store."
        />
      )}
      {chosen && (
        <Choices
          label="Plan"
          value={chosen.productId}
          onChange={setChosenId}
          disabled={busy !== null}
          options={offered.map((plan) => ({
            value: plan.productId,
            icon: plan.period === 'year' ? 'calendar-outline' : 'calendar-clear-outline',
            label: priceOf(plan),
            caption: `${PLAN_NAMES[plan.period]} plan`,
            spoken: `${PLAN_NAMES[plan.period]}, ${priceOf(plan)}`,
          }))}
        />
      )}
      {testStore && (
        <Text variant="small" className="text-center">
          This is a test store. No money is charged.
        </Text>
      )}
      {chosen && (
        <Text variant="caption" tone="muted" className="text-center">
          Your store account is charged when you confirm. The subscription renews at{' '}
          {priceOf(chosen)} until you cancel it in the store, at least 24 hours before a period
          ends.
        </Text>
      )}
      <View>
        {!onClose && (
          <Button
            variant="quiet"
            icon="share-outline"
            label="Export your diary in Settings"
            onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
          />
        )}
        <LegalLinks />
      </View>
    </Sheet>
  );
}
