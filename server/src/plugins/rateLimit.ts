import { DAY_MS } from '@tap-in/golf-rules';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { getOnlyRow } from '../db/client';
import { rateLimitCounters } from '../db/schema';
import { defineStatement } from '../db/statements';
import type { AppDependencies } from '../dependencies';
import { ApiError } from '../errors';
import { HOUR_MS, MINUTE_MS } from '../time';

/** Documented in docs/api.md. The limits per IP allow for a whole club behind one address. */
export const RATE_LIMITS = {
  requestsPerIp: { maxCount: 3000, windowMs: MINUTE_MS },
  requestsPerUser: { maxCount: 1200, windowMs: MINUTE_MS },
  emailCodesPerIp: { maxCount: 600, windowMs: HOUR_MS },
  emailCodesPerAddress: { maxCount: 5, windowMs: 10 * MINUTE_MS },
  dailyEmailCodesPerAddress: { maxCount: 20, windowMs: DAY_MS },
  follows: { maxCount: 300, windowMs: HOUR_MS },
  kudos: { maxCount: 600, windowMs: HOUR_MS },
  comments: { maxCount: 200, windowMs: HOUR_MS },
  groupInvitations: { maxCount: 200, windowMs: HOUR_MS },
  reports: { maxCount: 50, windowMs: HOUR_MS },
  newLeagues: { maxCount: 20, windowMs: HOUR_MS },
  inviteCodes: { maxCount: 40, windowMs: HOUR_MS },
  exports: { maxCount: 20, windowMs: HOUR_MS },
} as const;

type RateLimitName = keyof typeof RATE_LIMITS;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** An additional limit: per user, or per IP on a public route. */
    rateLimit?: RateLimitName;
  }
}

const incrementCounter = defineStatement('increment_rate_limit_counter', (db) => {
  const { key, requestCount, expiresAt } = rateLimitCounters;
  const isExpired = sql`${expiresAt} <= ${sql.placeholder('now')}`;
  return db
    .insert(rateLimitCounters)
    .values({
      key: sql.placeholder('key'),
      requestCount: 1,
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: key,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
      },
    })
    .returning({ requestCount, expiresAt });
});

/**
 * Counts one request by `subject`, and throws 429 when that exceeds the limit. The counters are in
 * PostgreSQL, so every server process enforces the same totals.
 */
export async function enforceRateLimit(
  { db, clock }: AppDependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const now = clock.now();
  const counter = getOnlyRow(
    await incrementCounter(db, { key: `${name}:${subject}`, now, expiresAt: now + windowMs }),
  );
  if (counter.requestCount <= maxCount) return;

  const message = `${name} is limited to ${maxCount} per ${windowMs / 1000} s`;
  const retryAfterSeconds = Math.ceil((counter.expiresAt - now) / 1000);
  throw new ApiError(429, 'rate_limited', message, { 'retry-after': String(retryAfterSeconds) });
}

/** Applies `defaultLimit`, and each route's own `config.rateLimit`, to the routes of `scope`. */
export function limitRequests(
  scope: FastifyInstance,
  dependencies: AppDependencies,
  defaultLimit: RateLimitName,
  getSubject: (request: FastifyRequest) => string,
): void {
  scope.addHook('onRequest', async (request) => {
    const { rateLimit: routeLimit } = request.routeOptions.config;
    const subject = getSubject(request);
    await enforceRateLimit(dependencies, defaultLimit, subject);
    if (routeLimit) await enforceRateLimit(dependencies, routeLimit, subject);
  });
}
