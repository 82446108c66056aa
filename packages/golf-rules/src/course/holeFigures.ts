import { sumIfAllPresent } from '../arithmetic';
import type { CourseScorecard, Tee } from './types';
import type { CardHole } from '../round/types';

/** A course without a known hole count is played as 18 holes. */
export function getPlayableHoleCount(course: Pick<CourseScorecard, 'holeCount'>): number {
  return course.holeCount ?? 18;
}

/** The first `holeCount` holes as played from `tee`. After the last hole of `course` comes its first. */
export function listCardHoles(
  course: CourseScorecard,
  tee: Tee,
  holeCount = getPlayableHoleCount(course),
): CardHole[] {
  return Array.from({ length: holeCount }, (_, cardIndex) => {
    const holeIndex = cardIndex % getPlayableHoleCount(course);
    const hole = course.holes.find(({ number }) => number === holeIndex + 1);
    const hasTeeYards = course.tees.some(({ holeYards }) => holeYards[holeIndex]);
    return {
      number: cardIndex + 1,
      par: tee.holePars[holeIndex] ?? hole?.par ?? null,
      strokeIndex: tee.holeStrokeIndexes[holeIndex] ?? hole?.strokeIndex ?? null,
      yards: (hasTeeYards ? tee.holeYards[holeIndex] : hole?.mappedYards) ?? null,
      courseId: course.id,
      courseHoleNumber: holeIndex + 1,
    };
  });
}

/** The listed length of `tee`, else the sum of its holes, or `null` when a hole has no length. */
export function calculateTeeYards(course: CourseScorecard, tee: Tee): number | null {
  return tee.totalYards ?? sumIfAllPresent(listCardHoles(course, tee).map(({ yards }) => yards));
}
