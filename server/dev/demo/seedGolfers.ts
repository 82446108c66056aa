import { faker } from '@faker-js/faker/locale/base';
import {
  hasFairway,
  postRound,
  updateHoleScore,
  updateSharing,
  type Round,
} from '@tap-in/golf-rules';
import { eq } from 'drizzle-orm';

import type { DemoContext, DemoGolfer, SeedEnvironment } from './context';
import { GOLFERS, type GolferDefinition } from './golfers';
import type { Database } from '../../src/db/client';
import { rounds as roundsTable, users, type User } from '../../src/db/schema';
import { buildRoundRow } from '../../src/modules/rounds/collection';
import { HOUR_MS } from '../../src/time';
import { generateSeason } from '../generator';
import { upsertTestUser } from '../testUsers';

const DAYS_BETWEEN_ROUNDS = 4.7;

const ROUND_NOTES = [
  'Greens were quick today.',
  'First off the tee, home by lunch.',
  'Left a few out there.',
  'Wind picked up after the turn.',
  'New putter, same golfer.',
  'Good company and no wait on any tee.',
];

const TEE_SHOT_NOTES = [
  'Aim down the left side. Everything kicks right.',
  '3 wood is plenty here.',
  'Approach plays a club longer than it looks.',
];

const GREEN_NOTES = [
  'Stay below the hole.',
  'Take one more club into the wind.',
  'Short is fine, long is dead.',
];

function addHoleNotes(round: Round): Round {
  return faker.helpers.arrayElements(round.setup.card, 4).reduce((annotatedRound, hole) => {
    const note = faker.helpers.arrayElement(hasFairway(hole.par) ? TEE_SHOT_NOTES : GREEN_NOTES);
    return updateHoleScore(annotatedRound, hole.number, { note }, round.startedAt);
  }, round);
}

function annotateAndPostRound(round: Round, golfer: GolferDefinition, isLastRound: boolean): Round {
  const note = isLastRound
    ? golfer.lastRound.note
    : faker.helpers.arrayElement(['', '', '', '', ...ROUND_NOTES]);
  const visibility = golfer.login.isPrivate ? 'followers' : 'public';
  const annotatedRound = golfer.detailLevel === 'shots' ? addHoleNotes(round) : round;
  const postedAt = round.progress.updatedAt;
  return postRound(updateSharing(annotatedRound, { note, visibility }, postedAt), postedAt);
}

/** One statement, because pushing each round would dominate the first start. */
async function insertRounds(db: Database, user: User, rounds: Round[]): Promise<void> {
  const rows = rounds.map((document, index) => {
    const revision = user.syncRevision + index + 1;
    return buildRoundRow({ id: document.id, userId: user.id, revision, document, clampLog: {} });
  });
  await db.insert(roundsTable).values(rows);
  await db
    .update(users)
    .set({ syncRevision: user.syncRevision + rows.length })
    .where(eq(users.id, user.id));
}

async function seedGolfer(
  { db, now, courses }: SeedEnvironment,
  username: string,
  golfer: GolferDefinition,
  seed: number,
): Promise<DemoGolfer> {
  const { login, season, homeCourseIndex, lastRound, detailLevel = 'putts' } = golfer;
  const homeCourseId = courses[homeCourseIndex]?.id;
  const dayCount = season.roundCount * DAYS_BETWEEN_ROUNDS;
  const rounds = generateSeason({
    ...season,
    seed,
    detailLevel,
    dayCount,
    courses: [
      ...courses.slice(homeCourseIndex, homeCourseIndex + 1),
      ...courses.toSpliced(homeCourseIndex, 1),
    ],
    lastStartedAt: now - lastRound.startedHoursAgo * HOUR_MS,
  }).map((round, index) => annotateAndPostRound(round, golfer, index === season.roundCount - 1));

  // The account dates from its first round, and a premium period from today.
  await upsertTestUser(db, { username }, rounds[0]?.startedAt ?? now);
  const user = await upsertTestUser(db, { ...login, username, homeCourseId }, now);
  await insertRounds(db, user, rounds);
  return { ...user, rounds };
}

export async function seedGolfers(environment: SeedEnvironment): Promise<DemoContext['golfers']> {
  const golfers: Record<string, DemoGolfer> = {};
  for (const [index, [username, golfer]] of Object.entries(GOLFERS).entries()) {
    golfers[username] = await seedGolfer(environment, username, golfer, index + 1);
  }
  return golfers;
}
