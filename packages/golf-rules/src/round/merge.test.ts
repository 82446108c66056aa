import { describe, expect, it } from 'vitest';

import { updateHoleScore } from './holeEdits';
import { mergeRounds } from './merge';
import { finishRound, updateProgress, updateSharing } from './roundEdits';
import { buildRound } from '../../test';

const NOW = Date.UTC(2026, 5, 7);

describe('mergeRounds', () => {
  const round = buildRound({ status: 'active' });

  it('keeps the holes that each device scored', () => {
    const first = updateHoleScore(round, 2, { strokes: 6 }, NOW);
    const second = updateHoleScore(round, 1, { strokes: 4 }, NOW);

    expect(mergeRounds(first, second).holes.map((hole) => hole.strokes)).toEqual([4, 6]);
  });

  it('takes the newer version of a hole', () => {
    const newer = updateHoleScore(round, 1, { strokes: 4 }, NOW + 1);
    const older = updateHoleScore(round, 1, { strokes: 6 }, NOW);

    expect(mergeRounds(newer, older).holes[0]?.strokes).toBe(4);
  });

  it('resolves equal timestamps the same way in either order', () => {
    const first = updateHoleScore(round, 1, { strokes: 4 }, NOW);
    const second = updateHoleScore(round, 1, { strokes: 6 }, NOW);

    expect(mergeRounds(first, second)).toEqual(mergeRounds(second, first));
  });

  it('keeps a round finished against a newer active copy', () => {
    const finished = finishRound(round, NOW);
    const active = updateProgress(round, { currentHole: 5 }, NOW + 1);

    expect(mergeRounds(finished, active).progress.status).toBe('finished');
  });

  it('keeps a round deleted against a newer finished copy', () => {
    const deleted = updateProgress(round, { status: 'deleted' }, NOW);
    const finished = finishRound(round, NOW + 1);

    expect(mergeRounds(finished, deleted).progress.status).toBe('deleted');
  });

  it('keeps a round private when a stale device scores a hole later', () => {
    const madePrivate = updateSharing(round, { visibility: 'private' }, NOW);
    const stale = updateHoleScore(round, 1, { strokes: 4 }, NOW + 1);

    expect(mergeRounds(madePrivate, stale).sharing.visibility).toBe('private');
  });
});
