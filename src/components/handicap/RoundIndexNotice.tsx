import { useRoute } from '@react-navigation/native';
import { findIndexChange } from '@tap-in/golf-rules';
import { useState, type ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRound } from '@/hooks/useRound';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { updateRoundSetup } from '@/store/rounds/roundActions';
import { selectHandicapRecord, selectRoundSummary } from '@/store/rounds/roundSelectors';

import { describeIndexEffect } from './describeIndexEffect';
import { RoundRatingSheet } from './RoundRatingSheet';

interface RoundIndexNoticeProps {
  roundId: string;
  /** Leaves the causes of a change to the screen that the notice opens. */
  isBrief?: boolean;
}

/** What a finished round did to the index. It opens the arithmetic, or asks for a missing rating. */
export function RoundIndexNotice({ roundId, isBrief }: RoundIndexNoticeProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOnArithmeticScreen = useRoute().name === 'HandicapRound';
  const round = useRound(roundId);
  const summary = useAppSelector((state) => selectRoundSummary(state, roundId));
  const record = useAppSelector(selectHandicapRecord);
  const [isRatingSheetOpen, setIsRatingSheetOpen] = useState(false);

  if (!summary) return null;
  const { message, causes, ...noticeProps } = describeIndexEffect(
    summary,
    findIndexChange(record, roundId),
  );
  const openArithmetic = isOnArithmeticScreen
    ? undefined
    : () => navigation.navigate('HandicapRound', { roundId });

  return (
    <>
      <Notice
        {...noticeProps}
        message={causes && !isBrief ? `${message} ${causes}` : message}
        onPress={
          summary.exclusionReason === 'unrated' ? () => setIsRatingSheetOpen(true) : openArithmetic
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
