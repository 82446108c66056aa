import { isPresent } from '@tap-in/golf-rules';
import { fileURLToPath } from 'node:url';

import type { CatalogReader } from '../../../packages/course-catalog/format';
import { openCatalogFile } from '../../../packages/course-catalog/node/openCatalogFile';
import type { MappedCourse } from '../generator';

export const CATALOG_PATH = fileURLToPath(new URL('../../../assets/catalog.db', import.meta.url));

/** All have verified cards, so the small catalog has them too. */
const COURSE_QUERIES = [
  'Pebble Beach Golf Links',
  'Spyglass Hill',
  'TPC Harding Park',
  'Torrey Pines South',
  'Bandon Dunes',
  'Chambers Bay',
];

async function readCourse(catalog: CatalogReader, query: string): Promise<MappedCourse | null> {
  const listings = await catalog.searchCourses({ query, limit: 10 });
  const listing = listings.find(({ isVerified }) => isVerified);
  const course = listing && (await catalog.getCourse(listing.id));
  return course ? { ...course, geometry: await catalog.getCourseGeometry(course.id) } : null;
}

export async function readDemoCourses(): Promise<MappedCourse[]> {
  const catalog = openCatalogFile(CATALOG_PATH);
  const courses = await Promise.all(COURSE_QUERIES.map((query) => readCourse(catalog, query)));
  catalog.close();
  return courses.filter(isPresent);
}
