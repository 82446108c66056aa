import { buildCard, buildRoundSeries, PARS } from '@tap-in/golf-rules/test';
import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

const route = { name: 'Handicap' } as const;

/** On a tee rated 72.0/113, a differential is the score minus 72. */
function buildRoundsWithDifferentials(differentials: number[]) {
  return buildRoundSeries(differentials.map((value) => ({ gross: 72 + value, slope: 113 })));
}

describe('Handicap', () => {
  it('shows how 15.0, 12.0 and 18.0 make 10.0 (acceptance check 4)', async () => {
    await renderApp({ route, rounds: buildRoundsWithDifferentials([15, 12, 18]) });

    expect(await screen.findByText('12.0 − 2.0 = 10.0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Counts/ })).toHaveTextContent(/84.*12\.0/);
  });

  it('marks the eight that count and the one that drops out next', async () => {
    const differentials = Array.from({ length: 20 }, (_, index) => 20 - index);

    await renderApp({ route, rounds: buildRoundsWithDifferentials(differentials) });

    expect(await screen.findAllByText('Counts')).toHaveLength(8);
    expect(screen.getByRole('button', { name: /Drops out/ })).toHaveTextContent(/20\.0$/);
  });

  it('explains a rise by the counted score that dropped out', async () => {
    const differentials = Array.from({ length: 21 }, (_, index) => index + 1);

    await renderApp({ route, rounds: buildRoundsWithDifferentials(differentials) });

    expect(await screen.findByText('Index 4.5 → 5.5')).toBeOnTheScreen();
    expect(
      screen.getByText(
        /21\.0 missed your best 8\. The 1\.0 .* dropped out .* The 9\.0 .* took its place/,
      ),
    ).toBeOnTheScreen();
  });

  it('combines two nines and holds the third', async () => {
    const card = buildCard(PARS.slice(0, 9));
    const rounds = buildRoundSeries([43, 44, 45].map((gross) => ({ gross, card, slope: 113 })));

    await renderApp({ route, rounds });

    expect(await screen.findByText('Waiting for another nine')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Two nines combined/ })).toHaveTextContent(
      /43 \+ 44.*15\.0/,
    );
  });

  it('gives the reason for each round that is left out', async () => {
    const rounds = buildRoundSeries([
      { scores: [5, 5, 4] },
      { gross: 85, countsForHandicap: false },
      { gross: 85, rating: null, slope: null },
    ]);

    await renderApp({ route, rounds });

    expect(await screen.findByText('Incomplete')).toBeOnTheScreen();
    expect(screen.getByText('Not for handicap')).toBeOnTheScreen();
    expect(screen.getByText('Needs a rating')).toBeOnTheScreen();
  });

  it('pages the scores before the last 20', async () => {
    await renderApp({ route, rounds: buildRoundsWithDifferentials([33, ...Array(24).fill(10)]) });
    const showMoreButton = await screen.findByText('Show 2 more');
    expect(screen.queryByText('33.0')).toBeNull();

    await userEvent.press(showMoreButton);

    expect(screen.getByText('33.0')).toBeOnTheScreen();
  });

  it('says in the explainer that the index is not official', async () => {
    await renderApp({ route, rounds: buildRoundsWithDifferentials([15, 12, 18]) });

    await userEvent.press(await screen.findByLabelText('How your index works'));

    expect(await screen.findByText('Not an official handicap')).toBeOnTheScreen();
  });
});
