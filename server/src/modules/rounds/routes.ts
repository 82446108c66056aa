import { roundCollection } from './collection';
import { roundChangesSchema, roundSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { idParamsSchema } from '../../schemas';
import { listChanges, putItem } from '../sync/queries';
import { assertMatchingIds, changesQuerySchema } from '../sync/schemas';

export const roundRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.put(
    '/rounds/:id',
    {
      schema: {
        operationId: 'putRound',
        params: idParamsSchema,
        body: roundSchema,
        response: { 200: roundSchema },
      },
    },
    async ({ user, params, body }) => {
      assertMatchingIds(params, body);
      return putItem(db, roundCollection, user.id, body, clock.now());
    },
  );

  app.get(
    '/rounds/changes',
    {
      schema: {
        operationId: 'listRoundChanges',
        querystring: changesQuerySchema,
        response: { 200: roundChangesSchema },
      },
    },
    async ({ user, query }) => listChanges(db, roundCollection, user.id, query.cursor),
  );
};
