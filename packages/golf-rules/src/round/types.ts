/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

/** A calendar date in the golfer's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export interface GeoPoint {
  lat: number;
  lng: number;
}

export const GENDERS = ['men', 'women'] as const;
export type Gender = (typeof GENDERS)[number];

/** `9` is a nine-hole course played once. `front` and `back` are the halves of an 18-hole course. */
export const HOLE_SELECTIONS = ['18', 'front', 'back', '9'] as const;
export type HoleSelection = (typeof HOLE_SELECTIONS)[number];

export type NineName = 'front' | 'back';

export const ROUND_STATUSES = ['active', 'saved', 'finished', 'deleted'] as const;
export type RoundStatus = (typeof ROUND_STATUSES)[number];

export const VISIBILITIES = ['public', 'followers', 'private'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const FAIRWAY_RESULTS = ['hit', 'left', 'right'] as const;
export type FairwayResult = (typeof FAIRWAY_RESULTS)[number];

export const SHOT_QUALITIES = ['good', 'ok', 'poor'] as const;
export type ShotQuality = (typeof SHOT_QUALITIES)[number];

/** First-putt distance bands in feet. */
export const PUTT_BANDS = ['0-3', '4-6', '7-10', '11-20', '21-30', '31+'] as const;
export type PuttBand = (typeof PUTT_BANDS)[number];

/** One hole of the scorecard snapshot that a round carries. */
export interface CardHole {
  /** The number on this round's card: 1–18, 1–9, or 10–18 for a back nine. */
  number: number;
  /** `null` until the golfer enters it on a course without a card. */
  par: number | null;
  strokeIndex: number | null;
  yards: number | null;
  /** With `courseHoleNumber`, identifies the physical hole, also when two nines form the round. */
  courseId: string;
  courseHoleNumber: number;
}

export interface Shot {
  id: string;
  /** The position that the shot was played from. */
  start: GeoPoint;
  /** The optional "Ball finished here" mark. */
  finish: GeoPoint | null;
  club: string | null;
  quality: ShotQuality | null;
}

export interface HoleScore {
  holeNumber: number;
  strokes: number | null;
  /** When true, `strokes` and `putts` are `null` and the hole counts as its cap. */
  isPickedUp: boolean;
  putts: number | null;
  /** Ignored on a par 3. */
  fairway: FairwayResult | null;
  firstPuttBand: PuttBand | null;
  note: string;
  /** In the order played. */
  shots: Shot[];
  updatedAt: Timestamp;
}

export interface RoundSetup {
  courseId: string;
  courseName: string;
  teeId: string;
  teeName: string;
  gender: Gender;
  holesPlayed: HoleSelection;
  startingHole: number;
  /** 9 or 18 holes, ordered by `number`. */
  card: CardHole[];
  /** The rating of the holes in `card`: a nine-hole figure for a nine. */
  rating: number | null;
  slope: number | null;
  countsForHandicap: boolean;
  /** The index at the start of the round, or `null` when none was established. */
  handicapIndex: number | null;
  /** Typed by a guest or a golfer without an index. Drives net scores, never hole caps. */
  manualCourseHandicap: number | null;
  localDate: LocalDate;
  isTrackingPuttsAndFairways: boolean;
  /** The adjusted total of a past score that was entered without holes. */
  pastScoreTotal: number | null;
  groupId: string | null;
  updatedAt: Timestamp;
}

export interface RoundProgress {
  status: RoundStatus;
  currentHole: number;
  finishedAt: Timestamp | null;
  updatedAt: Timestamp;
}

export interface RoundSharing {
  note: string;
  visibility: Visibility;
  postedAt: Timestamp | null;
  updatedAt: Timestamp;
}

/** Each part with its own `updatedAt` is merged separately by `mergeRounds`. */
export interface Round {
  id: string;
  startedAt: Timestamp;
  setup: RoundSetup;
  progress: RoundProgress;
  sharing: RoundSharing;
  /** Only the holes that were ever edited, ordered by `holeNumber`. */
  holes: HoleScore[];
}
