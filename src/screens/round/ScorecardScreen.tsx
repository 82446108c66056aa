import { findHoleToScore, type Round } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, DetailLayout } from '@/components/common';
import { formatSetupDetails } from '@/components/rounds/roundLabels';
import { RoundLoader } from '@/components/rounds/RoundLoader';
import { NextStepButton, useHoleNavigation } from '@/components/scorecard/NextStepButton';
import { ScorecardGrid } from '@/components/scorecard/ScorecardGrid';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import type { ScreenProps } from '@/navigation/routes';
import { isRoundOpen } from '@/store/rounds/roundsSlice';

import { HoleEditSheet } from './HoleEditSheet';
import { createRoundColumns } from './scorecard/createRoundColumns';

function RoundScorecard({ round }: { round: Round }): ReactElement {
  const openHole = useHoleNavigation(round.id);
  const [editedHole, setEditedHole] = useState<number | null>(null);
  const isOpen = isRoundOpen(round);
  const nextHole = isOpen ? findHoleToScore(round) : null;
  const isTallWindow = useIsTallWindow();
  const nextStepButton = isOpen && (
    <NextStepButton roundId={round.id} nextHole={nextHole} isCompact={!isTallWindow} />
  );

  function playHole(holeNumber: number): void {
    setEditedHole(null);
    openHole(holeNumber);
  }

  return (
    <DetailLayout
      title="Scorecard"
      subtitle={formatSetupDetails(round.setup)}
      // In a short window a footer would cover the last holes and the totals.
      actions={!isTallWindow && nextStepButton}
      footer={isTallWindow && nextStepButton}
    >
      <ScorecardGrid
        card={round.setup.card}
        columns={createRoundColumns(round, nextHole)}
        highlightedHole={nextHole}
        onHolePress={setEditedHole}
      />
      {editedHole !== null && (
        <HoleEditSheet
          round={round}
          holeNumber={editedHole}
          action={
            isOpen && (
              <Button label="Go to this hole" variant="text" onPress={() => playHole(editedHole)} />
            )
          }
          onClose={() => setEditedHole(null)}
        />
      )}
    </DetailLayout>
  );
}

export function ScorecardScreen({ route }: ScreenProps<'Scorecard'>): ReactElement {
  return (
    <RoundLoader roundId={route.params.roundId}>
      {(round) => <RoundScorecard round={round} />}
    </RoundLoader>
  );
}
