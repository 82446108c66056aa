import { describe, expect, it } from 'vitest';

import { calculateRoundAverages } from './roundAverages';
import { buildCard, buildRound, PARS } from '../../test';
import { summarizeRound } from '../round/summary';

const BOGEYS = PARS.map((par) => ({ strokes: par + 1, putts: 2 }));

describe('calculateRoundAverages', () => {
  it('keeps a nine and an incomplete round out of the 18-hole figures', () => {
    const summaries = [
      buildRound({ scores: BOGEYS }),
      buildRound({ scores: BOGEYS, card: buildCard(PARS.slice(0, 9)) }),
      buildRound({ scores: [5, 5, 4] }),
    ].map(summarizeRound);

    expect(calculateRoundAverages(summaries, 18)).toMatchObject({
      averageGross: 90,
      bestGross: 90,
      averagePutts: 36,
    });
    expect(calculateRoundAverages(summaries, 9)).toMatchObject({
      averageGross: 45,
      bestGross: 45,
      averagePutts: 18,
    });
  });

  it('averages putts only over rounds with putts on every hole', () => {
    const summaries = [
      buildRound({ scores: BOGEYS }),
      buildRound({ scores: [5, ...BOGEYS.slice(1)] }),
    ].map(summarizeRound);

    const averages = calculateRoundAverages(summaries, 18);

    expect(averages).toMatchObject({ averagePutts: 36, puttRoundCount: 1 });
  });

  it('keeps a round with a picked-up hole out of the best score', () => {
    const summaries = [
      buildRound({ gross: 91 }),
      buildRound({ scores: [{ isPickedUp: true }, ...PARS.slice(1)] }),
    ].map(summarizeRound);

    const averages = calculateRoundAverages(summaries, 18);

    expect(averages).toMatchObject({ averageGross: (91 + 77) / 2, bestGross: 91 });
  });

  it('includes a past score', () => {
    const summaries = [summarizeRound(buildRound({ pastScoreTotal: 85 }))];

    const averages = calculateRoundAverages(summaries, 18);

    expect(averages).toMatchObject({ averageGross: 85, averageToPar: 13, averagePutts: null });
  });

  it('returns null figures without rounds', () => {
    expect(calculateRoundAverages([], 18)).toMatchObject({
      averageGross: null,
      averageToPar: null,
      bestGross: null,
      averagePutts: null,
    });
  });
});
