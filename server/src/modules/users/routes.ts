import { z } from 'zod';

import { getProfile } from './profile';
import { getUser, searchUsers } from './queries';
import { profileSchema, userListingSchema, userSearchQuerySchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { idParamsSchema } from '../../schemas';

export const userRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/users',
    {
      schema: {
        operationId: 'searchUsers',
        querystring: userSearchQuerySchema,
        response: { 200: z.object({ items: z.array(userListingSchema) }) },
      },
    },
    async ({ user, query: { query } }) => ({ items: await searchUsers(db, user.id, query) }),
  );

  app.get(
    '/users/:id',
    {
      schema: {
        operationId: 'getUser',
        summary: 'Name and follow state, also of a private account',
        params: idParamsSchema,
        response: { 200: userListingSchema },
      },
    },
    async ({ user, params }) => getUser(db, user.id, params.id),
  );

  app.get(
    '/users/:id/profile',
    {
      schema: {
        operationId: 'getProfile',
        summary: '403 `hidden` for a private account that the caller does not follow',
        params: idParamsSchema,
        response: { 200: profileSchema },
      },
    },
    async ({ user, params }) => getProfile(db, user.id, params.id),
  );
};
