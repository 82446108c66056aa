import { courseEditCollection } from './collection';
import { courseEditChangesSchema, courseEditSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { listChanges, putItem } from '../sync/queries';
import { changesQuerySchema } from '../sync/schemas';

export const courseEditRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.put(
    '/course-edits',
    {
      schema: {
        operationId: 'putCourseEdit',
        body: courseEditSchema,
        response: { 200: courseEditSchema },
      },
    },
    async ({ user, body }) => putItem(db, courseEditCollection, user.id, body, clock.now()),
  );

  app.get(
    '/course-edits/changes',
    {
      schema: {
        operationId: 'listCourseEditChanges',
        querystring: changesQuerySchema,
        response: { 200: courseEditChangesSchema },
      },
    },
    async ({ user, query }) => listChanges(db, courseEditCollection, user.id, query.cursor),
  );
};
