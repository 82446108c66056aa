import {
  matchesCourseQuery,
  type CatalogReader,
  type Course,
  type CourseListing,
  type CourseSearchOptions,
  type NearbySearchOptions,
} from '@tap-in/course-catalog';
import {
  applyCourseChanges,
  calculateDistanceMeters,
  isPresent,
  type CourseChange,
  type CustomCourseEdit,
} from '@tap-in/golf-rules';

import { listCourseEdits } from '../storage/courseEditStorage';
import type { Database } from '../storage/database';

/** The read-only catalog, and the account database that holds the golfer's edits to it. */
interface CourseSources {
  catalog: CatalogReader;
  database: Database;
}

function createCustomCourse(id: string, { kind, ...fields }: CustomCourseEdit): Course {
  return {
    ...fields,
    id,
    mappedHoleCount: 0,
    isVerified: false,
    source: 'custom',
    clubId: null,
    tees: [],
    holes: [],
  };
}

export async function listCourseChanges(
  { database }: CourseSources,
  courseId: string,
): Promise<CourseChange[]> {
  const edits = await database.execute((orm) => listCourseEdits(orm, courseId));
  return edits.map(({ change }) => change);
}

/** A catalog course or a custom one, with the golfer's corrections. */
export async function getCourse(sources: CourseSources, courseId: string): Promise<Course | null> {
  const changes = await listCourseChanges(sources, courseId);
  const customCourse = changes.find((change) => change.kind === 'course');
  const course =
    (await sources.catalog.getCourse(courseId)) ??
    (customCourse && createCustomCourse(courseId, customCourse));
  return course ? applyCourseChanges(course, changes) : null;
}

async function getCourses(sources: CourseSources, courseIds: string[]): Promise<Course[]> {
  const courses = await Promise.all(courseIds.map((courseId) => getCourse(sources, courseId)));
  return courses.filter(isPresent);
}

/** The custom courses, and the catalog courses with a corrected hole count. */
async function listEditedCourses(sources: CourseSources): Promise<CourseListing[]> {
  const edits = await sources.database.execute((orm) => listCourseEdits(orm));
  const courseIds = edits
    .filter(({ change }) => change.kind === 'course')
    .map(({ courseId }) => courseId);
  return getCourses(sources, courseIds);
}

/** The custom courses that satisfy `isMatch`, followed by `listings` with their corrections. */
async function mergeEditedCourses(
  sources: CourseSources,
  listings: CourseListing[],
  isMatch: (customCourse: CourseListing) => boolean,
): Promise<CourseListing[]> {
  const editedCourses = await listEditedCourses(sources);
  return [
    ...editedCourses.filter((course) => course.source === 'custom' && isMatch(course)),
    ...listings.map((listing) => editedCourses.find(({ id }) => id === listing.id) ?? listing),
  ];
}

/** The courses with `courseIds`, followed by the remaining custom courses. */
export async function listGolferCourses(
  sources: CourseSources,
  courseIds: string[],
): Promise<CourseListing[]> {
  const editedCourses = await listEditedCourses(sources);
  return [
    ...(await getCourses(sources, courseIds)),
    ...editedCourses.filter(({ id, source }) => source === 'custom' && !courseIds.includes(id)),
  ];
}

export async function searchCourses(
  sources: CourseSources,
  options: CourseSearchOptions,
): Promise<CourseListing[]> {
  const listings = await sources.catalog.searchCourses(options);
  return mergeEditedCourses(sources, listings, (course) =>
    matchesCourseQuery(course, options.query),
  );
}

export async function findNearbyCourses(
  sources: CourseSources,
  options: NearbySearchOptions,
): Promise<CourseListing[]> {
  const listings = await sources.catalog.findNearbyCourses(options);
  const courses = await mergeEditedCourses(sources, listings, ({ position }) => position !== null);
  const getDistance = ({ position }: CourseListing): number =>
    position ? calculateDistanceMeters(options.position, position) : Infinity;
  return courses.sort((a, b) => getDistance(a) - getDistance(b)).slice(0, options.limit);
}

/** Every course and nine of a club, with the golfer's corrections. */
export async function listClubCourses(sources: CourseSources, clubId: string): Promise<Course[]> {
  const listings = await sources.catalog.listClubCourses(clubId);
  return getCourses(
    sources,
    listings.map(({ id }) => id),
  );
}
