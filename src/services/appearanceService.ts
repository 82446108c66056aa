import { Appearance } from 'react-native';

export interface AppearanceService {
  /** Sets the theme of what the system draws: keyboards, pickers and the share sheet. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

export const deviceAppearanceService: AppearanceService = {
  setColorScheme: (colorScheme) =>
    Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme),
};
