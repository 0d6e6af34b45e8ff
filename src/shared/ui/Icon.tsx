import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactElement } from 'react';
import { Text as NativeText, View } from 'react-native';
import type { ColorName } from '@/shared/theme/tokens';
import { usePalette } from '@/shared/theme/usePalette';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Decoration: whatever holds an icon carries the name. It draws the glyph itself, since the
 * font is loaded at launch and the set's own component costs five more for every icon.
 */
export const Icon = memo(function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  const palette = usePalette();
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{
        fontFamily: Ionicons.getFontFamily(),
        fontSize: size,
        lineHeight: size,
        width: size,
        height: size,
        includeFontPadding: false,
        color: palette[color],
      }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </NativeText>
  );
});

const FILLS = {
  tint: ['bg-tint', 'accent'],
  inset: ['bg-inset', 'muted'],
  mint: ['bg-mint', 'on-mint'],
  water: ['bg-water-tint', 'water-ink'],
  peach: ['bg-peach', 'ink'],
  butter: ['bg-butter', 'ink'],
  lilac: ['bg-lilac', 'ink'],
  alert: ['bg-alert-tint', 'alert'],
} satisfies Record<string, [string, ColorName]>;

export type Fill = keyof typeof FILLS;

interface IconCircleProps {
  name: IconName;
  fill?: Fill;
  size?: number;
}

export function IconCircle({ name, fill = 'tint', size = 40 }: IconCircleProps): ReactElement {
  const [background, color] = FILLS[fill];
  return (
    <View
      style={{ width: size, height: size }}
      className={`items-center justify-center rounded-full ${background}`}
    >
      <Icon name={name} size={Math.round(size * 0.52)} color={color} />
    </View>
  );
}
