import { DAY_MS, type Timestamp } from '@tap-in/golf-rules';
import { randomUUID } from 'node:crypto';

import { readDemoCourses } from './demo/courses';
import { generateSeason } from './generator';
import type { Database } from '../src/db/client';
import { roundCollection } from '../src/modules/rounds/collection';
import { putItem } from '../src/modules/sync/queries';

const DAYS_BETWEEN_ROUNDS = 1.5;
const ROUNDS_PER_TRANSACTION = 50;

/** Stores finished rounds with putts and shots. Apart from ids, equal counts give equal scores. */
export async function seedRoundHistory(
  db: Database,
  userId: string,
  roundCount: number,
  now: Timestamp,
): Promise<void> {
  const rounds = generateSeason({
    seed: roundCount,
    courses: await readDemoCourses(),
    gender: 'men',
    roundCount,
    dayCount: roundCount * DAYS_BETWEEN_ROUNDS,
    lastStartedAt: now - DAY_MS,
    initialIndex: 18,
    finalIndex: 12,
    detailLevel: 'shots',
  });
  for (let offset = 0; offset < roundCount; offset += ROUNDS_PER_TRANSACTION) {
    await db.transaction(async (tx) => {
      for (const round of rounds.slice(offset, offset + ROUNDS_PER_TRANSACTION)) {
        await putItem(tx, roundCollection, userId, { ...round, id: randomUUID() }, now);
      }
    });
  }
}
