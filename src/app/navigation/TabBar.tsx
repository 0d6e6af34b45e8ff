import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { TabRoutes } from '@/shared/navigation/routes';
import { useLargeText } from '@/shared/theme/useLargeText';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { hideToast } from '@/shared/ui/toast';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Today: 'sunny-outline',
  Notes: 'document-text-outline',
  Calendar: 'calendar-outline',
  Insights: 'analytics-outline',
  Settings: 'settings-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  // Five large labels do not fit, and each screen's title says where one is.
  const labelled = !useLargeText();
  return (
    <View
      role="tablist"
      style={{ paddingBottom: insets.bottom }}
      className="flex-row border-t border-line bg-card"
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={selected}
            onPress={() => {
              hideToast();
              navigation.navigate(name);
            }}
            className="h-16 flex-1 items-center justify-center active:opacity-60"
          >
            <View
              className={`items-center justify-center rounded-full ${labelled ? 'h-9 w-9' : 'h-12 w-12'} ${selected ? 'bg-tint' : ''}`}
            >
              <Icon
                name={ICONS[name as keyof TabRoutes]}
                size={labelled ? 21 : 28}
                color={selected ? 'accent' : 'muted'}
              />
            </View>
            {labelled && (
              <Text variant="caption" tone={selected ? 'accent' : 'muted'} numberOfLines={1}>
                {name}
              </Text>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
