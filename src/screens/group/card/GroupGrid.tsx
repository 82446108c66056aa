import {
  calculateGroupLeaderboard,
  calculateScorecard,
  createBlankScores,
  findGroupLead,
  findPlayerToScore,
  isInGroup,
  type GroupPlayer,
  type Scorecard,
  type TeeSnapshot,
} from '@tap-in/golf-rules';
import type { ReactElement } from 'react';

import { getShortName } from '@/components/group/groupText';
import type { PlayerList } from '@/components/group/useGroupPlayers';
import { ScorecardGrid, type GridColumn } from '@/components/scorecard/ScorecardGrid';
import { createScoreColumn } from '@/components/scorecard/scoreColumn';

/** The share of the width that the players divide, where the Hole column has 1. */
const PLAYERS_FLEX = 7;

/** The viewer's tee, unless they finished as a nine while another player has 18 holes. */
function findGridTee(players: PlayerList): TeeSnapshot {
  return players
    .map(({ setup }) => setup)
    .reduce((longest, setup) => (setup.card.length > longest.card.length ? setup : longest));
}

/** The scorecard of `player`, with a blank for each hole of the grid that their card lacks. */
function calculateGridScorecard(player: GroupPlayer, gridTee: TeeSnapshot): Scorecard {
  const scorecard = calculateScorecard(player);
  const holes = calculateScorecard(createBlankScores(gridTee)).holes.map(
    (blankHole) => scorecard.holes.find(({ number }) => number === blankHole.number) ?? blankHole,
  );
  return { ...scorecard, holes };
}

interface GroupGridProps {
  players: PlayerList;
  /** The guests whom the viewer scores for. */
  guests: GroupPlayer[];
  nextHole: number | null;
  onHolePress: (holeNumber: number) => void;
}

/** Players in columns and holes in rows, with a crown for the lowest gross score to par. */
export function GroupGrid({
  players,
  guests,
  nextHole,
  onHolePress,
}: GroupGridProps): ReactElement {
  const gridTee = findGridTee(players);
  const shownPlayers = players.filter(isInGroup);
  const leaders = findGroupLead(calculateGroupLeaderboard(players, 'gross'))?.leaders ?? [];
  const nextPlayer =
    nextHole === null ? null : findPlayerToScore([players[0], ...guests], nextHole);

  function createPlayerColumn(player: GroupPlayer): GridColumn {
    const name = getShortName(player, players);
    const scorecard = calculateGridScorecard(player, gridTee);
    const column = createScoreColumn(scorecard, player.slot === nextPlayer?.slot ? nextHole : null);
    const statusIcon = player.status === 'invited' ? 'clock-outline' : undefined;
    return {
      ...column,
      key: String(player.slot),
      title: name,
      icon: leaders.includes(player) ? 'crown' : statusIcon,
      flex: PLAYERS_FLEX / shownPlayers.length,
      describeHole: (hole) => `${name} ${column.describeHole(hole)}`,
    };
  }

  return (
    <ScorecardGrid
      card={gridTee.card}
      columns={shownPlayers.map(createPlayerColumn)}
      highlightedHole={nextHole}
      onHolePress={onHolePress}
    />
  );
}
