import type { League } from '@/services/api/api';
import { describeError } from '@/services/api/apiError';
import { formatCount } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

export const PRIVATE_LEAGUE_DISCLOSURE =
  'Members of a private league see the scores of your followers-only rounds, but not the course, date or card.';

/** "Private · 9 members" */
export function describeLeague({ isPrivate, memberCount }: League): string {
  return joinDetails(isPrivate ? 'Private' : 'Public', formatCount(memberCount, 'member'));
}

export function describeLeagueError(error: unknown): string {
  return describeError(error, {
    league_full: 'This league is full.',
    member_not_found: 'That golfer has already left.',
  });
}
