import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { palettes, radii, typefaces, typeScale, type Palette } from './src/shared/theme/tokens';

const mapped = <V, W>(
  values: Record<string, V>,
  map: (value: V, name: string) => W,
): Record<string, W> =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [name, map(value, name)]));

const variables = (palette: Palette): Record<string, string> =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]));

const HALF_STEPS = Array.from({ length: 129 }, (_, index) => index / 2);

export default {
  content: ['./src/**/*.tsx', '!./src/**/*.test.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no types
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's reset takes the colour of placeholders from here.
      gray: { 400: 'var(--color-muted)' },
      ...mapped(palettes.light, (_, name) => `var(--color-${name})`),
    },
    // Space is in points and type in rem, so that larger text does not widen the gutters.
    spacing: Object.fromEntries(HALF_STEPS.map((step) => [step, `${step * 4}px`])),
    fontSize: mapped(typeScale, ([size, line]): [string, string] => [
      `${size / 16}rem`,
      `${line / 16}rem`,
    ]),
    fontFamily: mapped(typefaces, (family) => [family, 'system-ui', 'sans-serif']),
    borderRadius: { full: '9999px', ...mapped(radii, (radius) => `${radius}px`) },
  },
  corePlugins: {
    // `font-medium` names a typeface here, and must not thicken it as well.
    fontWeight: false,
    // Used or not, these put some forty variables on every element, which slow each restyle.
    backdropFilter: false,
    borderSpacing: false,
    boxShadow: false,
    contain: false,
    filter: false,
    fontVariantNumeric: false,
    gradientColorStops: false,
    ringWidth: false,
    scrollSnapType: false,
    touchAction: false,
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;
