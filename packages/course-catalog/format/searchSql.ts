import { convertToRadians, type GeoPoint } from '@tap-in/golf-rules';
import { and, between, desc, inArray, like, lte, or, sql, type SQL } from 'drizzle-orm';

import { courses } from './schema';
import { buildNamePrefix, listQueryTowns, parseSearchQuery, type SearchTerm } from './searchText';

/** Relevance points. The first three are earned per term, the others once. */
const SCORES = {
  nameWord: 12,
  namePrefix: 6,
  otherWord: 1,
  exactTown: 100,
  nameStart: 1,
  verified: 2,
  local: 2,
};

/** A generic term earns little, so that "golf club" does not outweigh the rest of the name. */
const GENERIC_TERM_SCORE = 0.5;

/** About 80 km. */
const LOCAL_RADIUS_DEGREES = 0.7;

/** The squared equirectangular distance from `position`, in degrees of latitude. */
export function buildSquaredDistance(position: GeoPoint): SQL<number> {
  const latOffset = sql`(${courses.lat} - ${position.lat})`;
  const lngOffset = sql`((${courses.lng} - ${position.lng}) * ${getLongitudeScale(position)})`;
  return sql`(${latOffset} * ${latOffset} + ${lngOffset} * ${lngOffset})`;
}

/** The bounding box lets SQLite use the position index. */
export function buildRadiusFilter(position: GeoPoint, radiusDegrees: number): SQL | undefined {
  const lngRadius = radiusDegrees / getLongitudeScale(position);
  return and(
    between(courses.lat, position.lat - radiusDegrees, position.lat + radiusDegrees),
    between(courses.lng, position.lng - lngRadius, position.lng + lngRadius),
    lte(buildSquaredDistance(position), radiusDegrees ** 2),
  );
}

function getLongitudeScale(position: GeoPoint): number {
  return Math.cos(convertToRadians(position.lat));
}

function buildTermScore({ word, isRequired }: SearchTerm): SQL {
  if (!isRequired) return sql`(${like(courses.searchName, `% ${word}%`)}) * ${GENERIC_TERM_SCORE}`;
  return sql`case
    when ${like(courses.searchName, `% ${word} %`)} then ${SCORES.nameWord}
    when ${like(courses.searchName, `% ${word}%`)} then ${SCORES.namePrefix}
    when ${like(courses.searchText, `% ${word} %`)} then ${SCORES.otherWord}
    else 0 end`;
}

/** Returns `null` when `query` has no letter or digit. */
export function buildSearchClauses(
  query: string,
  near: GeoPoint | null,
): { filter: SQL | undefined; order: SQL[] } | null {
  const terms = parseSearchQuery(query);
  const requiredTerms = terms.filter((term) => term.isRequired);
  if (requiredTerms.length === 0) return null;

  const isExactTown = inArray(sql`lower(replace(${courses.town}, '.', ''))`, listQueryTowns(query));
  const scores = [
    ...terms.map(buildTermScore),
    sql`(${like(courses.searchName, `${buildNamePrefix(requiredTerms)}%`)}) * ${SCORES.nameStart}`,
    sql`${courses.isVerified} * ${SCORES.verified}`,
    sql`(${isExactTown}) * ${SCORES.exactTown}`,
    ...(near ? [sql`${buildRadiusFilter(near, LOCAL_RADIUS_DEGREES)} * ${SCORES.local}`] : []),
  ];
  return {
    filter: and(
      ...requiredTerms.map(({ prefixes }) =>
        or(...prefixes.map((prefix) => like(courses.searchText, `% ${prefix}%`))),
      ),
    ),
    order: [
      desc(sql.join(scores, sql` + `)),
      near ? buildSquaredDistance(near) : desc(sql`${courses.mappedHoleCount} > 0`),
    ],
  };
}
