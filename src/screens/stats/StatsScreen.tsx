import type { StatisticsRange } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, Deferred, DetailLayout, EmptyState } from '@/components/common';
import { PremiumSections } from '@/components/premium/PremiumSections';
import { useAppSelector } from '@/store/hooks';
import { selectRoundSummaries } from '@/store/rounds/roundSelectors';

import { EmptyStats } from './EmptyStats';
import { IndexSection } from './IndexSection';
import { RangePicker } from './RangePicker';
import { StatisticsCards } from './StatisticsCards';
import { useStatistics } from './useStatistics';

export function StatsScreen(): ReactElement {
  const hasRounds = useAppSelector((state) => selectRoundSummaries(state).length > 0);
  const [range, setRange] = useState<StatisticsRange>('last20');
  const statistics = useStatistics(range);

  if (!hasRounds) {
    return (
      <DetailLayout variant="tab" title="Stats">
        <EmptyStats />
      </DetailLayout>
    );
  }

  return (
    <DetailLayout
      variant="tab"
      title="Stats"
      actions={<RangePicker value={range} onChange={setRange} />}
    >
      <IndexSection history={statistics.indexHistory} />
      {statistics.rounds.length > 0 ? (
        <StatisticsCards statistics={statistics} />
      ) : (
        <EmptyState
          icon="calendar-blank-outline"
          title="No rounds this year"
          message="Your season starts with your next round."
        >
          <Button label="Show all rounds" variant="outlined" onPress={() => setRange('all')} />
        </EmptyState>
      )}
      <Deferred>
        <PremiumSections />
      </Deferred>
    </DetailLayout>
  );
}
