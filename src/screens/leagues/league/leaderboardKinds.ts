import type { League } from '@/services/api/api';
import { formatShortDate } from '@/utils/formatDates';

import type { LeaderboardKind } from '../standings';

export const LEADERBOARD_CHOICES = [
  { value: 'gross', label: 'Gross', tileIcon: 'golf' },
  { value: 'net', label: 'Net', tileIcon: 'scale-balance' },
  { value: 'average', label: '30-day average', tileIcon: 'calendar-month-outline' },
] as const;

/** How the leaderboard of `kind` is calculated. */
export function describeMethod(kind: LeaderboardKind, league: League): string {
  const startDate = formatShortDate(league.createdAt);
  const methods = {
    gross: `Each member's best round to par since the league began on ${startDate}.`,
    net: `Each member's best round to par after their course handicap, since ${startDate}. It takes an established index.`,
    average: "Each member's average gross score over the last 30 days.",
  };
  return methods[kind];
}
