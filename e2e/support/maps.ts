import type { Page } from '@playwright/test';
import { calculatePathMeters, findPointAlongPath, type GeoPoint } from '@tap-in/golf-rules';

import { findCatalogCourse } from './catalogRounds';
import type { LocationSimulation } from '../../dev/services/SimulatedLocation';
import { openCatalogFile } from '../../packages/course-catalog/node/openCatalogFile';

const SAMPLE_COURSE_NAME = 'Heron Creek Golf Club';

async function readCourse(query: string) {
  const course = await findCatalogCourse(query);
  const catalog = openCatalogFile('assets/catalog.db');
  const geometry = await catalog.getCourseGeometry(course.id);
  catalog.close();
  if (!geometry) throw new Error(`the best match for query "${query}" has no geometry`);

  /** The point at `fraction` of the way along a hole's line of play. */
  function findHolePoint(holeNumber: number, fraction: number) {
    const { line } = geometry!.holes.find(({ number }) => number === holeNumber)!;
    return findPointAlongPath(line, calculatePathMeters(line) * fraction);
  }
  return { query, course, geometry, findHolePoint };
}

/** The best match for `query`, or the sample course when the catalog was built without map data. */
export function findMappedCourse(query: string) {
  return readCourse(query).catch(() => readCourse(SAMPLE_COURSE_NAME));
}

export async function simulateLocation(
  page: Page,
  position: GeoPoint,
  options: Partial<LocationSimulation> = {},
) {
  await page.evaluate((simulation) => tapInDev.services.locationService.setSimulation(simulation), {
    permission: 'granted' as const,
    accuracyMeters: 4,
    position,
    ...options,
  });
}
