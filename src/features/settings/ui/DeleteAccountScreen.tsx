import { useState, type ReactElement } from 'react';
import { isRefusal } from '@/features/account/application/authGateway';
import { useAccount, useSignedIn } from '@/features/account/application/hooks';
import { explainAuthFailure } from '@/features/account/ui/explainAuthFailure';
import { PasswordField } from '@/features/account/ui/PasswordField';
import { ExportRow } from '@/features/backup/ui/ExportRow';
import { ManageSubscriptionRow } from '@/features/subscription/ui/ManageSubscriptionRow';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Confirm } from '@/shared/ui/Dialog';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';
import { useAction } from '@/shared/ui/useAction';

export function DeleteAccountScreen(): ReactElement {
  const account = useAccount();
  const { email, userId } = useSignedIn();
  const [asking, setAsking] = useState<'account' | 'device' | null>(null);
  /** Undefined until the server has refused the token. */
  const [password, setPassword] = useState<string>();

  /** Signing out takes this screen away, so what happens after that is told in a toast. */
  async function announce(removal: Promise<void>, done: string): Promise<void> {
    try {
      await removal;
      showToast({ message: done });
    } catch (error) {
      if (account.record.peek()?.erasing !== userId) throw error;
      showToast({ message: 'The rest of your diary will be removed when the app next starts.' });
    }
  }

  const deleting = useAction(
    async () => {
      try {
        await announce(account.deleteAccount(password), 'Your account and diary are deleted.');
      } catch (error) {
        if (password !== undefined || !isRefusal(error)) throw error;
        setPassword('');
      }
    },
    (error) => `The deletion did not finish. ${explainAuthFailure(error)}`,
  );

  return (
    <Screen back title="Delete account" subtitle={email}>
      <Card flush title="Keep a copy first">
        <Text variant="small" tone="muted" className="px-4 pb-1">
          Deleting removes your account from our server and your whole diary from this device. We
          have no copy of the diary.
        </Text>
        <ExportRow />
      </Card>
      <Card flush title="A subscription goes on">
        <Text variant="small" tone="muted" className="px-4 pb-1">
          Deleting your account does not cancel a subscription. It renews until you cancel it in the
          store.
        </Text>
        <ManageSubscriptionRow />
      </Card>
      {password !== undefined && (
        <Card>
          <Notice
            kind="result"
            message="Your sign-in has run out. Enter your password to delete the account."
          />
          <PasswordField
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={() => setAsking('account')}
          />
        </Card>
      )}
      {!!deleting.failure && <Notice kind="problem" message={deleting.failure} />}
      <Button
        variant="danger"
        label="Delete my account"
        busy={deleting.busy}
        onPress={() => setAsking('account')}
      />
      {password !== undefined && (
        <Button
          variant="secondary"
          label="Remove from this device only"
          onPress={() => setAsking('device')}
        />
      )}
      {asking === 'account' && (
        <Confirm
          title="Delete your account and diary?"
          message="This cannot be undone."
          confirm="Delete everything"
          onDismiss={() => setAsking(null)}
          onConfirm={() => {
            setAsking(null);
            void deleting.run();
          }}
        />
      )}
      {asking === 'device' && (
        <Confirm
          title="Remove the diary from this device?"
          message="This cannot be undone. If the account still exists, it stays."
          confirm="Remove diary"
          onDismiss={() => setAsking(null)}
          onConfirm={() =>
            announce(account.removeFromDevice(userId), 'Your diary is removed from this device.')
          }
        />
      )}
    </Screen>
  );
}
