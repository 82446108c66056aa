import { buildRound } from '@tap-in/golf-rules/test';

import { LiveHoleMap } from '@/components/map/LiveHoleMap';
import { installFakeClock, pressButton, pressKey, renderRoundScreen } from '@test/scoring';

jest.mock('@/components/map/LiveHoleMap', () => ({ LiveHoleMap: jest.fn(() => null) }));

installFakeClock();

describe('PlayMap', () => {
  it('renders for a new hole, but not for a score', async () => {
    await renderRoundScreen('HolePlay', buildRound({ status: 'active' }));
    jest.mocked(LiveHoleMap).mockClear();

    await pressKey('5 strokes, Bogey');
    expect(LiveHoleMap).not.toHaveBeenCalled();

    await pressButton('Go to hole 2');
    expect(LiveHoleMap).toHaveBeenCalled();
  });
});
