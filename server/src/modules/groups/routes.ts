import { getCardEtag, listPlayers } from './cardQueries';
import { groupCollection } from './collection';
import { groupCardSchema, groupChangesSchema, groupSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { enforceRateLimit } from '../../plugins/rateLimit';
import { idParamsSchema, noContentSchema } from '../../schemas';
import { listChanges, putItem } from '../sync/queries';
import { assertMatchingIds, changesQuerySchema } from '../sync/schemas';

export const groupRoutes: RoutePlugin = async (app, dependencies) => {
  const { db, clock } = dependencies;

  app.put(
    '/groups/:id/scores',
    {
      schema: {
        operationId: 'putGroupScores',
        summary: "Merges the guests and their scores. The first call creates the caller's group.",
        params: idParamsSchema,
        body: groupSchema,
        response: { 200: groupSchema },
      },
    },
    async ({ user, params, body }) => {
      assertMatchingIds(params, body);
      return putItem(db, groupCollection, user.id, body, clock.now());
    },
  );

  app.get(
    '/groups/changes',
    {
      schema: {
        operationId: 'listGroupChanges',
        querystring: changesQuerySchema,
        response: { 200: groupChangesSchema },
      },
    },
    async ({ user, query }) => listChanges(db, groupCollection, user.id, query.cursor),
  );

  app.get(
    '/groups/:id',
    {
      // Counting a 304 would cost a write, which is more than answering it does.
      config: { isDefaultRateLimitDeferred: true },
      schema: {
        operationId: 'getGroupCard',
        params: idParamsSchema,
        response: {
          200: groupCardSchema,
          304: noContentSchema.describe('If-None-Match has the current ETag'),
        },
      },
    },
    async ({ user, params, headers }, reply) => {
      // The ETag is read first, so a write between the two queries only causes one more 200.
      const etag = await getCardEtag(db, user.id, params.id);
      reply.headers({ etag, 'cache-control': 'no-store' });
      // A proxy that compresses the response prefixes the ETag with `W/`.
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).send();

      await enforceRateLimit(dependencies, 'requestsPerUser', user.id);
      return { etag, players: await listPlayers(db, user.id, params.id) };
    },
  );
};
