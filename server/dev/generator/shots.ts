import { faker } from '@faker-js/faker/locale/base';
import type { FairwayResult, GeoPoint, Shot, ShotQuality } from '@tap-in/golf-rules';
import CheapRuler from 'cheap-ruler';

import { sampleNormal, sampleWeighted } from './random';

const DRIVER = 'Driver';

/** The longest distance in yards that each club is chosen for, in ascending order. */
const CLUB_RANGES = Object.entries({
  LW: 55,
  SW: 88,
  GW: 104,
  PW: 120,
  '9 iron': 133,
  '8 iron': 145,
  '7 iron': 157,
  '6 iron': 169,
  '5 iron': 181,
  Hybrid: 200,
  '3 wood': 225,
});

const MAX_APPROACH_YARDS = 215;
const LAYUP_REMAINDER_YARDS = 95;
const FAIRWAY_OFFSET_YARDS = { hit: 0, left: -24, right: 24 };

interface ShotOutcome {
  club: string;
  quality: ShotQuality;
  /** Progress along the line of play. */
  yards: number;
  /** Positive to the right of the line of play. */
  offsetYards: number;
}

interface PlayedHole {
  line: GeoPoint[];
  yards: number | null;
  /** Strokes before the first putt. */
  shotCount: number;
  fairway: FairwayResult | null;
}

function selectClub(yards: number): string {
  return CLUB_RANGES.find(([, maxYards]) => yards <= maxYards)?.[0] ?? DRIVER;
}

function generateDrive(remainingYards: number, fairway: FairwayResult): ShotOutcome {
  const isHit = fairway === 'hit';
  const club = remainingYards < 310 ? '3 wood' : DRIVER;
  const meanYards = (club === DRIVER ? 243 : 215) - (isHit ? 0 : 18);
  return {
    club,
    quality: sampleWeighted<ShotQuality>(isHit ? ['good', 'ok'] : ['ok', 'poor'], [2, 1]),
    yards: Math.min(sampleNormal(meanYards, 11), remainingYards * 0.9),
    offsetYards: sampleNormal(FAIRWAY_OFFSET_YARDS[fairway], 4),
  };
}

function generateApproach(remainingYards: number, remainingShotCount: number): ShotOutcome {
  if (remainingShotCount === 1) {
    const club = selectClub(Math.min(remainingYards, MAX_APPROACH_YARDS));
    const quality = sampleWeighted<ShotQuality>(['good', 'ok'], [3, 2]);
    return { club, quality, yards: remainingYards, offsetYards: sampleNormal(0, 3) };
  }

  const isLayup = remainingYards > MAX_APPROACH_YARDS;
  const targetYards = isLayup
    ? Math.min(remainingYards - LAYUP_REMAINDER_YARDS, MAX_APPROACH_YARDS)
    : remainingYards;
  const isMishit = remainingShotCount > (isLayup ? 3 : 2);
  return {
    club: selectClub(targetYards),
    quality: isMishit ? 'poor' : 'ok',
    yards: targetYards * sampleNormal(isMishit ? 0.72 : 0.93, 0.02),
    offsetYards: targetYards * faker.helpers.arrayElement([-1, 1]) * (isLayup ? 0.03 : 0.11),
  };
}

/** Shots along the hole's line of play, the last of which finishes on the green. */
export function generateShots({ line, yards, shotCount, fairway }: PlayedHole): Shot[] {
  const ruler = new CheapRuler(line[0]?.lat ?? 0, 'yards');
  const path = line.map(({ lng, lat }): [number, number] => [lng, lat]);
  const lineYards = ruler.lineDistance(path);

  function locateBall(remainingYards: number, offsetYards: number): GeoPoint {
    const pointOnLine = ruler.along(path, lineYards - remainingYards);
    const bearing = ruler.bearing(ruler.along(path, lineYards - remainingYards - 1), pointOnLine);
    const [lng, lat] = ruler.destination(pointOnLine, offsetYards, bearing + 90);
    return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
  }

  let remainingYards = Math.min(yards ?? lineYards, lineYards);
  let position = locateBall(remainingYards, 0);
  return Array.from({ length: shotCount }, (_, index) => {
    const outcome =
      index === 0 && fairway
        ? generateDrive(remainingYards, fairway)
        : generateApproach(remainingYards, shotCount - index);
    const start = position;
    remainingYards -= outcome.yards;
    position = locateBall(remainingYards, outcome.offsetYards);
    const finish = index === shotCount - 1 ? position : null;
    return { id: faker.string.uuid(), start, finish, club: outcome.club, quality: outcome.quality };
  });
}
