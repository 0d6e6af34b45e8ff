import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '@/shared/theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  onPress(): void;
}

/** A tab's main action, floating above the tab bar. */
export function FloatingButton({ label, onPress }: Props): ReactElement {
  return (
    // The shadow dims with the button: Chromium leaves a mark where it redraws only part of one.
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={shadows.floating}
      className="absolute bottom-4 self-center rounded-full active:opacity-80"
    >
      <View className="min-h-14 min-w-56 flex-row items-center justify-center gap-2 overflow-hidden rounded-full bg-mint px-7">
        <Gradient kind="mint" />
        <Icon name="add" size={26} color="on-mint" />
        <Text variant="strong" tone="onMint">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
