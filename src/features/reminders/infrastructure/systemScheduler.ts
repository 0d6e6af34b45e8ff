import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Clock } from '@/shared/time/clock';
import { minutesOf } from '@/shared/time/day';
import type { Permission, Scheduler } from '../application/scheduler';
import { notificationText, REMINDER_KINDS, triggersOf, type Trigger } from '../domain/reminder';

const CHANNEL = 'reminders';

function toSystemTrigger({
  time,
  weekday,
}: Trigger): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const at = {
    channelId: CHANNEL,
    hour: Math.floor(minutesOf(time) / 60),
    minute: minutesOf(time) % 60,
  };
  // The library counts from Sunday as 1.
  return weekday === null
    ? { type: DAILY, ...at }
    : { type: WEEKLY, weekday: (weekday % 7) + 1, ...at };
}

function toPermission(answer: Notifications.NotificationPermissionsStatus): Permission {
  // Android can hold the permission while the app's notifications are switched off.
  if (answer.granted) return answer.status === 'granted' ? 'granted' : 'denied';
  // Android 13 reports "denied" before it has asked, so only `canAskAgain` tells the two apart.
  return answer.canAskAgain ? 'unasked' : 'denied';
}

/** Android shows no prompt and no notification without a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** The phone keeps the time by itself, so only the browser's twin uses the clock. */
export function createSystemScheduler(_clock: Clock): Scheduler {
  // Without a handler nothing shows while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(reminder) {
      await ensureChannel();
      const content = { ...notificationText(reminder), data: { kind: reminder.kind } };
      return Promise.all(
        triggersOf(reminder).map((trigger, index) =>
          Notifications.scheduleNotificationAsync({
            identifier: `${reminder.id}/${index}`,
            content,
            trigger: toSystemTrigger(trigger),
          }),
        ),
      );
    },
    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },
    scheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await ensureChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    onTap(listener) {
      function report(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        const tapped = response.notification.request.content.data?.kind;
        listener(REMINDER_KINDS.find((kind) => kind === tapped) ?? 'custom');
      }
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
