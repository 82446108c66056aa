import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import type { Preferences } from '@/store/account/preferencesSlice';
import { darkTheme, lightTheme } from '@/theme';

interface ThemeProviderProps {
  colorScheme?: Preferences['colorScheme'];
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme = 'system',
  children,
}: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme();
  const isDark = (colorScheme === 'system' ? systemColorScheme : colorScheme) === 'dark';
  return <PaperProvider theme={isDark ? darkTheme : lightTheme}>{children}</PaperProvider>;
}
