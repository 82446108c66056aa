import { listPlayedHoles } from './playedHoles';
import { calculateMean, calculateSum, isPresent } from '../arithmetic';
import { FAIRWAY_RESULTS, type CardHole, type FairwayResult, type Round } from '../round/types';
import { hasFairway } from '../scoring/holeScoring';

export const MIN_INTEL_ROUND_COUNT = 2;
export const MIN_TEE_SHOT_COUNT = 3;
const COSTLIEST_HOLE_COUNT = 3;
const REGULATION_PUTT_COUNT = 2;

/** Average strokes over par, split at two putts a hole. The two parts add up to the total. */
export interface StrokesLost {
  teeToGreen: number;
  putting: number;
}

export interface HoleAverage {
  courseHoleNumber: number;
  /** The par of the latest round. */
  par: number;
  scoreCount: number;
  averageToPar: number;
  /** From the scores with putts, or `null` without any. */
  strokesLost: StrokesLost | null;
}

export interface TeeShotOutcome {
  result: FairwayResult;
  holeCount: number;
  /** `null` under `MIN_TEE_SHOT_COUNT` holes. */
  averageToPar: number | null;
  /** `averageToPar` minus that of a fairway hit. */
  cost: number | null;
}

export interface CourseIntel {
  /** The holes that have a score, by number. */
  holes: HoleAverage[];
  /** Up to three holes that average over par, the worst first. */
  costliestHoles: HoleAverage[];
  /** The sum over the `holeCount` holes that have putts. */
  strokesLost: (StrokesLost & { holeCount: number }) | null;
  teeShots: TeeShotOutcome[];
}

export interface PlayedCourse {
  courseId: string;
  /** The name in the latest round, which names both nines when two formed it. */
  courseName: string;
  roundCount: number;
}

interface HoleResult {
  courseHoleNumber: number;
  par: number;
  toPar: number;
  putts: number | null;
  fairway: FairwayResult | null;
}

/** Excludes blank and picked-up holes, and holes of unknown par. */
function listHoleResults(
  rounds: readonly Round[],
  isIncluded: (hole: CardHole) => boolean,
): HoleResult[] {
  return listPlayedHoles(rounds, isIncluded).flatMap(
    ({ courseHoleNumber, par, strokes, putts, fairway }) =>
      par === null || strokes === null
        ? []
        : [{ courseHoleNumber, par, toPar: strokes - par, putts, fairway }],
  );
}

function sumStrokesLost(parts: readonly StrokesLost[], divisor = 1): StrokesLost {
  return {
    teeToGreen: calculateSum(parts.map(({ teeToGreen }) => teeToGreen)) / divisor,
    putting: calculateSum(parts.map(({ putting }) => putting)) / divisor,
  };
}

function splitStrokesLost({ toPar, putts }: HoleResult): StrokesLost | null {
  if (putts === null) return null;
  const putting = putts - REGULATION_PUTT_COUNT;
  return { teeToGreen: toPar - putting, putting };
}

function calculateHoleAverage(results: readonly HoleResult[]): HoleAverage | null {
  const [latest] = results;
  if (!latest) return null;

  const splits = results.map(splitStrokesLost).filter(isPresent);
  return {
    courseHoleNumber: latest.courseHoleNumber,
    par: latest.par,
    scoreCount: results.length,
    averageToPar: calculateSum(results.map(({ toPar }) => toPar)) / results.length,
    strokesLost: splits.length > 0 ? sumStrokesLost(splits, splits.length) : null,
  };
}

function listTeeShotOutcomes(results: readonly HoleResult[]): TeeShotOutcome[] {
  const outcomes = FAIRWAY_RESULTS.map((result) => {
    const scores = results
      .filter(({ par, fairway }) => hasFairway(par) && fairway === result)
      .map(({ toPar }) => toPar);
    const averageToPar = scores.length >= MIN_TEE_SHOT_COUNT ? calculateMean(scores) : null;
    return { result, holeCount: scores.length, averageToPar };
  });
  const baseline = outcomes.find(({ result }) => result === 'hit')?.averageToPar ?? null;

  return outcomes.map((outcome) => ({
    ...outcome,
    cost:
      baseline === null || outcome.averageToPar === null ? null : outcome.averageToPar - baseline,
  }));
}

/** `rounds` are ordered newest first, and may include other courses. */
export function calculateCourseIntel(rounds: readonly Round[], courseId: string): CourseIntel {
  const results = listHoleResults(rounds, (hole) => hole.courseId === courseId);
  const holes = [...new Set(results.map(({ courseHoleNumber }) => courseHoleNumber))]
    .sort((a, b) => a - b)
    .map((number) =>
      calculateHoleAverage(results.filter((result) => result.courseHoleNumber === number)),
    )
    .filter(isPresent);
  const splits = holes.map(({ strokesLost }) => strokesLost).filter(isPresent);

  return {
    holes,
    costliestHoles: holes
      .filter(({ averageToPar }) => averageToPar > 0)
      .sort((a, b) => b.averageToPar - a.averageToPar)
      .slice(0, COSTLIEST_HOLE_COUNT),
    strokesLost: splits.length > 0 ? { ...sumStrokesLost(splits), holeCount: splits.length } : null,
    teeShots: listTeeShotOutcomes(results),
  };
}

/** Reads only the first result on each course, because it runs on every stored round. */
function listScoredCourseIds(round: Round): Set<string> {
  const courseIds = new Set<string>();
  for (const cardHole of round.setup.card) {
    if (courseIds.has(cardHole.courseId)) continue;
    const [result] = listHoleResults([round], (hole) => hole === cardHole);
    if (result) courseIds.add(cardHole.courseId);
  }
  return courseIds;
}

/** The courses with hole scores, the most played first. Each nine of a club counts as a course. */
export function listPlayedCourses(rounds: readonly Round[]): PlayedCourse[] {
  const coursesById = new Map<string, PlayedCourse>();
  for (const round of rounds) {
    for (const courseId of listScoredCourseIds(round)) {
      const course = coursesById.get(courseId) ?? {
        courseId,
        courseName: round.setup.courseName,
        roundCount: 0,
      };
      coursesById.set(courseId, { ...course, roundCount: course.roundCount + 1 });
    }
  }
  return [...coursesById.values()].sort((a, b) => b.roundCount - a.roundCount);
}
