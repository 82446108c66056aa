import { buildCard, buildRound } from '@tap-in/golf-rules/test';
import { parse } from 'papaparse';

import { formatRoundsCsv } from './roundsCsv';

function parseRows(csv: string) {
  return parse(csv, { header: true }).data;
}

describe('formatRoundsCsv', () => {
  it.each(['=1+1', '+2 on the back', '-1 thru 9', '@sam won', '=1+1\nsecond line'])(
    'keeps the note %j as text',
    (note) => {
      const csv = formatRoundsCsv([buildRound({ gross: 85, sharing: { note } })]);

      expect(parseRows(csv)).toMatchObject([{ Note: `'${note}` }]);
    },
  );

  it('keeps course and tee names as text', () => {
    const csv = formatRoundsCsv([buildRound({ courseName: '=Links', teeName: '+Tips' })]);

    expect(parseRows(csv)).toMatchObject([{ Course: "'=Links", Tee: "'+Tips" }]);
  });

  it('keeps negative figures as numbers', () => {
    const csv = formatRoundsCsv([buildRound({ gross: 70 })]);

    expect(parseRows(csv)).toMatchObject([{ 'To par': '-2', Differential: '-1.7' }]);
  });

  it('preserves commas, quotes and line breaks in a note', () => {
    const note = 'Windy, "fun"\nCafé after';

    const csv = formatRoundsCsv([buildRound({ sharing: { note } })]);

    expect(parseRows(csv)).toMatchObject([{ Note: note }]);
  });

  it('leaves values that were not entered empty', () => {
    const csv = formatRoundsCsv([buildRound({ scores: [5, null] })]);

    expect(parseRows(csv)).toMatchObject([
      { 'Hole 1': '5', 'Hole 2': '', Putts: '', 'Fairways hit': '', 'Greens in regulation': '' },
    ]);
  });

  it('puts a back nine in the columns of holes 10 to 18', () => {
    const round = buildRound({ card: buildCard().slice(9), holesPlayed: 'back', scores: [6] });

    expect(parseRows(formatRoundsCsv([round]))).toMatchObject([{ 'Hole 1': '', 'Hole 10': '6' }]);
  });
});
