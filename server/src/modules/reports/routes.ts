import { putReport } from './queries';
import { newReportSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';
import { idParamsSchema, noContentSchema } from '../../schemas';

export const reportRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.put(
    '/reports/:id',
    {
      config: { rateLimit: 'reports' },
      schema: {
        operationId: 'putReport',
        params: idParamsSchema,
        body: newReportSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params, body, log }, reply) => {
      await putReport(db, user.id, { ...body, ...params }, clock.now());
      log.warn({ reportId: params.id }, 'Report received');
      return reply.code(204).send();
    },
  );
};
