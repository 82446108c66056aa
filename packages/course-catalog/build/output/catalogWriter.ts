import Database from 'better-sqlite3';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { getTableConfig, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import { round, uniqBy } from 'es-toolkit';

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

/** Uses one prepared statement, which is ten times faster than drizzle's query builder. */
function writeTable<Table extends SQLiteTable>(
  sqlite: Database.Database,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  sqlite.exec(buildTableStatements(table).join(';'));
  const columns = Object.entries(getTableColumns(table));
  const statement = sqlite.prepare(
    `INSERT INTO ${getTableName(table)} VALUES (${columns.map(() => '?').join()})`,
  );
  sqlite.transaction(() => {
    for (const row of rows)
      statement.run(columns.map(([key, column]) => column.mapToDriverValue(row[key])));
  })();
}

function createCourseRow(course: CatalogCourse): typeof courses.$inferSelect {
  return {
    ...course,
    ...buildSearchColumns(course),
    lat: round(course.position[1], COORDINATE_DECIMALS),
    lng: round(course.position[0], COORDINATE_DECIMALS),
    holeCount: course.holes.length || null,
    mappedHoleCount: course.holes.filter(({ greenCenter }) => greenCenter).length,
  };
}

function createHoleRows(course: CatalogCourse): (typeof holes.$inferSelect)[] {
  return course.holes.map(({ greenCenter, ...hole }) => ({
    ...hole,
    courseId: course.id,
    greenLat: greenCenter && round(greenCenter.lat, COORDINATE_DECIMALS),
    greenLng: greenCenter && round(greenCenter.lng, COORDINATE_DECIMALS),
  }));
}

function createTeeRows(course: CatalogCourse): (typeof tees.$inferSelect)[] {
  const rows = course.tees.map((tee) => ({
    ...tee,
    courseId: course.id,
    id: [tee.gender, ...splitSearchWords(tee.name)].join('-'),
  }));
  return uniqBy(rows, ({ id }) => id);
}

function createGeometryRows({
  id,
  encodedGeometry,
}: CatalogCourse): (typeof geometries.$inferSelect)[] {
  return encodedGeometry === null ? [] : [{ courseId: id, encodedGeometry }];
}

/** Returns the contents of a SQLite file that holds `catalogCourses`. */
export function serializeCatalog(catalogCourses: CatalogCourse[]): Buffer {
  const sqlite = new Database(':memory:');
  sqlite.pragma(`page_size = ${PAGE_SIZE_BYTES}`);
  writeTable(sqlite, courses, catalogCourses.map(createCourseRow));
  writeTable(sqlite, holes, catalogCourses.flatMap(createHoleRows));
  writeTable(sqlite, tees, catalogCourses.flatMap(createTeeRows));
  writeTable(sqlite, geometries, catalogCourses.flatMap(createGeometryRows));
  const contents = sqlite.exec('VACUUM').serialize();
  sqlite.close();
  return contents;
}
