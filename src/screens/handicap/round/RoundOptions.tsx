import type { Round, RoundSummary } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ConfirmSheet, ListRow, RowGroup, SwitchRow } from '@/components/common';
import { RoundRatingSheet } from '@/components/handicap/RoundRatingSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/store/hooks';
import { deleteRound } from '@/store/rounds/roundActions';
import { updateRoundSetup } from '@/store/rounds/setupActions';
import { formatRatingAndSlope } from '@/utils/formatGolf';

function PastScoreOptions({ roundId }: { roundId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function deleteScore(): void {
    navigation.goBack();
    void dispatch(deleteRound(roundId));
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon="pencil-outline"
          title="Edit score"
          subtitle="You added this as a past score"
          onPress={() => navigation.push('AddPastScore', { roundId })}
        />
        <ListRow
          icon="delete-outline"
          title="Delete score"
          titleColor="error"
          trailing={null}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && (
        <ConfirmSheet
          title="Delete this score?"
          message="Your index will be worked out again without it. This can't be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteScore}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

interface RoundOptionsProps {
  round: Round;
  summary: RoundSummary;
}

export function RoundOptions({ round, summary }: RoundOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isRatingSheetOpen, setIsRatingSheetOpen] = useState(false);
  const { id: roundId, setup } = round;

  if (summary.isPastScore) return <PastScoreOptions roundId={roundId} />;
  return (
    <>
      <RowGroup>
        <ListRow
          title="See the round"
          onPress={() => navigation.navigate('RoundSummary', { roundId }, { pop: true })}
        />
        <ListRow
          title="Rating and slope"
          value={formatRatingAndSlope(setup)}
          onPress={() => setIsRatingSheetOpen(true)}
        />
        {summary.isComplete && summary.exclusionReason !== 'expired' && (
          <SwitchRow
            title="Counts for handicap"
            isOn={setup.countsForHandicap}
            onChange={(countsForHandicap) =>
              dispatch(updateRoundSetup(roundId, { countsForHandicap }))
            }
          />
        )}
      </RowGroup>
      {isRatingSheetOpen && (
        <RoundRatingSheet
          setup={setup}
          onSave={(values) => dispatch(updateRoundSetup(roundId, values))}
          onClose={() => setIsRatingSheetOpen(false)}
        />
      )}
    </>
  );
}
