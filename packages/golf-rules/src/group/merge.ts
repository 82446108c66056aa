import { sortBySlot } from './slots';
import type { Group, Guest } from './types';
import { mergeHoles } from '../round/merge';
import { selectNewer } from '../round/versioning';

/** Merges two copies of one group. The guests of the result do not depend on order or repetition. */
export function mergeGroups(first: Group, second: Group): Group {
  const guestsBySlot = new Map<number, Guest>();
  for (const guest of [...first.guests, ...second.guests]) {
    const existingGuest = guestsBySlot.get(guest.slot) ?? guest;
    guestsBySlot.set(guest.slot, {
      slot: guest.slot,
      details: selectNewer(existingGuest.details, guest.details),
      holes: mergeHoles(existingGuest.holes, guest.holes),
    });
  }
  return { ...first, guests: sortBySlot([...guestsBySlot.values()]) };
}
