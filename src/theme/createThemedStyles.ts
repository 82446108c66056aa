import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, useAppTheme, type AppTheme } from './themes';

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));

  return function useStyles(): Styles {
    return useAppTheme().dark ? darkStyles : lightStyles;
  };
}
