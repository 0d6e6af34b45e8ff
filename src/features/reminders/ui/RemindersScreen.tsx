import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDiary, useFormats } from '@/shared/diary/hooks';
import { useCell } from '@/shared/storage/hooks';
import type { Formats } from '@/shared/time/formats';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import type { Fill, IconName } from '@/shared/ui/Icon';
import { Notice } from '@/shared/ui/Notice';
import { Row, Toggle, ToggleRow } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { showToast } from '@/shared/ui/toast';
import { remindersCell } from '../application/reminders';
import {
  EVERY_DAY,
  MAX_REMINDERS,
  PRESETS,
  type Reminder,
  type ReminderKind,
} from '../domain/reminder';
import { DeliveryNotices } from './DeliveryNotices';
import { explainReminderFailure, useSaveReminder } from './useSaveReminder';

const LOOKS: Record<ReminderKind, { icon: IconName; fill: Fill }> = {
  checkin: { icon: 'restaurant-outline', fill: 'tint' },
  water: { icon: 'water-outline', fill: 'water' },
  note: { icon: 'document-text-outline', fill: 'lilac' },
  custom: { icon: 'notifications-outline', fill: 'peach' },
};

function whenOf({ time, endTime, intervalHours, weekdays }: Reminder, formats: Formats): string {
  const chosen = formats.weekdays.filter((weekday) => weekdays.includes(weekday));
  const days =
    chosen.length === EVERY_DAY.length
      ? 'every day'
      : chosen.map((weekday) => formats.weekday(weekday, 'weekdayShort')).join(', ');
  return intervalHours && endTime
    ? `Every ${intervalHours} h from ${formats.time(time)} to ${formats.time(endTime)}, ${days}`
    : `${formats.time(time)}, ${days}`;
}

export function RemindersScreen({ paused }: { paused: boolean }): ReactElement {
  const navigation = useNavigation();
  const formats = useFormats();
  const save = useSaveReminder();
  const { value: reminders } = useCell(remindersCell(useDiary()));
  const unusedPresets = PRESETS.filter((preset) => reminders?.every(({ id }) => id !== preset.id));
  const full = reminders?.length === MAX_REMINDERS;

  const turn = (reminder: Reminder, enabled: boolean): void =>
    void save({ ...reminder, enabled }).catch((error: unknown) =>
      showToast({ message: `Not saved. ${explainReminderFailure(error)}` }),
    );

  return (
    <Screen back title="Reminders" subtitle="Gentle, and off until you choose them">
      <StorageNotice />
      {paused && (
        <Notice
          icon="pause-outline"
          message="Reminders are paused until there is a subscription."
        />
      )}
      <DeliveryNotices anyEnabled={reminders?.some(({ enabled }) => enabled) ?? false} />
      {!!reminders?.length && (
        <Card flush title="Your reminders">
          {reminders.map((reminder) => (
            <View key={reminder.id} className="flex-row items-center pr-4">
              <View className="flex-1">
                <Row
                  {...LOOKS[reminder.kind]}
                  title={reminder.label}
                  caption={whenOf(reminder, formats)}
                  spoken={`${reminder.label}. ${whenOf(reminder, formats)}. Edit`}
                  trailing={false}
                  onPress={() => navigation.navigate('ReminderEditor', { id: reminder.id })}
                />
              </View>
              <Toggle
                label={reminder.label}
                on={reminder.enabled}
                onChange={(on) => turn(reminder, on)}
              />
            </View>
          ))}
        </Card>
      )}
      {unusedPresets.length > 0 && (
        <Card flush title="Presets">
          {unusedPresets.map((preset) => (
            <ToggleRow
              key={preset.id}
              {...LOOKS[preset.kind]}
              title={preset.label}
              caption={whenOf(preset, formats)}
              on={false}
              onChange={() => turn(preset, true)}
            />
          ))}
        </Card>
      )}
      {full && (
        <Notice message={`That is all ${MAX_REMINDERS} reminders. Delete one to add another.`} />
      )}
      <Button
        icon="add"
        label="New reminder"
        disabled={full}
        onPress={() => navigation.navigate('ReminderEditor')}
      />
    </Screen>
  );
}
