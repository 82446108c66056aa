import { minBy, range, uniqBy } from 'es-toolkit';

import { getEnd, getStart, measureDistance } from '../geometry/measurements';
import type { MappedHole, Tags } from '../types';

/** Clubs number their holes up to 36 consecutively. */
export const MAX_HOLE_NUMBER = 36;
const MIN_SERIES_LENGTH = 3;
const MAX_SERIES_WALK_METERS = 250;

type HoleRef = Pick<MappedHole, 'number' | 'label'>;

/** Parses "7", "Hole 7", "Valley #7", "7 - #2" or "7/16". */
function parseRefText(text = ''): HoleRef | null {
  const [, prefix = '', digits, suffix = ''] = /^(\D*)(\d+)(.*)$/.exec(text) ?? [];
  if (!digits) return null;
  const label = `${prefix} ${suffix.replace(/^\s*[-/;,&]\s*\d+$/, '')}`
    .replace(/\bhole\b|#(?!\d)|[-()]/gi, ' ')
    .trim();
  // "110" to "918" are "1/10" to "9/18" without the slash: a nine that is played twice.
  const isPlayedTwice = digits.length === 3 && Number(digits.slice(1)) === Number(digits[0]) + 9;
  return { number: Number(isPlayedTwice ? digits[0] : digits), label: label || null };
}

/** Returns `null` for a hole without a number. */
export function parseHoleRef(tags: Tags): HoleRef | null {
  const nameRef = parseRefText(tags.name);
  const ref = parseRefText(tags.ref) ?? nameRef;
  if (!ref || ref.number === 0) return null;
  const nameLabel = nameRef?.number === ref.number ? nameRef.label : null;
  return {
    number: ref.number,
    label: tags['golf:course:name'] ?? tags.course ?? ref.label ?? nameLabel,
  };
}

export function measureWalk(from: MappedHole, to: MappedHole): number {
  return measureDistance(getEnd(from.line), getStart(to.line));
}

/** Finds the holes whose ref is a hole number followed by `courseDigit`. */
function findRefSeries(holes: MappedHole[], courseDigit: number): MappedHole[] {
  const candidates = holes.filter(({ number }) => number % 10 === courseDigit && number < 190);
  const series = candidates.filter(({ number }) => number > 18);
  if (uniqBy(series, ({ number }) => number).length < MIN_SERIES_LENGTH) return [];
  // Ref 12 is either hole 1 of course 2 or hole 12 of another course, so the walk decides.
  const secondHole = series.find(({ number }) => number === 20 + courseDigit);
  if (!secondHole) return series;
  const firstHole = minBy(
    candidates.filter(({ number }) => number === 10 + courseDigit),
    (hole) => measureWalk(hole, secondHole),
  );
  return firstHole && measureWalk(firstHole, secondHole) <= MAX_SERIES_WALK_METERS
    ? [firstHole, ...series]
    : series;
}

/** Decodes refs whose digits run together (12, 22 … 182 for course No. 2) among adjacent `holes`. */
export function decodeConcatenatedRefs(holes: MappedHole[]): MappedHole[] {
  const concatenated = new Set(range(1, 10).flatMap((digit) => findRefSeries(holes, digit)));
  return holes.map((hole) =>
    concatenated.has(hole)
      ? { ...hole, number: Math.floor(hole.number / 10), label: `No. ${hole.number % 10}` }
      : hole,
  );
}
