import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { TimePicker } from './timePicker/TimePicker';
import type { TimePickerProps } from './timePicker/types';

export function TimeField(props: TimePickerProps): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="label">{props.label}</Text>
      <TimePicker {...props} />
    </View>
  );
}
