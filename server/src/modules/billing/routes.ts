import { getEntitlement } from './entitlement';
import { startTrial } from './queries';
import { entitlementSchema } from './schemas';
import type { RoutePlugin } from '../../dependencies';

export const billingRoutes: RoutePlugin = async (app, { db, clock }) => {
  app.get(
    '/billing',
    { schema: { operationId: 'getEntitlement', response: { 200: entitlementSchema } } },
    async ({ user }) => getEntitlement(user, clock.now()),
  );

  app.post(
    '/billing/trial',
    { schema: { operationId: 'startTrial', response: { 200: entitlementSchema } } },
    async ({ user }) => {
      const now = clock.now();
      return getEntitlement(await startTrial(db, user.id, now), now);
    },
  );
};
