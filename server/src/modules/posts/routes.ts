import { getPost, listFeed, listUserPosts } from './queries';
import { postPageSchema, postSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { pageQuerySchema } from '../../pagination';
import { idParamsSchema } from '../../schemas';

export const postRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/feed',
    {
      schema: {
        operationId: 'listFeed',
        querystring: pageQuerySchema,
        response: { 200: postPageSchema },
      },
    },
    async ({ user, query }) => listFeed(db, user.id, query),
  );

  app.get(
    '/users/:id/posts',
    {
      schema: {
        operationId: 'listUserPosts',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: postPageSchema },
      },
    },
    async ({ user, params, query }) => listUserPosts(db, user, params.id, query, clock.now()),
  );

  app.get(
    '/posts/:id',
    { schema: { operationId: 'getPost', params: idParamsSchema, response: { 200: postSchema } } },
    async ({ user, params }) => getPost(db, user, params.id, clock.now()),
  );
};
