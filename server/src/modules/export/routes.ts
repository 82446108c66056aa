import { exportAccount } from './queries';
import { accountExportSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';

export const exportRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/users/me/export',
    {
      config: { rateLimit: 'exports' },
      schema: { operationId: 'exportAccount', response: { 200: accountExportSchema } },
    },
    async ({ user }) => exportAccount(db, user, clock.now()),
  );
};
