import { STANDARD_SLOPE, type HandicapEntry, type RoundSummary } from '@tap-in/golf-rules';
import { Fragment, type ReactElement } from 'react';

import { Badge, Card, Column, Row, Text } from '@/components/common';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatRating } from '@/utils/formatGolf';
import { formatDecimal } from '@/utils/formatNumbers';

interface DifferentialCardProps {
  summary: RoundSummary;
  entry: HandicapEntry | undefined;
}

/** A round's differential above its formula. It renders nothing for a round without one. */
export function DifferentialCard({ summary, entry }: DifferentialCardProps): ReactElement | null {
  const styles = useStyles();
  const { differential, adjustedGross, rating, slope } = summary;
  if (differential === null || rating === null) return null;

  const ratingText = formatRating(rating);
  const terms = [
    { operator: '', value: `(${adjustedGross}`, label: 'Adjusted\nscore' },
    { operator: '−', value: `${ratingText})`, label: 'Course\nrating' },
    { operator: '×', value: STANDARD_SLOPE, label: 'Standard\nslope' },
    { operator: '÷', value: slope, label: 'Slope of\nthis tee' },
  ];

  return (
    <Card variant="brand">
      <Text variant="label" color="onBrandVariant">
        {summary.holeCount === 9 ? 'Nine-hole differential' : 'Differential'}
      </Text>
      <Row justify="space-between" isWrapping>
        <Text variant="figureXLarge" color="onBrand">
          {formatDecimal(differential)}
        </Text>
        {entry?.isCounted && <Badge tone="onBrand" icon="check" label="Counts in your index" />}
      </Row>
      <Row
        accessible
        role="math"
        aria-label={`Adjusted score ${adjustedGross} minus rating ${ratingText}, times ${STANDARD_SLOPE}, divided by slope ${slope}`}
        align="flex-start"
        style={styles.formula}
      >
        {terms.map(({ operator, value, label }) => (
          <Fragment key={label}>
            <Text variant="figureSmall" color="brandAccent">
              {operator}
            </Text>
            <Column align="center" style={styles.term}>
              <Text variant="figureSmall" color="onBrand">
                {value}
              </Text>
              <Text variant="micro" color="onBrandVariant" align="center" maxFontSizeMultiplier={1}>
                {label}
              </Text>
            </Column>
          </Fragment>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  formula: {
    marginTop: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.key,
    backgroundColor: colors.brandTint,
  },
  term: { flexGrow: 1 },
}));
