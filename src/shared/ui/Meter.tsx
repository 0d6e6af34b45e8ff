import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onHeader?: boolean;
}

export function Meter({ label, fraction, onHeader }: Props): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-2 overflow-hidden rounded-full ${onHeader ? 'bg-header-veil' : 'bg-line'}`}
    >
      <View
        style={{ width: `${percent}%` }}
        className={`h-2 rounded-full ${onHeader ? 'bg-on-header' : 'bg-accent'}`}
      />
    </View>
  );
}
