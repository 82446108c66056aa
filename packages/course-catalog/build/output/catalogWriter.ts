import Database from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { round, uniqBy } from 'es-toolkit';

import { encodeCourseGeometry } from '../../format/geometryCodec';
import { courses, geometries, holes, tees } from '../../format/schema';
import { buildSearchColumns, splitSearchWords } from '../../format/searchText';
import type { CatalogCourse } from '../types';

/** The browser preview opens a database with large pages several times faster. */
const PAGE_SIZE_BYTES = 65_536;
const COORDINATE_DECIMALS = 6;

/** drizzle-kit cannot declare WITHOUT ROWID, which saves a second copy of every primary key. */
function buildTableStatements(table: SQLiteTable): string[] {
  const { name, columns, primaryKeys, indexes } = getTableConfig(table);
  const listNames = (items: object[]): string =>
    items.flatMap((item) => ('name' in item ? [item.name] : [])).join(', ');
  const definitions = [
    ...columns.map(
      (column) => `${column.name} ${column.getSQLType()}${column.notNull ? ' NOT NULL' : ''}`,
    ),
    ...primaryKeys.map((key) => `PRIMARY KEY (${listNames(key.columns)})`),
  ];
  // Rows of several kilobytes pack better in a rowid table.
  const options = table === geometries ? '' : 'WITHOUT ROWID';
  return [
    `CREATE TABLE ${name} (${definitions.join(', ')}) ${options}`,
    ...indexes.map(
      ({ config }) => `CREATE INDEX ${config.name} ON ${name} (${listNames(config.columns)})`,
    ),
  ];
}

function insertCourse(db: BetterSQLite3Database, course: CatalogCourse): void {
  const { id: courseId, position, geometry } = course;
  const holeRows = course.holes.map(({ greenCenter, ...hole }) => ({
    ...hole,
    courseId,
    greenLat: greenCenter && round(greenCenter.lat, COORDINATE_DECIMALS),
    greenLng: greenCenter && round(greenCenter.lng, COORDINATE_DECIMALS),
  }));
  const teeRows = uniqBy(
    course.tees.map((tee) => ({
      ...tee,
      courseId,
      id: [tee.gender, ...splitSearchWords(tee.name)].join('-'),
    })),
    ({ id }) => id,
  );
  db.insert(courses)
    .values({
      ...course,
      ...buildSearchColumns(course),
      lat: round(position[1], COORDINATE_DECIMALS),
      lng: round(position[0], COORDINATE_DECIMALS),
      holeCount: holeRows.length || null,
      mappedHoleCount: holeRows.filter(({ greenLat }) => greenLat !== null).length,
    })
    .run();
  if (holeRows.length > 0) db.insert(holes).values(holeRows).run();
  if (teeRows.length > 0) db.insert(tees).values(teeRows).run();
  if (geometry)
    db.insert(geometries)
      .values({ courseId, encodedGeometry: encodeCourseGeometry(geometry) })
      .run();
}

/** Returns the contents of a SQLite file that holds `catalogCourses`. */
export function serializeCatalog(catalogCourses: Iterable<CatalogCourse>): {
  database: Buffer;
  courseCount: number;
} {
  const sqlite = new Database(':memory:');
  try {
    sqlite.pragma(`page_size = ${PAGE_SIZE_BYTES}`);
    sqlite.exec([courses, tees, holes, geometries].flatMap(buildTableStatements).join(';'));
    const db = drizzle(sqlite);
    db.transaction(() => {
      for (const course of catalogCourses) insertCourse(db, course);
    });
    sqlite.exec('VACUUM');
    const courseCount = db.select({ id: courses.id }).from(courses).all().length;
    return { database: sqlite.serialize(), courseCount };
  } finally {
    sqlite.close();
  }
}
