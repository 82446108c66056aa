import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';

import type { AppDependencies, RoutePlugin } from './dependencies';
import { accountRoutes } from './modules/account/routes';
import { sessionRoutes, signInRoutes } from './modules/auth/routes';
import { billingRoutes } from './modules/billing/routes';
import { blockRoutes } from './modules/blocks/routes';
import { commentRoutes } from './modules/comments/routes';
import { courseEditRoutes } from './modules/courseEdits/routes';
import { exportRoutes } from './modules/export/routes';
import { followRoutes } from './modules/follows/routes';
import { groupMemberRoutes } from './modules/groups/memberRoutes';
import { groupRoutes } from './modules/groups/routes';
import { answerUnchangedCards } from './modules/groups/unchangedCards';
import { healthRoutes } from './modules/health/routes';
import { identityRoutes } from './modules/identity/routes';
import { kudosRoutes } from './modules/kudos/routes';
import { leagueMemberRoutes } from './modules/leagues/memberRoutes';
import { leagueRoutes } from './modules/leagues/routes';
import { notificationRoutes } from './modules/notifications/routes';
import { postRoutes } from './modules/posts/routes';
import { practiceRoutes } from './modules/practice/routes';
import { reportRoutes } from './modules/reports/routes';
import { roundRoutes } from './modules/rounds/routes';
import { userRoutes } from './modules/users/routes';
import { requireSession, requireUsername } from './plugins/authentication';
import { registerErrorHandler } from './plugins/errorHandler';
import { registerOpenApi } from './plugins/openApi';
import { limitRequests } from './plugins/rateLimit';

/** A round with every note and shot at its limit is about half of this. */
const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 60_000;

/** Open to anyone. */
const PUBLIC_ROUTES = [healthRoutes, signInRoutes, identityRoutes];

/** Need a session. They concern only the caller's own data. */
const ACCOUNT_ROUTES = [
  sessionRoutes,
  accountRoutes,
  billingRoutes,
  roundRoutes,
  practiceRoutes,
  courseEditRoutes,
  notificationRoutes,
  exportRoutes,
];

/** Need a session and a username. They involve other users. */
const SOCIAL_ROUTES = [
  userRoutes,
  followRoutes,
  blockRoutes,
  reportRoutes,
  postRoutes,
  kudosRoutes,
  commentRoutes,
  leagueRoutes,
  leagueMemberRoutes,
  groupRoutes,
  groupMemberRoutes,
];

/** Builds the app without listening, so that the caller can register more plugins first. */
export function buildApp(
  dependencies: AppDependencies,
  options: FastifyServerOptions = {},
): FastifyInstance {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    ...options,
  });

  function registerRoutes(scope: FastifyInstance, plugins: RoutePlugin[]): void {
    for (const plugin of plugins) scope.register(plugin, dependencies);
  }

  registerErrorHandler(app);
  registerOpenApi(app);
  // The HTTP caches of iOS and Android would keep responses on disk after the account is deleted.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.register(async (publicScope) => {
    limitRequests(publicScope, dependencies, 'requestsPerIp', (request) => request.ip);
    registerRoutes(publicScope, PUBLIC_ROUTES);
  });

  app.register(async (accountScope) => {
    answerUnchangedCards(accountScope, dependencies.db);
    requireSession(accountScope, dependencies.db);
    limitRequests(accountScope, dependencies, 'requestsPerUser', (request) => request.user.id);
    registerRoutes(accountScope, ACCOUNT_ROUTES);

    accountScope.register(async (socialScope) => {
      requireUsername(socialScope);
      registerRoutes(socialScope, SOCIAL_ROUTES);
    });
  });

  return app;
}
