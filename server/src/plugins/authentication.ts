import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Database } from '../db/client';
import type { User } from '../db/schema';
import { ApiError } from '../errors';
import { findSessionUser } from '../modules/auth/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller. Defined only on routes behind `requireSession`. */
    user: User;
  }
}

export function getBearerToken(request: FastifyRequest): string {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
}

/** Answers 401 on every route of `scope` unless the request has a valid session token. */
export function requireSession(scope: FastifyInstance, db: Database): void {
  scope.decorateRequest('user');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  scope.addHook('onRequest', async (request) => {
    const user = await findSessionUser(db, getBearerToken(request));
    if (!user) throw new ApiError(401, 'unauthorized', 'the bearer token is missing or revoked');
    request.user = user;
  });
}

/** Keeps accounts that have not finished onboarding out of everything that other users see. */
export function requireUsername(scope: FastifyInstance): void {
  scope.addHook('onRequest', async ({ user }) => {
    if (user.username === null) {
      throw new ApiError(403, 'username_required', 'the account has no username yet');
    }
  });
}
