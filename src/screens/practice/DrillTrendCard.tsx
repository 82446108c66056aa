import {
  calculatePracticeRate,
  filterByDrill,
  type DrillIdentity,
  type PracticeSession,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { describeTrend } from '@/components/charts/chartSummaries';
import { LineChart } from '@/components/charts/LineChart';
import { FigureRow } from '@/components/common';
import { formatShortDate } from '@/utils/formatDates';
import { formatCount, formatPercent } from '@/utils/formatNumbers';

import { describeSession } from './practiceText';

function calculateSessionRate({ successes, attempts }: PracticeSession): number {
  return successes / attempts;
}

interface DrillTrendCardProps {
  drill: DrillIdentity;
  /** Every session, newest first. */
  sessions: readonly PracticeSession[];
}

/** The success rate of one drill over time. It renders nothing for a drill without sessions. */
export function DrillTrendCard({ drill, sessions }: DrillTrendCardProps): ReactElement | null {
  const drillSessions = filterByDrill(sessions, drill).reverse();
  if (drillSessions.length === 0) return null;

  const rates = drillSessions.map(calculateSessionRate);
  return (
    <ChartCard title={drill.drill} sampleSize={formatCount(drillSessions.length, 'session')}>
      <FigureRow
        figures={[
          { label: 'Latest', value: formatPercent(rates.at(-1) ?? null) },
          { label: 'Overall', value: formatPercent(calculatePracticeRate(drillSessions)) },
          { label: 'Best', value: formatPercent(Math.max(...rates)) },
        ]}
      />
      <LineChart
        domain={[0, 1]}
        height={112}
        items={drillSessions}
        getValue={calculateSessionRate}
        formatValue={formatPercent}
        getLabel={({ localDate }) => formatShortDate(localDate)}
        describeItem={describeSession}
        summary={describeTrend('Success rate', rates, formatPercent)}
      />
    </ChartCard>
  );
}
