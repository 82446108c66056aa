import { findHoleToScore, type Round } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Button, DetailLayout } from '@/components/common';
import { RoundLoader } from '@/components/rounds/RoundLoader';
import { ScorecardGrid } from '@/components/scorecard/ScorecardGrid';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenProps } from '@/navigation/routes';
import { useAppDispatch } from '@/store/hooks';
import { finishRoundAsScored, setCurrentHole } from '@/store/rounds/roundActions';
import { isRoundOpen } from '@/store/rounds/roundsSlice';
import { joinDetails } from '@/utils/formatText';

import { HoleEditSheet } from './HoleEditSheet';
import { createRoundColumns } from './scorecard/createRoundColumns';

function RoundScorecard({ round }: { round: Round }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [editedHole, setEditedHole] = useState<number | null>(null);
  const isOpen = isRoundOpen(round);
  const nextHole = isOpen ? findHoleToScore(round) : null;

  function playHole(holeNumber: number): void {
    setEditedHole(null);
    void dispatch(setCurrentHole(round.id, holeNumber));
    navigation.popTo('HolePlay', { roundId: round.id });
  }

  const nextStepButton =
    nextHole === null ? (
      <Button
        label="Finish round"
        icon="flag-checkered"
        onPress={() => void dispatch(finishRoundAsScored(round.id))}
      />
    ) : (
      <Button label={`Score hole ${nextHole}`} onPress={() => playHole(nextHole)} />
    );

  return (
    <DetailLayout
      title="Scorecard"
      subtitle={joinDetails(round.setup.courseName, round.setup.teeName)}
      footer={isOpen && nextStepButton}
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
