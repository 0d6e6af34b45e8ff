import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { layers } from '@/shared/navigation/layers';
import type { Routes } from '@/shared/navigation/routes';
import { usePalette } from '@/shared/theme/usePalette';
import { focusScreenIfLost } from '@/shared/ui/focus';
import { hideToast } from '@/shared/ui/toast';
import { linkingFrom } from './linking';

export const Stack = createNativeStackNavigator<Routes>();
export const STACK_PROPS = {
  screenOptions: { headerShown: false, ...layers.screen },
  screenLayout: layers.layout,
};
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
  const depth = useRef(1);

  // A toast belongs to the screen that it was shown on, or that a saved form returns to.
  function onStateChange({ routes }: NavigationState): void {
    if (routes.length > depth.current) hideToast();
    depth.current = routes.length;
    focusScreenIfLost();
  }

  return (
    <NavigationContainer
      onStateChange={(state) => state && onStateChange(state)}
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    >
      {children}
    </NavigationContainer>
  );
}
