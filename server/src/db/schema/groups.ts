import type { Group, TeeSnapshot } from '@tap-in/golf-rules';
import {
  index,
  json,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { defineUserReference } from './columns';
import { syncColumns } from './synced';

export const GROUP_MEMBER_STATUSES = ['invited', 'declined', 'joined', 'left'] as const;

/** `userId` is the owner, and `document` holds the guests. */
export const groups = pgTable(
  'groups',
  { id: uuid().primaryKey(), ...syncColumns, document: json().$type<Group>().notNull() },
  (table) => [index('groups_revision_index').on(table.userId, table.revision)],
);

/** The account holders of a group, its owner included. */
export const groupMembers = pgTable(
  'group_members',
  {
    /** Not a foreign key: the members keep their leaderboard when the owner's account is deleted. */
    groupId: uuid().notNull(),
    userId: defineUserReference(),
    slot: smallint().notNull(),
    status: text({ enum: GROUP_MEMBER_STATUSES }).notNull(),
    /** The tee in the invitation. `null` for the owner. */
    tee: jsonb().$type<TeeSnapshot>(),
    /** Set while `status` is `joined`. Not a foreign key: the round may be uploaded later. */
    roundId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.groupId] }),
    unique('group_members_slot_unique').on(table.groupId, table.slot),
  ],
);
