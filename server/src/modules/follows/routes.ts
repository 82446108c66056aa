import {
  approveFollower,
  deleteFollow,
  followUser,
  listFollowRequests,
  listFollows,
} from './queries';
import type { RoutePlugin } from '../../dependencies';
import { pageQuerySchema } from '../../pagination';
import { idParamsSchema, noContentSchema } from '../../schemas';
import { userListingSchema, userPageSchema } from '../users/schemas';

const listSchema = { querystring: pageQuerySchema, response: { 200: userPageSchema } };
const actionSchema = { params: idParamsSchema, response: { 204: noContentSchema } };

/** `:id` is always the other user's id. */
export const followRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.put(
    '/follows/:id',
    {
      config: { rateLimit: 'follows' },
      schema: {
        operationId: 'followUser',
        params: idParamsSchema,
        response: { 200: userListingSchema },
      },
    },
    async ({ user, params }) =>
      followUser(db, { followerId: user.id, followeeId: params.id }, clock.now()),
  );

  app.delete(
    '/follows/:id',
    { schema: { operationId: 'unfollowUser', summary: 'Also cancels a request', ...actionSchema } },
    async ({ user, params }, reply) => {
      await deleteFollow(db, { followerId: user.id, followeeId: params.id });
      return reply.code(204).send();
    },
  );

  app.get(
    '/follow-requests',
    { schema: { operationId: 'listFollowRequests', ...listSchema } },
    async ({ user, query }) => listFollowRequests(db, user.id, query),
  );

  app.put(
    '/followers/:id',
    { schema: { operationId: 'approveFollower', ...actionSchema } },
    async ({ user, params }, reply) => {
      await approveFollower(db, { followerId: params.id, followeeId: user.id }, clock.now());
      return reply.code(204).send();
    },
  );

  app.delete(
    '/followers/:id',
    {
      schema: {
        operationId: 'removeFollower',
        summary: 'Also declines a request',
        ...actionSchema,
      },
    },
    async ({ user, params }, reply) => {
      await deleteFollow(db, { followerId: params.id, followeeId: user.id });
      return reply.code(204).send();
    },
  );

  app.get(
    '/users/:id/followers',
    { schema: { operationId: 'listFollowers', params: idParamsSchema, ...listSchema } },
    async ({ user, params, query }) => listFollows(db, user.id, params.id, 'followers', query),
  );

  app.get(
    '/users/:id/following',
    { schema: { operationId: 'listFollowing', params: idParamsSchema, ...listSchema } },
    async ({ user, params, query }) => listFollows(db, user.id, params.id, 'following', query),
  );
};
