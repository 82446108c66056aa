import { describe, expect, it } from 'vitest';

import { adaptInvitedTee, buildTeeSnapshot, fitPlayerToLayout } from './teeSnapshot';
import { createBlankTee } from '../course/tees';

const menTee = {
  ...createBlankTee({ id: 'men-white', name: 'White', gender: 'men' }),
  rating: 70,
  slope: 120,
};
const womenTee = { ...menTee, id: 'women-white', gender: 'women', rating: 76 } as const;
const course = {
  id: 'course',
  name: 'Heron Creek',
  holeCount: 18,
  tees: [menTee, womenTee],
  holes: [],
};
const layout = { course, holesPlayed: '18' } as const;
const menSnapshot = buildTeeSnapshot({ ...layout, tee: menTee });

describe('fitPlayerToLayout', () => {
  it("halves a guest's rating and course handicap when the group switches to a nine", () => {
    const guest = { slot: 1, name: 'Dad', courseHandicap: 21, tee: menSnapshot };

    const fittedGuest = fitPlayerToLayout(guest, { course, holesPlayed: 'back' });

    expect(fittedGuest).toMatchObject({ courseHandicap: 11, tee: { rating: 35 } });
  });
});

describe('adaptInvitedTee', () => {
  it("uses the women's rating of the same markers for a golfer who last played a women's tee", () => {
    expect(adaptInvitedTee(menSnapshot, layout, 'women-red')).toMatchObject({
      teeName: 'White',
      rating: 76,
    });
  });

  it.each(['men-blue', undefined])('keeps the invited tee when preferredTeeId is %s', (teeId) => {
    expect(adaptInvitedTee(menSnapshot, layout, teeId)).toBe(menSnapshot);
  });
});
