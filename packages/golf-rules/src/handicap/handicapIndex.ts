import { calculateSum, convertToTenths, divideRoundingHalfUp } from '../arithmetic';

export const HANDICAP_WINDOW_SIZE = 20;
export const MIN_DIFFERENTIAL_COUNT = 3;
export const MAX_HANDICAP_INDEX = 54;

export interface IndexRule {
  /** How many of the lowest differentials are averaged. */
  usedCount: number;
  /** Added to that average. */
  adjustment: number;
}

const INDEX_RULES: readonly (IndexRule & { minDifferentialCount: number })[] = [
  { minDifferentialCount: 20, usedCount: 8, adjustment: 0 },
  { minDifferentialCount: 19, usedCount: 7, adjustment: 0 },
  { minDifferentialCount: 17, usedCount: 6, adjustment: 0 },
  { minDifferentialCount: 15, usedCount: 5, adjustment: 0 },
  { minDifferentialCount: 12, usedCount: 4, adjustment: 0 },
  { minDifferentialCount: 9, usedCount: 3, adjustment: 0 },
  { minDifferentialCount: 7, usedCount: 2, adjustment: 0 },
  { minDifferentialCount: 6, usedCount: 2, adjustment: -1 },
  { minDifferentialCount: 5, usedCount: 1, adjustment: 0 },
  { minDifferentialCount: 4, usedCount: 1, adjustment: -1 },
  { minDifferentialCount: MIN_DIFFERENTIAL_COUNT, usedCount: 1, adjustment: -2 },
];

/** Returns `null` when `differentialCount` is too low for an index. */
export function findIndexRule(differentialCount: number): IndexRule | null {
  return INDEX_RULES.find((rule) => differentialCount >= rule.minDifferentialCount) ?? null;
}

/** `differentials` are ordered oldest first. Returns `null` for fewer than three. */
export function calculateHandicapIndex(differentials: readonly number[]): number | null {
  const recentTenths = differentials.slice(-HANDICAP_WINDOW_SIZE).map(convertToTenths);
  const rule = findIndexRule(recentTenths.length);
  if (!rule) return null;

  const lowestTenths = recentTenths.sort((a, b) => a - b).slice(0, rule.usedCount);
  const averageTenths = divideRoundingHalfUp(calculateSum(lowestTenths), rule.usedCount);
  return Math.min((averageTenths + convertToTenths(rule.adjustment)) / 10, MAX_HANDICAP_INDEX);
}
