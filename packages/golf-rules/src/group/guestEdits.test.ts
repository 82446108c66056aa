import { describe, expect, it } from 'vitest';

import { removeGuest, updateGuestHole, upsertGuest } from './guestEdits';
import { mergeGroups } from './merge';
import { buildGroup, buildRound } from '../../test';

const round = buildRound();
const now = round.startedAt + 1000;
const group = buildGroup(round, [{ name: 'Dad', scores: [6] }]);
const newGuest = { slot: 1, name: 'Lou', courseHandicap: 12, tee: round.setup };

describe('upsertGuest', () => {
  it('keeps the scores of a renamed guest', () => {
    expect(upsertGuest(group, newGuest, now).guests).toMatchObject([
      { details: { name: 'Lou' }, holes: [{ strokes: 6 }] },
    ]);
  });

  it('throws for a fifth player', () => {
    expect(() => upsertGuest(group, { ...newGuest, slot: 4 }, now)).toThrow(
      'slot must be between 1 and 3, received 4',
    );
  });
});

describe('mergeGroups', () => {
  it('keeps the newer version of each hole, in either order', () => {
    const first = updateGuestHole(group, { slot: 1, holeNumber: 1 }, { strokes: 5 }, now);
    const second = updateGuestHole(group, { slot: 1, holeNumber: 2 }, { strokes: 7 }, now + 1);

    const merged = mergeGroups(first, second);

    expect(merged.guests).toMatchObject([{ holes: [{ strokes: 5 }, { strokes: 7 }] }]);
    expect(mergeGroups(second, first)).toEqual(merged);
  });

  it("does not give a removed guest's scores to the next guest in the slot", () => {
    const replaced = upsertGuest(removeGuest(group, 1, now), newGuest, now);

    expect(mergeGroups(group, replaced).guests).toMatchObject([
      { details: { name: 'Lou', isRemoved: false }, holes: [{ strokes: null }] },
    ]);
  });
});
