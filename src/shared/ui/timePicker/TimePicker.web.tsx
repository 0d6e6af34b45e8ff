import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormats } from '@/shared/diary/hooks';
import { minutesOf, timeAt } from '@/shared/time/day';
import { Text } from '../Text';
import type { TimePickerProps } from './types';

interface PartProps {
  label: string;
  names: string[];
  chosen: number;
  onChoose(index: number): void;
}

function Part({ label, names, chosen, onChoose }: PartProps): ReactElement {
  return (
    <select
      aria-label={label}
      value={names[chosen]}
      onChange={(event) => onChoose(event.target.selectedIndex)}
      className="min-h-11 min-w-12 cursor-pointer appearance-none rounded-row bg-tint px-3 text-center font-medium text-body text-accent"
    >
      {names.map((name) => (
        <option key={name}>{name}</option>
      ))}
    </select>
  );
}

const padded = (count: number): string[] =>
  Array.from({ length: count }, (_, value) => String(value).padStart(2, '0'));
const HOURS_24 = padded(24);
const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));
const MINUTES = padded(60);

/** Lists, because `<input type="time">` takes its clock style from the browser's own language. */
export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const { uses24Hours } = useFormats();
  const hours = uses24Hours ? HOURS_24 : HOURS_12;
  const minute = minutesOf(value) % 60;
  const hour = Math.floor(minutesOf(value) / 60) % hours.length;
  const half = Math.floor(minutesOf(value) / 60 / hours.length);
  const change = (next: { half?: number; hour?: number; minute?: number }): void => {
    const parts = { half, hour, minute, ...next };
    onChange(timeAt((parts.half * 12 + parts.hour) * 60 + parts.minute));
  };
  return (
    <View
      role="group"
      aria-label={label}
      className="max-w-full flex-row flex-wrap items-center gap-1"
    >
      <Part label="Hour" names={hours} chosen={hour} onChoose={(to) => change({ hour: to })} />
      <Text aria-hidden>:</Text>
      <Part
        label="Minute"
        names={MINUTES}
        chosen={minute}
        onChoose={(to) => change({ minute: to })}
      />
      {!uses24Hours && (
        <Part
          label="AM or PM"
          names={['AM', 'PM']}
          chosen={half}
          onChoose={(to) => change({ half: to })}
        />
      )}
    </View>
  );
}
