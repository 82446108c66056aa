import { buildInvitationUrl } from '@/navigation/deepLinks';
import type { League } from '@/services/api/api';
import { formatCount } from '@/utils/formatNumbers';
import { joinDetails } from '@/utils/formatText';

export const LEAGUE_ERROR_MESSAGES = {
  league_full: 'This league is full.',
  member_not_found: 'That golfer has already left.',
  premium_required: 'Free includes one private league. Make this one public, or get Premium.',
};

/** "Private · 9 members" */
export function describeLeague({ isPrivate, memberCount }: League): string {
  return joinDetails(isPrivate ? 'Private' : 'Public', formatCount(memberCount, 'member'));
}

export function describeRequests(requestCount: number): string {
  return `${formatCount(requestCount, 'request')} to join`;
}

export function formatInvitation(leagueName: string, inviteCode: string): string {
  return `Join ${leagueName} on Tap-In with the code ${inviteCode}: ${buildInvitationUrl(inviteCode)}`;
}
