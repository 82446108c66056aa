import { MIN_MEASURED_SHOT_COUNT, type ClubDistance } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { Footnote } from '@/components/premium/Footnote';
import { createThemedStyles, radii, spacing } from '@/theme';

import { ClubRow } from './ClubRow';

function RangeBar({
  distance,
  maxYards,
}: {
  distance: ClubDistance;
  maxYards: number;
}): ReactElement {
  const styles = useStyles();
  const { shortYards, typicalYards, longYards } = distance;
  const convertToPercent = (yards: number): DimensionValue => `${(100 * yards) / maxYards}%`;

  return (
    <View style={styles.frame}>
      <View style={styles.track} />
      <View
        style={[
          styles.range,
          { left: convertToPercent(shortYards), right: convertToPercent(maxYards - longYards) },
        ]}
      />
      <View style={[styles.marker, { left: convertToPercent(typicalYards) }]} />
    </View>
  );
}

export function ClubDistancesCard({ clubs }: { clubs: ClubDistance[] }): ReactElement {
  const maxYards = Math.max(1, ...clubs.map(({ longYards }) => longYards));
  return (
    <ChartCard title="Club distances" sampleSize="yards">
      {clubs.map((distance) => {
        const { club, shotCount, typicalYards, shortYards, longYards } = distance;
        return (
          <ClubRow
            key={club}
            club={club}
            shotCount={shotCount}
            figure={String(typicalYards)}
            caption={`${shortYards}–${longYards}`}
            spokenFigures={`typically ${typicalYards} yards, from ${shortYards} to ${longYards}`}
          >
            <RangeBar distance={distance} maxYards={maxYards} />
          </ClubRow>
        );
      })}
      <Footnote>
        {clubs.length > 0 &&
          'Your typical distance with roll, and the range of 8 shots in 10. Poor shots are left out. '}
        A club appears after {MIN_MEASURED_SHOT_COUNT} shots measured from one mark to the next.
      </Footnote>
    </ChartCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { height: spacing.lg, marginHorizontal: spacing.sm, justifyContent: 'center' },
  track: { height: spacing.xxs, backgroundColor: colors.outlineVariant },
  range: {
    position: 'absolute',
    height: spacing.lg,
    marginHorizontal: -spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.chartMuted,
  },
  marker: {
    position: 'absolute',
    width: 10,
    height: 10,
    marginLeft: -5,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
