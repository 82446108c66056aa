import { maxBy, orderBy, sortBy } from 'es-toolkit';

import { CONCLUSIVE_FIT, contradictsCard, scoreCardFit } from '../cards/cardFit';
import { CLUB_RADIUS_METERS } from '../cards/duplicateCards';
import { measureDistance } from '../geometry/measurements';
import { indexByPosition } from '../geometry/spatialIndex';
import { calculateNameCoverage, calculateNameSimilarity } from '../names/nameMatching';
import { shiftHoleNumbers } from '../routing/routings';
import type { Card, MappedHole, Routing } from '../types';
import { MAX_POSITION_ERROR_METERS } from './cardFacilities';

/** Added to the fit of the figures when ranking candidate pairs. */
const BONUSES = { verified: 100, sameFacility: 4, sameLabel: 8, designation: 3, sameHoleCount: 3 };
/** A card of the same club is accepted down to this fit per hole. */
const MIN_FIT_PER_HOLE = -0.3;
/** A card of another club needs this fit per hole. */
const MIN_FOREIGN_FIT_PER_HOLE = 0.65;
const MIN_DISTANT_FIT = 1.5 * CONCLUSIVE_FIT;
const MIN_SCORE_MARGIN = 2;
const MAX_UNNAMED_ROUTING_METERS = 1200;

export interface CardMatch {
  card: Card;
  routing: Routing;
  /** The holes of `routing` that agree with the card, numbered as on the card. */
  holes: MappedHole[];
}

interface Candidate extends CardMatch {
  fit: number;
  score: number;
}

function isSameClub(card: Card, { facility, position }: Routing): boolean {
  if (
    facility &&
    (facility === card.facility || calculateNameSimilarity(card.name, facility.name) > 0.5)
  )
    return true;
  return !facility && measureDistance(card.position, position) <= MAX_UNNAMED_ROUTING_METERS;
}

function swapNines(holes: MappedHole[]): MappedHole[] {
  return sortBy(
    holes.map((hole) => ({ ...hole, number: ((hole.number + 8) % 18) + 1 })),
    ['number'],
  );
}

function alignHoles(card: Card, routing: Routing): Pick<Candidate, 'holes' | 'fit'> {
  const isBackNine = routing.numberOffset === 9 && card.holeCount === 18;
  const holes = shiftHoleNumbers(routing.holes, isBackNine ? 9 : 0);
  const fit = scoreCardFit(holes, card);
  const swappedHoles = swapNines(holes);
  const swappedFit = scoreCardFit(swappedHoles, card);
  if (swappedFit < Math.max(fit, 0) + CONCLUSIVE_FIT) return { holes, fit };
  // The club has swapped its nines, and only a verified card shows which source is current.
  return { holes: card.isVerified ? swappedHoles : [], fit: swappedFit };
}

/** A card that no facility anchors can be far from its holes, and then needs a stronger fit. */
function isWithinReach(card: Card, routing: Routing): boolean {
  return (
    measureDistance(card.position, routing.position) <= CLUB_RADIUS_METERS ||
    (!card.facility?.boundary.length &&
      !routing.facility &&
      scoreCardFit(routing.holes, card) >= MIN_DISTANT_FIT)
  );
}

function createCandidate(card: Card, routing: Routing): Candidate[] {
  if (routing.holeCount > card.holeCount) return [];
  const { holes, fit } = alignHoles(card, routing);
  const hasSameFacility = card.facility !== null && card.facility === routing.facility;
  const hasSameLabel =
    card.designation !== null &&
    calculateNameCoverage(card.designation, routing.label ?? routing.facility?.name ?? '') === 1;
  const isConclusive =
    fit >= Math.max(CONCLUSIVE_FIT, MIN_FOREIGN_FIT_PER_HOLE * routing.holes.length);
  const minFit = hasSameFacility || !card.facility ? MIN_FIT_PER_HOLE * routing.holes.length : 1;
  const isCompatible =
    card.distantCopyNames.length === 0 && isSameClub(card, routing) && fit >= minFit;
  if (!isConclusive && !isCompatible) return [];
  const score =
    fit +
    Number(card.isVerified && isConclusive) * BONUSES.verified +
    Number(hasSameFacility) * BONUSES.sameFacility +
    Number(hasSameLabel) * BONUSES.sameLabel +
    Number(card.designation !== null) * BONUSES.designation +
    Number(card.holeCount === routing.holeCount) * BONUSES.sameHoleCount;
  return [
    { card, routing, holes: holes.filter((hole) => !contradictsCard(hole, card)), fit, score },
  ];
}

/** True when the card suits other holes, or a card with another designation suits these, as well. */
function isAmbiguous(candidate: Candidate, alternatives: Candidate[]): boolean {
  const rivals = alternatives.filter(({ card, routing }) =>
    card === candidate.card
      ? routing !== candidate.routing
      : routing === candidate.routing && card.designation !== candidate.card.designation,
  );
  const rivalScore = maxBy(rivals, ({ score }) => score)?.score ?? -Infinity;
  return candidate.fit < CONCLUSIVE_FIT && candidate.score - rivalScore < MIN_SCORE_MARGIN;
}

/** Pairs cards with routings one to one, best agreement first. An ambiguous pair is not made. */
export function matchCardsToRoutings(cards: Card[], routings: Routing[]): CardMatch[] {
  const searchRoutings = indexByPosition(routings);
  const candidates = cards.flatMap((card) =>
    searchRoutings(card.position, MAX_POSITION_ERROR_METERS)
      .filter((routing) => isWithinReach(card, routing))
      .flatMap((routing) => createCandidate(card, routing)),
  );
  const matchedRecords = new Set<Card | Routing>();
  const isAvailable = ({ card, routing }: Candidate): boolean =>
    !matchedRecords.has(card) && !matchedRecords.has(routing);
  const matches: CardMatch[] = [];
  for (const candidate of orderBy(candidates, ['score'], ['desc'])) {
    if (!isAvailable(candidate) || isAmbiguous(candidate, candidates.filter(isAvailable))) continue;
    matchedRecords.add(candidate.card).add(candidate.routing);
    matches.push(candidate);
  }
  return matches;
}
