import { getHoleScore, type Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { updateHole } from '@/store/rounds/roundActions';

import { NoteField } from './NoteField';

interface HoleNoteFieldProps {
  round: Round;
  holeNumber: number;
  autoFocus?: boolean;
}

export function HoleNoteField({ round, holeNumber, autoFocus }: HoleNoteFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <NoteField
      label="Hole note"
      placeholder="Add a private note"
      autoFocus={autoFocus}
      note={getHoleScore(round, holeNumber).note}
      onSave={(note) => dispatch(updateHole(round.id, holeNumber, { note }))}
    />
  );
}
