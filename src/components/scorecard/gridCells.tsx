import type { ScorecardHole, ScoreTotals } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row, Text } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatToPar } from '@/utils/formatGolf';

import { ScoreMark } from './ScoreMark';

const MARK_SIZE = 22;

export function FigureCell({ value }: { value: string | number | null }): ReactElement | null {
  if (value === null) return null;
  return (
    <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.2}>
      {value}
    </Text>
  );
}

/** A dot for each stroke received, and a ring for each one that a plus handicap gives back. */
function StrokeDots({ strokeCount }: { strokeCount: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.dots}>
      {Array.from({ length: Math.abs(strokeCount) }, (_, index) => (
        <View key={index} style={strokeCount > 0 ? styles.dot : styles.ring} />
      ))}
    </View>
  );
}

interface ScoreCellProps {
  hole: ScorecardHole;
  /** Outlines the cell while it is blank. */
  isNext: boolean;
}

export function ScoreCell({ hole, isNext }: ScoreCellProps): ReactElement {
  const styles = useStyles();
  const { gross, par, isPickedUp, strokesReceived } = hole;
  return (
    <>
      {gross === null ? (
        isNext && <View style={styles.nextScore} />
      ) : (
        <ScoreMark strokes={gross} par={par} isPickedUp={isPickedUp} size={MARK_SIZE} />
      )}
      {strokesReceived !== 0 && <StrokeDots strokeCount={strokesReceived} />}
    </>
  );
}

interface ScoreTotalCellProps {
  totals: ScoreTotals;
  hasToPar: boolean;
}

export function ScoreTotalCell({ totals, hasToPar }: ScoreTotalCellProps): ReactElement {
  if (!hasToPar) return <Text variant="figureTiny">{totals.gross}</Text>;
  return (
    <Row gap="xs" align="baseline">
      <Text variant="figureSmall" maxFontSizeMultiplier={1}>
        {totals.gross}
      </Text>
      {totals.toPar !== null && (
        <Text variant="micro" color="onSurfaceVariant" maxFontSizeMultiplier={1}>
          {formatToPar(totals.toPar)}
        </Text>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  nextScore: {
    width: 32,
    height: MARK_SIZE,
    borderWidth: 2,
    borderRadius: radii.mark,
    borderColor: colors.primary,
  },
  dots: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    width: 10,
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    gap: spacing.xxs,
  },
  dot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.onSurfaceVariant },
  ring: {
    width: 6,
    height: 6,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.onSurfaceVariant,
  },
}));
