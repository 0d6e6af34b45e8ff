import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useFormats } from '@/shared/diary/hooks';
import { usePalette } from '@/shared/theme/usePalette';
import { Figure } from '@/shared/ui/Figure';
import { Text } from '@/shared/ui/Text';
import type { SharePoint } from '../domain/insights';

const HEIGHT = 140;
const MARGIN = 8;
const GRID = [100, 50, 0];

const yOf = (share: number): number => MARGIN + (HEIGHT - 2 * MARGIN) * (1 - share / 100);

export function ShareLine({ points }: { points: SharePoint[] }): ReactElement {
  const palette = usePalette();
  const formats = useFormats();
  const xOf = (index: number): string => `${3 + (94 * index) / (points.length - 1)}%`;
  const nameOf = ({ first, last }: SharePoint): string =>
    [...new Set([first, last])].map((day) => formats.date(day, 'short')).join(' to ');
  const inWords = points.map(
    (point) => `${nameOf(point)}: ${point.share === null ? 'no meals' : `${point.share}%`}`,
  );
  const ends = [points[0]?.first, points.at(-1)?.last].flatMap((day) => day ?? []);
  const latest = points.findLast(({ share }) => share !== null);

  return (
    <Figure label={`Mindful share. ${inWords.join('. ')}`} className="gap-2">
      <View className="flex-row gap-2">
        <View style={{ height: HEIGHT }} className="items-end justify-between">
          {GRID.map((share) => (
            <Text key={share} variant="caption" tone="muted">{`${share}%`}</Text>
          ))}
        </View>
        <View className="flex-1 gap-1">
          <Svg width="100%" height={HEIGHT}>
            {GRID.map((share) => (
              <Line
                key={share}
                x1="0%"
                x2="100%"
                y1={yOf(share)}
                y2={yOf(share)}
                stroke={palette.line}
              />
            ))}
            {points.map(({ share }, index) => {
              const before = points[index - 1]?.share ?? null;
              if (share === null || before === null) return null;
              const from = { x1: xOf(index - 1), y1: yOf(before) };
              return (
                <Line
                  key={index}
                  {...from}
                  x2={xOf(index)}
                  y2={yOf(share)}
                  stroke={palette['mint-deep']}
                  strokeWidth={2.5}
                />
              );
            })}
            {points.map(
              ({ share }, index) =>
                share !== null && (
                  <Circle
                    key={index}
                    cx={xOf(index)}
                    cy={yOf(share)}
                    r={4.5}
                    fill={palette.accent}
                  />
                ),
            )}
          </Svg>
          <View className="flex-row justify-between gap-2">
            {ends.map((day) => (
              <Text key={day} variant="caption" tone="muted" className="shrink">
                {formats.date(day, 'short')}
              </Text>
            ))}
          </View>
        </View>
      </View>
      {latest && <Text variant="small">{`Latest: ${latest.share}% (${nameOf(latest)})`}</Text>}
    </Figure>
  );
}
