import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { ColorName } from '@/shared/theme/tokens';
import { usePalette } from '@/shared/theme/usePalette';
import { Figure } from '@/shared/ui/Figure';
import { Text } from '@/shared/ui/Text';

const HEIGHT = 10;

interface Props {
  bars: { label: string; count: number }[];
  /** What a full bar stands for. */
  total: number;
  color: ColorName;
  empty: string;
}

/** A labelled bar for each thing that occurred, the most frequent first. */
export function BarList({ bars, total, color, empty }: Props): ReactElement {
  const palette = usePalette();
  const shown = bars.filter(({ count }) => count > 0).sort((a, b) => b.count - a.count);
  if (shown.length === 0) {
    return (
      <Text variant="small" tone="muted">
        {empty}
      </Text>
    );
  }
  return (
    <>
      {shown.map(({ label, count }) => (
        <Figure key={label} label={`${label}: ${count}`} className="gap-1">
          <View className="flex-row justify-between gap-2">
            <Text variant="small" className="shrink">
              {label}
            </Text>
            <Text variant="label">{count}</Text>
          </View>
          <Svg width="100%" height={HEIGHT}>
            <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette.inset} />
            <Rect
              width={`${(100 * count) / total}%`}
              height={HEIGHT}
              rx={HEIGHT / 2}
              fill={palette[color]}
            />
          </Svg>
        </Figure>
      ))}
    </>
  );
}
