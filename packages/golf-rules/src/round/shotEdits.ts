import { LIMITS } from '../limits';
import { getHoleScore, updateHoleScore } from './holeEdits';
import type { Round, Shot, Timestamp } from './types';

/** Longest first. A shot stores the name. */
export const CLUBS = [
  'Driver',
  '3 wood',
  '5 wood',
  '7 wood',
  'Hybrid',
  '2 iron',
  '3 iron',
  '4 iron',
  '5 iron',
  '6 iron',
  '7 iron',
  '8 iron',
  '9 iron',
  'PW',
  'GW',
  'SW',
  'LW',
  'Putter',
] as const;

/** Replaces the hole's shot that has the id of `shot`, or appends it while the hole has room. */
export function saveShot(round: Round, holeNumber: number, shot: Shot, now: Timestamp): Round {
  const storedShots = getHoleScore(round, holeNumber).shots;
  const shots = storedShots.some(({ id }) => id === shot.id)
    ? storedShots.map((storedShot) => (storedShot.id === shot.id ? shot : storedShot))
    : [...storedShots, shot].slice(0, LIMITS.shotsPerHole.max);
  return updateHoleScore(round, holeNumber, { shots }, now);
}

export function removeShot(
  round: Round,
  holeNumber: number,
  shotId: string,
  now: Timestamp,
): Round {
  const shots = getHoleScore(round, holeNumber).shots.filter(({ id }) => id !== shotId);
  return updateHoleScore(round, holeNumber, { shots }, now);
}
