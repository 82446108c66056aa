import type { CourseListing } from '@tap-in/course-catalog';
import {
  calculateDistanceYards,
  listPlayableTees,
  type CourseScorecard,
  type Gender,
  type GeoPoint,
  type Tee,
} from '@tap-in/golf-rules';

import type { Choice } from '@/components/common';
import { formatTeeName } from '@/utils/formatGolf';
import { formatCount, formatDecimal, formatInteger } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

const YARDS_PER_MILE = 1760;

export const GENDER_LABELS: Record<Gender, string> = { men: 'Men', women: 'Women' };

export const HOLE_COUNT_CHOICES: Choice<9 | 18>[] = [
  { value: 18, label: '18 holes' },
  { value: 9, label: '9 holes' },
];

/** "Pebble Beach, CA · 18 holes" */
export function formatCourseDetails({ town, holeCount }: CourseListing): string {
  return joinDetails(town, holeCount !== null && formatCount(holeCount, 'hole'));
}

/** The value of each choice is a tee id. */
export function listTeeChoices(course: CourseScorecard, gender: Gender): Choice<string>[] {
  return listPlayableTees(course, gender).map(({ id, name }) => ({ value: id, label: name }));
}

/** "1.4 mi", and whole miles from 10 on. */
export function formatDistanceMiles(from: GeoPoint, to: GeoPoint): string {
  const miles = calculateDistanceYards(from, to) / YARDS_PER_MILE;
  return `${miles < 10 ? formatDecimal(miles) : formatInteger(miles)} mi`;
}

/** "Red tees · Women" */
export function formatTee({ name, gender }: Pick<Tee, 'name' | 'gender'>): string {
  return joinDetails(formatTeeName(name), GENDER_LABELS[gender]);
}
