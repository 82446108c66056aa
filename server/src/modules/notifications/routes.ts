import { getUnreadNotifications, listNotifications, markNotificationsRead } from './queries';
import { notificationPageSchema, readMarkerSchema, unreadNotificationsSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { pageQuerySchema } from '../../pagination';
import { noContentSchema } from '../../schemas';

export const notificationRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/notifications',
    {
      schema: {
        operationId: 'listNotifications',
        querystring: pageQuerySchema,
        response: { 200: notificationPageSchema },
      },
    },
    async ({ user, query }) => listNotifications(db, user.id, query),
  );

  app.get(
    '/notifications/unread',
    {
      schema: {
        operationId: 'getUnreadNotifications',
        response: { 200: unreadNotificationsSchema },
      },
    },
    async ({ user }) => getUnreadNotifications(db, user.id),
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        operationId: 'markNotificationsRead',
        body: readMarkerSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, body }, reply) => {
      await markNotificationsRead(db, user.id, body.upTo);
      return reply.code(204).send();
    },
  );
};
