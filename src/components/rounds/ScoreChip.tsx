import type { ScoreTotals } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, Text } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatToPar } from '@/utils/formatGolf';
import { formatInteger } from '@/utils/formatNumbers';

/** A round's gross score above its score to par. */
export function ScoreChip({ gross, toPar }: Pick<ScoreTotals, 'gross' | 'toPar'>): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.chip}>
      <Text variant="figureSmall" color="onPrimaryContainer">
        {formatInteger(gross)}
      </Text>
      {toPar !== null && (
        <Text variant="micro" color={toPar < 0 ? 'underPar' : 'onSurfaceVariant'}>
          {formatToPar(toPar)}
        </Text>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minWidth: 52,
    minHeight: 52,
    padding: spacing.xs,
    borderRadius: radii.key,
    backgroundColor: colors.primaryContainer,
  },
}));
