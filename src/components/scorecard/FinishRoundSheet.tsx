import { findCompleteNine, listBlankHoles, type Round } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { ActionSheet, ConfirmSheet } from '@/components/common';
import { useAppDispatch } from '@/store/hooks';
import {
  finishRoundAsNine,
  finishRoundAsScored,
  setCurrentHole,
} from '@/store/rounds/roundActions';
import { formatCount } from '@/utils/formatNumbers';

const MAX_LISTED_HOLE_COUNT = 4;

function describeBlankHoles(holeNumbers: number[]): string {
  if (holeNumbers.length === 1) return `Hole ${holeNumbers[0]} has no score.`;
  if (holeNumbers.length > MAX_LISTED_HOLE_COUNT) {
    return `${holeNumbers.length} holes have no score.`;
  }
  return `Holes ${holeNumbers.slice(0, -1).join(', ')} and ${holeNumbers.at(-1)} have no score.`;
}

interface FinishRoundSheetProps {
  round: Round;
  onClose: () => void;
}

/** The ways to finish: as scored, or with blanks as the complete nine or as incomplete. */
export function FinishRoundSheet({ round, onClose }: FinishRoundSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const blankHoles = listBlankHoles(round);
  const [firstBlankHole] = blankHoles;
  const scoredHoleCount = round.setup.card.length - blankHoles.length;
  const nine = findCompleteNine(round);
  const extraHoleCount = scoredHoleCount - (nine?.holes.length ?? 0);

  if (firstBlankHole === undefined) {
    return (
      <ConfirmSheet
        title="Finish this round?"
        message="Every hole has a score. You can still correct one afterward."
        confirmLabel="Finish round"
        onConfirm={() => void dispatch(finishRoundAsScored(round.id))}
        onClose={onClose}
      />
    );
  }

  return (
    <ActionSheet
      title={scoredHoleCount === 0 ? 'Nothing to finish yet' : 'Finish this round?'}
      subtitle={describeBlankHoles(blankHoles)}
      hasTapGuard
      onClose={onClose}
      actions={[
        {
          label: `Score hole ${firstBlankHole}`,
          description: 'The round stays open.',
          icon: 'pencil-outline',
          onPress: () => void dispatch(setCurrentHole(round.id, firstBlankHole)),
        },
        {
          label: `Finish as the ${nine?.name} 9`,
          description:
            extraHoleCount > 0
              ? `A nine-hole round, without the ${formatCount(extraHoleCount, 'other hole')} you scored.`
              : 'Saved as a complete nine-hole round.',
          icon: 'numeric-9-circle-outline',
          isHidden: nine === null,
          onPress: () => void dispatch(finishRoundAsNine(round)),
        },
        {
          label: 'Finish as incomplete',
          description: 'Keeps every score, but stays out of your index and averages.',
          icon: 'flag-checkered',
          isHidden: scoredHoleCount === 0,
          onPress: () => void dispatch(finishRoundAsScored(round.id)),
        },
      ]}
    />
  );
}
