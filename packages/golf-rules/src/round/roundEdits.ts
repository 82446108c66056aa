import { mergeProgress } from './merge';
import type {
  Round,
  RoundProgress,
  RoundSetup,
  RoundSharing,
  Timestamp,
  Visibility,
} from './types';
import { calculateEditTimestamp, type Versioned } from './versioning';

type Changes<Part> = Partial<Omit<Part, 'updatedAt'>>;

export type NewRoundSetup = Omit<RoundSetup, 'updatedAt'>;

interface NewRound {
  id: string;
  setup: NewRoundSetup;
  visibility: Visibility;
  now: Timestamp;
}

export function createRound({ id, setup, visibility, now }: NewRound): Round {
  return {
    id,
    startedAt: now,
    setup: { ...setup, updatedAt: now },
    progress: {
      status: 'active',
      currentHole: setup.startingHole,
      finishedAt: null,
      updatedAt: now,
    },
    sharing: { note: '', visibility, postedAt: null, updatedAt: now },
    holes: [],
  };
}

function applyChanges<Part extends Versioned>(
  part: Part,
  changes: Changes<Part>,
  now: Timestamp,
): Part {
  return { ...part, ...changes, updatedAt: calculateEditTimestamp(part, now) };
}

export function updateSetup(round: Round, changes: Changes<RoundSetup>, now: Timestamp): Round {
  return { ...round, setup: applyChanges(round.setup, changes, now) };
}

export function updateSharing(round: Round, changes: Changes<RoundSharing>, now: Timestamp): Round {
  return { ...round, sharing: applyChanges(round.sharing, changes, now) };
}

/** Ignores a change that would reopen a finished round or revive a deleted one. */
export function updateProgress(
  round: Round,
  changes: Changes<RoundProgress>,
  now: Timestamp,
): Round {
  return {
    ...round,
    progress: mergeProgress(round.progress, applyChanges(round.progress, changes, now)),
  };
}

/** Idempotent. */
export function finishRound(round: Round, now: Timestamp): Round {
  if (round.progress.status === 'finished') return round;
  return updateProgress(round, { status: 'finished', finishedAt: now }, now);
}

/** Idempotent. */
export function postRound(round: Round, now: Timestamp): Round {
  return round.sharing.postedAt === null ? updateSharing(round, { postedAt: now }, now) : round;
}
