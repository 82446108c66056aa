import { isShortCourse } from '../routing/routings';
import type { Card, CourseSources, Facility } from '../types';
import {
  areNamesEquivalent,
  calculateNameCoverage,
  calculateNameSimilarity,
  listDistinctiveWords,
} from './nameMatching';
import {
  convertLabelToDesignation,
  formatCourseName,
  parseCourseName,
  type ParsedName,
} from './nameParsing';

const WHOLE_COURSE_PATTERN = /^((18|eighteen)( holes?)?|front .*back.*)$/i;

/** True for a facility such as "Blue Course", whose club is named only on the card. */
function omitsClubName(facility: Facility, card: Card): boolean {
  const [firstWord = ''] = listDistinctiveWords(card.name);
  return (
    !/\b(club|resort|at)\b/i.test(facility.name) &&
    calculateNameCoverage(facility.name, card.name) === 1 &&
    calculateNameCoverage(card.name, facility.name) < 1 &&
    calculateNameCoverage(firstWord, facility.name) === 0
  );
}

/** The map's name is preferred, because the scorecards have lost case and punctuation. */
function selectSourceName(
  { facility, card }: CourseSources,
  isOnlyCourse: boolean,
): string | undefined {
  if (!facility || !card) return (facility ?? card)?.name;
  const isOtherClub =
    !isOnlyCourse &&
    card.facility !== facility &&
    calculateNameSimilarity(card.name, facility.name) < 0.5;
  // The facility "Kings North at Beach National" does not name that club's West course.
  const namesOtherCourse =
    card.designation !== null &&
    calculateNameCoverage(card.designation, facility.name) === 0 &&
    areNamesEquivalent(facility.name.split(' at ')[1] ?? null, card.clubName) &&
    !areNamesEquivalent(facility.name, card.clubName);
  return isOtherClub || namesOtherCourse || omitsClubName(facility, card)
    ? card.clubName
    : facility.name;
}

function selectName(
  course: CourseSources,
  isOnlyCourse: boolean,
  fallbackName: string,
): ParsedName {
  const { card, routing } = course;
  const sourceName = selectSourceName(course, isOnlyCourse) ?? fallbackName;
  const parsedName = parseCourseName(sourceName);
  if (isOnlyCourse && parsedName.designation !== null) return parsedName;
  // On a club's only course, the holes' course tag is usually a variant of the club's name.
  const label = isOnlyCourse && sourceName !== fallbackName ? null : routing?.label;
  // The tail of "Casablanca Golf Club Casino" is not a course's name.
  const cardDesignation =
    !isOnlyCourse || /(course|nine|\d|\))$/i.test(card?.name ?? '') ? card?.designation : null;
  const designation =
    cardDesignation ?? (label ? convertLabelToDesignation(label, parsedName.clubName) : null);
  const isRedundant =
    designation === null ||
    parsedName.clubName.endsWith(`${designation} Course`) ||
    WHOLE_COURSE_PATTERN.test(designation) ||
    calculateNameCoverage(designation, parsedName.clubName) === 1;
  return { clubName: parsedName.clubName, designation: isRedundant ? null : designation };
}

function getHoleCount({ routing, card }: CourseSources): number {
  return (routing ?? card)?.holeCount ?? 0;
}

function isShort({ routing }: CourseSources): boolean {
  return routing !== null && isShortCourse(routing);
}

function describeNine(course: CourseSources, siblings: CourseSources[]): string {
  const nines = [course, ...siblings].filter((other) => getHoleCount(other) === 9);
  const offsets = nines.map(({ routing }) => routing?.numberOffset);
  const [offset] = offsets;
  if (offset !== undefined && offsets.some(Boolean)) return `Holes ${offset + 1}–${offset + 9}`;
  return nines.length > 1 ? 'Nine' : '9 Holes';
}

/** Describes a course that no source names. The club's main course needs no description. */
function describeCourse(course: CourseSources, siblings: CourseSources[]): string | null {
  const isMainCourse =
    (course.card !== null && getHoleCount(course) === 18 && !isShort(course)) ||
    siblings.every(
      (other) => getHoleCount(other) < getHoleCount(course) || (isShort(other) && !isShort(course)),
    );
  if (isMainCourse) return null;
  if (isShort(course)) return 'Short Course';
  return getHoleCount(course) === 18 ? 'Course' : describeNine(course, siblings);
}

/** Appends a letter to a name that occurs more than once in `names`. */
function formatUniqueName(name: ParsedName, names: ParsedName[]): string {
  const { clubName, designation } = name;
  const duplicates = names.filter((other) => formatCourseName(other) === formatCourseName(name));
  if (duplicates.length > 1) {
    const letter = String.fromCharCode('A'.charCodeAt(0) + duplicates.indexOf(name));
    return formatCourseName({ clubName, designation: `${designation ?? 'Course'} ${letter}` });
  }
  const isGeneric = designation === 'Course' || designation === 'Nine';
  return formatCourseName(isGeneric ? { clubName, designation: `Other ${designation}` } : name);
}

/** Names the courses of one facility, in order. `fallbackName` stands in for an unknown club. */
export function nameClubCourses(clubCourses: CourseSources[], fallbackName: string): string[] {
  // "Bethpage State Park (Black)" sets the spelling for the club's other courses.
  const verifiedClubName = clubCourses.find(({ card }) => card?.isVerified && card.designation)
    ?.card?.clubName;
  const names = clubCourses.map((course): ParsedName => {
    if (course.card?.isVerified) return { clubName: course.card.name, designation: null };
    const { clubName, designation } = selectName(course, clubCourses.length === 1, fallbackName);
    const isVerifiedClub =
      verifiedClubName && calculateNameSimilarity(verifiedClubName, clubName) === 1;
    return {
      clubName: isVerifiedClub ? verifiedClubName : clubName,
      designation:
        designation ??
        describeCourse(
          course,
          clubCourses.filter((other) => other !== course),
        ),
    };
  });
  return names.map((name) => formatUniqueName(name, names));
}
