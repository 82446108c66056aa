import type { CourseScorecard, Tee } from './types';
import type { Gender } from '../round/types';

/** The name of the only tee of a course that lists none. */
const FALLBACK_TEE_NAME = 'Standard';

const DEFAULT_TEE_NAMES: Record<Gender, string> = { men: 'White', women: 'Red' };

export type TeeIdentity = Pick<Tee, 'id' | 'name' | 'gender'>;

/** "women-red". Deriving it from `name` makes two devices that add the same tee agree. */
export function createTeeId(gender: Gender, name: string): string {
  return [gender, ...(name.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [])].join('-');
}

function parseTeeGender(teeId: string): Gender {
  return teeId.startsWith('women-') ? 'women' : 'men';
}

/** The id of the same tee markers as rated for `gender`. */
function convertTeeId(teeId: string, gender: Gender): string {
  return teeId.replace(/^(wo)?men/, gender);
}

export function createBlankTee({ id, name, gender }: TeeIdentity): Tee {
  return {
    id,
    name,
    gender,
    rating: null,
    slope: null,
    ratedHoleCount: 18,
    totalYards: null,
    holeYards: [],
    holePars: [],
    holeStrokeIndexes: [],
  };
}

export function hasRating({ rating, slope }: Pick<Tee, 'rating' | 'slope'>): boolean {
  return rating !== null && slope !== null;
}

/**
 * Every tee that `gender` can play, longest first, and never none. A tee that is listed only for
 * the other gender is included with its yardage and without its rating.
 */
export function listPlayableTees(course: CourseScorecard, gender: Gender): [Tee, ...Tee[]] {
  const listedTees = course.tees.filter((tee) => tee.gender === gender);
  const unlistedTees = course.tees
    .filter((tee) => tee.gender !== gender)
    .map(({ id, name, totalYards, holeYards }) => ({
      ...createBlankTee({ id: convertTeeId(id, gender), name, gender }),
      totalYards,
      holeYards,
    }))
    .filter(({ id }) => !listedTees.some((tee) => tee.id === id));
  const name = FALLBACK_TEE_NAME;
  const [firstTee = createBlankTee({ id: createTeeId(gender, name), name, gender }), ...otherTees] =
    [...listedTees, ...unlistedTees].sort((a, b) => (b.totalYards ?? 0) - (a.totalYards ?? 0));
  return [firstTee, ...otherTees];
}

export function findPlayableTee(course: CourseScorecard, teeId: string): Tee | undefined {
  return listPlayableTees(course, parseTeeGender(teeId)).find((tee) => tee.id === teeId);
}

/** The version of `tee` on `course`, or a blank one when `course` has no such tee. */
export function resolveTee(course: CourseScorecard, tee: TeeIdentity): Tee {
  return findPlayableTee(course, tee.id) ?? createBlankTee(tee);
}

/** The tee with `preferredTeeId`, else the usual one for that id's gender, else one of medium length. */
export function getDefaultTee(course: CourseScorecard, preferredTeeId = ''): Tee {
  const gender = parseTeeGender(preferredTeeId);
  const tees = listPlayableTees(course, gender);
  const candidates = tees.some(hasRating) ? tees.filter(hasRating) : tees;
  return (
    tees.find((tee) => tee.id === preferredTeeId) ??
    candidates.find((tee) => tee.name === DEFAULT_TEE_NAMES[gender]) ??
    candidates[Math.floor(candidates.length / 2)] ??
    tees[0]
  );
}

/** The same markers as `tee`, as rated for `gender`. */
export function getTeeForGender(course: CourseScorecard, tee: Tee, gender: Gender): Tee {
  return getDefaultTee(course, convertTeeId(tee.id, gender));
}
