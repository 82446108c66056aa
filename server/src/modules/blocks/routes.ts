import { blockUser, listBlockedUsers, unblockUser } from './queries';
import type { RoutePlugin } from '../../dependencies';
import { pageQuerySchema } from '../../pagination';
import { idParamsSchema, noContentSchema } from '../../schemas';
import { userPageSchema } from '../users/schemas';

export const blockRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/blocks',
    {
      schema: {
        operationId: 'listBlockedUsers',
        querystring: pageQuerySchema,
        response: { 200: userPageSchema },
      },
    },
    async ({ user, query }) => listBlockedUsers(db, user.id, query),
  );

  app.put(
    '/blocks/:id',
    {
      schema: {
        operationId: 'blockUser',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await blockUser(db, user.id, params.id, clock.now());
      return reply.code(204).send();
    },
  );

  app.delete(
    '/blocks/:id',
    {
      schema: {
        operationId: 'unblockUser',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await unblockUser(db, user.id, params.id);
      return reply.code(204).send();
    },
  );
};
