import { z } from 'zod';

import { convertToAccount, deleteAccount, isUsernameAvailable, updateAccount } from './queries';
import {
  accountChangesSchema,
  accountSchema,
  usernameAvailabilitySchema,
  usernameSchema,
} from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { noContentSchema } from '../../schemas';

export const accountRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/users/me',
    { schema: { operationId: 'getAccount', response: { 200: accountSchema } } },
    async ({ user }) => convertToAccount(user, clock.now()),
  );

  app.patch(
    '/users/me',
    {
      schema: {
        operationId: 'updateAccount',
        body: accountChangesSchema,
        response: { 200: accountSchema },
      },
    },
    async ({ user, body }) => {
      const now = clock.now();
      return convertToAccount(await updateAccount(db, user, body, now), now);
    },
  );

  app.delete(
    '/users/me',
    { schema: { operationId: 'deleteAccount', response: { 204: noContentSchema } } },
    async ({ user }, reply) => {
      await deleteAccount(db, user);
      return reply.code(204).send();
    },
  );

  app.get(
    '/users/username-availability',
    {
      schema: {
        operationId: 'checkUsername',
        querystring: z.object({ username: usernameSchema }),
        response: { 200: usernameAvailabilitySchema },
      },
    },
    async ({ user, query: { username } }) => ({
      username,
      isAvailable: await isUsernameAvailable(db, user.id, username),
    }),
  );
};
