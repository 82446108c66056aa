import { findIndexChange } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord, selectRoundSummary } from '@/store/rounds/roundSelectors';

import { describeIndexEffect } from './handicapText';

/** What a finished round did to the index. It opens the round's arithmetic. */
export function RoundIndexNotice({ roundId }: { roundId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const summary = useAppSelector((state) => selectRoundSummary(state, roundId));
  const record = useAppSelector(selectHandicapRecord);

  if (!summary) return null;
  return (
    <Notice
      {...describeIndexEffect(summary, findIndexChange(record, roundId))}
      onPress={() => navigation.navigate('HandicapRound', { roundId })}
    />
  );
}
