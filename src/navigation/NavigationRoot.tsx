import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { SheetHost } from '@/components/common';
import { useAppTheme } from '@/theme';

import type { StackRoutes } from './routes';

/** For navigation that does not start in a screen. */
export const navigationRef = createNavigationContainerRef<StackRoutes>();

interface NavigationRootProps {
  children: ReactNode;
  onReady?: () => void;
}

export function NavigationRoot({ children, onReady }: NavigationRootProps): ReactElement {
  const { dark, colors } = useAppTheme();

  // The root view shows behind the keyboard and during a screen transition.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      onReady={() => {
        hideSplashScreen();
        onReady?.();
      }}
    >
      {/* Inside the container, so that the content of a sheet can navigate. */}
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
