import { faker } from '@faker-js/faker/locale/base';
import { eq } from 'drizzle-orm';

import type { SeedEnvironment } from './context';
import type { DemoUsername } from './golfers';
import { seedGolfers } from './seedGolfers';
import { seedGroups } from './seedGroups';
import { seedLeagues } from './seedLeagues';
import { seedPractice } from './seedPractice';
import { seedSocial } from './seedSocial';
import { users } from '../../src/db/schema';

/** No test login creates this user, so it exists only in a seeded database. */
const MARKER_USERNAME: DemoUsername = 'maximilian_fairbanks';

/** These run in order, after the golfers and their rounds exist. */
const SEED_STEPS = [seedPractice, seedSocial, seedGroups, seedLeagues];

/** Does nothing in a seeded database. Apart from user ids, the data depends only on the arguments. */
export function seedDemoData({ db, courses, now }: SeedEnvironment): Promise<void> {
  return db.transaction(async (tx) => {
    if ((await tx.$count(users, eq(users.username, MARKER_USERNAME))) > 0) return;

    const environment = { db: tx, courses, now };
    const golfers = await seedGolfers(environment);
    faker.seed(0);
    for (const runStep of SEED_STEPS) await runStep({ ...environment, golfers });
  });
}
