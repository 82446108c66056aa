import { giveKudos, listKudos, removeKudos } from './queries';
import type { RoutePlugin } from '../../dependencies';
import { pageQuerySchema } from '../../pagination';
import { idParamsSchema, noContentSchema } from '../../schemas';
import { userPageSchema } from '../users/schemas';

export const kudosRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/posts/:id/kudos',
    {
      schema: {
        operationId: 'listKudos',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: userPageSchema },
      },
    },
    async ({ user, params, query }) => listKudos(db, user.id, params.id, query),
  );

  app.put(
    '/posts/:id/kudos',
    {
      config: { rateLimit: 'kudos' },
      schema: {
        operationId: 'giveKudos',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await giveKudos(db, user.id, params.id, clock.now());
      return reply.code(204).send();
    },
  );

  app.delete(
    '/posts/:id/kudos',
    {
      schema: {
        operationId: 'removeKudos',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await removeKudos(db, user.id, params.id);
      return reply.code(204).send();
    },
  );
};
