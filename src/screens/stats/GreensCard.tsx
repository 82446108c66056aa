import { calculateSuccessRate, type HoleTallies, type SuccessTally } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common';
import { spacing } from '@/theme';
import { formatInteger, formatPercent } from '@/utils/formatNumbers';

import { Statistic } from './Statistic';

function SuccessRate({ label, tally }: { label: string; tally: SuccessTally }): ReactElement {
  return (
    <Statistic
      label={label}
      value={formatPercent(calculateSuccessRate(tally))}
      sampleSize={`${formatInteger(tally.successCount)} of ${formatInteger(tally.holeCount)}`}
    />
  );
}

export function GreensCard({
  greens,
  scrambles,
}: Pick<HoleTallies, 'greens' | 'scrambles'>): ReactElement {
  return (
    <Card style={styles.card}>
      <SuccessRate label="Greens in regulation" tally={greens} />
      <SuccessRate label="Scrambling" tally={scrambles} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.sm, justifyContent: 'space-between' },
});
