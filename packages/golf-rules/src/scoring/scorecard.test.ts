import { describe, expect, it } from 'vitest';

import { calculateScorecard } from './scorecard';
import { buildCard, buildRound, PARS } from '../../test';

describe('calculateScorecard', () => {
  it.each([
    // Example of a governing body: https://www.usga.org/content/usga/home-page/handicapping/world-handicap-system/world-handicap-system-usga-golf-faqs/faqs---what-is-the-maximum-hole-score-.html
    { par: 4, courseHandicap: 15, strokeIndex: 10, expected: 7 },
    // Computed from the rules: https://www.usga.org/content/usga/home-page/handicapping/world-handicap-system/world-handicap-system-usga-golf-faqs/faqs---what-is-the-maximum-hole-score-.html
    { par: 4, courseHandicap: null, strokeIndex: 10, expected: 9 },
    // Test case of a public library
    { par: 4, courseHandicap: 11, strokeIndex: 18, expected: 6 },
    // Computed from the rules: https://www.mainegolf.org/clubs/club-services/world-handicap-system/maximum-hole-score/
    { par: 4, courseHandicap: -2, strokeIndex: 18, expected: 5 },
  ])(
    'caps stroke index $strokeIndex at $expected for course handicap $courseHandicap',
    ({ par, courseHandicap, strokeIndex, expected }) => {
      const round = buildRound({
        card: buildCard(Array(18).fill(par)),
        handicapIndex: courseHandicap,
        slope: 113,
        scores: Array(18).fill(15),
      });

      expect(calculateScorecard(round).holes[strokeIndex - 1]?.adjustedGross).toBe(expected);
    },
  );

  it('adjusts a 9 to 7 on a par 4 of stroke index 1 with course handicap 12 (acceptance check 6)', () => {
    const scorecard = calculateScorecard(buildRound({ handicapIndex: 10, scores: [9] }));

    expect(scorecard.courseHandicap).toBe(12);
    expect(scorecard.holes[0]?.adjustedGross).toBe(7);
  });

  it('leaves a blank hole out of the score to par', () => {
    const round = buildRound({ scores: [3, 4, 3, null, 4, ...PARS.slice(5)] });

    expect(calculateScorecard(round).totals.toPar).toBe(-2);
  });

  it('has no totals before the first score', () => {
    expect(calculateScorecard(buildRound()).totals).toMatchObject({
      gross: null,
      toPar: null,
      net: null,
      putts: null,
    });
  });

  it('counts a picked-up hole as its cap', () => {
    const round = buildRound({ handicapIndex: 10, scores: [{ isPickedUp: true }] });

    expect(calculateScorecard(round).totals.gross).toBe(7);
  });

  it('subtracts only the strokes received on the holes scored', () => {
    const round = buildRound({ manualCourseHandicap: 18, scores: [5, 6] });

    expect(calculateScorecard(round).totals.net).toBe(9);
  });

  it('adds strokes for a plus handicap', () => {
    const round = buildRound({ manualCourseHandicap: -2, gross: 72 });

    expect(calculateScorecard(round).totals.net).toBe(74);
  });

  it('keeps the cap at par + 5 with a typed course handicap', () => {
    const round = buildRound({ manualCourseHandicap: 5, scores: [12] });

    expect(calculateScorecard(round).holes[0]?.adjustedGross).toBe(9);
  });

  it('uses half the index on a nine', () => {
    const round = buildRound({
      card: buildCard(PARS.slice(0, 9)),
      handicapIndex: 20,
      rating: 36,
      slope: 113,
      gross: 43,
    });

    expect(calculateScorecard(round)).toMatchObject({ courseHandicap: 10, totals: { net: 33 } });
  });

  it('treats a missing stroke index as the hole number', () => {
    const card = buildCard().map((hole) => ({ ...hole, strokeIndex: null }));

    const { holes } = calculateScorecard(buildRound({ card, manualCourseHandicap: 2 }));

    expect(holes.filter((hole) => hole.strokesReceived > 0).map((hole) => hole.number)).toEqual([
      1, 2,
    ]);
  });

  it('has no score to par when a scored hole has no par', () => {
    const round = buildRound({ card: buildCard([null, ...PARS.slice(1)]), scores: [5, 5] });

    expect(calculateScorecard(round).totals).toMatchObject({ gross: 10, toPar: null });
  });
});
