import { subtractIfPresent } from '../arithmetic';
import type { HoleSelection, LocalDate, Round, Timestamp, Visibility } from './types';
import { calculateDifferential } from '../handicap/differential';
import { tallyHoles, type HoleTallies } from '../scoring/holeTallies';
import { calculateScorecard, type Scorecard, type ScoreTotals } from '../scoring/scorecard';

export const SAVED_ROUND_DAY_LIMIT = 30;
export const DAY_MS = 24 * 60 * 60 * 1000;

/** Why a round stays out of the index. */
export const EXCLUSION_REASONS = [
  'incomplete',
  'optedOut',
  'expired',
  'unknownPar',
  'unrated',
] as const;
export type ExclusionReason = (typeof EXCLUSION_REASONS)[number];

/** What lists, statistics and the handicap record need of a round, without its holes. */
export interface RoundSummary extends ScoreTotals {
  id: string;
  startedAt: Timestamp;
  localDate: LocalDate;
  courseId: string;
  courseName: string;
  teeId: string;
  teeName: string;
  holesPlayed: HoleSelection;
  holeCount: number;
  rating: number | null;
  slope: number | null;
  /** The index that the round started with. */
  handicapIndex: number | null;
  courseHandicap: number | null;
  /** Every hole has a score, or the round is a past score. */
  isComplete: boolean;
  isPastScore: boolean;
  hasPickedUpHole: boolean;
  /** A nine-hole figure for a nine. `null` when the round is incomplete or unrated. */
  differential: number | null;
  exclusionReason: ExclusionReason | null;
  visibility: Visibility;
  isPosted: boolean;
  tallies: HoleTallies;
}

/** Whether a round that finishes at `finishedAt` has been open too long to count for handicap. */
export function isRoundExpired(round: Pick<Round, 'startedAt'>, finishedAt: Timestamp): boolean {
  return finishedAt - round.startedAt > SAVED_ROUND_DAY_LIMIT * DAY_MS;
}

function calculatePastScoreTotals(
  total: number,
  { totals, courseHandicap }: Scorecard,
): ScoreTotals {
  const net = subtractIfPresent(total, courseHandicap);
  return {
    ...totals,
    gross: total,
    adjustedGross: total,
    toPar: subtractIfPresent(total, totals.par),
    net,
    netToPar: subtractIfPresent(net, totals.par),
  };
}

function findExclusionReason(
  round: Round,
  totals: ScoreTotals,
  isComplete: boolean,
): ExclusionReason | null {
  const { setup, progress } = round;
  if (!isComplete) return 'incomplete';
  if (!setup.countsForHandicap) return 'optedOut';
  if (progress.finishedAt !== null && isRoundExpired(round, progress.finishedAt)) return 'expired';
  if (totals.adjustedGross === null) return 'unknownPar';
  if (setup.rating === null || setup.slope === null) return 'unrated';
  return null;
}

export function summarizeRound(round: Round): RoundSummary {
  const { setup, sharing } = round;
  const { rating, slope, pastScoreTotal } = setup;
  const scorecard = calculateScorecard(round);
  const isPastScore = pastScoreTotal !== null;
  const totals = isPastScore
    ? calculatePastScoreTotals(pastScoreTotal, scorecard)
    : scorecard.totals;
  const isComplete = isPastScore || totals.scoredHoleCount === setup.card.length;
  const { adjustedGross } = totals;
  const isRated = isComplete && adjustedGross !== null && rating !== null && slope !== null;

  return {
    ...totals,
    id: round.id,
    startedAt: round.startedAt,
    localDate: setup.localDate,
    courseId: setup.courseId,
    courseName: setup.courseName,
    teeId: setup.teeId,
    teeName: setup.teeName,
    holesPlayed: setup.holesPlayed,
    holeCount: setup.card.length,
    rating,
    slope,
    handicapIndex: setup.handicapIndex,
    courseHandicap: scorecard.courseHandicap,
    isComplete,
    isPastScore,
    hasPickedUpHole: scorecard.holes.some((hole) => hole.isPickedUp),
    differential: isRated ? calculateDifferential({ adjustedGross, rating, slope }) : null,
    exclusionReason: findExclusionReason(round, totals, isComplete),
    visibility: sharing.visibility,
    isPosted: sharing.postedAt !== null,
    tallies: tallyHoles(scorecard.holes),
  };
}

type DatedRound = Pick<RoundSummary, 'id' | 'localDate' | 'startedAt'>;

/** A total order by date played, oldest first. */
export function compareRoundsByDate(first: DatedRound, second: DatedRound): number {
  if (first.localDate !== second.localDate) return first.localDate < second.localDate ? -1 : 1;
  return first.startedAt - second.startedAt || (first.id < second.id ? -1 : 1);
}
