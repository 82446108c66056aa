import { isHoleScored } from './holeCompletion';
import { getHoleScore } from './holeEdits';
import type { Round, RoundSetup } from './types';

type Routing = Pick<RoundSetup, 'card' | 'startingHole'>;

/** The hole numbers in the order played: from `startingHole`, wrapping around the card. */
export function listHolesInPlayOrder({ card, startingHole }: Routing): number[] {
  const holeNumbers = card.map((hole) => hole.number);
  return [
    ...holeNumbers.filter((holeNumber) => holeNumber >= startingHole),
    ...holeNumbers.filter((holeNumber) => holeNumber < startingHole),
  ];
}

/** The hole before or after `holeNumber`. The ends of the card wrap around. */
export function findAdjacentHole(
  { card }: Pick<RoundSetup, 'card'>,
  holeNumber: number,
  offset: 1 | -1,
): number {
  const index = card.findIndex((hole) => hole.number === holeNumber);
  return card.at((index + offset) % card.length)?.number ?? holeNumber;
}

function isHoleBlank(round: Round, holeNumber: number): boolean {
  return !isHoleScored(getHoleScore(round, holeNumber));
}

function listHolesAfter(round: Round, holeNumber: number): number[] {
  const holeNumbers = listHolesInPlayOrder(round.setup);
  return holeNumbers.slice(holeNumbers.indexOf(holeNumber) + 1);
}

/** The holes without a score, in play order. */
export function listBlankHoles(round: Round): number[] {
  return listHolesInPlayOrder(round.setup).filter((holeNumber) => isHoleBlank(round, holeNumber));
}

/** The first blank hole after the current one, or `null` when the play order has none left. */
export function findNextBlankHole(round: Round): number | null {
  const laterHoles = listHolesAfter(round, round.progress.currentHole);
  return laterHoles.find((holeNumber) => isHoleBlank(round, holeNumber)) ?? null;
}

/** The current hole while it is blank, else the next blank one, else the first skipped one. */
export function findHoleToScore(round: Round): number | null {
  const { currentHole } = round.progress;
  if (isHoleBlank(round, currentHole)) return currentHole;
  return findNextBlankHole(round) ?? listBlankHoles(round)[0] ?? null;
}

/**
 * Whether play may leave the current hole without a tap: for the following hole when that is blank,
 * or for the finish when the current hole is the last one of a full card.
 */
export function canAdvanceAutomatically(round: Round): boolean {
  const [followingHole] = listHolesAfter(round, round.progress.currentHole);
  if (followingHole === undefined) return listBlankHoles(round).length === 0;
  return isHoleBlank(round, followingHole);
}
