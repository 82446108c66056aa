import { listActiveGuests } from './guestEdits';
import { extractTeeSnapshot } from './teeSnapshot';
import type { Group, GroupPlayer, GuestPlayer, PlayerStatus, TeeSnapshot } from './types';
import type { CardHole, Round } from '../round/types';

/** Whether the player has a card, and so a row on the leaderboard. */
export function isCompeting({ status }: Pick<GroupPlayer, 'status'>): boolean {
  return status === 'playing' || status === 'finished';
}

/** False for a golfer who declined or left. */
export function isInGroup(player: Pick<GroupPlayer, 'status'>): boolean {
  return isCompeting(player) || player.status === 'invited';
}

/** An unanswered invitation does not keep a group live. */
export function isGroupFinished(players: readonly GroupPlayer[]): boolean {
  return players.every(({ status }) => status !== 'playing');
}

function getPlayerStatus({ progress }: Round): PlayerStatus {
  return progress.status === 'active' || progress.status === 'saved' ? 'playing' : 'finished';
}

/** The part of `round` that its group sees, which has no shots and no notes. */
export function extractPlayerScores(round: Round): Pick<GroupPlayer, 'status' | 'setup' | 'holes'> {
  const { handicapIndex, manualCourseHandicap } = round.setup;
  return {
    status: getPlayerStatus(round),
    setup: { ...extractTeeSnapshot(round.setup), handicapIndex, manualCourseHandicap },
    holes: round.holes.map(({ holeNumber, strokes, isPickedUp, putts, fairway }) => ({
      holeNumber,
      strokes,
      isPickedUp,
      putts,
      fairway,
    })),
  };
}

/** The card of an account holder whose round is not known. */
export function createBlankScores(tee: TeeSnapshot): Pick<GroupPlayer, 'setup' | 'holes'> {
  return { setup: { ...tee, handicapIndex: null, manualCourseHandicap: null }, holes: [] };
}

/** Applies the figures that the owner entered during play: all on the same tee, else missing pars. */
function resolveGuestCard(tee: TeeSnapshot, ownerTee: TeeSnapshot): CardHole[] {
  return tee.card.map((hole) => {
    const ownerHole = ownerTee.card.find(({ number }) => number === hole.number) ?? hole;
    return tee.teeId === ownerTee.teeId ? ownerHole : { ...hole, par: hole.par ?? ownerHole.par };
  });
}

/** Guests finish with the owner. `ownerRound` is `null` until the server has received it. */
export function listGuestPlayers(group: Group, ownerRound: Round | null): GuestPlayer[] {
  return listActiveGuests(group).map(({ slot, details: { name, courseHandicap, tee }, holes }) => ({
    slot,
    userId: null,
    name,
    status: ownerRound ? getPlayerStatus(ownerRound) : 'playing',
    setup: {
      ...tee,
      card: resolveGuestCard(tee, ownerRound?.setup ?? tee),
      handicapIndex: null,
      manualCourseHandicap: courseHandicap,
    },
    holes,
  }));
}
