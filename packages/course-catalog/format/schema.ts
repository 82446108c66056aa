import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Search scans this table, so geometry and cards are stored elsewhere. */
export const courses = sqliteTable(
  'courses',
  {
    id: text('id').notNull(),
    name: text('name').notNull(),
    town: text('town').notNull(),
    lat: real('lat').notNull(),
    lng: real('lng').notNull(),
    holeCount: integer('hole_count'),
    mappedHoleCount: integer('mapped_hole_count').notNull(),
    isVerified: integer('verified', { mode: 'boolean' }).notNull(),
    clubId: text('club_id'),
    /** The words of the name, from `buildSearchColumns`. */
    searchName: text('search_name').notNull(),
    /** The words of the name, town, state and aliases, from `buildSearchColumns`. */
    searchText: text('search_text').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id] }),
    index('courses_position').on(table.lat, table.lng),
    index('courses_club').on(table.clubId),
  ],
);

export const tees = sqliteTable(
  'tees',
  {
    courseId: text('course_id').notNull(),
    id: text('id').notNull(),
    name: text('name').notNull(),
    gender: text('gender', { enum: ['men', 'women'] }).notNull(),
    rating: real('rating'),
    slope: integer('slope'),
    ratedHoleCount: integer('rated_hole_count').$type<9 | 18>().notNull(),
    totalYards: integer('total_yards'),
    holeYards: text('hole_yards', { mode: 'json' }).$type<(number | null)[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.id] })],
);

export const holes = sqliteTable(
  'holes',
  {
    courseId: text('course_id').notNull(),
    number: integer('number').notNull(),
    par: integer('par'),
    strokeIndex: integer('stroke_index'),
    mappedYards: integer('mapped_yards'),
    greenLat: real('green_lat'),
    greenLng: real('green_lng'),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.number] })],
);

export const geometries = sqliteTable(
  'geometries',
  {
    courseId: text('course_id').notNull(),
    /** The result of `encodeCourseGeometry`. */
    encodedGeometry: text('encoded_geometry').notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId] })],
);
