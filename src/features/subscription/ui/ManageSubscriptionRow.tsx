import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Icon } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Row';
import { showToast } from '@/shared/ui/toast';

const STORE =
  Platform.OS === 'ios'
    ? { name: 'the App Store', page: 'https://apps.apple.com/account/subscriptions' }
    : { name: 'Google Play', page: 'https://play.google.com/store/account/subscriptions' };

const open = (): void =>
  void openURL(STORE.page).catch(() =>
    showToast({ message: `The page did not open. Look under Subscriptions in ${STORE.name}.` }),
  );

export function ManageSubscriptionRow(): ReactElement {
  return (
    <Row
      icon="storefront-outline"
      title="Manage subscription"
      caption={`Change or cancel it in ${STORE.name}`}
      trailing={<Icon name="open-outline" size={18} />}
      onPress={open}
    />
  );
}
