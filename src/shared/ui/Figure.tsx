import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLargeText } from '@/shared/theme/useLargeText';
import { Text } from './Text';

interface Props {
  /** What a screen reader says in place of the children. */
  label: string;
  className?: string;
  children: ReactNode;
}

/** A number, ring or chart with its text equivalent. */
export function Figure({ label, className, children }: Props): ReactElement {
  return (
    <View accessible role="img" aria-label={label} className={className}>
      {children}
    </View>
  );
}

/** A tile with one number, read out as "Label: 3". */
export const Count = memo(function Count({ label, value }: { label: string; value: number }) {
  return (
    <Figure
      label={`${label}: ${value}`}
      className={`items-center rounded-row bg-inset px-1.5 py-2.5 ${useLargeText() ? 'w-full' : 'flex-1'}`}
    >
      <Text variant="title">{value}</Text>
      <Text variant="caption" tone="muted" className="text-center">
        {label}
      </Text>
    </Figure>
  );
});

export function Counts({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
