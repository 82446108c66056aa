import { intersection, meanBy } from 'es-toolkit';

import { scoreCardFit } from '../cards/cardFit';
import { findDominantValue } from '../collections';
import { measureWalk } from '../holes/holeRefs';
import { areNamesEquivalent } from '../names/nameMatching';
import type { Card, MappedHole } from '../types';

/** Holes that are known to belong to one course, ordered by number. */
export interface Segment {
  holes: MappedHole[];
  first: MappedHole;
  last: MappedHole;
}

/** Approximate negative log-likelihoods, on the scale of `scoreCardFit`. */
const COSTS = {
  gap: 5,
  sameLabel: -6,
  otherLabel: 20,
  /** The nines of one course can have names of their own. */
  otherLabelAtTurn: 3,
  oneLabelMissing: 1.5,
  otherFacility: 6,
  oneFacilityMissing: 1,
  otherLengthClass: 4,
  repeatedStrokeIndex: 0.7,
  maxRepeatedStrokeIndexes: 2.8,
  /** Among several cards and shifts, one fits a hole or two by chance. */
  cardChoice: 3,
  /** A card can be wrong, so it cannot forbid a link that has no alternative. */
  maxCardConflict: 4,
};
const TYPICAL_WALK_METERS = 100;
/** The walk from the 9th green to the 10th tee passes the clubhouse. */
const TYPICAL_TURN_WALK_METERS = 160;
const MISSING_HOLE_METERS = 400;
const MIN_LENGTH_CLASS_HOLE_COUNT = 4;
const MAX_LENGTH_CLASS_RATIO = 1.45;
/** A nine may be mapped as 1–9, 10–18 or 19–27, and may be either half of a card. */
const NUMBER_SHIFTS = [0, 9, -9, -18];

function calculateWalkCost(from: MappedHole, to: MappedHole): number {
  const missingHoleCount = to.number - from.number - 1;
  const walkMeters = Math.max(0, measureWalk(from, to) - missingHoleCount * MISSING_HOLE_METERS);
  const typicalMeters = from.number === 9 ? TYPICAL_TURN_WALK_METERS : TYPICAL_WALK_METERS;
  // The distribution is heavy-tailed, because a cart path can run 1 km between houses.
  return 2 * Math.log1p((walkMeters / typicalMeters) ** 2) + (missingHoleCount > 0 ? COSTS.gap : 0);
}

function calculateLabelCost(from: MappedHole, to: MappedHole): number {
  if (from.label === null || to.label === null)
    return from.label === to.label ? 0 : COSTS.oneLabelMissing;
  if (areNamesEquivalent(from.label, to.label)) return COSTS.sameLabel;
  return from.number === 9 ? COSTS.otherLabelAtTurn : COSTS.otherLabel;
}

function calculateFacilityCost(head: Segment, tail: Segment): number {
  const [from, to] = [head, tail].map(({ holes }) =>
    findDominantValue(
      holes.map((hole) => hole.facility),
      0,
    ),
  );
  if (from === to) return 0;
  return from && to ? COSTS.otherFacility : COSTS.oneFacilityMissing;
}

/** False for a par-3 or executive nine beside a full-length one. */
export function haveSimilarLength(holes: MappedHole[], otherHoles: MappedHole[]): boolean {
  const ratio = meanBy(holes, ({ yards }) => yards) / meanBy(otherHoles, ({ yards }) => yards);
  return Math.max(ratio, 1 / ratio) <= MAX_LENGTH_CLASS_RATIO;
}

function calculateFigureCost({ holes }: Segment, { holes: otherHoles }: Segment): number {
  const repeatCount = intersection(
    holes.flatMap((hole) => hole.strokeIndex ?? []),
    otherHoles.flatMap((hole) => hole.strokeIndex ?? []),
  ).length;
  const isOtherLengthClass =
    Math.min(holes.length, otherHoles.length) >= MIN_LENGTH_CLASS_HOLE_COUNT &&
    !haveSimilarLength(holes, otherHoles);
  return (
    Math.min(repeatCount * COSTS.repeatedStrokeIndex, COSTS.maxRepeatedStrokeIndexes) +
    (isOtherLengthClass ? COSTS.otherLengthClass : 0)
  );
}

/** Negative when one card explains both segments, and positive when joining them spoils a fit. */
function calculateCardCost(head: Segment, tail: Segment, cards: Card[]): number {
  const fits = cards.flatMap((card) =>
    NUMBER_SHIFTS.map((shift) => ({
      headFit: scoreCardFit(head.holes, card, shift),
      tailFit: scoreCardFit(tail.holes, card, shift),
    })),
  );
  const headEvidence = calculateEvidence(fits.map(({ headFit }) => headFit));
  const tailEvidence = calculateEvidence(fits.map(({ tailFit }) => tailFit));
  const jointEvidence = calculateEvidence(fits.map(({ headFit, tailFit }) => headFit + tailFit));
  return Math.min(headEvidence + tailEvidence - jointEvidence, COSTS.maxCardConflict);
}

function calculateEvidence(fits: number[]): number {
  return Math.max(0, Math.max(...fits) - COSTS.cardChoice);
}

/** The cost of the hypothesis that the course of `head` continues with `tail`. */
export function calculateLinkCost(head: Segment, tail: Segment, cards: Card[]): number {
  return (
    calculateWalkCost(head.last, tail.first) +
    calculateLabelCost(head.last, tail.first) +
    calculateFacilityCost(head, tail) +
    calculateFigureCost(head, tail) +
    calculateCardCost(head, tail, cards)
  );
}
