import type { Tags } from '../types';

/** An `uncertain` venue, such as an academy, is a course only if it has a card or mapped holes. */
export type VenueKind = 'course' | 'uncertain' | 'notCourse' | 'closed';

const CLOSED_PATTERN = /\b((permanently )?closed|former|defunct|abandoned|disused)\b/i;
const NOT_COURSE_PATTERN =
  /\b((driving|golf|practice|super) range|range$|mini(ature)?[ -]?golf|putt?[ -]putt?|putting|dis[ck] (golf|course)|frisbee|foot ?golf|top ?golf|drive shack|indoor|simulators?|adventures?|fun (center|park)|practice (area|facility|bunker|green|holes|grounds)|pro shop|starter|maintenance|association$|club ?house$|hole \d+$)/i;
const COURSE_PATTERN = /\b(golf|course|club|links?|par[ -]?3|pitch)\b/i;
const UNCERTAIN_PATTERN =
  /\b(golf (academy|schools?|center)|academy$|learning|teaching|training|practice|performance|first tee)\b/i;
const NOT_COURSE_GOLF_TAGS = ['driving_range', 'disc_golf', 'simulator', 'miniature', 'practice'];

export function classifyVenue(name: string, tags: Tags = {}): VenueKind {
  if (CLOSED_PATTERN.test(name) || tags.disused === 'yes' || tags.abandoned === 'yes') {
    return 'closed';
  }
  if (NOT_COURSE_PATTERN.test(name)) {
    // "Irish Oaks Golf Course and Driving Range" is a course.
    const includesCourse = name
      .split(/ (?:and|&|\/) /i)
      .slice(0, -1)
      .some((part) => COURSE_PATTERN.test(part) && !NOT_COURSE_PATTERN.test(part));
    return includesCourse ? 'course' : 'notCourse';
  }
  if (NOT_COURSE_GOLF_TAGS.includes(tags.golf ?? '')) {
    return /\b(course|club)\b/i.test(name) ? 'uncertain' : 'notCourse';
  }
  return UNCERTAIN_PATTERN.test(name) && !/\b(course|club)\b/i.test(name) ? 'uncertain' : 'course';
}

export function removeClosureWords(name: string): string {
  return name.replace(CLOSED_PATTERN, '');
}
