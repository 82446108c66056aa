import type { RoundSummary } from '../round/summary';

export const LEAGUE_AVERAGE_DAY_COUNT = 30;

export type LeagueScores = Pick<RoundSummary, 'gross' | 'toPar' | 'netToPar'>;

/** What a finished round contributes to leaderboards, or `null` when it does not qualify. */
export function getLeagueScores(summary: RoundSummary): LeagueScores | null {
  const isShared = summary.isPosted && summary.visibility !== 'private';
  const isHoledOut = summary.scoredHoleCount === 18 && !summary.hasPickedUpHole;
  if (!isShared || !isHoledOut || summary.isPastScore) return null;

  const { gross, toPar, netToPar, handicapIndex } = summary;
  return { gross, toPar, netToPar: handicapIndex === null ? null : netToPar };
}
