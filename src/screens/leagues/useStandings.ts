import { skipToken } from '@reduxjs/toolkit/query';
import { hasLeagueRole } from '@tap-in/golf-rules';

import { useOfflineCopy, type CachedQuery } from '@/hooks/useOfflineCopy';
import type { League } from '@/services/api/api';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';
import { getLeagueCopyKey, useListLeagueScoresQuery } from '@/store/leagues/leagueQueries';

import { buildStandings, type LeaderboardKind, type LeagueStanding } from './standings';

/** Returns `null` unless the golfer is a member of `league`. */
export function useStandings(
  { id, role }: League,
  kind: LeaderboardKind,
): CachedQuery<LeagueStanding[]> | null {
  const viewerId = useAppSelector((state) => selectAccount(state).id);
  const isMember = hasLeagueRole(role, 'member');
  const scores = useOfflineCopy(
    getLeagueCopyKey(id, 'scores'),
    useListLeagueScoresQuery(isMember ? { id } : skipToken),
  );

  if (!isMember) return null;
  return { ...scores, data: scores.data && buildStandings(scores.data.items, kind, viewerId) };
}
