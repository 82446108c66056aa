import { calculateSum, isPresent } from '../arithmetic';
import { calculateShotDistances } from '../geo/shotDistances';
import { CLUBS } from '../round/shotEdits';
import type { LocalDate, Round, Shot, ShotQuality } from '../round/types';

export const MIN_MEASURED_SHOT_COUNT = 3;

export type QualityTally = Record<ShotQuality, number>;

export interface ClubQuality {
  club: string;
  tally: QualityTally;
}

export interface ClubDistance {
  club: string;
  shotCount: number;
  /** The median. */
  typicalYards: number;
  /** The 10th and the 90th percentile, so that one misplaced mark doesn't set the range. */
  shortYards: number;
  longYards: number;
}

export interface RoundQuality {
  localDate: LocalDate;
  tally: QualityTally;
}

export interface ShotAnalysis {
  /** Includes rated shots without a club. */
  tally: QualityTally;
  /** In the order of `CLUBS`, like `clubDistances`. */
  clubQualities: ClubQuality[];
  clubDistances: ClubDistance[];
  /** The rounds with rated shots, oldest first. */
  history: RoundQuality[];
}

type MeasuredShot = Shot & { yards: number | null };

export function countRatedShots(tally: QualityTally): number {
  return calculateSum(Object.values(tally));
}

/** From 0 to 1. `tally` has at least one shot. */
export function calculateQualityShare(tally: QualityTally, quality: ShotQuality): number {
  return tally[quality] / countRatedShots(tally);
}

function listShots(round: Round): MeasuredShot[] {
  return round.holes.flatMap(({ shots }) => {
    const distances = calculateShotDistances(shots);
    return shots.map((shot, index) => ({ ...shot, yards: distances[index] ?? null }));
  });
}

function tallyQualities(shots: readonly Shot[]): QualityTally {
  const tally = { good: 0, ok: 0, poor: 0 };
  for (const { quality } of shots) if (quality) tally[quality] += 1;
  return tally;
}

/** Interpolates between the two nearest of `sortedValues`, and rounds to an integer. */
function calculateQuantile(sortedValues: readonly number[], fraction: number): number {
  const position = (sortedValues.length - 1) * fraction;
  const [lower = 0, upper = lower] = sortedValues.slice(Math.floor(position));
  return Math.round(lower + (upper - lower) * (position % 1));
}

/** Excludes poor shots, because a golfer picks a club by how far it goes when struck. */
function calculateClubDistance(club: string, shots: readonly MeasuredShot[]): ClubDistance | null {
  const distances = shots
    .filter(({ quality }) => quality !== 'poor')
    .map(({ yards }) => yards)
    .filter(isPresent)
    .sort((a, b) => a - b);
  if (club === 'Putter' || distances.length < MIN_MEASURED_SHOT_COUNT) return null;

  return {
    club,
    shotCount: distances.length,
    typicalYards: calculateQuantile(distances, 0.5),
    shortYards: calculateQuantile(distances, 0.1),
    longYards: calculateQuantile(distances, 0.9),
  };
}

/** `rounds` are ordered newest first. */
export function analyzeShots(rounds: readonly Round[]): ShotAnalysis {
  const roundShots = rounds.map((round) => ({
    localDate: round.setup.localDate,
    shots: listShots(round),
  }));
  const allShots = roundShots.flatMap(({ shots }) => shots);
  const clubShots = CLUBS.map((club) => ({
    club,
    shots: allShots.filter((shot) => shot.club === club),
  }));

  return {
    tally: tallyQualities(allShots),
    clubQualities: clubShots
      .map(({ club, shots }) => ({ club, tally: tallyQualities(shots) }))
      .filter(({ tally }) => countRatedShots(tally) > 0),
    clubDistances: clubShots
      .map(({ club, shots }) => calculateClubDistance(club, shots))
      .filter(isPresent),
    history: roundShots
      .map(({ localDate, shots }) => ({ localDate, tally: tallyQualities(shots) }))
      .filter(({ tally }) => countRatedShots(tally) > 0)
      .reverse(),
  };
}
