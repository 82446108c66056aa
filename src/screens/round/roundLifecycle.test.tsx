import { summarizeRound, updateProgress } from '@tap-in/golf-rules';
import { buildRound, PARS } from '@tap-in/golf-rules/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/NavigationRoot';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import {
  advanceClock,
  installFakeClock,
  pressButton,
  pressKey,
  renderRoundScreen,
  waitForAutoAdvance,
} from '@test/scoring';
import { disconnectNetwork } from '@test/server/mockServer';

installFakeClock();

const ACTIVE = { status: 'active', isTrackingPuttsAndFairways: false } as const;

describe('finishing a round', () => {
  it('reaches the summary with the last score', async () => {
    const round = buildRound({ ...ACTIVE, currentHole: 18, scores: PARS.slice(0, 17) });
    await renderRoundScreen('HolePlay', round);

    await pressKey('6 strokes, Bogey');
    await waitForAutoAdvance();

    expect(getCurrentRouteName()).toBe('RoundSummary');
    expect(screen.getByLabelText('Score: 73 +1')).toBeOnTheScreen();
  });

  it('stays active after the last hole while one is blank, and leads to that hole', async () => {
    const scores = [4, 5, null, ...PARS.slice(3, 17)];
    await renderRoundScreen('HolePlay', buildRound({ ...ACTIVE, currentHole: 18, scores }));

    await pressKey('5 strokes, Par');
    await waitForAutoAdvance();
    await pressButton('Finish round');
    await pressButton(/Score hole 3/);

    expect(screen.getByRole('heading', { name: 'Hole 3' })).toBeOnTheScreen();
  });

  it.each([
    { choice: /as the front 9/, expected: { holeCount: 9, gross: 36, exclusionReason: null } },
    {
      choice: /as incomplete/,
      expected: { holeCount: 18, gross: 44, exclusionReason: 'incomplete' },
    },
  ])('finishes 11 holes $choice', async ({ choice, expected }) => {
    const round = buildRound({ ...ACTIVE, currentHole: 12, scores: PARS.slice(0, 11) });
    const { user } = await renderRoundScreen('HolePlay', round);

    await pressButton('Round menu');
    await pressButton('Finish round');
    await pressButton(choice);

    await waitFor(() => expect(user.rounds.listItems()[0]?.progress.status).toBe('finished'));
    expect(user.rounds.listItems().map(summarizeRound)).toMatchObject([expected]);
    expect(getCurrentRouteName()).toBe('RoundSummary');
  });

  it('makes one round, one summary and one post of double taps on Finish and Post', async () => {
    const round = buildRound({ ...ACTIVE, currentHole: 18, gross: 85 });
    const { user } = await renderRoundScreen('HolePlay', round);

    for (const name of ['Finish round', 'Post round']) {
      const button = screen.getByRole('button', { name });
      await act(async () => {
        fireEvent.press(button);
        fireEvent.press(button);
      });
      await advanceClock(1000);
    }

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'RoundSummary' },
    ]);
    await waitFor(() =>
      expect(user.rounds.listItems().map(summarizeRound)).toMatchObject([
        { differential: 11.3, isPosted: true },
      ]),
    );
  });

  it('stays active when the second tap on Finish lands on "Finish as incomplete"', async () => {
    await renderRoundScreen('HolePlay', buildRound({ ...ACTIVE, currentHole: 18, scores: [5] }));

    fireEvent.press(screen.getByRole('button', { name: 'Finish round' }));
    await advanceClock(150);
    await pressButton(/as incomplete/);

    expect(getCurrentRouteName()).toBe('HolePlay');
  });

  it('does not post when the second tap on Finish lands on Post', async () => {
    await renderRoundScreen('HolePlay', buildRound({ ...ACTIVE, currentHole: 18, gross: 85 }));

    fireEvent.press(screen.getByRole('button', { name: 'Finish round' }));
    await advanceClock(150);
    await pressButton('Post round');

    expect(screen.getByText('Saved. Post it to share it with everyone.')).toBeOnTheScreen();
  });
});

describe('leaving a round', () => {
  it('resumes a saved round on hole 7 after a restart (acceptance check 8)', async () => {
    const round = buildRound({ ...ACTIVE, currentHole: 6, scores: [5, 5, 4, 4, 3] });
    const { user, services, unmount } = await renderRoundScreen('HolePlay', round);
    disconnectNetwork();
    await pressKey('6 strokes, Bogey');
    await waitForAutoAdvance();

    await pressButton('Round menu');
    await pressButton('Save for later');
    unmount();
    await renderApp({ user, services });
    await pressButton(/Resume/);

    expect(screen.getByRole('heading', { name: 'Hole 7' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Scorecard, +2, 27 thru 6' })).toBeOnTheScreen();
  });

  it('keeps the round active after going back', async () => {
    await renderRoundScreen('HolePlay', buildRound({ ...ACTIVE, currentHole: 2, scores: [5] }));

    await act(async () => navigationRef.goBack());

    expect(screen.getByRole('tab', { name: /round in progress on hole 2/ })).toBeOnTheScreen();
  });

  it('discards the round after a confirmation', async () => {
    const { user } = await renderRoundScreen('HolePlay', buildRound({ ...ACTIVE, scores: [5] }));

    await pressButton('Round menu');
    await pressButton('Discard round');
    await pressButton('Discard round');

    expect(getCurrentRouteName()).toBe('Play');
    await waitFor(() => expect(user.rounds.listItems()[0]?.progress.status).toBe('deleted'));
  });

  it('explains that another device deleted the open round', async () => {
    const round = buildRound({ status: 'active' });
    const { user } = await renderRoundScreen('HolePlay', round);
    user.rounds.saveItem(updateProgress(round, { status: 'deleted' }, Date.now()));

    await pressKey('4 strokes, Par');

    expect(await screen.findByText('This round was deleted')).toBeOnTheScreen();
  });
});
