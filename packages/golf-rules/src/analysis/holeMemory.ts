import { listPlayedHoles, type PlayedHole } from './playedHoles';
import { calculateMean, isPresent } from '../arithmetic';
import type { CardHole, Round } from '../round/types';

export type PhysicalHole = Pick<CardHole, 'courseId' | 'courseHoleNumber'>;

export interface HoleMemory {
  /** Each time that the hole was scored or picked up, newest first. */
  results: PlayedHole[];
  /** Like `averageStrokes`, it excludes picked-up holes. */
  bestStrokes: number | null;
  averageStrokes: number | null;
  lastWithNote: PlayedHole | null;
  lastWithShots: PlayedHole | null;
}

/** The golfer's history on one hole, from any tee. `rounds` are ordered newest first. */
export function calculateHoleMemory(
  rounds: readonly Round[],
  { courseId, courseHoleNumber }: PhysicalHole,
): HoleMemory {
  const holes = listPlayedHoles(
    rounds,
    (hole) => hole.courseId === courseId && hole.courseHoleNumber === courseHoleNumber,
  );
  const strokes = holes.map((hole) => hole.strokes).filter(isPresent);

  return {
    results: holes.filter((hole) => hole.strokes !== null || hole.isPickedUp),
    bestStrokes: strokes.length > 0 ? Math.min(...strokes) : null,
    averageStrokes: calculateMean(strokes),
    lastWithNote: holes.find(({ note }) => note.trim() !== '') ?? null,
    lastWithShots: holes.find(({ shots }) => shots.length > 0) ?? null,
  };
}
