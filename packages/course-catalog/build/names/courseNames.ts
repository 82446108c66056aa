import { isShortCourse } from '../courses/mergeSources';
import type { Card, CourseSources, Facility } from '../types';
import {
  calculateNameCoverage,
  calculateNameSimilarity,
  listDistinctiveWords,
} from './nameMatching';
import { convertLabelToDesignation, parseCourseName, type ParsedName } from './nameParsing';

const UNNAMED_COURSE = 'Unnamed course';

function formatName({ clubName, designation }: ParsedName): string {
  const baseName = clubName.replace(/ \((.*)\)$/, ', $1');
  return designation === null ? clubName : `${baseName} (${designation})`;
}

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

/** The map spells names better, and the cards know more designations. */
function selectName({ facility, card, routing }: CourseSources, isOnlyCourse: boolean): ParsedName {
  if (card?.isVerified) return { clubName: card.name, designation: null };
  const isOtherClub =
    card &&
    facility &&
    !isOnlyCourse &&
    card.facility !== facility &&
    calculateNameSimilarity(card.name, facility.name) < 0.5;
  const usesCardName = card && (!facility || isOtherClub || omitsClubName(facility, card));
  const name = usesCardName ? card.clubName : (facility?.name ?? UNNAMED_COURSE);
  const parsedName = parseCourseName(name);
  const label =
    routing?.label && (!isOnlyCourse || name === UNNAMED_COURSE)
      ? convertLabelToDesignation(routing.label, name)
      : null;
  const designation = card?.designation ?? label;
  const isRedundant =
    designation === null ||
    calculateNameCoverage(designation, name) === 1 ||
    (isOnlyCourse && parsedName.designation !== null);
  return isRedundant
    ? { clubName: name, designation: null }
    : { clubName: parsedName.clubName, designation };
}

/** Describes a course that no source names. The club's only full-length course needs no description. */
function describeCourse(course: CourseSources, clubCourses: CourseSources[]): string | null {
  const getHoleCount = ({ routing, card }: CourseSources): number =>
    (routing ?? card)?.holeCount ?? 0;
  const isShort = ({ routing }: CourseSources): boolean =>
    routing !== null && isShortCourse(routing);
  const holeCount = getHoleCount(course);
  const rivals = clubCourses.filter(
    (other) =>
      other !== course && getHoleCount(other) >= holeCount && (isShort(course) || !isShort(other)),
  );
  if (rivals.length === 0) return null;
  if (isShort(course)) return 'Short Course';
  if (holeCount === 18) return 'Course';
  const offset = course.routing?.numberOffset;
  const isNumberedThrough = clubCourses.some(({ routing }) => routing?.numberOffset === 18);
  return isNumberedThrough && offset !== undefined ? `Holes ${offset + 1}–${offset + 9}` : 'Nine';
}

/** Names the courses of one facility, in order, so that no two names are the same. */
export function nameClubCourses(clubCourses: CourseSources[]): string[] {
  const isOnlyCourse = clubCourses.length === 1;
  const entries = clubCourses.map((course) => ({ course, ...selectName(course, isOnlyCourse) }));
  const names = entries.map(({ course, clubName, designation }) => {
    if (designation !== null || course.card?.isVerified) return { clubName, designation };
    const namesakes = entries.filter(
      (entry) => entry.clubName === clubName || entry.course.card?.isVerified,
    );
    return {
      clubName,
      designation: describeCourse(
        course,
        namesakes.map((entry) => entry.course),
      ),
    };
  });
  return names.map((name) => {
    const duplicates = names.filter((other) => formatName(other) === formatName(name));
    const letter = String.fromCharCode('A'.charCodeAt(0) + duplicates.indexOf(name));
    if (duplicates.length > 1)
      return formatName({ ...name, designation: `${name.designation ?? 'Course'} ${letter}` });
    const isGeneric = name.designation === 'Course' || name.designation === 'Nine';
    return formatName(isGeneric ? { ...name, designation: `Other ${name.designation}` } : name);
  });
}
