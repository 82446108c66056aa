import type { CourseHole, GeoPoint, Tee } from '@tap-in/golf-rules';

export type { CourseHole, Tee };

export type CourseSource = 'openmap' | 'verified' | 'custom';

/** A course as a search result shows it. */
export interface CourseListing {
  id: string;
  name: string;
  /** Town and state, as in "Pebble Beach, CA". */
  town: string;
  /** `null` only for a custom course that was added without a location. */
  position: GeoPoint | null;
  /** `null` when no source gives it. */
  holeCount: number | null;
  mappedHoleCount: number;
  isVerified: boolean;
  source: CourseSource;
  /** Shared by the courses and nines of a multi-course club, otherwise `null`. */
  clubId: string | null;
}

export interface Course extends CourseListing {
  tees: Tee[];
  holes: CourseHole[];
}

/** The outer ring followed by the inner rings. A ring does not repeat its first point. */
export type GeoPolygon = GeoPoint[][];

export interface HoleGeometry {
  number: number;
  /** The line of play from tee to green. */
  line: GeoPoint[];
  green: GeoPolygon | null;
  fairways: GeoPolygon[];
  tees: GeoPolygon[];
  bunkers: GeoPolygon[];
}

export interface CourseGeometry {
  /** Only the mapped holes, ordered by `number`. */
  holes: HoleGeometry[];
  water: GeoPolygon[];
  /** The sea beside a coastal course, closed into polygons. */
  sea: GeoPolygon[];
}

/** The contents of `catalog.json`, which the builder writes beside `catalog.db`. */
export interface CatalogManifest {
  /** A short hash of `catalog.db`. */
  version: string;
  courseCount: number;
  /** False unless map data for every state was built in. A release requires a complete catalog. */
  isComplete: boolean;
  /** A hash of the builder's inputs and source code, which detects a stale catalog. */
  inputHash: string;
}
