import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { usePalette } from '@/shared/theme/usePalette';
import { fromPickerDate, PICKER_ZONE, toPickerDate, type TimePickerProps } from './types';

/** The iOS picker, which follows the device's clock style by itself. */
export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="time"
      display="compact"
      accessibilityLabel={label}
      accentColor={usePalette().accent}
      timeZoneName={PICKER_ZONE}
      value={toPickerDate(value)}
      onValueChange={(_event, date) => onChange(fromPickerDate(date))}
    />
  );
}
