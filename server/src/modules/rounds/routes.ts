import { roundCollection } from './collection';
import { getOwnRound, listOwnRounds } from './queries';
import { roundChangesSchema, roundSchema } from './schemas';
import { roundSummaryPageSchema } from './summarySchemas';
import type { RoutePlugin } from '../../dependencies';
import { pageQuerySchema } from '../../pagination';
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

  app.get(
    '/rounds',
    {
      schema: {
        operationId: 'listRounds',
        summary: "The caller's finished rounds, newest first",
        querystring: pageQuerySchema,
        response: { 200: roundSummaryPageSchema },
      },
    },
    async ({ user, query }) => listOwnRounds(db, user, query, clock.now()),
  );

  app.get(
    '/rounds/:id',
    { schema: { operationId: 'getRound', params: idParamsSchema, response: { 200: roundSchema } } },
    async ({ user, params }) => getOwnRound(db, user, params.id, clock.now()),
  );
};
