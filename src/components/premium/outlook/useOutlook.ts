import {
  calculateHandicapOutlook,
  type HandicapOutlook,
  type LayoutSnapshot,
} from '@tap-in/golf-rules';

import { useAppSelector } from '@/store/hooks';
import { selectHandicapRecord } from '@/store/rounds/roundSelectors';

/** The rating of the holes to be played: a nine-hole figure for a nine. */
export interface OutlookTee extends Pick<LayoutSnapshot, 'rating' | 'slope'> {
  holeCount: number;
}

/** `null` without an index, on an unrated tee, and for a nine that has no other nine to pair with. */
export function useOutlook({ rating, slope, holeCount }: OutlookTee): HandicapOutlook | null {
  const { entries, unpairedNine } = useAppSelector(selectHandicapRecord);
  if (rating === null || slope === null) return null;

  const input = { differentials: entries.map(({ differential }) => differential), rating, slope };
  if (holeCount === 18) return calculateHandicapOutlook(input);
  return unpairedNine && calculateHandicapOutlook({ ...input, unpairedNine });
}
