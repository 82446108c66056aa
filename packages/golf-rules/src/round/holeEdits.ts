import { assertIntegerInRange, LIMITS } from '../limits';
import { mergeHoles } from './merge';
import type { HoleScore, Round, Timestamp } from './types';
import { calculateEditTimestamp } from './versioning';

export type HoleChanges = Partial<Omit<HoleScore, 'holeNumber' | 'updatedAt'>>;

/** The stored score of a hole, or a blank one. */
export function getHoleScore(round: Pick<Round, 'holes'>, holeNumber: number): HoleScore {
  return (
    round.holes.find((hole) => hole.holeNumber === holeNumber) ?? {
      holeNumber,
      strokes: null,
      isPickedUp: false,
      putts: null,
      fairway: null,
      firstPuttBand: null,
      note: '',
      shots: [],
      updatedAt: 0,
    }
  );
}

/** Applies `changes` and clears the values that they contradict. */
function applyHoleChanges(previous: HoleScore, changes: HoleChanges): HoleScore {
  const hole = { ...previous, ...changes };
  if (changes.isPickedUp) return { ...hole, strokes: null, putts: null, firstPuttBand: null };

  if (typeof changes.strokes === 'number') {
    assertIntegerInRange('strokes', changes.strokes, LIMITS.strokes);
    hole.isPickedUp = false;
  }
  const maxPutts = hole.strokes ?? LIMITS.strokes.max;
  if (typeof changes.putts === 'number') {
    assertIntegerInRange('putts', changes.putts, { min: 0, max: maxPutts });
  }
  if (hole.isPickedUp || (hole.putts !== null && hole.putts > maxPutts)) hole.putts = null;
  if (hole.putts === 0) hole.firstPuttBand = null;
  return hole;
}

/** Works on a round or on a guest. Throws a `RangeError` for strokes or putts out of range. */
export function updateHoleScore<Player extends Pick<Round, 'holes'>>(
  player: Player,
  holeNumber: number,
  changes: HoleChanges,
  now: Timestamp,
): Player {
  const previous = getHoleScore(player, holeNumber);
  const hole = {
    ...applyHoleChanges(previous, changes),
    updatedAt: calculateEditTimestamp(previous, now),
  };
  return { ...player, holes: mergeHoles(player.holes, [hole]) };
}
