import { describe, expect, it } from 'vitest';

import { getLeagueScores } from './leagueScores';
import { buildCard, buildRound, PARS, type RoundOptions } from '../../test';
import { summarizeRound } from '../round/summary';

const POSTED_ROUND: RoundOptions = { gross: 81, slope: 113, sharing: { postedAt: 1 } };

describe('getLeagueScores', () => {
  it('gives gross and net to par for a posted round', () => {
    const summary = summarizeRound(buildRound({ ...POSTED_ROUND, handicapIndex: 9 }));

    expect(getLeagueScores(summary)).toEqual({ gross: 81, toPar: 9, netToPar: 0 });
  });

  it('gives no net score for a typed course handicap', () => {
    const summary = summarizeRound(buildRound({ ...POSTED_ROUND, manualCourseHandicap: 30 }));

    expect(getLeagueScores(summary)?.netToPar).toBeNull();
  });

  it.each<[string, RoundOptions]>([
    ['an unposted round', { sharing: { postedAt: null } }],
    ['a private round', { sharing: { postedAt: 1, visibility: 'private' } }],
    ['a nine', { card: buildCard(PARS.slice(0, 9)) }],
    ['a round with a blank hole', { scores: PARS.slice(0, 17) }],
    ['a round with a picked-up hole', { scores: [{ isPickedUp: true }, ...PARS.slice(1)] }],
    ['a past score', { pastScoreTotal: 81 }],
  ])('excludes %s', (_description, options) => {
    const summary = summarizeRound(buildRound({ ...POSTED_ROUND, ...options }));

    expect(getLeagueScores(summary)).toBeNull();
  });
});
