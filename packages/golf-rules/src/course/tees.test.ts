import { describe, expect, it } from 'vitest';

import { createTeeId, getDefaultTee, getTeeForGender, listPlayableTees } from './tees';
import { buildCourse, buildTee } from '../../test';

const course = buildCourse({
  tees: [
    buildTee({ name: 'Blue', totalYards: 6800 }),
    buildTee({ name: 'White', totalYards: 6300 }),
    buildTee({ name: 'White', gender: 'women', totalYards: 6300, rating: 76.2 }),
    buildTee({ name: 'Red', gender: 'women', totalYards: 5200 }),
  ],
});

describe('createTeeId', () => {
  it('ignores case, spacing and punctuation', () => {
    expect(createTeeId('men', ' Blue / WHITE ')).toBe('men-blue-white');
  });
});

describe('listPlayableTees', () => {
  it('lists each tee once, longest first', () => {
    const tees = listPlayableTees(course, 'women');

    expect(tees.map((tee) => tee.id)).toEqual(['women-blue', 'women-white', 'women-red']);
  });

  it("never applies a men's rating to women", () => {
    const [blueTee] = listPlayableTees(course, 'women');

    expect(blueTee).toMatchObject({ totalYards: 6800, rating: null, slope: null });
  });
});

describe('getDefaultTee', () => {
  it.each([
    [undefined, 'men-white'],
    ['men-blue', 'men-blue'],
    ['women-jade', 'women-red'],
  ])('resolves the preferred tee %s to %s', (preferredTeeId, expectedTeeId) => {
    expect(getDefaultTee(course, preferredTeeId).id).toBe(expectedTeeId);
  });
});

describe('getTeeForGender', () => {
  it('keeps the markers and changes the rating', () => {
    const tee = getTeeForGender(course, buildTee({ name: 'White' }), 'women');

    expect(tee).toMatchObject({ name: 'White', rating: 76.2 });
  });
});
