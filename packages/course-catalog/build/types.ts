import type { Gender } from '@tap-in/golf-rules';

import type { CourseHole } from '../format/types';

export type Point = [lng: number, lat: number];
/** The closed outer ring followed by the closed inner rings. */
export type Polygon = Point[][];
export type BoundingBox = [west: number, south: number, east: number, north: number];
export type Tags = Partial<Record<string, string>>;
export type HoleCount = 9 | 18;

/** A named `leisure=golf_course` feature: one course, or a club with several. */
export interface Facility {
  id: string;
  name: string;
  city: string | null;
  position: Point;
  /** Empty for a facility that is mapped as a point. */
  boundary: Polygon[];
  box: BoundingBox;
  /** The number of greens inside `boundary`, practice greens included. */
  greenCount: number;
}

export interface HoleLine {
  tags: Tags;
  line: Point[];
}

export interface Green {
  outline: Polygon;
  center: Point;
}

/** A hole line that runs from tee to green. */
export interface OrientedHole extends HoleLine {
  green: Green | null;
}

export interface MappedHole extends OrientedHole {
  number: number;
  /** The name of the hole's course within its club, if its tags give one. */
  label: string | null;
  par: number | null;
  strokeIndex: number | null;
  yards: number;
  /** The smallest facility whose boundary contains the hole. */
  facility: Facility | null;
}

/** The mapped holes of one course or nine, ordered by number. Holes may be missing. */
export interface Routing {
  holes: MappedHole[];
  holeCount: HoleCount;
  /** The amount subtracted from the mapped hole numbers: 18 for a nine mapped as 19 to 27. */
  numberOffset: number;
  label: string | null;
  position: Point;
  facility: Facility | null;
}

export interface CardTee {
  name: string;
  gender: Gender;
  rating: number | null;
  slope: number | null;
  ratedHoleCount: HoleCount;
  totalYards: number | null;
  /** Empty when unknown. */
  holeYards: (number | null)[];
}

/** A scorecard or a verified championship card. Unknown per-hole figures are empty arrays. */
export interface Card {
  id: string;
  name: string;
  /** `name` without `designation`. */
  clubName: string;
  /** The name of the course within its club, as in "Black". */
  designation: string | null;
  city: string | null;
  state: string;
  position: Point;
  holeCount: HoleCount;
  pars: number[];
  strokeIndexes: number[];
  tees: CardTee[];
  isVerified: boolean;
  /** The names of distant cards with the same yardages. At most one of them is right. */
  distantCopyNames: string[];
  facility: Facility | null;
}

/** The source records of one distinct course. At least one of the three is present. */
export interface CourseSources {
  facility: Facility | null;
  card: Card | null;
  routing: Routing | null;
  position: Point;
}

export interface CatalogCourse {
  id: string;
  name: string;
  town: string;
  /** Other names and towns under which search finds the course. */
  aliases: string[];
  position: Point;
  isVerified: boolean;
  clubId: string | null;
  /** Empty when the hole count is unknown. */
  holes: CourseHole[];
  tees: CardTee[];
  /** Encoded at once, because every state's geometry together does not fit in memory. */
  encodedGeometry: string | null;
}
