import { buildRound, PARS } from '@tap-in/golf-rules/test';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getCurrentRouteName } from '@test/renderApp';
import { installFakeClock, pressButton, pressKey, renderRoundScreen } from '@test/scoring';

installFakeClock();

describe('RoundSummaryScreen', () => {
  it('shows differential 11.3 after finishing in 85 on 72.0/130 (acceptance check 3)', async () => {
    const round = buildRound({ status: 'active', currentHole: 18, gross: 85 });
    await renderRoundScreen('HolePlay', round);

    await pressButton('Finish round');

    expect(screen.getByText(/differential 11\.3/i)).toBeOnTheScreen();
  });

  it('counts a 9 on stroke index 1 as 7 off course handicap 12 (acceptance check 6)', async () => {
    const scores = [9, ...PARS.slice(1)];

    await renderRoundScreen('RoundSummary', buildRound({ handicapIndex: 12, slope: 113, scores }));

    expect(screen.getByLabelText('Score: 77 +5')).toBeOnTheScreen();
    expect(screen.getByText(/differential 3\.0/i)).toBeOnTheScreen();
  });

  it('leaves fairways, GIR and putts blank for a strokes-only round', async () => {
    await renderRoundScreen('RoundSummary', buildRound({ gross: 90 }));

    expect(screen.getAllByLabelText(/^(Fairways|GIR|Putts): —$/)).toHaveLength(3);
  });

  it('says how many holes a partial putt count covers', async () => {
    const scores = [{ strokes: 4, putts: 2 }, { strokes: 5, putts: 3 }, ...PARS.slice(2)];

    await renderRoundScreen('RoundSummary', buildRound({ scores }));

    expect(screen.getByLabelText('Putts on 2 holes: 5')).toBeOnTheScreen();
  });

  it('recalculates the differential after a correction', async () => {
    await renderRoundScreen('RoundSummary', buildRound({ gross: 85 }));

    await pressButton('Hole 1, par 4, 5 strokes');
    await pressKey('4 strokes, Par');
    await pressButton('Done');

    expect(screen.getByLabelText('Score: 84 +12')).toBeOnTheScreen();
    expect(screen.getByText(/differential 10\.4/i)).toBeOnTheScreen();
  });

  it('keeps a note when the golfer leaves right after typing, without posting it', async () => {
    const { user } = await renderRoundScreen('RoundSummary', buildRound({ gross: 85 }));

    fireEvent.changeText(screen.getByLabelText('Add a note'), 'Windy');
    await pressButton('Close');

    await waitFor(() =>
      expect(user.rounds.listItems()[0]?.sharing).toMatchObject({ note: 'Windy', postedAt: null }),
    );
  });

  it('posts with the chosen visibility', async () => {
    const { user } = await renderRoundScreen('RoundSummary', buildRound({ gross: 85 }));

    await pressKey('Followers');
    await pressButton('Post round');

    expect(screen.getByText('Posted for your followers to see.')).toBeOnTheScreen();
    await waitFor(() =>
      expect(user.rounds.listItems()[0]?.sharing).toMatchObject({
        visibility: 'followers',
        postedAt: expect.any(Number),
      }),
    );
  });

  it('deletes the round after a confirmation', async () => {
    const { user } = await renderRoundScreen('RoundSummary', buildRound({ gross: 85 }));

    await pressButton('Delete');
    await pressButton('Delete round');

    expect(getCurrentRouteName()).toBe('Play');
    await waitFor(() => expect(user.rounds.listItems()[0]?.progress.status).toBe('deleted'));
  });

  it('reports a failure to share the image, and lets the golfer retry', async () => {
    const { services } = await renderRoundScreen('RoundSummary', buildRound({ gross: 85 }));
    services.shareService.shareImage.mockRejectedValueOnce(new Error('capture failed'));
    await pressButton('Share round');

    await pressButton('Share image');
    expect(screen.getByText(/image couldn't be shared/)).toBeOnTheScreen();

    await pressButton('Share image');
    expect(services.shareService.shareImage).toHaveBeenCalledTimes(2);
    expect(screen.queryByText('Share this round')).toBeNull();
  });

  it('shows a past score as a total that can be edited', async () => {
    await renderRoundScreen('RoundSummary', buildRound({ pastScoreTotal: 88 }));

    expect(screen.getByLabelText('Score: 88 +16')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Hole 1,/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Edit score' })).toBeOnTheScreen();
  });
});
