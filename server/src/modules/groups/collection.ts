import { listActiveGuests, mergeGroups, OWNER_SLOT, type Group } from '@tap-in/golf-rules';
import { eq } from 'drizzle-orm';

import { deleteMember, listMembers } from './memberQueries';
import type { Database } from '../../db/client';
import { groupMembers, groups } from '../../db/schema';
import { NotFoundError } from '../../errors';
import type { SyncedCollection, SyncedRow } from '../sync/queries';
import type { VersionClamp } from '../sync/versionClamp';

function mergeItem(
  incoming: Group,
  stored: Group | null,
  { clampPart, clampHoles }: VersionClamp,
): Group {
  const guests = incoming.guests.map(({ slot, details, holes }) => {
    const storedGuest = stored?.guests.find((guest) => guest.slot === slot);
    return {
      slot,
      details: clampPart(`${slot}/details`, details, storedGuest?.details),
      holes: clampHoles(`${slot}/holes`, holes, storedGuest?.holes),
    };
  });
  const clamped = { ...incoming, guests };
  return mergeGroups(stored ?? clamped, clamped);
}

async function upsertRow(tx: Database, row: SyncedRow<Group>): Promise<void> {
  const { id: groupId, userId, document } = row;
  const { rowCount } = await tx
    .insert(groups)
    .values(row)
    .onConflictDoUpdate({ target: groups.id, set: row, setWhere: eq(groups.userId, userId) });
  const members = await listMembers(tx, groupId);
  const isOwner = members.some((member) => member.slot === OWNER_SLOT && member.userId === userId);
  // The id belongs to another user's group, or to one whose owner deleted their account.
  if (rowCount === 0 || (members.length > 0 && !isOwner)) throw new NotFoundError('group', groupId);

  if (members.length === 0) {
    await tx.insert(groupMembers).values({
      groupId,
      userId,
      slot: OWNER_SLOT,
      status: 'joined',
      roundId: document.ownerRoundId,
    });
  }

  // A guest replaces the invitation in their slot. That holds also if it was accepted while the owner
  // was offline: the guest's scores exist nowhere else, whereas the member keeps their own round.
  const guestSlots = listActiveGuests(document).map(({ slot }) => slot);
  for (const member of members) {
    if (guestSlots.includes(member.slot)) await deleteMember(tx, member);
  }
}

export const groupCollection: SyncedCollection<Group> = { table: groups, mergeItem, upsertRow };
