import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { useFormats } from '@/shared/diary/hooks';
import { Button } from '../Button';
import { fromPickerDate, PICKER_ZONE, toPickerDate, type TimePickerProps } from './types';

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const formats = useFormats();
  const open = (): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: formats.uses24Hours,
      timeZoneName: PICKER_ZONE,
      value: toPickerDate(value),
      onValueChange: (_event, date) => onChange(fromPickerDate(date)),
    });
  const shown = formats.time(value);
  return (
    <Button
      compact
      variant="tinted"
      icon="time-outline"
      label={shown}
      spoken={`${label}, ${shown}`}
      onPress={open}
    />
  );
}
