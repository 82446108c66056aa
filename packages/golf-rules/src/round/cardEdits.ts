import { divideRoundingHalfUp } from '../arithmetic';
import { getNineTee } from '../course/layoutSelection';
import { scaleRating } from '../course/ratings';
import { buildLayoutSnapshot, type RoundLayout } from '../course/roundSetup';
import { resolveTee } from '../course/tees';
import type { CourseScorecard } from '../course/types';
import { assertIntegerInRange, LIMITS } from '../limits';
import { listBlankHoles } from './playOrder';
import { updateProgress, updateSetup, type NewRoundSetup } from './roundEdits';
import type { CardHole, NineName, Round, RoundSetup, Timestamp } from './types';

export interface Nine<Hole> {
  name: NineName;
  holes: Hole[];
}

/** The front and the back nine of a card, or the only nine of a nine-hole card. */
export function splitIntoNines<Hole extends CardHole>(card: readonly Hole[]): Nine<Hole>[] {
  const nines: Nine<Hole>[] = [
    { name: 'front', holes: card.filter((hole) => hole.number <= 9) },
    { name: 'back', holes: card.filter((hole) => hole.number > 9) },
  ];
  return nines.filter(({ holes }) => holes.length > 0);
}

/** Throws a `RangeError` when `card` has no such hole. */
export function getCardHole<Hole extends CardHole>(
  card: readonly Hole[],
  holeNumber: number,
): Hole {
  const cardHole = card.find((hole) => hole.number === holeNumber);
  if (!cardHole) throw new RangeError(`holeNumber must be on the card, received ${holeNumber}`);
  return cardHole;
}

/** The fully scored nine of an 18-hole round whose other nine has blanks, otherwise `null`. */
export function findCompleteNine(round: Round): Nine<CardHole> | null {
  const blankHoles = listBlankHoles(round);
  if (blankHoles.length === 0) return null;
  const completeNine = splitIntoNines(round.setup.card).find(({ holes }) =>
    holes.every((hole) => !blankHoles.includes(hole.number)),
  );
  return completeNine ?? null;
}

/** A nine without a `course` of its own takes half the round's rating. */
function buildNineSnapshot(
  setup: RoundSetup,
  nineName: NineName,
  course: CourseScorecard | null,
): Partial<NewRoundSetup> {
  if (!course) {
    const isPlayedTwice = setup.card[9]?.courseHoleNumber === 1;
    return {
      holesPlayed: isPlayedTwice ? '9' : nineName,
      ...scaleRating({ ...setup, ratedHoleCount: 18 }, 9),
    };
  }

  const tee = resolveTee(course, getNineTee(setup, nineName));
  return {
    courseId: course.id,
    courseName: course.name,
    teeId: tee.id,
    teeName: tee.name,
    holesPlayed: '9',
    ...scaleRating(tee, 9),
  };
}

/**
 * Makes `round` a nine-hole round of its complete nine, or returns it unchanged when it has none.
 * `course` is that nine when the round joins two different nines, otherwise `null`.
 */
export function truncateToCompleteNine(
  round: Round,
  course: CourseScorecard | null,
  now: Timestamp,
): Round {
  const nine = findCompleteNine(round);
  const firstHole = nine?.holes[0];
  if (!nine || !firstHole) return round;

  const { manualCourseHandicap } = round.setup;
  return updateSetup(
    updateProgress(round, { currentHole: firstHole.number }, now),
    {
      ...buildNineSnapshot(round.setup, nine.name, course),
      card: nine.holes,
      startingHole: firstHole.number,
      manualCourseHandicap:
        manualCourseHandicap === null ? null : divideRoundingHalfUp(manualCourseHandicap, 2),
    },
    now,
  );
}

/** Sets the par of a physical hole, which a nine played twice has on the card twice. */
export function updateHolePar(
  round: Round,
  holeNumber: number,
  par: number,
  now: Timestamp,
): Round {
  assertIntegerInRange('par', par, LIMITS.par);
  const { courseId, courseHoleNumber } = getCardHole(round.setup.card, holeNumber);
  const card = round.setup.card.map((hole) =>
    hole.courseId === courseId && hole.courseHoleNumber === courseHoleNumber
      ? { ...hole, par }
      : hole,
  );
  return updateSetup(round, { card }, now);
}

/** Moves `round` to the tee of `layout`. Its holes keep their numbers, and with them their scores. */
export function updateRoundTee(round: Round, layout: RoundLayout, now: Timestamp): Round {
  const { teeName, rating, slope, card: teeCard } = buildLayoutSnapshot(layout);
  const { id: teeId, gender } = layout.tee;
  const card = round.setup.card.map((hole, index) => {
    const { par, strokeIndex, yards } = teeCard[index] ?? hole;
    return { ...hole, par: par ?? hole.par, strokeIndex, yards };
  });
  return updateSetup(round, { teeId, teeName, gender, rating, slope, card }, now);
}
