import { range, sumBy } from 'es-toolkit';
import { munkres } from 'munkres';

import { CLUB_RADIUS_METERS } from '../cards/duplicateCards';
import { getEnd } from '../geometry/measurements';
import type { RadiusSearch } from '../geometry/spatialIndex';
import { MAX_HOLE_NUMBER, measureWalk } from '../holes/holeRefs';
import type { Card, MappedHole } from '../types';
import { calculateLinkCost, type Segment } from './linkCost';

/** The cost of leaving a segment without a continuation. */
const UNLINKED_COST = 13;
const MAX_LINK_METERS = 2500;
/** The clearest links come first: the longer segments that they form make the cards decisive. */
const ADJACENT_MARGINS = [7, 5, 3.5, 2.5, 2.5];
const GAP_MARGIN = 2.5;
const MAX_NUMBER_STEP = 9;

type Link = [headIndex: number, tailIndex: number];

function solveAssignment(costs: number[][]): { links: Link[]; totalCost: number } {
  const links = munkres(costs);
  return { links, totalCost: sumBy(links, ([row, column]) => costs[row]?.[column] ?? 0) };
}

/** Returns the links of the cheapest assignment that every alternative exceeds by `margin`. */
function findCertainLinks(costs: number[][], margin: number): Link[] {
  const { links, totalCost } = solveAssignment(costs);
  return links.filter(([headIndex, tailIndex]) => {
    const costsWithoutLink = costs.map((row, index) =>
      index === headIndex ? row.with(tailIndex, UNLINKED_COST) : row,
    );
    return solveAssignment(costsWithoutLink).totalCost - totalCost >= margin;
  });
}

/**
 * True when a nearby segment starts or ends inside the gap and overlaps `head` or `tail`. The gap
 * is then an undecided link to that segment, and not a missing hole.
 */
function isGapContested(head: Segment, tail: Segment, segments: Segment[]): boolean {
  const isInGap = (hole: MappedHole): boolean =>
    hole.number > head.last.number &&
    hole.number < tail.first.number &&
    hole.facility === head.last.facility;
  return segments.some(({ first, last }) => isInGap(first) !== isInGap(last));
}

interface LinkStep {
  fromNumber: number;
  toNumber: number;
  margin: number;
}

function linkSegments(
  segments: Segment[],
  step: LinkStep,
  searchCards: RadiusSearch<Card>,
): Segment[] {
  const heads = segments.filter(({ last }) => last.number === step.fromNumber);
  const tails = segments.filter(({ first }) => first.number === step.toNumber);
  if (heads.length === 0 || tails.length === 0) return segments;
  const costs = heads.map((head) => {
    const cards = searchCards(getEnd(head.last.line), CLUB_RADIUS_METERS);
    return tails.map((tail) =>
      measureWalk(head.last, tail.first) > MAX_LINK_METERS || isGapContested(head, tail, segments)
        ? UNLINKED_COST
        : Math.min(calculateLinkCost(head, tail, cards), UNLINKED_COST),
    );
  });
  const result = new Set(segments);
  for (const [headIndex, tailIndex] of findCertainLinks(costs, step.margin)) {
    const [head, tail] = [heads[headIndex], tails[tailIndex]];
    if (!head || !tail) continue;
    result.delete(head);
    result.delete(tail);
    result.add({ holes: [...head.holes, ...tail.holes], first: head.first, last: tail.last });
  }
  return [...result];
}

/** Lists the steps between numbers that differ by `numberStep`. 19–27 and 28–36 are separate nines. */
function listLinkSteps(numberStep: number, margin: number): LinkStep[] {
  const getBlock = (number: number): number => Math.max(2, Math.ceil(number / 9));
  return range(1, MAX_HOLE_NUMBER)
    .map((fromNumber) => ({ fromNumber, toNumber: fromNumber + numberStep, margin }))
    .filter(({ fromNumber, toNumber }) => getBlock(fromNumber) === getBlock(toNumber));
}

/** True for an unlinked hole whose number a longer segment also has: an alternate or a misnumbered hole. */
function isStrayHole({ holes, first }: Segment, segments: Segment[]): boolean {
  return (
    holes.length === 1 &&
    segments.some(
      (other) =>
        other.holes.length > 1 &&
        other.holes.some(
          ({ number, facility }) => number === first.number && facility === first.facility,
        ),
    )
  );
}

const LINK_STEPS = [
  ...ADJACENT_MARGINS.flatMap((margin) => listLinkSteps(1, margin)),
  ...[...range(2, MAX_NUMBER_STEP + 1), 1].flatMap((numberStep) =>
    listLinkSteps(numberStep, GAP_MARGIN),
  ),
];

/**
 * Chains the holes of a site into courses by course tag, boundary, card and the walk from green to
 * tee. A doubtful link is not made, so a course can come back as several fragments.
 */
export function traceCourses(site: MappedHole[], searchCards: RadiusSearch<Card>): MappedHole[][] {
  const linkAll = (segments: Segment[]): Segment[] =>
    LINK_STEPS.reduce((current, step) => linkSegments(current, step, searchCards), segments);
  const segments = linkAll(site.map((hole) => ({ holes: [hole], first: hole, last: hole })));
  // A stray hole makes the links around it ambiguous, so they get a second pass without it.
  return linkAll(segments.filter((segment) => !isStrayHole(segment, segments))).map(
    ({ holes }) => holes,
  );
}
