import { mergeGroups } from './merge';
import { ADDED_PLAYER_SLOTS } from './slots';
import type { Group, Guest, GuestDetails } from './types';
import { assertIntegerInRange } from '../limits';
import { updateHoleScore, type HoleChanges } from '../round/holeEdits';
import type { Timestamp } from '../round/types';
import { calculateEditTimestamp } from '../round/versioning';

export type GuestInput = Pick<Guest, 'slot'> &
  Pick<GuestDetails, 'name' | 'courseHandicap' | 'tee'>;

export function listActiveGuests({ guests }: Group): Guest[] {
  return guests.filter(({ details }) => !details.isRemoved);
}

/** Adds a guest in `slot`, or changes the details of the one there and keeps their scores. */
export function upsertGuest(
  group: Group,
  { slot, name, courseHandicap, tee }: GuestInput,
  now: Timestamp,
): Group {
  assertIntegerInRange('slot', slot, ADDED_PLAYER_SLOTS);
  const previousDetails = group.guests.find((guest) => guest.slot === slot)?.details;
  const updatedAt = calculateEditTimestamp(previousDetails, now);
  const details = { name, courseHandicap, tee, isRemoved: false, updatedAt };
  return mergeGroups(group, { ...group, guests: [{ slot, details, holes: [] }] });
}

function updateGuest(group: Group, slot: number, update: (guest: Guest) => Guest): Group {
  const guests = group.guests.map((guest) => (guest.slot === slot ? update(guest) : guest));
  return { ...group, guests };
}

export function updateGuestHole(
  group: Group,
  { slot, holeNumber }: { slot: number; holeNumber: number },
  changes: HoleChanges,
  now: Timestamp,
): Group {
  return updateGuest(group, slot, (guest) => updateHoleScore(guest, holeNumber, changes, now));
}

/** Also clears the guest's scores, so that the next guest in `slot` starts with a blank card. */
export function removeGuest(group: Group, slot: number, now: Timestamp): Group {
  return updateGuest(group, slot, ({ details, holes }) => ({
    slot,
    details: { ...details, isRemoved: true, updatedAt: calculateEditTimestamp(details, now) },
    holes: holes.map((hole) => ({
      ...hole,
      strokes: null,
      isPickedUp: false,
      updatedAt: calculateEditTimestamp(hole, now),
    })),
  }));
}
