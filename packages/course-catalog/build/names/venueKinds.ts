import type { Tags } from '../types';

/** An `uncertain` venue, such as an academy, is a course only if it has a card or mapped holes. */
type VenueKind = 'course' | 'uncertain' | 'notCourse' | 'closed';

const CLOSED_PATTERN = /\b((permanently )?closed|former|defunct|abandoned|disused)\b/i;
const NOT_COURSE_PATTERNS = [
  /\b(driving|golf|practice|super) range|\brange$|\btop ?golf\b(?! (course|club))|drive shack/i,
  /\bmini(ature)?[ -]?golf|\bputt?[ -]putt?\b|\bputting|\badventures?\b|\bfun (center|park)/i,
  /\bdis[ck] (golf|course)|frisbee|\bfoot ?golf(?! (club|&|and))/i,
  /\bindoor|simulator|\b(dome|lounge|lab|studio)\b|instruction|golftec/i,
  /practice (area|facility|bunker|green|holes|grounds)|chipping green/i,
  /pro shop|\bstarter|maintenance|club ?house$/i,
  /\b(hole|tee|green) (No\. )?\d+$|^No\. \d+ .*\btee$|^\w+ hole$/i,
];
const COURSE_PATTERN = /\b(golf|course|club|links?|par[ -]?3|pitch)\b/i;
const UNCERTAIN_PATTERN =
  /\b(golf (academy|schools?|center)|academy$|association$|learning|teaching|training|practice|performance|first tee)\b/i;
const NOT_COURSE_GOLF_TAGS = ['driving_range', 'disc_golf', 'simulator', 'miniature', 'practice'];

function namesOtherVenue(name: string): boolean {
  return NOT_COURSE_PATTERNS.some((pattern) => pattern.test(name));
}

export function classifyVenue(name: string, tags: Tags = {}): VenueKind {
  if (CLOSED_PATTERN.test(name) || tags.disused === 'yes' || tags.abandoned === 'yes') {
    return 'closed';
  }
  if (namesOtherVenue(name)) {
    // "Irish Oaks Golf Course and Driving Range" is a course.
    const includesCourse = name
      .split(/ (?:and|&|\/) /i)
      .slice(0, -1)
      .some((part) => COURSE_PATTERN.test(part) && !namesOtherVenue(part));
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
