import {
  findGroupLead,
  isGroupFinished,
  type GroupPlayer,
  type GroupStanding,
  type Ranked,
} from '@tap-in/golf-rules';

import { getFirstName, getInitials } from '@/utils/formatText';

import type { PlayerList } from './useGroupPlayers';

/** "You", a guest's name, or a first name with the last initial when two players share it. */
export function getShortName(player: GroupPlayer, [viewer, ...others]: PlayerList): string {
  if (player.slot === viewer.slot) return 'You';
  if (player.userId === null) return player.name;

  const firstName = getFirstName(player.name);
  const isShared = others.filter(({ name }) => getFirstName(name) === firstName).length > 1;
  const [, lastInitial] = getInitials(player.name);
  return isShared && lastInitial ? `${firstName} ${lastInitial}` : firstName;
}

/** "Priya leads by 2", "You won by 1" or "All square". */
export function describeLead(leaderboard: Ranked<GroupStanding>[], players: PlayerList): string {
  const lead = findGroupLead(leaderboard);
  const isFinished = isGroupFinished(players);
  if (!lead && leaderboard[0]?.isTied) return 'All square';
  if (!lead) return isFinished ? 'No scores to compare' : 'No leader yet';

  const names = lead.leaders.map((leader) => getShortName(leader, players));
  if (names.length > 1) {
    const subject = names.length === 2 ? names.join(' and ') : 'Three players';
    return `${subject} ${isFinished ? 'tied for first' : 'share the lead'}`;
  }
  const leadVerb = lead.leaders.includes(players[0]) ? 'lead' : 'leads';
  return `${names[0]} ${isFinished ? 'won' : leadVerb} by ${lead.margin}`;
}
