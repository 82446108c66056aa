import { expect, it } from 'vitest';

import { checkRatings } from './ratings';
import { buildCard, ELM, OAK } from '../../test/builders';
import { listChampionshipCards } from '../input/cardFiles';

const CARD = buildCard('Maple Golf Club', [...OAK, ...ELM]);
const BACK_TEE = { ...CARD.tees[0], totalYards: 6600, rating: 71, slope: 128 };

it.each([
  ["a men's rating that is a women's figure", { totalYards: 5200, rating: 70 }],
  ['a rating above that of a longer tee', { totalYards: 6400, rating: 71.5 }],
  ["a rating far off the trend of the course's longer tees", { totalYards: 4600, rating: 65.5 }],
  ['a nine-hole rating on an 18-hole course', { totalYards: 6200, rating: 34.8 }],
  ['a slope above 155', { totalYards: 6200, rating: 69.5, slope: 190 }],
  ['a rating without a yardage to check it against', { totalYards: null, rating: 69.5 }],
  ["a women's rating that repeats the men's", { gender: 'women' }],
])('discards %s', (_description, overrides) => {
  const { tees } = checkRatings({ ...CARD, tees: [BACK_TEE, { ...BACK_TEE, ...overrides }] });

  expect(tees).toMatchObject([
    { rating: 71, slope: 128 },
    { rating: null, slope: null },
  ]);
});

it("keeps a women's rating above the men's from a longer tee", () => {
  const tees = [BACK_TEE, { ...BACK_TEE, gender: 'women', totalYards: 5800, rating: 73 }];

  expect(checkRatings({ ...CARD, tees }).tees).toEqual(tees);
});

it.each([
  [9, 35.8],
  [18, 71.6],
])('keeps a %i-hole rating on a nine', (ratedHoleCount, rating) => {
  const nine = buildCard('Maple Golf Club', OAK);
  const tees = [{ ...nine.tees[0], ratedHoleCount, rating }];

  expect(checkRatings({ ...nine, tees }).tees).toEqual(tees);
});

it('accepts every rating of Pebble Beach, a difficult course for its length', () => {
  const [pebbleBeach] = listChampionshipCards();

  expect(checkRatings(pebbleBeach)).toEqual(pebbleBeach);
});
