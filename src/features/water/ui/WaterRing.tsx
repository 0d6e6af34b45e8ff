import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormats } from '@/shared/diary/hooks';
import { useFontScale } from '@/shared/theme/useFontScale';
import { usePalette } from '@/shared/theme/usePalette';
import { Figure } from '@/shared/ui/Figure';
import { Icon } from '@/shared/ui/Icon';
import { Arc } from '@/shared/ui/motion/Arc';
import { Text } from '@/shared/ui/Text';
import type { WaterDay } from '../domain/water';

const SIZE = 116;
const WIDTH = 10;
const RING = { center: SIZE / 2, radius: (SIZE - WIDTH) / 2, width: WIDTH };

/** `known` is false while the day's drinks are not read, when a total would be a guess. */
export function WaterRing({ water, known }: { water: WaterDay; known: boolean }): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const size = SIZE * Math.min(2, Math.max(1, useFontScale()));
  const total = formats.number(water.total);
  const ofGoal = `of ${formats.number(water.goal)} ${water.units}`;
  return (
    <Figure label={known ? `Water: ${total} ${ofGoal}` : 'Water: not read'}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <Circle
          cx={RING.center}
          cy={RING.center}
          r={RING.radius}
          fill="none"
          stroke={palette['water-tint']}
          strokeWidth={WIDTH}
        />
        <Arc
          {...RING}
          color={water.total > 0 ? palette.water : 'transparent'}
          progress={Math.min(1, water.total / water.goal)}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center pb-2">
        <Icon name={water.met ? 'checkmark-circle' : 'water-outline'} color="water-ink" size={18} />
        <Text variant="heading">{known ? total : '–'}</Text>
        <Text variant="caption" tone="muted">
          {ofGoal}
        </Text>
      </View>
    </Figure>
  );
}
