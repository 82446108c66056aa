import type { RoundSummary } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Row, Text } from '@/components/common';
import { formatToPar } from '@/utils/formatGolf';
import { formatInteger } from '@/utils/formatNumbers';

/** The gross score and the score to par, on the deep green. */
export function ScoreHeadline({ summary }: { summary: RoundSummary }): ReactElement {
  const gross = formatInteger(summary.gross);
  const toPar = summary.toPar === null ? '' : formatToPar(summary.toPar);
  return (
    <Row
      gap="sm"
      align="baseline"
      accessible
      role="group"
      aria-label={`Score: ${gross} ${toPar}`.trim()}
    >
      <Text variant="figureHero" color="onBrand">
        {gross}
      </Text>
      <Text variant="figure" color="onBrand">
        {toPar}
      </Text>
    </Row>
  );
}
