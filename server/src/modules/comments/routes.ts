import { deleteComment, listComments, putComment } from './queries';
import { commentPageSchema, commentSchema, newCommentSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { pageQuerySchema } from '../../pagination';
import { idParamsSchema, noContentSchema } from '../../schemas';

export const commentRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/posts/:id/comments',
    {
      schema: {
        operationId: 'listComments',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: commentPageSchema },
      },
    },
    async ({ user, params, query }) => listComments(db, user.id, params.id, query),
  );

  app.put(
    '/comments/:id',
    {
      config: { rateLimit: 'comments' },
      schema: {
        operationId: 'putComment',
        params: idParamsSchema,
        body: newCommentSchema,
        response: { 200: commentSchema },
      },
    },
    async ({ user, params, body }) => putComment(db, user.id, { ...body, ...params }, clock.now()),
  );

  app.delete(
    '/comments/:id',
    {
      schema: {
        operationId: 'deleteComment',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteComment(db, user.id, params.id);
      return reply.code(204).send();
    },
  );
};
