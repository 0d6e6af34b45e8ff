import { memo } from 'react';
import { Platform, Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  display: 'font-regular text-display',
  title: 'font-regular text-title',
  heading: 'font-regular text-heading',
  body: 'font-regular text-body',
  strong: 'font-medium text-body',
  small: 'font-regular text-small',
  label: 'font-medium text-small',
  caption: 'font-regular text-caption',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  alert: 'text-alert',
  water: 'text-water-ink',
  onMint: 'text-on-mint',
  onHeader: 'text-on-header',
  onToast: 'text-on-toast',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2;
}

/** Memoised, since most of a redrawn card's words have not changed. */
export const Text = memo(function Text({
  variant = 'body',
  tone = 'ink',
  level,
  className = '',
  ...rest
}: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      // On a phone, `Text` does not pass `aria-live` on.
      {...(Platform.OS === 'android' &&
        rest['aria-live'] === 'polite' &&
        !rest.role && { accessibilityLiveRegion: 'polite' })}
      {...rest}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
    />
  );
});
