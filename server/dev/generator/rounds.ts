import { faker } from '@faker-js/faker/locale/base';
import {
  createRound,
  finishRound,
  STANDARD_SLOPE,
  updateHoleScore,
  type HoleChanges,
  type HoleSelection,
  type LocalDate,
  type NewRoundSetup,
  type Round,
  type Timestamp,
} from '@tap-in/golf-rules';

import { distributeStrokes, generateHoleDetails, type HoleStrokes } from './holeScores';
import { sampleNormal } from './random';
import { generateShots } from './shots';
import type { Course, CourseGeometry, Tee } from '../../../packages/course-catalog/format/types';
import { MINUTE_MS } from '../../src/time';

const HOLE_DURATION_MS = 14 * MINUTE_MS;
const DIFFERENTIAL_STANDARD_DEVIATION = 2.8;

/** The index averages the best 8 of 20, about one standard deviation below the mean. */
const MEAN_DIFFERENTIAL_ABOVE_INDEX = DIFFERENTIAL_STANDARD_DEVIATION;

export interface MappedCourse extends Course {
  geometry: CourseGeometry | null;
}

export interface RoundPlan {
  course: MappedCourse;
  tee: Tee;
  holesPlayed: HoleSelection;
  startedAt: Timestamp;
  /** The index that rounds generated with this value converge to. */
  targetIndex: number;
  /** The index stored in the round's setup. */
  handicapIndex: number | null;
  /** Each level includes the ones before it. Shots need a mapped hole. */
  detailLevel: 'strokes' | 'putts' | 'shots';
}

export function formatLocalDate(timestamp: Timestamp): LocalDate {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
  return new Date(timestamp - offsetMs).toISOString().slice(0, 10);
}

/** `plan.course` must have 18 holes. */
function buildRoundSetup(plan: RoundPlan): NewRoundSetup {
  const { course, tee, holesPlayed } = plan;
  const startingHole = holesPlayed === 'back' ? 10 : 1;
  const holes = course.holes.slice(startingHole - 1, holesPlayed === 'front' ? 9 : 18);
  return {
    courseId: course.id,
    courseName: course.name,
    teeId: tee.id,
    teeName: tee.name,
    gender: tee.gender,
    holesPlayed,
    startingHole,
    card: holes.map(({ number, par, strokeIndex }) => ({
      number,
      par,
      strokeIndex,
      yards: tee.holeYards[number - 1] ?? null,
      courseId: course.id,
      courseHoleNumber: number,
    })),
    rating: tee.rating && holesPlayed !== '18' ? tee.rating / 2 : tee.rating,
    slope: tee.slope,
    countsForHandicap: true,
    handicapIndex: plan.handicapIndex,
    manualCourseHandicap: null,
    localDate: formatLocalDate(plan.startedAt),
    isTrackingPuttsAndFairways: plan.detailLevel !== 'strokes',
    pastScoreTotal: null,
    groupId: null,
  };
}

function sampleGross({ card, rating, slope }: NewRoundSetup, targetIndex: number): number {
  const differential = sampleNormal(
    targetIndex + MEAN_DIFFERENTIAL_ABOVE_INDEX,
    DIFFERENTIAL_STANDARD_DEVIATION,
  );
  const strokesOverRating =
    differential * (card.length / 18) * ((slope ?? STANDARD_SLOPE) / STANDARD_SLOPE);
  return Math.round((rating ?? 4 * card.length) + strokesOverRating);
}

function generateHoleChanges({ course, detailLevel }: RoundPlan, hole: HoleStrokes): HoleChanges {
  const { strokes, yards } = hole;
  if (detailLevel === 'strokes') return { strokes };

  const details = generateHoleDetails(hole);
  const line = course.geometry?.holes.find(({ number }) => number === hole.number)?.line;
  if (detailLevel === 'putts' || !line) return { strokes, ...details };

  const shotCount = strokes - details.putts;
  return {
    strokes,
    ...details,
    shots: generateShots({ line, yards, shotCount, fairway: details.fairway }),
  };
}

/** A finished, unposted round. `faker.seed` makes the result reproducible. */
export function generateRound(plan: RoundPlan): Round {
  const setup = buildRoundSetup(plan);
  const birdieRate = Math.max(0.01, 0.15 - 0.008 * plan.targetIndex);
  let now = plan.startedAt;
  let round = createRound({ id: faker.string.uuid(), setup, visibility: 'public', now });
  for (const hole of distributeStrokes(
    setup.card,
    sampleGross(setup, plan.targetIndex),
    birdieRate,
  )) {
    now += HOLE_DURATION_MS;
    round = updateHoleScore(round, hole.number, generateHoleChanges(plan, hole), now);
  }
  return finishRound(round, now);
}
