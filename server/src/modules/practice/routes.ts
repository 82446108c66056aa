import { practiceCollection } from './collection';
import { practiceChangesSchema, practiceSessionSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { idParamsSchema } from '../../schemas';
import { listChanges, putItem } from '../sync/queries';
import { assertMatchingIds, changesQuerySchema } from '../sync/schemas';

export const practiceRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.put(
    '/practice/:id',
    {
      schema: {
        operationId: 'putPracticeSession',
        params: idParamsSchema,
        body: practiceSessionSchema,
        response: { 200: practiceSessionSchema },
      },
    },
    async ({ user, params, body }) => {
      assertMatchingIds(params, body);
      return putItem(db, practiceCollection, user.id, body, clock.now());
    },
  );

  app.get(
    '/practice/changes',
    {
      schema: {
        operationId: 'listPracticeChanges',
        querystring: changesQuerySchema,
        response: { 200: practiceChangesSchema },
      },
    },
    async ({ user, query }) => listChanges(db, practiceCollection, user.id, query.cursor),
  );
};
