import { describe, expect, it } from 'vitest';

import { finishRound } from './roundEdits';
import { DAY_MS, summarizeRound } from './summary';
import { buildCard, buildRound, PARS } from '../../test';

describe('summarizeRound', () => {
  it('takes the differential from the adjusted gross', () => {
    const round = buildRound({ handicapIndex: 10, scores: [12, ...PARS.slice(1)] });

    expect(summarizeRound(round)).toMatchObject({
      gross: 80,
      adjustedGross: 75,
      differential: 2.6,
    });
  });

  it('rates a nine against half the 18-hole rating', () => {
    const round = buildRound({
      card: buildCard(PARS.slice(0, 9)),
      rating: 62.5 / 2,
      slope: 114,
      gross: 45,
    });

    expect(summarizeRound(round).differential).toBe(13.6);
  });

  it('takes a past score as complete', () => {
    const summary = summarizeRound(buildRound({ pastScoreTotal: 85 }));

    expect(summary).toMatchObject({
      isComplete: true,
      gross: 85,
      differential: 11.3,
      exclusionReason: null,
    });
  });

  it.each([
    { expected: 'incomplete', round: buildRound({ scores: PARS.slice(0, 17) }) },
    { expected: 'optedOut', round: buildRound({ gross: 85, countsForHandicap: false }) },
    { expected: 'unrated', round: buildRound({ gross: 85, rating: null, slope: null }) },
    {
      expected: 'unknownPar',
      round: buildRound({ gross: 85, card: buildCard([null, ...PARS.slice(1)]) }),
    },
  ])('excludes a round from the index as $expected', ({ round, expected }) => {
    expect(summarizeRound(round).exclusionReason).toBe(expected);
  });

  it.each([
    { dayCount: 30, expected: null },
    { dayCount: 31, expected: 'expired' },
  ])(
    'has exclusion reason $expected when finished $dayCount days after its start',
    ({ dayCount, expected }) => {
      const round = buildRound({ status: 'saved', gross: 85 });

      const summary = summarizeRound(finishRound(round, round.startedAt + dayCount * DAY_MS));

      expect(summary.exclusionReason).toBe(expected);
    },
  );

  it('keeps a picked-up hole out of the tallies', () => {
    const round = buildRound({
      scores: [
        { isPickedUp: true, fairway: 'left' },
        { strokes: 5, fairway: 'hit' },
      ],
    });

    expect(summarizeRound(round).tallies.fairways).toEqual({ hit: 1, left: 0, right: 0 });
  });
});
