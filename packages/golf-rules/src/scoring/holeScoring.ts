/** Stands in for an unknown par in input ranges. It never enters a score. */
export const TYPICAL_PAR = 4;

export const SCORE_CATEGORIES = ['eagle', 'birdie', 'par', 'bogey', 'double', 'triple'] as const;

/** `eagle` includes anything better, `triple` anything worse. */
export type ScoreCategory = (typeof SCORE_CATEGORIES)[number];

export function classifyScore(strokes: number, par: number): ScoreCategory {
  const toPar = strokes - par;
  if (toPar <= -2) return 'eagle';
  if (toPar === -1) return 'birdie';
  if (toPar === 0) return 'par';
  if (toPar === 1) return 'bogey';
  if (toPar === 2) return 'double';
  return 'triple';
}

interface GreenInRegulationInput {
  par: number | null;
  strokes: number | null;
  putts: number | null;
}

/** Returns `null` unless all three values are known. */
export function isGreenInRegulation({
  par,
  strokes,
  putts,
}: GreenInRegulationInput): boolean | null {
  if (par === null || strokes === null || putts === null) return null;
  return strokes - putts <= par - 2;
}

export function hasFairway(par: number | null): boolean {
  return par !== 3;
}

interface HoleCapInput {
  par: number;
  /** `null` for a golfer without an index. */
  strokesReceived: number | null;
}

/** Net double bogey, or par + 5 without an index. */
export function calculateHoleCap({ par, strokesReceived }: HoleCapInput): number {
  return strokesReceived === null ? par + 5 : par + 2 + strokesReceived;
}

export function calculateAdjustedHoleScore(hole: HoleCapInput & { strokes: number }): number {
  return Math.min(hole.strokes, calculateHoleCap(hole));
}
