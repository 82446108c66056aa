import { faker } from '@faker-js/faker/locale/base';
import { DAY_MS, type PracticeSession } from '@tap-in/golf-rules';

import type { DemoContext } from './context';
import { practiceCollection } from '../../src/modules/practice/collection';
import { putItem } from '../../src/modules/sync/queries';
import { formatLocalDate } from '../generator';
import { sampleNormal } from '../generator/random';

const DAYS_BETWEEN_SESSIONS = 3;
const SUCCESS_RATE_GAIN_PER_CYCLE = 0.035;

const DRILLS = [
  { type: 'putting', drill: 'Gate drill', attempts: 20, puttDistanceFt: 6, successRate: 0.72 },
  { type: 'range', drill: 'Fairway finder', attempts: 14, puttDistanceFt: null, successRate: 0.66 },
  { type: 'shortgame', drill: 'Up and down', attempts: 18, puttDistanceFt: null, successRate: 0.5 },
  { type: 'putting', drill: 'Around the clock', attempts: 24, puttDistanceFt: 3, successRate: 0.9 },
  { type: 'putting', drill: 'Birdie range', attempts: 20, puttDistanceFt: 12, successRate: 0.36 },
] as const;

/** Cycles through the drills, newest first, so that success rates rise over time. */
function generateSessions(cycleCount: number, now: number): PracticeSession[] {
  return Array.from({ length: cycleCount }).flatMap((_, cycleIndex) =>
    DRILLS.map(({ successRate, ...drill }, drillIndex) => {
      const sessionIndex = cycleIndex * DRILLS.length + drillIndex;
      const createdAt = now - (1 + sessionIndex * DAYS_BETWEEN_SESSIONS) * DAY_MS;
      const rate = sampleNormal(successRate - cycleIndex * SUCCESS_RATE_GAIN_PER_CYCLE, 0.03);
      return {
        ...drill,
        id: faker.string.uuid(),
        successes: Math.round(drill.attempts * rate),
        note: sessionIndex % 7 === 0 ? 'Slower tempo helped.' : '',
        courseName: null,
        localDate: formatLocalDate(createdAt),
        createdAt,
        isDeleted: false,
        updatedAt: createdAt,
      };
    }),
  );
}

export async function seedPractice({ db, now, golfers }: DemoContext): Promise<void> {
  for (const [golfer, cycleCount] of [
    [golfers.alex, 6],
    [golfers.sam, 1],
  ] as const) {
    for (const session of generateSessions(cycleCount, now)) {
      await putItem(db, practiceCollection, golfer.id, session, now);
    }
  }
}
