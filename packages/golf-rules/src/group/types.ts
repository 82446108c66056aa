import type { HoleScore, RoundSetup, Timestamp } from '../round/types';
import type { ScoringSetup } from '../scoring/roundHandicap';
import type { HoleEntry } from '../scoring/scorecard';

/** A tee with its figures for the holes that the group plays. */
export type TeeSnapshot = Pick<
  RoundSetup,
  'teeId' | 'teeName' | 'gender' | 'card' | 'rating' | 'slope'
>;

export interface GuestDetails {
  name: string;
  /** `null` gives the guest no net score. */
  courseHandicap: number | null;
  tee: TeeSnapshot;
  isRemoved: boolean;
  updatedAt: Timestamp;
}

/** A player without an account. `details` and each hole are merged separately. */
export interface Guest {
  slot: number;
  details: GuestDetails;
  holes: HoleScore[];
}

/** The part of a group that its owner edits offline. An account holder's scores are their own `Round`. */
export interface Group {
  id: string;
  ownerRoundId: string;
  /** Ordered by `slot`, removed guests included. */
  guests: Guest[];
}

export const PLAYER_STATUSES = ['invited', 'declined', 'playing', 'finished', 'left'] as const;
export type PlayerStatus = (typeof PLAYER_STATUSES)[number];

/** What the players of a group see of one another. */
export interface GroupPlayer {
  /** Identifies the player within the group. */
  slot: number;
  /** `null` for a guest. */
  userId: string | null;
  name: string;
  status: PlayerStatus;
  setup: TeeSnapshot & ScoringSetup;
  holes: HoleEntry[];
}

export interface GuestPlayer extends GroupPlayer {
  holes: HoleScore[];
}
