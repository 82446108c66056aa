import type { HoleScore } from './types';
import { hasFairway } from '../scoring/holeScoring';

/** What the golfer enters for each hole. Each level includes the ones before it. */
export type EntryLevel = 'strokes' | 'puttsAndFairway' | 'firstPutt';

export function isHoleScored(hole: Pick<HoleScore, 'strokes' | 'isPickedUp'>): boolean {
  return hole.strokes !== null || hole.isPickedUp;
}

/** Whether `hole` has every value that `entryLevel` asks for and that applies to it. */
export function isHoleComplete(
  hole: HoleScore,
  par: number | null,
  entryLevel: EntryLevel,
): boolean {
  if (!isHoleScored(hole)) return false;
  if (hole.isPickedUp || entryLevel === 'strokes') return true;
  if (hole.putts === null || (hasFairway(par) && hole.fairway === null)) return false;
  return entryLevel !== 'firstPutt' || hole.putts === 0 || hole.firstPuttBand !== null;
}
