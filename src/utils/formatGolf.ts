import type { CardHole, HoleSelection, Ranked } from '@tap-in/golf-rules';

import { BLANK, formatDecimal, formatSigned } from './formatNumbers';
import { joinDetails } from './formatText';

/** "+3", "E" or "−2". */
export function formatToPar(toPar: number | null): string {
  return toPar === 0 ? 'E' : formatSigned(toPar, 0);
}

/** A plus handicap is negative in code and written with a plus sign. */
function formatHandicap(value: number | null, fractionDigits: number): string {
  if (value === null) return BLANK;
  return `${value < 0 ? '+' : ''}${Math.abs(value).toFixed(fractionDigits)}`;
}

export function formatHandicapIndex(handicapIndex: number | null): string {
  return formatHandicap(handicapIndex, 1);
}

export function formatCourseHandicap(courseHandicap: number | null): string {
  return formatHandicap(courseHandicap, 0);
}

/** "71.7". Half of an 18-hole rating keeps its second decimal, as in "35.85". */
export function formatRating(rating: number): string {
  return formatDecimal(rating, 2).replace(/0$/, '');
}

/** "71.7 / 135" */
export function formatRatingAndSlope({
  rating,
  slope,
}: {
  rating: number | null;
  slope: number | null;
}): string {
  if (rating === null || slope === null) return 'Not rated';
  return `${formatRating(rating)} / ${slope}`;
}

/** "White tees". A name such as "Tee III" already has the word. */
export function formatTeeName(name: string): string {
  return /\btees?\b/i.test(name) ? name : `${name} tees`;
}

/** "Par 4 · 364 yd · Stroke index 4", without the figures that are unknown. */
export function formatHoleDetails({
  par,
  yards,
  strokeIndex,
}: Pick<CardHole, 'par' | 'yards' | 'strokeIndex'>): string {
  return joinDetails(
    par !== null && `Par ${par}`,
    yards !== null && `${yards} yd`,
    strokeIndex !== null && `Stroke index ${strokeIndex}`,
  );
}

export const HOLE_SELECTION_LABELS: Record<HoleSelection, string> = {
  '18': '18 holes',
  front: 'Front 9',
  back: 'Back 9',
  '9': '9 holes',
};

/** "1", or "T2" for a tie. */
export function formatPosition({ position, isTied }: Omit<Ranked<unknown>, 'entry'>): string {
  if (position === null) return '–';
  return `${isTied ? 'T' : ''}${position}`;
}
