import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CalendarScreen } from '@/features/calendar/ui/CalendarScreen';
import { InsightsScreen } from '@/features/insights/ui/InsightsScreen';
import { NotesScreen } from '@/features/notes/ui/NotesScreen';
import { SettingsScreen } from '@/features/settings/ui/SettingsScreen';
import { useSubscriptionState } from '@/features/subscription/application/hooks';
import { Paywall } from '@/features/subscription/ui/Paywall';
import type { TabRoutes } from '@/shared/navigation/routes';
import { TodayRoute } from './routes';
import { TabBar } from './TabBar';
import { useReminderTaps } from './useReminderTaps';

const Tab = createBottomTabNavigator<TabRoutes>();
const OPTIONS = { headerShown: false };

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

const LockedTab = (): ReactElement | null => (useIsFocused() ? <Paywall /> : null);

export function Tabs(): ReactElement {
  const allowed = useSubscriptionState((state) => state.access.allowed);
  useReminderTaps();
  return (
    <Tab.Navigator screenOptions={OPTIONS} tabBar={renderTabBar}>
      <Tab.Screen name="Today" getComponent={() => (allowed ? TodayRoute : LockedTab)} />
      <Tab.Screen name="Notes" getComponent={() => (allowed ? NotesScreen : LockedTab)} />
      <Tab.Screen name="Calendar" getComponent={() => (allowed ? CalendarScreen : LockedTab)} />
      <Tab.Screen name="Insights" getComponent={() => (allowed ? InsightsScreen : LockedTab)} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
