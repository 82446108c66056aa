import {
  MIN_DIFFERENTIAL_COUNT,
  SAVED_ROUND_DAY_LIMIT,
  type ExclusionReason,
  type HandicapEntry,
  type IndexRule,
} from '@tap-in/golf-rules';

import { formatCount, formatDecimal } from '@/utils/formatNumbers';

export const EXCLUSION_TEXT: Record<ExclusionReason, { label: string; explanation: string }> = {
  incomplete: {
    label: 'Incomplete',
    explanation: 'A round needs a score on every hole to count.',
  },
  optedOut: {
    label: 'Not for handicap',
    explanation: 'You chose not to count this round for handicap.',
  },
  expired: {
    label: 'Finished late',
    explanation: `It was finished more than ${SAVED_ROUND_DAY_LIMIT} days after you teed off.`,
  },
  unknownPar: {
    label: 'Par missing',
    explanation: 'Every hole needs its par before the round can count.',
  },
  unrated: {
    label: 'Needs a rating',
    explanation: 'Add the rating and slope from the scorecard to make it count.',
  },
};

/** ", minus 1.0", or an empty string. */
export function describeAdjustment({ adjustment }: IndexRule): string {
  return adjustment === 0 ? '' : `, minus ${formatDecimal(-adjustment)}`;
}

/** "2 more scores" */
export function formatMissingScoreCount(differentialCount: number): string {
  return formatCount(MIN_DIFFERENTIAL_COUNT - differentialCount, 'more score');
}

export function getEntryTitle({ rounds }: HandicapEntry): string {
  return rounds.length === 2 ? 'Two nines combined' : rounds[0].courseName;
}
