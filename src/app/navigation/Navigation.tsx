import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import type { Routes } from '@/shared/navigation/routes';
import { usePalette } from '@/shared/theme/usePalette';
import { linkingFrom } from './linking';

export const Stack = createNativeStackNavigator<Routes>();
export const STACK_OPTIONS = { headerShown: false };
export const navigationRef = createNavigationContainerRef<Routes>();

const DOCUMENT_TITLE = { formatter: (): string => 'Food Hunger Diary' };

interface Props {
  /** What lies beneath a screen that a link opens. */
  home: 'Welcome' | 'Tabs';
  children: ReactNode;
}

export function Navigation({ home, children }: Props): ReactElement {
  const { page } = usePalette();
  const linking = useMemo(() => linkingFrom(home), [home]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    >
      {children}
    </NavigationContainer>
  );
}
