/** Every colour, size and typeface of the app. Tailwind's classes are built from this file. */

const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  line: '#E5E7EB',
  outline: '#8590A0',
  ink: '#1A1A1A',
  muted: '#4A5565',
  accent: '#0B7562',
  tint: '#E6FAF5',
  mint: '#2FCCAC',
  'mint-deep': '#24A88C',
  'on-mint': '#06302A',
  header: '#2FCCAC',
  'header-deep': '#24A88C',
  'on-header': '#06302A',
  'header-veil': '#FFFFFF59',
  alert: '#A6362F',
  'alert-tint': '#FDECEA',
  water: '#2B7FFF',
  'water-ink': '#1A56B8',
  'water-tint': '#E3EEFF',
  peach: '#FFEDD4',
  butter: '#FEF9C2',
  lilac: '#E9D5FF',
  violet: '#9468D6',
  'share-high': '#178A6F',
  'share-middle': '#B7791F',
  'share-low': '#C0665F',
  toast: '#12302B',
  'on-toast': '#FFFFFF',
  scrim: '#0B1A1799',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#0F1715',
  card: '#1A2522',
  inset: '#24312E',
  line: '#30403C',
  outline: '#7C908B',
  ink: '#F1F5F4',
  muted: '#B0BFBB',
  accent: '#62DFC4',
  tint: '#173B33',
  mint: '#2FCCAC',
  'mint-deep': '#24A88C',
  'on-mint': '#06302A',
  header: '#135A4C',
  'header-deep': '#0F4238',
  'on-header': '#EAFBF7',
  'header-veil': '#FFFFFF24',
  alert: '#FFB4AB',
  'alert-tint': '#402220',
  water: '#6AA5FF',
  'water-ink': '#A5C8FF',
  'water-tint': '#1B2F4D',
  peach: '#47341C',
  butter: '#403C17',
  lilac: '#3A2C52',
  violet: '#B897EE',
  'share-high': '#4FD6B8',
  'share-middle': '#E5B259',
  'share-low': '#E0938C',
  toast: '#2C4540',
  'on-toast': '#FFFFFF',
  scrim: '#000000B3',
};

export const palettes = { light, dark };

/** Size and line height in points, before the device's text size is applied. */
export const typeScale = {
  display: [36, 44],
  title: [24, 32],
  heading: [20, 28],
  body: [16, 24],
  small: [14, 20],
  caption: [12, 16],
} as const;

export const typefaces = { regular: 'Poppins_400Regular', medium: 'Poppins_500Medium' };

export const radii = { row: 16, button: 20, hero: 24, sheet: 40 };

export const shadows = {
  card: { boxShadow: '0 2px 12px rgba(16, 42, 36, 0.06)' },
  floating: { boxShadow: '0 8px 24px rgba(16, 74, 62, 0.28)' },
};

/** The width of the column that a wide browser or a tablet shows. */
export const COLUMN_WIDTH = 480;
