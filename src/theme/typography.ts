import type { TextStyle } from 'react-native';

export const fontFamilies = {
  display: 'BarlowSemiCondensed_700Bold',
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
} as const;

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

function createFigureStyle(fontSize: number): TextStyle {
  return {
    ...createTextStyle(fontFamilies.display, fontSize, Math.round(fontSize * 1.15)),
    fontVariant: ['tabular-nums'],
  };
}

export const textStyles = {
  titleLarge: createTextStyle(fontFamilies.display, 34, 40),
  title: createTextStyle(fontFamilies.display, 28, 33),
  titleSmall: createTextStyle(fontFamilies.display, 21, 26),
  figureHero: createFigureStyle(84),
  figureXLarge: createFigureStyle(56),
  figureLarge: createFigureStyle(38),
  figure: createFigureStyle(28),
  figureSmall: createFigureStyle(21),
  figureTiny: createFigureStyle(16),
  button: createTextStyle(fontFamilies.bold, 16, 22),
  bodyStrong: createTextStyle(fontFamilies.semiBold, 16, 22),
  bodyLarge: createTextStyle(fontFamilies.regular, 16, 23),
  body: createTextStyle(fontFamilies.regular, 15, 21),
  label: createTextStyle(fontFamilies.semiBold, 14, 19),
  caption: createTextStyle(fontFamilies.regular, 13, 18),
  captionStrong: createTextStyle(fontFamilies.semiBold, 13, 18),
  micro: createTextStyle(fontFamilies.semiBold, 12, 15),
};

export type TextVariant = keyof typeof textStyles;

/** Titles and figures are already large, so they follow the system's text size less far. */
export function getMaxFontScale(variant: TextVariant): number {
  return textStyles[variant].fontFamily === fontFamilies.display || variant === 'micro' ? 1.3 : 2;
}
