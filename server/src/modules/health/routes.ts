import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { RoutePlugin } from '../../dependencies';

export const healthRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/health',
    {
      schema: {
        operationId: 'getHealth',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
};
