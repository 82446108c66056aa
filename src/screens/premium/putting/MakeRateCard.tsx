import type { PuttingBand } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { Legend } from '@/components/charts/Legend';
import { Column, Row, Text } from '@/components/common';
import { Footnote } from '@/components/premium/Footnote';
import { useAppTheme } from '@/theme';
import { formatInteger, formatPercent } from '@/utils/formatNumbers';

import { StackedBar } from '../StackedBar';
import { formatBand, formatHoleTotal } from './bandText';

interface RateBarProps {
  label: string;
  fill: string;
  rate: number | null;
  puttCount: number;
}

function RateBar({ label, fill, rate, puttCount }: RateBarProps): ReactElement {
  const { colors } = useAppTheme();
  const spokenRate = rate === null ? 'no putts' : `${formatPercent(rate)} of ${puttCount}`;
  return (
    <Row gap="sm" accessible role="group" aria-label={`${label}: ${spokenRate}`}>
      <Column flex={5}>
        <StackedBar
          segments={[
            { value: rate ?? 0, fill },
            { value: 1 - (rate ?? 0), fill: colors.surfaceVariant },
          ]}
        />
      </Column>
      <Column flex={3}>
        <Text variant="figureTiny">
          {formatPercent(rate)}
          {rate !== null && <Footnote> of {formatInteger(puttCount)}</Footnote>}
        </Text>
      </Column>
    </Row>
  );
}

export function MakeRateCard({
  bands,
  hasPractice,
}: {
  bands: PuttingBand[];
  hasPractice: boolean;
}): ReactElement {
  const { colors } = useAppTheme();
  const courseSeries = { label: 'On the course', fill: colors.primary };
  const practiceSeries = { label: 'Practice', fill: colors.gold };

  return (
    <ChartCard title="First putts holed" sampleSize={formatHoleTotal(bands)}>
      {hasPractice && <Legend items={[courseSeries, practiceSeries]} />}
      {bands.map(({ band, holeCount, makeRate, practice }) => (
        <Row key={band} gap="sm" align="flex-start">
          <Column flex={1}>
            <Text variant="label">{formatBand(band)} ft</Text>
          </Column>
          <Column flex={3.6}>
            <RateBar {...courseSeries} rate={makeRate} puttCount={holeCount} />
            {practice.attemptCount > 0 && (
              <RateBar
                {...practiceSeries}
                rate={practice.successRate}
                puttCount={practice.attemptCount}
              />
            )}
          </Column>
        </Row>
      ))}
      <Footnote>
        {hasPractice
          ? 'Practice is the success rate of your putting drills. It never counts in your figures on the course.'
          : 'Log a putting drill with its distance in Practice to see it beside these.'}
      </Footnote>
    </ChartCard>
  );
}
