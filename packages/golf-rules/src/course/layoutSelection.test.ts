import { describe, expect, it } from 'vitest';

import { getLayoutSelection, resolveLayout, type LayoutSelection } from './layoutSelection';
import { buildRoundSetup } from './roundSetup';
import { buildCourse, buildTee } from '../../test';

const NORTH = buildCourse({ id: 'north', holeCount: 9 });
const SOUTH = buildCourse({ id: 'south', holeCount: 9 });
const WEST = buildCourse({
  id: 'west',
  holeCount: 9,
  tees: ['Gold', 'Silver', 'Bronze'].map((name) => buildTee({ name })),
});
const CLUB_COURSES = [NORTH, SOUTH, WEST];

describe('resolveLayout', () => {
  it("plays a club's only nine once", () => {
    expect(resolveLayout(NORTH, [NORTH, buildCourse()], {}).holesPlayed).toBe('9');
  });

  it("follows a nine with another of the club's nines", () => {
    expect(resolveLayout(NORTH, CLUB_COURSES, {})).toMatchObject({
      holesPlayed: '18',
      secondNine: SOUTH,
    });
  });

  it('gives an 18-hole course no second nine', () => {
    expect(resolveLayout(buildCourse(), CLUB_COURSES, {}).secondNine).toBeUndefined();
  });
});

describe('getLayoutSelection', () => {
  it.each<[string, LayoutSelection]>([
    ['one nine', { holesPlayed: '9' }],
    ['one nine twice', { secondNineId: 'north' }],
    ['two nines from different tees', { secondNineId: 'west', secondTeeId: 'men-bronze' }],
  ])('restores the layout of %s', (_description, selection) => {
    const layout = resolveLayout(NORTH, CLUB_COURSES, selection);
    const setup = buildRoundSetup({ ...layout, handicapIndex: null, localDate: '2026-06-06' });

    expect(resolveLayout(NORTH, CLUB_COURSES, getLayoutSelection(setup))).toEqual(layout);
  });
});
