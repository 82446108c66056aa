import { describe, expect, it } from 'vitest';

import { buildTeeSnapshot, fitPlayerToLayout } from './teeSnapshot';
import { createBlankTee } from '../course/tees';

describe('fitPlayerToLayout', () => {
  it("halves a guest's rating and course handicap when the group switches to a nine", () => {
    const tee = {
      ...createBlankTee({ id: 'women-red', name: 'Red', gender: 'women' }),
      rating: 70,
      slope: 120,
    };
    const course = { id: 'course', name: 'Heron Creek', holeCount: 18, tees: [tee], holes: [] };
    const snapshot = buildTeeSnapshot({ course, tee, holesPlayed: '18' });
    const guest = { slot: 1, name: 'Mom', courseHandicap: 21, tee: snapshot };

    const fittedGuest = fitPlayerToLayout(guest, { course, holesPlayed: 'back' });

    expect(fittedGuest).toMatchObject({ courseHandicap: 11, tee: { teeName: 'Red', rating: 35 } });
  });
});
