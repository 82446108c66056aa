import { listCardHoles } from './holeFigures';
import { combineRatings, scaleRating } from './ratings';
import { createBlankTee, findPlayableTee, getTeeForGender } from './tees';
import type { CourseScorecard, Tee } from './types';
import type { NewRoundSetup } from '../round/roundEdits';
import type { CardHole, HoleSelection } from '../round/types';

/** The holes of a round and the tee that they are played from. */
export interface RoundLayout {
  course: CourseScorecard;
  tee: Tee;
  /** On a nine-hole course, `18` is two nines and any other value is one. */
  holesPlayed: HoleSelection;
  /** Holes 10–18 when `course` has nine holes. The default is `course` again. */
  secondNine?: CourseScorecard | null;
  /** The markers played when `secondNine` lacks those of `tee`, as rated for the gender of `tee`. */
  secondTee?: Tee;
}

type OptionalSetupField =
  | 'startingHole'
  | 'countsForHandicap'
  | 'manualCourseHandicap'
  | 'isTrackingPuttsAndFairways'
  | 'pastScoreTotal'
  | 'groupId';

export type RoundSetupOptions = RoundLayout &
  Pick<NewRoundSetup, 'handicapIndex' | 'localDate'> &
  Partial<Pick<NewRoundSetup, OptionalSetupField>>;

export function isNineHoleCourse(course: Pick<CourseScorecard, 'holeCount'>): boolean {
  return course.holeCount === 9;
}

/** Splits "Silver Lakes (North)" into the names of the club and of its course. */
export function splitCourseName(name: string): { clubName: string | null; shortName: string } {
  const [, clubName = null, shortName = name] = /^(.+) \((.+)\)$/.exec(name) ?? [];
  return { clubName, shortName };
}

function joinCourseNames(firstNine: CourseScorecard, secondNine: CourseScorecard): string {
  if (firstNine.id === secondNine.id) return firstNine.name;
  const first = splitCourseName(firstNine.name);
  const second = splitCourseName(secondNine.name);
  return first.clubName !== null && first.clubName === second.clubName
    ? `${first.clubName} (${first.shortName} / ${second.shortName})`
    : `${firstNine.name} / ${secondNine.name}`;
}

function joinTeeNames(firstTee: Tee, secondTee: Tee): string {
  return firstTee.id === secondTee.id ? firstTee.name : `${firstTee.name} / ${secondTee.name}`;
}

/** Numbers a nine as half of an 18-hole card: odd stroke indexes at `nineIndex` 0, even ones at 1. */
function renumberNine(holes: CardHole[], nineIndex: 0 | 1): CardHole[] {
  const rankedHoles = [...holes].sort(
    (a, b) => (a.strokeIndex ?? a.number) - (b.strokeIndex ?? b.number) || a.number - b.number,
  );
  return holes.map((hole) => ({
    ...hole,
    number: hole.number + 9 * nineIndex,
    strokeIndex: hole.strokeIndex === null ? null : 2 * rankedHoles.indexOf(hole) + 1 + nineIndex,
  }));
}

export type LayoutSnapshot = Pick<
  NewRoundSetup,
  'courseName' | 'teeName' | 'holesPlayed' | 'card' | 'rating' | 'slope'
>;

function resolveSecondTee(secondNine: CourseScorecard, { tee, secondTee }: RoundLayout): Tee {
  const fallbackTee = secondTee && getTeeForGender(secondNine, secondTee, tee.gender);
  return findPlayableTee(secondNine, tee.id) ?? fallbackTee ?? createBlankTee(tee);
}

function buildTwoNineSnapshot(layout: RoundLayout): LayoutSnapshot {
  const { course, tee } = layout;
  const secondNine = layout.secondNine ?? course;
  const secondTee = resolveSecondTee(secondNine, layout);
  return {
    courseName: joinCourseNames(course, secondNine),
    teeName: joinTeeNames(tee, secondTee),
    holesPlayed: '18',
    card: [
      ...renumberNine(listCardHoles(course, tee, 9), 0),
      ...renumberNine(listCardHoles(secondNine, secondTee, 9), 1),
    ],
    ...combineRatings(tee, secondTee),
  };
}

export function buildLayoutSnapshot(layout: RoundLayout): LayoutSnapshot {
  const { course, tee, holesPlayed } = layout;
  if (holesPlayed === '18' && isNineHoleCourse(course)) return buildTwoNineSnapshot(layout);

  const names = { courseName: course.name, teeName: tee.name };
  const card = listCardHoles(course, tee, 18);
  if (holesPlayed === '18') return { ...names, holesPlayed, card, ...scaleRating(tee, 18) };

  const nine = { ...names, card: card.slice(0, 9), ...scaleRating(tee, 9) };
  if (isNineHoleCourse(course)) return { ...nine, holesPlayed: '9' };
  if (holesPlayed === 'back') return { ...nine, holesPlayed, card: card.slice(9) };
  return { ...nine, holesPlayed: 'front' };
}

/** `holeNumber` when it is on `card`, else the first hole of `card`. */
export function resolveStartingHole(
  card: readonly CardHole[],
  holeNumber: number | undefined,
): number {
  return (card.find(({ number }) => number === holeNumber) ?? card[0])?.number ?? 1;
}

/** The snapshot of course, tee and holes that a round keeps. */
export function buildRoundSetup(options: RoundSetupOptions): NewRoundSetup {
  const { course, tee, handicapIndex } = options;
  const snapshot = buildLayoutSnapshot(options);
  return {
    ...snapshot,
    courseId: course.id,
    teeId: tee.id,
    gender: tee.gender,
    startingHole: resolveStartingHole(snapshot.card, options.startingHole),
    handicapIndex,
    manualCourseHandicap: handicapIndex === null ? (options.manualCourseHandicap ?? null) : null,
    localDate: options.localDate,
    countsForHandicap: options.countsForHandicap ?? true,
    isTrackingPuttsAndFairways: options.isTrackingPuttsAndFairways ?? true,
    pastScoreTotal: options.pastScoreTotal ?? null,
    groupId: options.groupId ?? null,
  };
}
