import type { GeoPoint } from '@tap-in/golf-rules';
import { desc, eq } from 'drizzle-orm';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { decodeCourseGeometry } from './geometryCodec';
import { courses, geometries, holes, tees } from './schema';
import { buildRadiusFilter, buildSearchClauses, buildSquaredDistance } from './searchSql';
import type { Course, CourseGeometry, CourseHole, CourseListing, Tee } from './types';

/** From about 30 km to the whole globe. */
const NEARBY_RADII_DEGREES = [0.3, 1, 4, 400];

export interface CourseSearchOptions {
  query: string;
  /** Ranks closer courses first among similar matches. */
  near?: GeoPoint | null;
  limit: number;
}

export interface NearbySearchOptions {
  position: GeoPoint;
  limit: number;
}

export interface CatalogReader {
  /** Best match first. A query without a letter or digit matches nothing. */
  searchCourses(options: CourseSearchOptions): Promise<CourseListing[]>;
  /** The `limit` nearest courses at any distance, nearest first. */
  findNearbyCourses(options: NearbySearchOptions): Promise<CourseListing[]>;
  /** `tees` lists the men's tees first, longest first. `holes` is empty when `holeCount` is `null`. */
  getCourse(id: string): Promise<Course | null>;
  /** Returns `null` for a course without a mapped hole. */
  getCourseGeometry(id: string): Promise<CourseGeometry | null>;
  listClubCourses(clubId: string): Promise<CourseListing[]>;
}

export function createCatalogReader(db: SqliteRemoteDatabase): CatalogReader {
  return {
    async searchCourses({ query, near = null, limit }) {
      const clauses = buildSearchClauses(query, near);
      if (!clauses) return [];
      const rows = await db
        .select()
        .from(courses)
        .where(clauses.filter)
        .orderBy(...clauses.order, courses.name)
        .limit(limit);
      return rows.map(convertCourseRow);
    },

    async findNearbyCourses({ position, limit }) {
      let rows: (typeof courses.$inferSelect)[] = [];
      for (const radiusDegrees of NEARBY_RADII_DEGREES) {
        rows = await db
          .select()
          .from(courses)
          .where(buildRadiusFilter(position, radiusDegrees))
          .orderBy(buildSquaredDistance(position), courses.name)
          .limit(limit);
        if (rows.length === limit) break;
      }
      return rows.map(convertCourseRow);
    },

    async getCourse(id) {
      const [row] = await db.select().from(courses).where(eq(courses.id, id));
      if (!row) return null;
      const teeRows = await db
        .select()
        .from(tees)
        .where(eq(tees.courseId, id))
        .orderBy(tees.gender, desc(tees.totalYards), desc(tees.rating));
      const holeRows = await db
        .select()
        .from(holes)
        .where(eq(holes.courseId, id))
        .orderBy(holes.number);
      return {
        ...convertCourseRow(row),
        tees: teeRows.map(convertTeeRow),
        holes: holeRows.map(convertHoleRow),
      };
    },

    async getCourseGeometry(id) {
      const [row] = await db.select().from(geometries).where(eq(geometries.courseId, id));
      return row ? decodeCourseGeometry(row.encodedGeometry) : null;
    },

    async listClubCourses(clubId) {
      const rows = await db
        .select()
        .from(courses)
        .where(eq(courses.clubId, clubId))
        .orderBy(desc(courses.holeCount), courses.name);
      return rows.map(convertCourseRow);
    },
  };
}

function convertCourseRow(row: typeof courses.$inferSelect): CourseListing {
  const { lat, lng, searchName, searchText, ...listing } = row;
  return { ...listing, position: { lat, lng }, source: row.isVerified ? 'verified' : 'openmap' };
}

/** The sources hold one set of pars and stroke indexes per course, so a tee has no overrides. */
function convertTeeRow({ courseId, ...tee }: typeof tees.$inferSelect): Tee {
  return { ...tee, holePars: [], holeStrokeIndexes: [] };
}

function convertHoleRow(row: typeof holes.$inferSelect): CourseHole {
  const { courseId, greenLat: lat, greenLng: lng, ...hole } = row;
  return { ...hole, greenCenter: lat === null || lng === null ? null : { lat, lng } };
}
