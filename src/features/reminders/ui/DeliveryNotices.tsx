import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { useReminderSync } from '../application/hooks';

const ANDROID_12 = 31;
const IN_BROWSER = Platform.OS === 'web';

/** Whatever stands between a reminder and its arriving on time. */
export function DeliveryNotices({ anyEnabled }: { anyEnabled: boolean }): ReactElement {
  const reminders = useReminderSync();
  const { permission, failed } = useStore(reminders.state);
  const reschedule = (): Promise<void> => reminders.sync({ force: true });
  const mayBeLate = Platform.OS === 'android' && Platform.Version >= ANDROID_12;

  // Alarms that were set before the permission stay inexact, so they are set again.
  const openAlarmSettings = (): void =>
    void startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM)
      .catch(openSettings)
      .then(reschedule);

  return (
    <>
      {permission === 'denied' && (
        <Notice
          kind="problem"
          icon="notifications-off-outline"
          message={`Notifications are turned off, so reminders cannot arrive. Allow them in ${IN_BROWSER ? 'this browser’s site settings' : 'system settings'}.`}
        >
          {IN_BROWSER ? (
            <Button
              compact
              variant="secondary"
              label="Check again"
              onPress={() => void reschedule()}
            />
          ) : (
            <Button
              compact
              variant="secondary"
              label="Open settings"
              onPress={() => void openSettings()}
            />
          )}
        </Notice>
      )}
      {permission === 'unasked' && anyEnabled && (
        <Notice icon="notifications-outline" message="Reminders need your permission to arrive.">
          <Button
            compact
            label="Allow notifications"
            onPress={() => void reminders.requestPermission()}
          />
        </Notice>
      )}
      {failed && (
        <Notice kind="problem" message="Your reminders could not be scheduled.">
          <Button
            compact
            variant="secondary"
            label="Schedule again"
            onPress={() => void reschedule()}
          />
        </Notice>
      )}
      {IN_BROWSER && (
        <Notice message="In a browser, reminders arrive only while this page is open." />
      )}
      {mayBeLate && permission === 'granted' && anyEnabled && (
        <Notice
          icon="alarm-outline"
          message="Android may deliver reminders up to an hour late, unless this app is allowed under Alarms & reminders."
        >
          <Button variant="quiet" label="Open Alarms & reminders" onPress={openAlarmSettings} />
        </Notice>
      )}
    </>
  );
}
