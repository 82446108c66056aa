import { describe, expect, it } from 'vitest';

import { listGuestPlayers } from './players';
import { buildCard, buildGroup, buildRound } from '../../test';

describe('listGuestPlayers', () => {
  const ownerRound = buildRound({ card: buildCard([3, 4]) });

  it('fills a missing par with the one that the owner entered, and keeps a known one', () => {
    const group = buildGroup(ownerRound, [
      { name: 'Mom', teeId: 'women-red', card: buildCard([null, 5]) },
    ]);

    const [guest] = listGuestPlayers(group, ownerRound);

    expect(guest!.setup.card).toMatchObject([{ par: 3 }, { par: 5 }]);
  });

  it("applies the owner's par correction to a guest on the same tee", () => {
    const group = buildGroup(ownerRound, [{ name: 'Dad', card: buildCard([3, 5]) }]);

    const [guest] = listGuestPlayers(group, ownerRound);

    expect(guest!.setup.card).toMatchObject([{ par: 3 }, { par: 4 }]);
  });
});
