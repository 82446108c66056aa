import type { NotNull } from 'drizzle-orm';
import {
  bigint,
  uuid,
  type PgBigInt53BuilderInitial,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';

import { users } from './users';

/** Milliseconds since the Unix epoch, as in the API. */
export function defineTimestamp(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}

/** The cascade is what removes a user's rows when the account is deleted. */
export function defineUserReference(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}
