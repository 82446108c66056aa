import type { GroupStanding, Ranked, ScoreBasis } from '@tap-in/golf-rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getShortName } from '@/components/group/groupText';
import type { PlayerList } from '@/components/group/useGroupPlayers';
import { StandingRow } from '@/components/leaderboard/StandingRow';
import { formatCourseHandicap, formatPosition, formatToPar } from '@/utils/formatGolf';
import { formatCount } from '@/utils/formatNumbers';

function describeTotal({ total, courseHandicap }: GroupStanding, basis: ScoreBasis): string {
  if (basis === 'net' && courseHandicap === null) return 'No handicap';
  if (total === null) return 'No scores';
  if (basis === 'gross') return formatCount(total, 'stroke');
  return `Net ${total} off ${formatCourseHandicap(courseHandicap)}`;
}

function formatRankingScore({ rankingScore, toPar }: GroupStanding): string | null {
  if (rankingScore === null) return null;
  return rankingScore === toPar ? formatToPar(toPar) : String(rankingScore);
}

interface GroupStandingRowProps {
  standing: Ranked<GroupStanding>;
  players: PlayerList;
  basis: ScoreBasis;
}

export function GroupStandingRow({
  standing: { entry, ...rank },
  players,
  basis,
}: GroupStandingRowProps): ReactElement {
  const { player, toPar, scoredHoleCount } = entry;
  const shortName = getShortName(player, players);
  const detail = describeTotal(entry, basis);
  const scoreCaption = `thru ${scoredHoleCount}`;
  const scoreText = formatRankingScore(entry);
  const spokenLabel =
    scoreText === null
      ? `${shortName}, ${detail}`
      : `${formatPosition(rank)}, ${shortName}, ${scoreText} ${scoreCaption}, ${detail}`;

  return (
    <View accessible role="listitem" aria-label={spokenLabel}>
      <StandingRow
        standing={{
          ...rank,
          name: player.name,
          isViewer: player === players[0],
          detail,
          scoreCaption,
          scoreText,
          isUnderPar: toPar !== null && toPar < 0,
        }}
      />
    </View>
  );
}
