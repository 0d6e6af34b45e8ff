import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FAST_HOURS, type FastingChoice } from '@/features/preferences/domain/preferences';
import { useFormats } from '@/shared/diary/hooks';
import { Choices, type Option } from '@/shared/ui/Choices';
import { ToggleRow } from '@/shared/ui/Row';
import { Stepper } from '@/shared/ui/Stepper';
import { Text } from '@/shared/ui/Text';
import { TimeField } from '@/shared/ui/TimeField';
import { scheduleName, usualEnd } from '../domain/window';

const CUSTOM = 0;
const SCHEDULES: Option<number>[] = [
  { value: 16, label: scheduleName(16), caption: 'An 8-hour eating window' },
  { value: 18, label: scheduleName(18), caption: 'A 6-hour eating window' },
  {
    value: CUSTOM,
    label: 'Custom',
    caption: `A fast of ${FAST_HOURS.min} to ${FAST_HOURS.max} hours`,
  },
];

interface Props {
  value: FastingChoice;
  onChange(change: Partial<FastingChoice>): void;
}

export function FastingFields({ value, onChange }: Props): ReactElement {
  const formats = useFormats();
  const [customChosen, setCustomChosen] = useState(false);
  const custom = customChosen || !SCHEDULES.some((option) => option.value === value.fastHours);

  function chooseSchedule(hours: number): void {
    setCustomChosen(hours === CUSTOM);
    if (hours !== CUSTOM) onChange({ fastHours: hours });
  }

  return (
    <View className="gap-4">
      <View className="rounded-row border-2 border-line pb-3">
        <ToggleRow
          icon="hourglass-outline"
          title="Use a fasting window"
          on={value.fastingEnabled}
          onChange={(fastingEnabled) => onChange({ fastingEnabled })}
        />
        <Text variant="caption" tone="muted" className="px-4">
          Fasting can make bingeing more likely for some people. If you are pregnant, have diabetes
          or have a history of an eating disorder, ask a clinician first.
        </Text>
      </View>
      {value.fastingEnabled && (
        <>
          <Choices
            label="Schedule"
            options={SCHEDULES}
            value={custom ? CUSTOM : value.fastHours}
            onChange={chooseSchedule}
          />
          {custom && (
            <Stepper
              label="Fasting hours"
              unit="h"
              {...FAST_HOURS}
              value={value.fastHours}
              onChange={(fastHours) => onChange({ fastHours })}
            />
          )}
          <TimeField
            label="Window opens"
            value={value.windowStart}
            onChange={(windowStart) => onChange({ windowStart })}
          />
          <Text variant="small" tone="muted">
            {`Your window runs from ${formats.time(value.windowStart)} to ${formats.time(usualEnd(value))}. You can log a meal at any time.`}
          </Text>
        </>
      )}
    </View>
  );
}
