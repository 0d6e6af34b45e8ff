import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SignedInProvider } from '@/features/account/application/hooks';
import type { Session } from '@/features/account/domain/session';
import { useReminderSync } from '@/features/reminders/application/hooks';
import { SubscriptionProvider } from '@/features/subscription/application/hooks';
import { DiaryProvider } from '@/shared/diary/hooks';
import { hideToast } from '@/shared/ui/toast';
import { Gate } from './navigation/Gate';
import { Navigation } from './navigation/Navigation';
import { RenderErrorBoundary } from './Trouble';
import type { Workspace } from './workspace';

interface Props {
  session: Session;
  workspace: Workspace;
}

export function SignedIn({ session, workspace }: Props): ReactElement {
  const { diary, subscription } = workspace;
  const reminders = useReminderSync();
  const allowed = useStore(subscription.state, (state) => state.access.allowed);

  useEffect(() => subscription.watch(), [subscription]);
  useEffect(() => {
    // A toast's action may lead behind the lock.
    if (!allowed) hideToast();
    void reminders.follow(allowed ? diary : null);
    return reminders.stop;
  }, [reminders, diary, allowed]);

  return (
    <DiaryProvider value={diary}>
      <SignedInProvider value={session}>
        <SubscriptionProvider value={workspace}>
          <RenderErrorBoundary>
            <Navigation home="Tabs">
              <Gate />
            </Navigation>
          </RenderErrorBoundary>
        </SubscriptionProvider>
      </SignedInProvider>
    </DiaryProvider>
  );
}
