import {
  calculateSum,
  MIN_TEE_SHOT_COUNT,
  type CourseIntel,
  type TeeShotOutcome,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { Column, Icon, Row, Text } from '@/components/common';
import { Footnote } from '@/components/premium/Footnote';
import { createThemedStyles, radii, spacing } from '@/theme';
import { formatCount, formatSigned } from '@/utils/formatNumbers';

function MissTile({ result, cost, holeCount }: TeeShotOutcome): ReactElement {
  const styles = useStyles();
  const sampleSize = formatCount(holeCount, 'tee shot');
  return (
    <Column
      flex={1}
      align="center"
      accessible
      role="group"
      aria-label={`Miss ${result}: ${formatSigned(cost)}, ${sampleSize}`}
      style={styles.tile}
    >
      <Row gap="xs">
        <Icon
          name={result === 'left' ? 'arrow-top-left' : 'arrow-top-right'}
          size={18}
          color="primary"
        />
        <Text variant="label">Miss {result}</Text>
      </Row>
      <Text variant="figureLarge">{formatSigned(cost)}</Text>
      <Footnote>{sampleSize}</Footnote>
    </Column>
  );
}

function describeCosts(teeShots: TeeShotOutcome[]): string {
  const hits = teeShots.find(({ result }) => result === 'hit');
  if (!hits || teeShots.some(({ cost }) => cost === null)) {
    return `Extra strokes a hole. A side shows once you've entered ${MIN_TEE_SHOT_COUNT} misses there and ${MIN_TEE_SHOT_COUNT} fairways hit.`;
  }
  return `Extra strokes a hole, against the ${formatSigned(hits.averageToPar)} you average after your ${hits.holeCount} fairways hit.`;
}

export function MissCostCard({ teeShots }: Pick<CourseIntel, 'teeShots'>): ReactElement {
  const teeShotCount = calculateSum(teeShots.map(({ holeCount }) => holeCount));
  return (
    <ChartCard title="Cost of a miss" sampleSize={formatCount(teeShotCount, 'tee shot')}>
      <Row gap="sm" align="stretch">
        {teeShots
          .filter(({ result }) => result !== 'hit')
          .map((outcome) => (
            <MissTile key={outcome.result} {...outcome} />
          ))}
      </Row>
      <Footnote>{describeCosts(teeShots)}</Footnote>
    </ChartCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { padding: spacing.md, borderRadius: radii.key, backgroundColor: colors.surfaceVariant },
}));
