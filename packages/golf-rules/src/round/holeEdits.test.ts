import { describe, expect, it } from 'vitest';

import { updateHoleScore } from './holeEdits';
import { buildRound } from '../../test';

const NOW = Date.UTC(2026, 5, 7);

describe('updateHoleScore', () => {
  it('clears putts when strokes are lowered below them', () => {
    const round = buildRound({ scores: [{ strokes: 5, putts: 3 }] });

    const { holes } = updateHoleScore(round, 1, { strokes: 2 }, NOW);

    expect(holes[0]).toMatchObject({ strokes: 2, putts: null });
  });

  it('clears strokes and putts when the golfer picks up', () => {
    const round = buildRound({ scores: [{ strokes: 5, putts: 3 }] });

    const { holes } = updateHoleScore(round, 1, { isPickedUp: true }, NOW);

    expect(holes[0]).toMatchObject({ isPickedUp: true, strokes: null, putts: null });
  });

  it('replaces a pick-up with entered strokes', () => {
    const round = buildRound({ scores: [{ isPickedUp: true }] });

    const { holes } = updateHoleScore(round, 1, { strokes: 6 }, NOW);

    expect(holes[0]).toMatchObject({ isPickedUp: false, strokes: 6 });
  });

  it.each([0, 16, 4.5])('refuses %d strokes', (strokes) => {
    expect(() => updateHoleScore(buildRound(), 1, { strokes }, NOW)).toThrow(
      'strokes must be between 1 and 15',
    );
  });

  it('refuses more putts than strokes', () => {
    const round = buildRound({ scores: [3] });

    expect(() => updateHoleScore(round, 1, { putts: 4 }, NOW)).toThrow(
      'putts must be between 0 and 3, received 4',
    );
  });

  it('applies an edit after the clock has gone back', () => {
    const round = buildRound({ startedAt: NOW, scores: [5] });

    const { holes } = updateHoleScore(round, 1, { strokes: 4 }, NOW - 60_000);

    expect(holes[0]).toMatchObject({ strokes: 4, updatedAt: NOW + 1 });
  });
});
