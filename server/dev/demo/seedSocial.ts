import { faker } from '@faker-js/faker/locale/base';
import { DAY_MS } from '@tap-in/golf-rules';

import type { DemoContext, DemoGolfer } from './context';
import { updateAccount } from '../../src/modules/account/queries';
import { putComment } from '../../src/modules/comments/queries';
import { approveFollower, followUser } from '../../src/modules/follows/queries';
import { giveKudos } from '../../src/modules/kudos/queries';
import { markNotificationsRead } from '../../src/modules/notifications/queries';
import { HOUR_MS, MINUTE_MS } from '../../src/time';

const POSTS_WITH_REACTIONS_COUNT = 3;

const COMMENTS = [
  'Nice playing!',
  'Rematch on Saturday?',
  'How were the greens?',
  'I want strokes next time.',
  'That course owes me a dozen balls.',
  'Save me a spot next week.',
];

async function seedReactions(
  { db }: DemoContext,
  author: DemoGolfer,
  followers: DemoGolfer[],
): Promise<void> {
  for (const round of author.rounds.slice(-POSTS_WITH_REACTIONS_COUNT)) {
    const sampleTime = (): number =>
      round.sharing.updatedAt + faker.number.int({ min: 2, max: 120 }) * MINUTE_MS;
    for (const follower of faker.helpers.arrayElements(followers, { min: 2, max: 6 })) {
      await giveKudos(db, follower.id, round.id, sampleTime());
    }
    for (const text of faker.helpers.arrayElements(COMMENTS, { min: 1, max: 3 })) {
      const comment = { id: faker.string.uuid(), roundId: round.id, text };
      await putComment(db, faker.helpers.arrayElement(followers).id, comment, sampleTime());
    }
  }
}

/**
 * Seven friends follow each other. `mia` is private and has not answered `sam`, `noah` has asked to
 * follow `alex`, and `grace` follows `alex`, who does not follow her.
 */
export async function seedSocial(context: DemoContext): Promise<void> {
  const { db, now, golfers } = context;
  const { mia, noah, grace, ...friendsByUsername } = golfers;
  const { alex, sam, priya } = golfers;
  const friends = Object.values(friendsByUsername);

  async function createFollow(
    follower: DemoGolfer,
    followee: DemoGolfer,
    ageMs: number,
  ): Promise<void> {
    await followUser(db, { followerId: follower.id, followeeId: followee.id }, now - ageMs);
  }

  for (const author of friends) {
    const followers = friends.filter((friend) => friend !== author);
    for (const follower of followers) {
      await createFollow(follower, author, faker.number.int({ min: 20, max: 40 }) * DAY_MS);
    }
    await seedReactions(context, author, followers);
  }

  await createFollow(priya, mia, 10 * DAY_MS);
  await approveFollower(db, { followerId: priya.id, followeeId: mia.id }, now - 9 * DAY_MS);
  await createFollow(sam, mia, DAY_MS);
  await createFollow(grace, alex, DAY_MS);
  // Only a private account can have a request to answer.
  await updateAccount(db, alex, { isPrivate: true }, now);
  await createFollow(noah, alex, 3 * HOUR_MS);

  for (const golfer of Object.values(golfers)) {
    await markNotificationsRead(db, golfer.id, now - 47 * HOUR_MS);
  }
}
