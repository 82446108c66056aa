import type { Timestamp } from '@tap-in/golf-rules';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { upsertTestUser } from './testUsers';
import { getOnlyRow, type Database } from '../src/db/client';
import { follows, type User } from '../src/db/schema';
import type { RoutePlugin } from '../src/dependencies';
import { NotFoundError } from '../src/errors';
import { putComment } from '../src/modules/comments/queries';
import { followUser } from '../src/modules/follows/queries';
import { giveKudos } from '../src/modules/kudos/queries';
import { joinLeague, setMemberRole } from '../src/modules/leagues/membership';
import { createLeague } from '../src/modules/leagues/ownership';
import { listNotifications } from '../src/modules/notifications/queries';
import { listUserPosts } from '../src/modules/posts/queries';
import { requireSession } from '../src/plugins/authentication';

const eventSchema = z.enum(['follow', 'kudos', 'comment', 'leagueApproval']);

async function approveForNewLeague(
  db: Database,
  owner: User,
  userId: string,
  now: Timestamp,
): Promise<void> {
  const league = await createLeague(
    db,
    owner,
    randomUUID(),
    { name: 'Sunday Skins', isPrivate: true },
    now,
  );
  await joinLeague(db, userId, league, now);
  await setMemberRole(db, owner.id, { leagueId: league.id, userId }, 'member', now);
}

/** Each event has a new actor, because a repeated follow or kudos notifies nobody. */
async function createEvent(
  db: Database,
  event: z.infer<typeof eventSchema>,
  recipient: User,
  now: Timestamp,
): Promise<unknown> {
  const username = `pat_${randomUUID().slice(0, 6)}`;
  const actor = await upsertTestUser(db, { username, displayName: 'Pat Quinn' }, now);
  const followKey = { followerId: actor.id, followeeId: recipient.id };
  if (event === 'follow') return followUser(db, followKey, now);
  if (event === 'leagueApproval') return approveForNewLeague(db, actor, recipient.id, now);

  const { items } = await listUserPosts(db, recipient, recipient.id, { limit: 1 }, now);
  const roundId = items[0]?.id;
  if (!roundId) throw new NotFoundError('post', `of user ${recipient.id}`);

  await db.insert(follows).values({ ...followKey, status: 'accepted', createdAt: now });
  if (event === 'kudos') return giveKudos(db, actor.id, roundId, now);
  return putComment(db, actor.id, { id: randomUUID(), roundId, text: 'Nice playing!' }, now);
}

/** Stores an event for the caller and returns its notification, which `FakePush` then emits. */
export const eventRoutes: RoutePlugin = async (app, { db, clock }) => {
  requireSession(app, db);

  app.post(
    '/dev/events',
    { schema: { body: z.object({ event: eventSchema }) } },
    async ({ user, body }) => {
      await createEvent(db, body.event, user, clock.now());
      return getOnlyRow((await listNotifications(db, user.id, { limit: 1 })).items);
    },
  );
};
