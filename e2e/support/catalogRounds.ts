import { buildRoundSetup, getDefaultTee } from '@tap-in/golf-rules';
import { buildRound, type RoundOptions } from '@tap-in/golf-rules/test';

import { openCatalogFile } from '../../packages/course-catalog/node/openCatalogFile';

/** The best match for `query` in the catalog that the app bundles. */
export async function findCatalogCourse(query: string) {
  const catalog = openCatalogFile('assets/catalog.db');
  const [listing] = await catalog.searchCourses({ query, limit: 1 });
  const course = await catalog.getCourse(listing!.id);
  catalog.close();
  return course!;
}

/** `buildRound` on 18 holes of a catalog course, from its default tee. */
export async function buildCatalogRound(query: string, options: RoundOptions = {}) {
  const course = await findCatalogCourse(query);
  const { localDate, ...setup } = buildRoundSetup({
    course,
    tee: getDefaultTee(course),
    holesPlayed: '18',
    handicapIndex: null,
    localDate: '',
  });
  return buildRound({ ...setup, ...options });
}
