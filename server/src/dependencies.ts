import type { Timestamp } from '@tap-in/golf-rules';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Database } from './db/client';
import type { Mailer } from './mailer';
import type { IdentityProvider } from './modules/identity/providers';

export interface Clock {
  now(): Timestamp;
}

/** What differs between production, development and tests. */
export interface AppDependencies {
  db: Database;
  mailer: Mailer;
  identityProviders: IdentityProvider[];
  clock: Clock;
  /** The HMAC key of stored email codes. */
  authSecret: string;
}

export type RoutePlugin = FastifyPluginAsyncZod<AppDependencies>;
