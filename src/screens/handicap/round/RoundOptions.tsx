import type { Round, RoundSummary } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { ListRow, RowGroup, SwitchRow } from '@/components/common';
import { RoundRatingSheet } from '@/components/handicap/RoundRatingSheet';
import { DeleteRoundSheet } from '@/components/rounds/DeleteRoundSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/store/hooks';
import { updateRoundSetup } from '@/store/rounds/roundActions';
import { formatRatingAndSlope } from '@/utils/formatGolf';

function PastScoreOptions({ roundId }: { roundId: string }): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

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
          icon="trash-can-outline"
          title="Delete score"
          titleColor="error"
          trailing={null}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && (
        <DeleteRoundSheet
          roundId={roundId}
          stage="finished"
          onBeforeDelete={navigation.goBack}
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
