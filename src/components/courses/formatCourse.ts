import {
  calculateDistanceYards,
  HOLE_SELECTIONS,
  isNineHoleCourse,
  listPlayableTees,
  type CourseCard,
  type Gender,
  type GeoPoint,
  type HoleSelection,
  type Tee,
} from '@tap-in/golf-rules';

import type { Choice } from '@/components/common';
import { HOLE_SELECTION_LABELS } from '@/utils/formatGolf';
import { formatDecimal, formatInteger } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

const YARDS_PER_MILE = 1760;

export const GENDER_LABELS: Record<Gender, string> = { men: 'Men', women: 'Women' };

export const HOLE_COUNT_CHOICES: Choice<9 | 18>[] = [
  { value: 18, label: '18 holes' },
  { value: 9, label: '9 holes' },
];

/** The values of `holesPlayed` that `course` offers. */
export function listHoleChoices(course: Pick<CourseCard, 'holeCount'>): Choice<HoleSelection>[] {
  if (isNineHoleCourse(course)) {
    return [
      { value: 'front', label: '9 holes' },
      { value: '18', label: '18 holes' },
    ];
  }
  return HOLE_SELECTIONS.map((value) => ({ value, label: HOLE_SELECTION_LABELS[value] }));
}

/** The value of each choice is a tee id. */
export function listTeeChoices(course: CourseCard, gender: Gender): Choice<string>[] {
  return listPlayableTees(course, gender).map(({ id, name }) => ({ value: id, label: name }));
}

/** "1.4 mi", and whole miles from 10 on. */
export function formatDistanceMiles(from: GeoPoint, to: GeoPoint): string {
  const miles = calculateDistanceYards(from, to) / YARDS_PER_MILE;
  return `${miles < 10 ? formatDecimal(miles) : formatInteger(miles)} mi`;
}

/** "Red tees · Women" */
export function formatTee({ name, gender }: Pick<Tee, 'name' | 'gender'>): string {
  return joinDetails(`${name} tees`, GENDER_LABELS[gender]);
}
