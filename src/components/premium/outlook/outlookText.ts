import type { HandicapOutlook } from '@tap-in/golf-rules';

import { formatHandicapIndex } from '@/utils/formatGolf';

interface OutlookText {
  /** `figure` and `headline` read as one sentence. */
  figure: string;
  headline: string;
  detail: string;
}

export function describeWorstCase({ handicapIndex, highestIndex }: HandicapOutlook): string {
  if (highestIndex === handicapIndex) return "A bad day can't raise it";
  const direction = highestIndex > handicapIndex ? 'rises' : 'drops';
  return `At worst it ${direction} to ${formatHandicapIndex(highestIndex)}`;
}

export function describeOutlook(outlook: HandicapOutlook): OutlookText {
  const { loweringScore, bestEightScore } = outlook;
  const detail =
    bestEightScore === null
      ? describeWorstCase(outlook)
      : `${bestEightScore} or better makes your best 8`;

  if (typeof loweringScore === 'number') {
    return { figure: String(loweringScore), headline: 'or better lowers your index', detail };
  }
  return {
    figure: loweringScore === 'any' ? 'Any' : 'No',
    headline: 'score lowers your index',
    detail,
  };
}
