import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Text on a `brand` card uses the colors `onBrand` and `onBrandVariant`. */
  variant?: 'surface' | 'brand' | 'tinted';
  /** Removes the padding, for artwork or rows that reach the edge. */
  isFlush?: boolean;
  onPress?: () => void;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'surface',
  isFlush,
  onPress,
  spokenLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], !isFlush && styles.padded, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: sizes.hairline,
    borderColor: colors.outlineVariant,
  },
  brand: { backgroundColor: colors.brand },
  tinted: { backgroundColor: colors.primaryContainer },
}));
