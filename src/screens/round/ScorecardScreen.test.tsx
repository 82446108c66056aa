import { buildRound, PARS } from '@tap-in/golf-rules/test';
import { screen } from '@testing-library/react-native';

import { getCurrentRouteName } from '@test/renderApp';
import {
  installFakeClock,
  pressButton,
  pressKey,
  renderRoundScreen,
  waitForAutoAdvance,
} from '@test/scoring';

installFakeClock();

describe('ScorecardScreen', () => {
  it('updates totals, net and GIR after a correction, and keeps the current hole', async () => {
    const scores = [4, 5, { strokes: 6, putts: 3 }, ...PARS.slice(3, 9)];
    const round = buildRound({ status: 'active', handicapIndex: 10, currentHole: 10, scores });
    await renderRoundScreen('HolePlay', round);
    await pressButton('Scorecard, +2, 38 thru 9, net 29');

    await pressButton(/^Hole 3, .* 6 strokes, Net 5, Putts 3, GIR no$/);
    await pressKey('5 strokes, Bogey');
    await waitForAutoAdvance();
    await pressButton('Done');

    expect(screen.getByLabelText(/^Hole 3, .* Net 4, Putts 3, GIR yes$/)).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByRole('heading', { name: 'Hole 10' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Scorecard, +1, 37 thru 9, net 28')).toBeOnTheScreen();
  });

  it('continues play on the next hole without a score', async () => {
    await renderRoundScreen('HolePlay', buildRound({ status: 'active', scores: [4, 5] }));
    await pressButton(/^Scorecard/);

    await pressButton('Score hole 3');

    expect(screen.getByRole('heading', { name: 'Hole 3' })).toBeOnTheScreen();
  });

  it('does not finish the round when a correction fills its last blank', async () => {
    const round = buildRound({
      status: 'active',
      isTrackingPuttsAndFairways: false,
      currentHole: 18,
      scores: [null, ...PARS.slice(1, 17)],
    });
    await renderRoundScreen('HolePlay', round);
    await pressKey('5 strokes, Par');
    await pressButton(/^Scorecard/);

    await pressButton(/^Hole 1,/);
    await pressKey('4 strokes, Par');
    await pressButton('Done');
    await pressButton('Back');
    await waitForAutoAdvance();

    expect(getCurrentRouteName()).toBe('HolePlay');
  });

  it('finishes a full card', async () => {
    await renderRoundScreen('HolePlay', buildRound({ status: 'active', gross: 85 }));
    await pressButton(/^Scorecard/);

    await pressButton('Finish round');

    expect(getCurrentRouteName()).toBe('RoundSummary');
  });
});
