import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

import {
  darkColors,
  darkMapColors,
  darkScoreColors,
  lightColors,
  lightMapColors,
  lightScoreColors,
  type ColorName,
} from './colors';
import { fontFamilies } from './typography';

export interface AppTheme extends MD3Theme {
  colors: MD3Theme['colors'] & Record<ColorName, string>;
  scoreColors: typeof lightScoreColors;
  mapColors: typeof lightMapColors;
}

const regularFonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 },
});
const fonts = {
  ...regularFonts,
  labelLarge: { ...regularFonts.labelLarge, fontFamily: fontFamilies.bold },
};

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  fonts,
  colors: { ...MD3LightTheme.colors, ...lightColors },
  scoreColors: lightScoreColors,
  mapColors: lightMapColors,
};

export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: { ...MD3DarkTheme.colors, ...darkColors },
  scoreColors: darkScoreColors,
  mapColors: darkMapColors,
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
