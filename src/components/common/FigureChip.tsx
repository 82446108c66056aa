import type { ReactElement } from 'react';

import { createThemedStyles, radii, spacing, type ColorName } from '@/theme';

import { Column } from './Stack';
import { Text } from './Text';

interface FigureChipProps {
  figure: string;
  caption?: string;
  captionColor?: ColorName;
  /** Removes the fill and keeps the size, so that the figures of a list stay aligned. */
  isPlain?: boolean;
}

/** The figure at the end of a row. */
export function FigureChip({
  figure,
  caption,
  captionColor = 'onSurfaceVariant',
  isPlain,
}: FigureChipProps): ReactElement {
  const styles = useStyles();

  return (
    <Column align="center" justify="center" style={[styles.chip, !isPlain && styles.filled]}>
      <Text variant="figureSmall" color={isPlain ? 'onSurface' : 'onPrimaryContainer'}>
        {figure}
      </Text>
      {caption ? (
        <Text variant="micro" color={captionColor}>
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: { minWidth: 56, minHeight: 52, padding: spacing.xs, borderRadius: radii.key },
  filled: { backgroundColor: colors.primaryContainer },
}));
