import { LIMITS } from '../limits';

// Each player occupies one of a fixed number of slots, so no merge or race can overfill a group.

export const OWNER_SLOT = 0;

/** The slots of guests and invited golfers. */
export const ADDED_PLAYER_SLOTS = { min: OWNER_SLOT + 1, max: LIMITS.groupPlayerCount.max - 1 };

/** Returns `null` for a full group. */
export function findFreeSlot(players: readonly { slot: number }[]): number | null {
  for (let slot = ADDED_PLAYER_SLOTS.min; slot <= ADDED_PLAYER_SLOTS.max; slot++) {
    if (!players.some((player) => player.slot === slot)) return slot;
  }
  return null;
}

export function sortBySlot<Player extends { slot: number }>(players: readonly Player[]): Player[] {
  return [...players].sort((a, b) => a.slot - b.slot);
}
