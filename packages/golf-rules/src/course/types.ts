import type { Gender, GeoPoint, Timestamp } from '../round/types';

export interface Tee {
  /** Unique within its course and stable across builds, as in "men-white". */
  id: string;
  name: string;
  gender: Gender;
  rating: number | null;
  slope: number | null;
  ratedHoleCount: 9 | 18;
  totalYards: number | null;
  /** Indexed by hole number − 1. Empty when unknown. */
  holeYards: (number | null)[];
  /** Overrides of the course's pars, indexed by hole number − 1. Empty when there are none. */
  holePars: (number | null)[];
  /** Overrides of the course's stroke indexes, indexed like `holePars`. */
  holeStrokeIndexes: (number | null)[];
}

export type TeeRating = Pick<Tee, 'rating' | 'slope' | 'ratedHoleCount'>;

export interface CourseHole {
  number: number;
  par: number | null;
  strokeIndex: number | null;
  /** Length of the mapped line of play, shown when no tee has a yardage. */
  mappedYards: number | null;
  greenCenter: GeoPoint | null;
}

/** The part of a course that a round is built from. */
export interface CourseScorecard {
  id: string;
  name: string;
  holeCount: number | null;
  tees: Tee[];
  holes: CourseHole[];
}

/** A course that the catalog lacks. On a catalog course it corrects only `holeCount`. */
export interface CustomCourseEdit {
  kind: 'course';
  name: string;
  town: string;
  position: GeoPoint | null;
  holeCount: 9 | 18;
}

/** Adds a tee, or replaces the name and rating of the catalog tee with the same `teeId`. */
export interface TeeEdit {
  kind: 'tee';
  teeId: string;
  name: string;
  gender: Gender;
  rating: number | null;
  slope: number | null;
  ratedHoleCount: 9 | 18;
}

/** Corrects a hole for one tee, or for the course when `teeId` is `null`. A `null` figure is not corrected. */
export interface HoleEdit {
  kind: 'hole';
  teeId: string | null;
  holeNumber: number;
  par: number | null;
  strokeIndex: number | null;
  yards: number | null;
}

export interface GreenEdit {
  kind: 'green';
  holeNumber: number;
  center: GeoPoint;
}

export type CourseChange = CustomCourseEdit | TeeEdit | HoleEdit | GreenEdit;

/** One of the golfer's own course corrections, applied on top of the catalog. The newer `updatedAt` wins. */
export interface CourseEdit {
  /** Derived from `courseId` and the subject of `change`, so that two devices update the same record. */
  id: string;
  courseId: string;
  change: CourseChange;
  /** True after the golfer reverts the correction. A later edit can set it back to false. */
  isDeleted: boolean;
  updatedAt: Timestamp;
}
