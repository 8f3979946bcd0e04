import type { Theme } from '@pairfold/theme';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';

import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { ConflictSheet } from '../screens/Conflict/ConflictSheet';
import { RootNavigator } from './RootNavigator';

/** The navigator's background shows between two screens during a transition. */
function createNavigationTheme({ isDark, canvasGradient }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: canvasGradient[1] } };
}

export function AppNavigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { notifications } = useServices();

  useEffect(() => {
    void notifications.loadLaunchTarget();
  }, [notifications]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <RootNavigator />
      <ConflictSheet />
    </NavigationContainer>
  );
}
