import type { ColorName } from '@/theme';

/** Pairs of colors that keep a text contrast of 4.5:1 in both themes. */
export const TONE_COLORS = {
  primary: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { fill: 'surfaceVariant', content: 'onSurfaceVariant' },
  warning: { fill: 'goldContainer', content: 'onGoldContainer' },
  error: { fill: 'errorContainer', content: 'onErrorContainer' },
  gold: { fill: 'gold', content: 'onGold' },
  onBrand: { fill: 'brandTint', content: 'onBrand' },
  overlay: { fill: 'overlay', content: 'onBrand' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;
