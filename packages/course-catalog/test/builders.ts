import { calculateSum, METERS_PER_YARD } from '@tap-in/golf-rules';
import { sortBy } from 'es-toolkit';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

import { buildStateCourses } from '../build/buildStateCourses';
import { flagDistantCopies } from '../build/cards/duplicateCards';
import { removeDuplicateCourses } from '../build/courses/duplicateCourses';
import { getRuler } from '../build/geometry/measurements';
import { parseScorecards } from '../build/input/cardFiles';
import { parseMapFeatures, type MapFeature } from '../build/input/mapFeatures';
import type { Card, CatalogCourse, Point, Tags } from '../build/types';

/** In Farmingdale, NY. */
const ORIGIN: Point = [-73.445, 40.733];

/** Hole lengths in yards of four unrelated nines. */
export const OAK = [380, 520, 160, 410, 350, 540, 190, 400, 430];
export const ELM = [500, 340, 420, 140, 390, 440, 560, 200, 360];
export const ASH = [320, 170, 550, 370, 510, 150, 420, 330, 390];
export const FIR = [440, 400, 330, 530, 180, 360, 310, 490, 130];

export function createPoint(eastMeters: number, northMeters: number): Point {
  return getRuler(ORIGIN).offset(ORIGIN, eastMeters, northMeters);
}

export function createSquare(
  eastMeters: number,
  northMeters: number,
  radiusMeters: number,
): Point[] {
  return [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map(([x, y]) => createPoint(eastMeters + x * radiusMeters, northMeters + y * radiusMeters));
}

export function buildArea(properties: Tags, ...coordinates: Point[][]): MapFeature {
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
}

function buildLine(properties: Tags, coordinates: Point[]): MapFeature {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates } };
}

export function buildFacility(
  name: string,
  { eastMeters = 0, radiusMeters = 1800, tags = {} } = {},
) {
  const boundary = createSquare(eastMeters, 0, radiusMeters);
  return {
    ...buildArea({ leisure: 'golf_course', name, ...tags }, boundary),
    id: `way/${name}/${eastMeters}`,
  };
}

export function calculatePar(yards: number) {
  return 3 + Number(yards > 250) + Number(yards > 470);
}

/** Lays out holes with greens side by side, alternately northward and southward, 60 m apart. */
export function buildHoles(
  yardages: number[],
  {
    eastMeters = 0,
    northMeters = 0,
    stepMeters = 60,
    firstNumber = 1,
    getTags = (_number: number): Tags => ({}),
  } = {},
) {
  let teeNorth = northMeters;
  return yardages.flatMap((yards, index) => {
    const number = firstNumber + index;
    const east = eastMeters + index * stepMeters;
    const greenNorth = teeNorth + (index % 2 === 0 ? 1 : -1) * yards * METERS_PER_YARD;
    const line = [createPoint(east, teeNorth), createPoint(east, greenNorth)];
    teeNorth = greenNorth;
    return [
      buildLine(
        { golf: 'hole', ref: `${number}`, par: `${calculatePar(yards)}`, ...getTags(number) },
        line,
      ),
      buildArea({ golf: 'green' }, createSquare(east, greenNorth, 10)),
    ];
  });
}

/** Builds a scorecard in the source's format, with one plausibly rated tee, and parses it. */
export function buildCard(
  name: string,
  yardages: number[],
  { eastMeters = 0, city = 'Bethpage' } = {},
): Card {
  const [lng, lat] = createPoint(eastMeters, 0);
  const totalYards = calculateSum(yardages);
  const rating = Math.round(totalYards / 220 + (41 * yardages.length) / 18);
  const course = {
    id: name,
    name,
    city,
    location: { lat, lng },
    holes: yardages.map((yards, index) => ({
      par: calculatePar(yards),
      handicap: ((index * 7 + 4) % yardages.length) + 1,
    })),
    tees: [{ name: 'Blue', totalYards, yardages, ratings: { men: { rating, slope: 125 } } }],
  };
  return parseScorecards(JSON.stringify({ courses: [course] }), 'NY')[0];
}

/** Runs every stage of the builder, and returns the courses ordered by name. */
export function buildCourses(features: MapFeature[], cards: Card[] = []) {
  const text = features.map((feature) => JSON.stringify(feature)).join('\n');
  const courses = buildStateCourses('NY', {
    features: parseMapFeatures(text),
    cards: flagDistantCopies(cards),
  });
  return sortBy(removeDuplicateCourses(courses), ['name']);
}

export function listMappedYards(course: CatalogCourse) {
  return course.holes.map((hole) => hole.mappedYards);
}

export function listNames(courses: { name: string }[]) {
  return courses.map((course) => course.name);
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'course-catalog-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  return directory;
}
