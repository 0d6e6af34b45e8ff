import { useState, type ReactElement } from 'react';
import { useDiary, useFormats } from '@/shared/diary/hooks';
import { SaveButton } from '@/shared/forms/SaveButton';
import type { ScreenProps } from '@/shared/navigation/routes';
import { Card } from '@/shared/ui/Card';
import { Choices, MultiChoices, type Option } from '@/shared/ui/Choices';
import { DeleteButton } from '@/shared/ui/DeleteButton';
import { Field } from '@/shared/ui/Field';
import { ErrorText } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { Stepper } from '@/shared/ui/Stepper';
import { Text } from '@/shared/ui/Text';
import { TimeField } from '@/shared/ui/TimeField';
import { useAction } from '@/shared/ui/useAction';
import { useLeaveGuard } from '@/shared/ui/useLeaveGuard';
import { deleteReminder, remindersCell } from '../application/reminders';
import {
  blankReminder,
  INTERVAL_HOURS,
  reminderSchema,
  slotsOf,
  WATER_TIMING,
  type Reminder,
  type ReminderKind,
} from '../domain/reminder';
import { explainReminderFailure, useSaveReminder } from './useSaveReminder';

const KINDS: Option<ReminderKind>[] = [
  { value: 'checkin', label: 'Check-in' },
  { value: 'water', label: 'Water' },
  { value: 'note', label: 'Note' },
  { value: 'custom', label: 'Other' },
];

export function ReminderEditorScreen({ route }: ScreenProps<'ReminderEditor'>): ReactElement {
  const diary = useDiary();
  const formats = useFormats();
  const save = useSaveReminder();
  const [stored] = useState(() =>
    remindersCell(diary)
      .peek()
      ?.find(({ id }) => id === route.params?.id),
  );
  const [initial] = useState(() => stored ?? blankReminder(diary.newId()));
  const [reminder, setReminder] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const guard = useLeaveGuard(
    JSON.stringify(reminder) !== JSON.stringify(initial),
    'these changes',
  );

  const issues = reminderSchema.safeParse(reminder).error?.issues ?? [];
  const errorOf = (field: keyof Reminder): string | undefined =>
    submitted ? issues.find(({ path }) => path[0] === field)?.message : undefined;

  const saving = useAction(async () => {
    setSubmitted(true);
    if (issues.length > 0) return;
    await save(reminder);
    guard.leave();
  }, explainReminderFailure);

  function change(patch: Partial<Reminder>): void {
    saving.clearFailure();
    setReminder({ ...reminder, ...patch });
  }

  const chooseKind = (kind: ReminderKind): void => {
    const { intervalHours, endTime } =
      kind === 'water' ? WATER_TIMING : { intervalHours: null, endTime: null };
    if (kind !== reminder.kind) change({ kind, intervalHours, endTime });
  };

  const { intervalHours, endTime } = reminder;
  const repeats = intervalHours !== null && endTime !== null;
  const weekdaysError = errorOf('weekdays');
  return (
    <Screen
      back
      title={stored ? 'Edit reminder' : 'New reminder'}
      footer={<SaveButton saving={saving} />}
    >
      <Card>
        <Field
          label="Label"
          value={reminder.label}
          error={errorOf('label')}
          onChangeText={(label) => change({ label })}
        />
        <Text variant="label">Reminds of</Text>
        <Choices
          look="chip"
          label="Reminds of"
          options={KINDS}
          value={reminder.kind}
          onChange={chooseKind}
        />
      </Card>
      <Card>
        <TimeField
          label={repeats ? 'From' : 'Time'}
          value={reminder.time}
          onChange={(time) => change({ time })}
        />
        {repeats && (
          <>
            <TimeField
              label="Until"
              value={endTime}
              onChange={(until) => change({ endTime: until })}
            />
            <Stepper
              label="Every"
              unit="h"
              {...INTERVAL_HOURS}
              value={intervalHours}
              onChange={(hours) => change({ intervalHours: hours })}
            />
            <Text variant="caption" tone="muted">
              {slotsOf(reminder).map(formats.time).join(', ')}
            </Text>
          </>
        )}
        <Text variant="label">Days</Text>
        <MultiChoices
          label="Days"
          values={reminder.weekdays}
          onChange={(weekdays) => change({ weekdays: weekdays.sort() })}
          options={formats.weekdays.map((value) => ({
            value,
            label: formats.weekday(value, 'weekdayShort'),
            spoken: formats.weekday(value, 'weekday'),
          }))}
        />
        {!!weekdaysError && <ErrorText message={weekdaysError} />}
      </Card>
      {stored && (
        <DeleteButton
          noun="reminder"
          remove={() => deleteReminder(diary, stored.id)}
          onDeleted={guard.leave}
        />
      )}
      {guard.question}
    </Screen>
  );
}
