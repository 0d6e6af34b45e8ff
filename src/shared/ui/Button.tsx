import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, Pressable, type View } from 'react-native';
import type { ColorName } from '@/shared/theme/tokens';
import { usePalette } from '@/shared/theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Text, type Tone } from './Text';

const VARIANTS = {
  primary: ['bg-mint', 'onMint', 'on-mint'],
  secondary: ['border border-line bg-card', 'ink', 'ink'],
  tinted: ['bg-tint', 'accent', 'accent'],
  water: ['bg-water-tint', 'water', 'water-ink'],
  quiet: ['', 'accent', 'accent'],
  danger: ['bg-alert-tint', 'alert', 'alert'],
} satisfies Record<string, [string, Tone, ColorName]>;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** 44 points high in place of 56. */
  compact?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  disabled?: boolean;
  /** The name for screen readers, where the label needs its context. It must contain the label. */
  spoken?: string;
  className?: string;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact = variant === 'quiet',
  busy = false,
  disabled = false,
  spoken,
  className = '',
  ref,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const [surface, tone, color] = VARIANTS[variant];
  const shape = compact ? 'min-h-11 rounded-row px-3.5' : 'min-h-14 rounded-button px-5';
  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={spoken ?? (icon && label)}
      aria-busy={busy}
      disabled={disabled}
      // Not `disabled` while busy, which would throw keyboard focus off the button.
      onPress={() => (busy ? undefined : onPress())}
      className={`max-w-full flex-row items-center justify-center gap-2 py-1.5 active:opacity-70 ${shape} ${surface} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {!busy && icon && <Icon name={icon} color={color} size={compact ? 18 : 22} />}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

const ICON_VARIANTS = {
  onHeader: ['h-11 w-11 rounded-full bg-header-veil', 'on-header'],
  plain: ['h-11 w-11 rounded-full', 'muted'],
  tinted: ['h-11 w-11 rounded-full bg-tint', 'accent'],
  square: ['h-14 w-14 rounded-row border border-line bg-card', 'ink'],
} satisfies Record<string, [string, ColorName]>;

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  variant?: keyof typeof ICON_VARIANTS;
  disabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  disabled = false,
}: IconButtonProps): ReactElement {
  const [surface, color] = ICON_VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`items-center justify-center active:opacity-60 ${surface} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color={color} size={22} />
    </Pressable>
  );
}
