import { buildCard, buildRound, buildRoundSeries, PARS } from '@tap-in/golf-rules/test';
import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

const route = { name: 'Tabs', params: { screen: 'Stats' } } as const;
const BOGEYS = PARS.map((par) => ({ strokes: par + 1, putts: 2 }));

describe('Stats', () => {
  it('shows no index and no charts on a new account (acceptance check 1)', async () => {
    await renderApp({ route });

    expect(await screen.findByText('Index not yet established')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play your first round' })).toBeOnTheScreen();
    expect(screen.queryByRole('img')).toBeNull();
  });

  it('shows index 10.0 for differentials 15.0, 12.0 and 18.0 (acceptance check 4)', async () => {
    const rounds = buildRoundSeries([87, 84, 90].map((gross) => ({ gross, slope: 113 })));

    await renderApp({ route, rounds });

    expect(await screen.findByLabelText('Handicap index 10.0, details')).toBeOnTheScreen();
  });

  it('charts the index after each round', async () => {
    const rounds = buildRoundSeries([87, 84, 90, 92, 80].map((gross) => ({ gross, slope: 113 })));

    await renderApp({ route, rounds });

    expect(
      await screen.findByRole('img', {
        name: 'Index trend: from 10.0 to 8.0, lowest 8.0, highest 11.0',
      }),
    ).toBeOnTheScreen();
  });

  it('shows progress and the existing statistics after two rounds', async () => {
    await renderApp({ route, rounds: buildRoundSeries([{ gross: 90 }, { gross: 85 }]) });

    expect(await screen.findByText('Index not yet established')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 of 3 scores')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Score trend: from 90 to 85, lowest 85, highest 90'),
    ).toBeOnTheScreen();
  });

  it('keeps a nine and three holes out of the per-round figures', async () => {
    const rounds = buildRoundSeries([
      { scores: BOGEYS },
      { scores: BOGEYS, card: buildCard(PARS.slice(0, 9)) },
      { scores: [5, 5, 4] },
    ]);

    await renderApp({ route, rounds });

    expect(await screen.findByLabelText('Average: 90.0')).toBeOnTheScreen();
    expect(screen.getByLabelText('Best: 90')).toBeOnTheScreen();
    expect(screen.getByLabelText('Putts per round: 36.0, 1 round')).toBeOnTheScreen();
    expect(screen.getByLabelText('Per nine: 18.0, 1 nine')).toBeOnTheScreen();
  });

  it('leaves fairways, greens and putts blank for a round with strokes only', async () => {
    await renderApp({ route, rounds: [buildRound({ gross: 90 })] });

    expect(await screen.findByLabelText('Fairways: None yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Greens in regulation: None yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Putts per round: None yet')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN/)).toBeNull();
  });

  it('divides each percentage by the holes where its value was entered', async () => {
    const round = buildRound({
      scores: [
        { strokes: 4, putts: 2, fairway: 'hit' },
        { strokes: 5, putts: 1, fairway: 'left' },
        ...PARS.slice(2),
      ],
    });

    await renderApp({ route, rounds: [round] });

    expect(
      await screen.findByLabelText('Fairways: 50% hit, 50% left, 0% right, 2 tee shots'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Greens in regulation: 50%, 1 of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Scrambling: 100%, 1 of 1')).toBeOnTheScreen();
  });

  it('limits the statistics to the selected range', async () => {
    const rounds = buildRoundSeries([110, 80, 80, 80, 80, 80].map((gross) => ({ gross })));
    await renderApp({ route, rounds });
    expect(await screen.findByLabelText('Average: 85.0')).toBeOnTheScreen();

    await userEvent.press(screen.getByLabelText('Showing Last 20 rounds'));
    await userEvent.press(await screen.findByText('Last 5 rounds'));

    expect(await screen.findByLabelText('Average: 80.0')).toBeOnTheScreen();
  });
});
