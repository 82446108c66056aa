import { findIndexChange } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRound } from '@/hooks/useRound';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHandicapRecord, selectRoundSummary } from '@/store/rounds/roundSelectors';
import { updateRoundSetup } from '@/store/rounds/setupActions';

import { describeIndexEffect } from './handicapText';
import { RoundRatingSheet } from './RoundRatingSheet';

/** What a finished round did to the index. It opens the arithmetic, or asks for a missing rating. */
export function RoundIndexNotice({ roundId }: { roundId: string }): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const round = useRound(roundId);
  const summary = useAppSelector((state) => selectRoundSummary(state, roundId));
  const record = useAppSelector(selectHandicapRecord);
  const [isRatingSheetOpen, setIsRatingSheetOpen] = useState(false);

  if (!summary) return null;
  return (
    <>
      <Notice
        {...describeIndexEffect(summary, findIndexChange(record, roundId))}
        onPress={() =>
          summary.exclusionReason === 'unrated'
            ? setIsRatingSheetOpen(true)
            : navigation.navigate('HandicapRound', { roundId })
        }
      />
      {isRatingSheetOpen && round && (
        <RoundRatingSheet
          setup={round.setup}
          onSave={(values) => dispatch(updateRoundSetup(roundId, values))}
          onClose={() => setIsRatingSheetOpen(false)}
        />
      )}
    </>
  );
}
