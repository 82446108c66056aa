import type { Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Button, Column, Sheet } from '@/components/common';
import { TurnStrip } from '@/components/group/TurnStrip';
import { useGroupTurn } from '@/components/group/useGroupTurn';
import { ScoreKeypad } from '@/components/scorecard/ScoreKeypad';

interface GroupHoleSheetProps {
  round: Round;
  holeNumber: number;
  onClose: () => void;
}

/** Enters or corrects the golfer's and their guests' scores on any hole, also after the round. */
export function GroupHoleSheet({
  round,
  holeNumber,
  onClose,
}: GroupHoleSheetProps): ReactElement | null {
  const turn = useGroupTurn(round, holeNumber);
  if (!turn) return null;

  return (
    <Sheet
      title={`Hole ${holeNumber}`}
      subtitle={
        turn.hasGuests ? 'Pick yourself or a guest, then the score.' : 'Change your own score.'
      }
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Column>
        <TurnStrip round={round} turn={turn} />
        <ScoreKeypad {...turn.entry} onChange={turn.enterScore} />
      </Column>
    </Sheet>
  );
}
