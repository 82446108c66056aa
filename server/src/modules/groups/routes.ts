import { findCardEtag, listPlayers } from './cardQueries';
import { groupCollection } from './collection';
import { groupCardSchema, groupChangesSchema, groupSchema } from './schemas';
import { buildCardHeaders, CARD_URL } from './unchangedCards';
import type { RoutePlugin } from '../../dependencies';
import { NotFoundError } from '../../errors';
import { getBearerToken } from '../../plugins/authentication';
import { idParamsSchema, noContentSchema } from '../../schemas';
import { listChanges, putItem } from '../sync/queries';
import { assertMatchingIds, changesQuerySchema } from '../sync/schemas';

export const groupRoutes: RoutePlugin = async (app, { db, clock }) => {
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
    CARD_URL,
    {
      schema: {
        operationId: 'getGroupCard',
        params: idParamsSchema,
        response: {
          200: groupCardSchema,
          304: noContentSchema.describe('If-None-Match has the current ETag'),
        },
      },
    },
    async (request, reply) => {
      const { user, params } = request;
      // The ETag is read first, so a write between the two queries only causes one more 200.
      const etag = await findCardEtag(db, getBearerToken(request), params.id);
      if (!etag) throw new NotFoundError('group', params.id);

      reply.headers(buildCardHeaders(etag));
      return { etag, players: await listPlayers(db, user.id, params.id) };
    },
  );
};
