import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '@/shared/navigation/routes';
import { useAccess } from '../application/hooks';
import { Paywall } from './Paywall';

/** The Paywall during the trial. It closes itself once there is a subscription. */
export function PlansScreen({ navigation }: ScreenProps<'Plans'>): ReactElement {
  const subscribed = useAccess().reason !== 'trial';
  useEffect(() => {
    if (subscribed) navigation.popToTop();
  }, [subscribed, navigation]);
  return <Paywall onClose={navigation.goBack} />;
}
