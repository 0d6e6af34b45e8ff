import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const FILLS = { tint: 'bg-tint', inset: 'bg-inset', lilac: 'bg-lilac' };

interface Props {
  label: string;
  fill?: keyof typeof FILLS;
}

export function Tag({ label, fill = 'inset' }: Props): ReactElement {
  return (
    <View className={`max-w-full rounded-row px-2.5 py-1 ${FILLS[fill]}`}>
      <Text variant="caption" tone={fill === 'tint' ? 'accent' : 'ink'}>
        {label}
      </Text>
    </View>
  );
}
