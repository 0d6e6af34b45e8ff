import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  unit: string;
  onChange(value: number): void;
}

export function Stepper({ label, value, min, max, unit, onChange }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="label">{label}</Text>
      <View className="flex-row items-center gap-2">
        <IconButton
          label={`${label}: less`}
          icon="remove"
          variant="tinted"
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="strong" aria-live="polite" className="min-w-12 text-center">
          {`${value} ${unit}`}
        </Text>
        <IconButton
          label={`${label}: more`}
          icon="add"
          variant="tinted"
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}
