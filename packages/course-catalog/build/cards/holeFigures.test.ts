import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { checkHoleFigures } from './holeFigures';
import { buildCard, ELM, OAK } from '../../test/builders';

const YARDAGES = [...OAK, ...ELM];
const CARD = buildCard('Maple Golf Club', YARDAGES);

it('keeps a plausible card', () => {
  expect(checkHoleFigures(CARD)).toEqual(CARD);
});

it('keeps only the totals of a card whose pars are sorted 5-4-3', () => {
  const card = checkHoleFigures({ ...CARD, pars: CARD.pars.toSorted().toReversed() });

  expect(card).toMatchObject({
    pars: [],
    strokeIndexes: [],
    tees: [{ holeYards: [], totalYards: 6730 }],
  });
});

it('keeps the pars of a par-3 course', () => {
  const card = checkHoleFigures(buildCard('Maple Par 3', range(100, 190, 10)));

  expect(card.pars).toEqual([3, 3, 3, 3, 3, 3, 3, 3, 3]);
});

it.each([
  ['in hole order', range(1, 19)],
  ['in hole order within each nine', [...range(1, 19, 2), ...range(2, 19, 2)]],
  ['with a repeat', CARD.strokeIndexes.with(0, CARD.strokeIndexes[1])],
])('discards stroke indexes %s', (_description, strokeIndexes) => {
  expect(checkHoleFigures({ ...CARD, strokeIndexes }).strokeIndexes).toEqual([]);
});

it('discards a yardage that does not fit its par', () => {
  const card = checkHoleFigures({
    ...CARD,
    tees: [{ ...CARD.tees[0], holeYards: YARDAGES.with(1, 52) }],
  });

  expect(card.tees[0].holeYards).toEqual(YARDAGES.with(1, null));
});
