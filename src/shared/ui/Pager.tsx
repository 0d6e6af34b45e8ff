import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  /** Completes "Previous…" and "Next…". */
  unit: string;
  hasNext?: boolean;
  onStep(step: -1 | 1): void;
}

export function Pager({ title, unit, hasNext = true, onStep }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        label={`Previous ${unit}`}
        icon="chevron-back"
        variant="tinted"
        onPress={() => onStep(-1)}
      />
      <Text variant="strong" level={2} aria-live="polite" className="flex-1 text-center">
        {title}
      </Text>
      <IconButton
        label={`Next ${unit}`}
        icon="chevron-forward"
        variant="tinted"
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
