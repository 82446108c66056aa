import type { GroupPlayer } from './types';
import { isHoleScored } from '../round/holeCompletion';
import { findHoleToScore } from '../round/playOrder';
import type { Round } from '../round/types';

/** The first of `players` without a score on `holeNumber`, from `startIndex` and wrapping around. */
export function findPlayerToScore<Player extends Pick<GroupPlayer, 'holes'>>(
  players: readonly Player[],
  holeNumber: number,
  startIndex = 0,
): Player | undefined {
  return [...players.slice(startIndex), ...players.slice(0, startIndex)].find(
    ({ holes }) => !holes.some((hole) => hole.holeNumber === holeNumber && isHoleScored(hole)),
  );
}

/** As `findHoleToScore`, except that the current hole stays open until `guests` have scored it too. */
export function findGroupHoleToScore(
  round: Round,
  guests: readonly Pick<GroupPlayer, 'holes'>[],
): number | null {
  const { currentHole } = round.progress;
  return findPlayerToScore(guests, currentHole) ? currentHole : findHoleToScore(round);
}

/** False for the other nine of a player who finished as a nine. */
export function hasHole({ setup }: Pick<GroupPlayer, 'setup'>, holeNumber: number): boolean {
  return setup.card.some(({ number }) => number === holeNumber);
}
