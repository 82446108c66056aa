import { useIsFocused } from '@react-navigation/native';
import {
  calculateScorecard,
  canAdvanceAutomatically,
  findAdjacentHole,
  findNextBlankHole,
  getCardHole,
  getHoleScore,
  isHoleComplete,
  isHoleScored,
  listBlankHoles,
  type Round,
} from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/common';
import { TurnStrip } from '@/components/group/TurnStrip';
import { useGroupTurn } from '@/components/group/useGroupTurn';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/store/hooks';
import {
  finishRoundAsScored,
  setCurrentHole,
  setHolePar,
  updateHole,
} from '@/store/rounds/roundActions';
import { spacing } from '@/theme';

import { AdvanceButton } from './entry/AdvanceButton';
import { HoleStatus } from './entry/HoleStatus';
import { PreviousHoleLink } from './entry/PreviousHoleLink';
import { RunningTotals } from './entry/RunningTotals';
import { useAutoAdvance } from './entry/useAutoAdvance';
import { useEntryLevel } from './entry/useEntryLevel';
import { FinishRoundSheet } from './FinishRoundSheet';
import { ScoreKeypad } from './ScoreKeypad';

interface ScoreEntryProps {
  round: Round;
  /** Cancels the automatic advance, as while a sheet covers the keys. */
  isPaused?: boolean;
}

/** Scores the current hole of `round` and advances. Its container supplies the padding. */
export function ScoreEntry({ round, isPaused = false }: ScoreEntryProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const entryLevel = useEntryLevel(round.setup.isTrackingPuttsAndFairways);
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);

  const { currentHole } = round.progress;
  const { holes, totals } = calculateScorecard(round);
  const cardHole = getCardHole(holes, currentHole);
  const holeScore = getHoleScore(round, currentHole);
  const previousHole = getCardHole(holes, findAdjacentHole(round.setup, currentHole, -1));
  const nextHole = findNextBlankHole(round);
  const groupTurn = useGroupTurn(round, currentHole);
  useAnnouncement(isFocused ? `Hole ${currentHole}` : undefined);

  function advancePlay(): void {
    if (nextHole !== null) void dispatch(setCurrentHole(round.id, nextHole));
    else if (listBlankHoles(round).length > 0) setIsFinishSheetOpen(true);
    else void dispatch(finishRoundAsScored(round.id));
  }

  const { countdownId, registerEntry, cancelCountdown } = useAutoAdvance({
    holeNumber: currentHole,
    isScored: isHoleScored(holeScore) && !groupTurn?.hasBlankScore,
    canAdvance:
      isHoleComplete(holeScore, cardHole.par, entryLevel) &&
      !groupTurn?.hasBlankScore &&
      canAdvanceAutomatically(round),
    isPaused: isPaused || !isFocused,
    onAdvance: advancePlay,
  });

  return (
    <Column>
      {groupTurn && cardHole.par !== null ? (
        <TurnStrip round={round} turn={groupTurn} onSelect={cancelCountdown} />
      ) : (
        <HoleStatus hole={cardHole}>
          {!isHoleScored(holeScore) && (
            <PreviousHoleLink
              hole={previousHole}
              onPress={() => void dispatch(setCurrentHole(round.id, previousHole.number))}
            />
          )}
        </HoleStatus>
      )}
      <ScoreKeypad
        // Remounting cancels a press that began on the previous hole.
        key={currentHole}
        par={cardHole.par}
        hole={holeScore}
        entryLevel={entryLevel}
        onChange={(changes) => {
          void dispatch(updateHole(round.id, currentHole, changes));
          registerEntry();
        }}
        strokeKeys={
          groupTurn && {
            ...groupTurn.entry,
            onChange: (changes) => {
              groupTurn.enterScore(changes);
              registerEntry();
            },
          }
        }
        labelPrefix={groupTurn?.hasGuests ? 'Your' : undefined}
        onParChange={(par) => void dispatch(setHolePar(round, currentHole, par))}
        onOpenPicker={cancelCountdown}
      />
      <Row gap="sm" style={styles.footer}>
        <RunningTotals
          label={groupTurn ? 'Group card' : 'Scorecard'}
          totals={totals}
          onPress={() =>
            navigation.navigate(groupTurn ? 'GroupCard' : 'Scorecard', { roundId: round.id })
          }
        />
        <AdvanceButton
          label={nextHole === null ? 'Finish' : `Hole ${nextHole}`}
          spokenLabel={nextHole === null ? 'Finish round' : `Go to hole ${nextHole}`}
          trailingIcon={nextHole === null ? 'flag-checkered' : 'arrow-right'}
          countdownId={countdownId}
          onPress={advancePlay}
        />
      </Row>
      {isFinishSheetOpen && (
        <FinishRoundSheet round={round} onClose={() => setIsFinishSheetOpen(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.md },
});
