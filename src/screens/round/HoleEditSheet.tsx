import { calculateScorecard, getCardHole, getHoleScore, type Round } from '@tap-in/golf-rules';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button, Column, Row, Sheet } from '@/components/common';
import { HoleStatus } from '@/components/scorecard/entry/HoleStatus';
import { useEntryLevel } from '@/components/scorecard/entry/useEntryLevel';
import { ScoreKeypad } from '@/components/scorecard/ScoreKeypad';
import { useAppDispatch } from '@/store/hooks';
import { setHolePar, updateHole } from '@/store/rounds/roundActions';
import { formatHoleDetails } from '@/utils/formatGolf';

import { HoleNoteField } from './HoleNoteField';

interface HoleEditSheetProps {
  round: Round;
  holeNumber: number;
  /** A secondary button beside "Change par". */
  action?: ReactNode;
  onClose: () => void;
}

/** Corrects any hole of an open or a finished round. It never changes the current hole. */
export function HoleEditSheet({
  round,
  holeNumber,
  action,
  onClose,
}: HoleEditSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const entryLevel = useEntryLevel(true);
  const [isChangingPar, setIsChangingPar] = useState(false);
  const cardHole = getCardHole(calculateScorecard(round).holes, holeNumber);
  const par = isChangingPar ? null : cardHole.par;

  return (
    <Sheet
      title={`Hole ${holeNumber}`}
      subtitle={formatHoleDetails(cardHole)}
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <Column>
        <HoleStatus hole={{ ...cardHole, par }} />
        <ScoreKeypad
          par={par}
          hole={getHoleScore(round, holeNumber)}
          entryLevel={entryLevel}
          onChange={(changes) => void dispatch(updateHole(round.id, holeNumber, changes))}
          onParChange={(newPar) => {
            setIsChangingPar(false);
            void dispatch(setHolePar(round, holeNumber, newPar));
          }}
        />
      </Column>
      <HoleNoteField round={round} holeNumber={holeNumber} />
      <Row justify="space-evenly" isWrapping>
        <Button
          label="Change par"
          variant="text"
          isDisabled={par === null}
          onPress={() => setIsChangingPar(true)}
        />
        {action}
      </Row>
    </Sheet>
  );
}
