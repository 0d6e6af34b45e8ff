import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useLargeText } from '@/shared/theme/useLargeText';
import { usePalette } from '@/shared/theme/usePalette';
import { Icon, IconCircle, type Fill, type IconName } from './Icon';
import { Text } from './Text';

interface RowContent {
  title: string;
  caption?: string;
  icon?: IconName;
  fill?: Fill;
}

const ROW = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

function Content({ title, caption, icon, fill }: RowContent): ReactElement {
  const large = useLargeText();
  return (
    <>
      {icon && !large && <IconCircle name={icon} fill={fill} />}
      <View className="flex-1">
        <Text variant="label" tone={fill === 'alert' ? 'alert' : 'ink'}>
          {title}
        </Text>
        {!!caption && (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        )}
      </View>
    </>
  );
}

interface RowProps extends RowContent {
  /** Makes the row a button named by its title, or by `spoken`. */
  onPress?(): void;
  spoken?: string;
  busy?: boolean;
  /** In place of the chevron. A control belongs only in a row without `onPress`. */
  trailing?: ReactNode;
}

export function Row({ onPress, spoken, busy, trailing, ...content }: RowProps): ReactElement {
  const palette = usePalette();
  if (!onPress) {
    return (
      <View className={ROW}>
        <Content {...content} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={spoken ?? content.title}
      aria-busy={busy}
      accessibilityHint={spoken ? undefined : content.caption}
      onPress={() => (busy ? undefined : onPress())}
      className={`${ROW} active:bg-inset`}
    >
      <Content {...content} />
      {busy ? (
        <ActivityIndicator aria-hidden color={palette.accent} />
      ) : (
        (trailing ?? <Icon name="chevron-forward" size={18} />)
      )}
    </Pressable>
  );
}

interface ToggleProps {
  label: string;
  on: boolean;
  onChange(on: boolean): void;
  children?: ReactNode;
}

/** A switch. With children, they and the switch are one target. */
export function Toggle({ label, on, onChange, children }: ToggleProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => onChange(!on)}
      className={`${children ? ROW : 'min-h-11 justify-center'} active:opacity-70`}
    >
      {children}
      <View className={`w-13 rounded-full p-1 ${on ? 'items-end bg-accent' : 'bg-outline'}`}>
        <View className="h-6 w-6 rounded-full bg-card" />
      </View>
    </Pressable>
  );
}

export function ToggleRow({
  on,
  onChange,
  ...content
}: RowContent & Pick<ToggleProps, 'on' | 'onChange'>): ReactElement {
  return (
    <Toggle label={content.title} on={on} onChange={onChange}>
      <Content {...content} />
    </Toggle>
  );
}
