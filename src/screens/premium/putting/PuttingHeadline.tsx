import { calculatePuttingFigures, type Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Card, Column, Row, Text } from '@/components/common';
import { formatCount, formatPercent } from '@/utils/formatNumbers';

const HEADLINES = [
  { label: 'Holed inside 10 ft', bands: ['0-3', '4-6', '7-10'], rate: 'makeRate' },
  { label: '3-putts past 20 ft', bands: ['21-30', '31+'], rate: 'threePuttRate' },
] as const;

/** One figure for short putts and one for long putts. */
export function PuttingHeadline({ rounds }: { rounds: Round[] }): ReactElement {
  return (
    <Card variant="brand">
      <Row gap="md" align="flex-end">
        {HEADLINES.map(({ label, bands, rate }) => {
          const figures = calculatePuttingFigures(rounds, bands);
          return (
            <Column key={label} flex={1} accessible>
              <Text variant="captionStrong" color="onBrandVariant">
                {label}
              </Text>
              <Text variant="figureLarge" color="onBrand">
                {formatPercent(figures[rate])}
              </Text>
              <Text variant="caption" color="onBrandVariant">
                {formatCount(figures.holeCount, 'first putt')}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}
