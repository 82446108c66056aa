import { calculateSum, isPresent, LIMITS, METERS_PER_YARD } from '@tap-in/golf-rules';
import { range, startCase, uniq } from 'es-toolkit';

import { areStrokeIndexesPlausible, isInRange } from '../cards/holeFigures';
import { convertToGeoPoint } from '../geometry/measurements';
import { shiftHoleNumbers } from '../routing/routings';
import type { CardTee, CatalogCourse, CourseSources, HoleCount, MappedHole } from '../types';

/** A boundary with this many greens holds more than one nine. */
const MIN_EIGHTEEN_GREEN_COUNT = 17;
const DISTANCE_TAG_PREFIX = 'dist:';
const TAGGED_TO_MAPPED_LENGTH = { min: 0.4, max: 1.4 };

function getHoleCount(
  { facility, card, routing }: CourseSources,
  isOnlyCourse: boolean,
): HoleCount | null {
  if (!routing) return card?.holeCount ?? null;
  if (card && card.pars.length + card.tees.length > 0) return card.holeCount;
  if (/\b(nine|9)\b/i.test(facility?.name ?? '')) return routing.holeCount;
  const hasUnmappedNine =
    routing.numberOffset === 9 || (facility?.greenCount ?? 0) >= MIN_EIGHTEEN_GREEN_COUNT;
  if (isOnlyCourse && hasUnmappedNine) return 18;
  // A tenth hole alone is a spare hole.
  return routing.holes.some(({ number }) => number > 10) ? 18 : 9;
}

/** Parses "412", "412 yd" or "377 m". US mappers omit the unit when it is yards. */
function parseTaggedYards(hole: MappedHole | undefined, key: string): number | null {
  const text = hole?.tags[key];
  if (!hole || !text) return null;
  const yards = Math.round(Number.parseFloat(text) / (/\d ?m$/.test(text) ? METERS_PER_YARD : 1));
  return isInRange(yards, LIMITS.holeYards) &&
    isInRange(yards / hole.yards, TAGGED_TO_MAPPED_LENGTH)
    ? yards
    : null;
}

function listMappedTees(holes: (MappedHole | undefined)[], holeCount: HoleCount): CardTee[] {
  return uniq(holes.flatMap((hole) => Object.keys(hole?.tags ?? {})))
    .filter((key) => key.startsWith(DISTANCE_TAG_PREFIX))
    .map((key): CardTee => {
      const holeYards = holes.map((hole) => parseTaggedYards(hole, key));
      return {
        name: startCase(key.slice(DISTANCE_TAG_PREFIX.length)),
        gender: 'men',
        rating: null,
        slope: null,
        ratedHoleCount: holeCount,
        totalYards: holeYards.every(isPresent) ? calculateSum(holeYards) : null,
        holeYards,
      };
    })
    .filter(({ holeYards }) => holeYards.filter(isPresent).length > holeCount / 2);
}

interface CourseFigures extends Pick<CatalogCourse, 'holes' | 'tees'> {
  mappedHoles: MappedHole[];
}

/** Takes each figure from the card, else from the map. `isOnlyCourse` refers to the facility. */
export function selectFigures(sources: CourseSources, isOnlyCourse: boolean): CourseFigures {
  const { card, routing } = sources;
  const holeCount = getHoleCount(sources, isOnlyCourse);
  if (holeCount === null) return { holes: [], tees: [], mappedHoles: [] };
  const isBackNine = routing?.numberOffset === 9 && holeCount > routing.holeCount;
  const mappedHoles = shiftHoleNumbers(routing?.holes ?? [], isBackNine ? 9 : 0).filter(
    ({ number }) => number <= holeCount,
  );
  const slots = range(holeCount).map((index) =>
    mappedHoles.find(({ number }) => number === index + 1),
  );
  const hasMappedIndexes = areStrokeIndexesPlausible(
    mappedHoles.flatMap((hole) => hole.strokeIndex ?? []),
  );
  const cardTees =
    card?.tees.filter((tee) => tee.totalYards !== null || tee.holeYards.length > 0) ?? [];
  return {
    holes: slots.map((hole, index) => ({
      number: index + 1,
      par: card?.pars[index] ?? hole?.par ?? null,
      strokeIndex:
        card?.strokeIndexes[index] ?? (hasMappedIndexes ? hole?.strokeIndex : null) ?? null,
      mappedYards: hole?.yards ?? null,
      greenCenter: hole?.green ? convertToGeoPoint(hole.green.center) : null,
    })),
    tees: cardTees.length > 0 ? cardTees : listMappedTees(slots, holeCount),
    mappedHoles,
  };
}
