import { randomUUID } from 'node:crypto';

import {
  createRound,
  DAY_MS,
  extractTeeSnapshot,
  updateHoleScore,
  type CardHole,
  type Group,
  type HoleChanges,
  type NewRoundSetup,
  type Round,
  type RoundSharing,
  type RoundStatus,
} from '../src';

/** Par 36 out and 36 in. */
export const PARS = [4, 5, 4, 4, 3, 5, 3, 4, 4, 4, 4, 3, 4, 5, 4, 4, 3, 5];

/** The stroke index of each hole is its number. */
export function buildCard(pars: (number | null)[] = PARS): CardHole[] {
  return pars.map((par, index) => ({
    number: index + 1,
    par,
    strokeIndex: index + 1,
    yards: par === null ? null : par * 90,
    courseId: 'test-course',
    courseHoleNumber: index + 1,
  }));
}

/** Scores that add up to `gross`, with the strokes over par spread evenly from the first hole. */
export function buildStrokes(gross: number, pars: number[] = PARS): number[] {
  const toPar = gross - pars.reduce((total, par) => total + par, 0);
  return pars.map((par, index) => par + Math.ceil((toPar - index) / pars.length));
}

export interface RoundOptions extends Partial<NewRoundSetup> {
  id?: string;
  startedAt?: number;
  status?: RoundStatus;
  currentHole?: number;
  sharing?: Partial<RoundSharing>;
  /** One per card hole: strokes, a full entry, or `null` for a blank hole. */
  scores?: (number | HoleChanges | null)[];
  /** Shorthand for `scores` that add up to this total. */
  gross?: number;
}

/** A finished 18-hole round on a par 72 rated 72.0/130, by a golfer without an index. */
export function buildRound(options: RoundOptions = {}): Round {
  const {
    id = randomUUID(),
    startedAt = Date.UTC(2026, 5, 6, 15),
    status = 'finished',
    currentHole,
    sharing,
    scores,
    gross,
    ...setup
  } = options;
  const card = setup.card ?? buildCard();
  let round = createRound({
    id,
    now: startedAt,
    visibility: 'public',
    setup: {
      courseId: 'test-course',
      courseName: 'Heron Creek',
      teeId: 'men-white',
      teeName: 'White',
      gender: 'men',
      holesPlayed: card.length === 18 ? '18' : 'front',
      startingHole: card[0]?.number ?? 1,
      card,
      rating: card.length === 18 ? 72 : 36,
      slope: 130,
      countsForHandicap: true,
      handicapIndex: null,
      manualCourseHandicap: null,
      localDate: new Date(startedAt).toISOString().slice(0, 10),
      isTrackingPuttsAndFairways: true,
      pastScoreTotal: null,
      groupId: null,
      ...setup,
    },
  });

  const pars = card.map((hole) => hole.par ?? 4);
  const entries = scores ?? (gross === undefined ? [] : buildStrokes(gross, pars));
  card.forEach((hole, index) => {
    const entry = entries[index];
    if (!entry) return;
    round = updateHoleScore(
      round,
      hole.number,
      typeof entry === 'number' ? { strokes: entry } : entry,
      startedAt,
    );
  });

  return {
    ...round,
    progress: {
      ...round.progress,
      status,
      currentHole: currentHole ?? round.setup.startingHole,
      finishedAt: status === 'finished' ? startedAt : null,
    },
    sharing: { ...round.sharing, ...sharing },
  };
}

/** One round a day, oldest first, the last one at `lastStartedAt`. */
export function buildRoundSeries(
  options: RoundOptions[],
  lastStartedAt = Date.UTC(2026, 5, 6, 15),
) {
  return options.map((roundOptions, index) =>
    buildRound({
      startedAt: lastStartedAt - (options.length - 1 - index) * DAY_MS,
      ...roundOptions,
    }),
  );
}

export interface GuestOptions extends RoundOptions {
  name: string;
  courseHandicap?: number;
}

/** The group of `ownerRound`, with `guests` from slot 1 on. Their tee and scores are `buildRound`'s. */
export function buildGroup(ownerRound: Round, guests: GuestOptions[] = []): Group {
  return {
    id: ownerRound.setup.groupId ?? randomUUID(),
    ownerRoundId: ownerRound.id,
    guests: guests.map(({ name, courseHandicap = null, ...options }, index) => {
      const { setup, holes, startedAt } = buildRound(options);
      const tee = extractTeeSnapshot(setup);
      const details = { name, courseHandicap, tee, isRemoved: false, updatedAt: startedAt };
      return { slot: index + 1, details, holes };
    }),
  };
}
