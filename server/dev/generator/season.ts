import { faker } from '@faker-js/faker/locale/base';
import {
  calculateHandicapRecord,
  DAY_MS,
  HANDICAP_WINDOW_SIZE,
  isPresent,
  summarizeRound,
  type Gender,
  type Round,
  type RoundSummary,
  type Timestamp,
} from '@tap-in/golf-rules';

import { sampleWeighted } from './random';
import { generateRound, type MappedCourse, type RoundPlan } from './rounds';
import type { Tee } from '../../../packages/course-catalog/format/types';
import { MINUTE_MS } from '../../src/time';

const PREFERRED_TEE_YARDS = { men: 6100, women: 5300 };

/** One round in this many is a nine. */
const NINE_HOLE_INTERVAL = 12;

export interface SeasonPlan extends Pick<RoundPlan, 'detailLevel'> {
  /** Equal seeds give equal rounds, ids included, so each user needs a different one. */
  seed: number;
  /** 18-hole courses. Earlier ones are played more often, and the last round is on the first. */
  courses: MappedCourse[];
  gender: Gender;
  roundCount: number;
  dayCount: number;
  lastStartedAt: Timestamp;
  initialIndex: number;
  finalIndex: number;
}

/** The rated tee closest to a typical length, preferring the golfer's gender. */
function selectTee(course: MappedCourse, gender: Gender): Tee {
  const calculatePenalty = (tee: Tee): number =>
    Math.abs((tee.totalYards ?? 0) - PREFERRED_TEE_YARDS[gender]) +
    (tee.gender === gender ? 0 : 10_000);
  const [tee] = course.tees
    .filter(({ rating }) => rating !== null)
    .sort((first, second) => calculatePenalty(first) - calculatePenalty(second));
  if (!tee) throw new Error(`course ${course.id} has no rated tee`);
  return tee;
}

/** Finished rounds, oldest first, each carrying the index that the rounds before it give. */
export function generateSeason(plan: SeasonPlan): Round[] {
  const { courses, roundCount, initialIndex, finalIndex } = plan;
  faker.seed(plan.seed);
  const courseWeights = courses.map((_, index) => 1 / (index + 1) ** 1.3);
  let record = calculateHandicapRecord<RoundSummary>([]);

  return Array.from({ length: roundCount }, (_, index) => {
    const remainingCount = roundCount - 1 - index;
    const remainingShare = remainingCount / roundCount;
    const course = sampleWeighted(courses, remainingCount === 0 ? [1] : courseWeights);
    const isNine = remainingCount % NINE_HOLE_INTERVAL === 3;
    const round = generateRound({
      course,
      tee: selectTee(course, plan.gender),
      holesPlayed: isNine ? faker.helpers.arrayElement(['front', 'back']) : '18',
      startedAt:
        plan.lastStartedAt -
        Math.round(remainingShare * plan.dayCount) * DAY_MS -
        remainingCount * MINUTE_MS,
      targetIndex: finalIndex + remainingShare * (initialIndex - finalIndex),
      handicapIndex: record.handicapIndex,
      detailLevel: plan.detailLevel,
    });

    // Only the current window affects the next index, which keeps a long season linear.
    const windowRounds = record.entries
      .slice(-HANDICAP_WINDOW_SIZE)
      .flatMap((entry) => entry.rounds);
    record = calculateHandicapRecord(
      [...windowRounds, record.unpairedNine, summarizeRound(round)].filter(isPresent),
    );
    return round;
  });
}
