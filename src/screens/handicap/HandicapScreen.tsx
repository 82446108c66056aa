import { useState, type ReactElement } from 'react';

import { Button, DetailLayout, IconButton, LoadingSkeleton } from '@/components/common';
import { IndexProgressCard } from '@/components/handicap/IndexProgress';
import { RoundIndexNotice } from '@/components/handicap/RoundIndexNotice';
import { LatestOutlook } from '@/components/premium/outlook/LatestOutlook';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord } from '@/store/rounds/roundSelectors';
import { selectIsRestoring } from '@/store/sync/syncSlice';

import { DifferentialsCard } from './record/DifferentialsCard';
import { ExplainerCard, ExplainerSheet } from './record/Explainer';
import { ScoringRecord } from './record/ScoringRecord';

function HandicapContent(): ReactElement {
  const navigation = useAppNavigation();
  const record = useAppSelector(selectHandicapRecord);
  const isRestoring = useAppSelector(selectIsRestoring);
  const latestRound = record.entries.at(-1)?.rounds.at(-1);

  if (record.handicapIndex !== null && latestRound) {
    return (
      <>
        <DifferentialsCard record={record} />
        <RoundIndexNotice roundId={latestRound.id} />
        <LatestOutlook />
        <ScoringRecord />
      </>
    );
  }

  if (isRestoring && !latestRound) return <LoadingSkeleton shape="cards" />;
  return (
    <>
      <IndexProgressCard record={record}>
        <Button label="Add past scores" onPress={() => navigation.navigate('AddPastScore')} />
      </IndexProgressCard>
      <ScoringRecord />
      <ExplainerCard />
    </>
  );
}

export function HandicapScreen(): ReactElement {
  const [isExplainerOpen, setIsExplainerOpen] = useState(false);
  return (
    <DetailLayout
      title="Handicap"
      actions={
        <IconButton
          icon="information-outline"
          label="How your index works"
          onPress={() => setIsExplainerOpen(true)}
        />
      }
    >
      <HandicapContent />
      {isExplainerOpen && <ExplainerSheet onClose={() => setIsExplainerOpen(false)} />}
    </DetailLayout>
  );
}
