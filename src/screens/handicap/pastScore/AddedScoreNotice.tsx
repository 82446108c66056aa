import type { HandicapRecord, RoundSummary } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { Column, Notice } from '@/components/common';
import { EXCLUSION_TEXT, formatMissingScoreCount } from '@/components/handicap/handicapText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord, selectRoundSummary } from '@/store/rounds/roundSelectors';
import { formatShortDate } from '@/utils/formatDates';
import { formatHandicapIndex } from '@/utils/formatGolf';

function describeRecord(record: HandicapRecord, score: RoundSummary): string {
  if (score.exclusionReason !== null) return EXCLUSION_TEXT[score.exclusionReason].explanation;
  if (score.holeCount === 9 && record.unpairedNine) return 'Add another nine to make a full score.';
  return record.handicapIndex === null
    ? `${formatMissingScoreCount(record.entries.length)} to your first index.`
    : `Your index is ${formatHandicapIndex(record.handicapIndex)}.`;
}

/** Confirms the score just added, with the current state of the index. */
export function AddedScoreNotice({ roundId }: { roundId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const score = useAppSelector((state) => selectRoundSummary(state, roundId));
  const record = useAppSelector(selectHandicapRecord);

  if (!score) return null;
  return (
    <Column aria-live="polite">
      <Notice
        icon="check-circle-outline"
        tone={score.exclusionReason === null ? 'primary' : 'warning'}
        title={`Added ${score.gross} on ${formatShortDate(score.localDate)}`}
        message={describeRecord(record, score)}
        onPress={() => navigation.push('HandicapRound', { roundId })}
      />
    </Column>
  );
}
