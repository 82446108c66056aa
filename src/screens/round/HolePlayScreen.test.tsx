import { buildCard, buildRound, PARS, type RoundOptions } from '@tap-in/golf-rules/test';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildHeronCreekRound } from '@test/courses';
import {
  advanceClock,
  installFakeClock,
  pressButton,
  pressControl,
  pressKey,
  renderRoundScreen,
  waitForAutoAdvance,
} from '@test/scoring';

installFakeClock();

function renderHolePlay(options: RoundOptions = {}) {
  return renderRoundScreen('HolePlay', buildRound({ status: 'active', ...options }));
}

const STROKES_ONLY = { isTrackingPuttsAndFairways: false };

describe('scoring a hole', () => {
  it('shows GIR for 4 strokes and 2 putts on a par 4, and none for 5 (acceptance check 2)', async () => {
    await renderHolePlay();

    await pressKey('4 strokes, Par');
    await pressKey('2 putts');
    expect(screen.getByText('GIR: yes')).toBeOnTheScreen();

    await pressKey('5 strokes, Bogey');
    expect(screen.getByText('GIR: no')).toBeOnTheScreen();
  });

  it('leaves a blank hole out of the score to par', async () => {
    await renderHolePlay({ scores: [3, 4, 3, null, 4, ...PARS.slice(5)] });

    expect(screen.getByRole('button', { name: 'Scorecard, −2, 66 thru 17' })).toBeOnTheScreen();
  });

  it.each([
    { teeName: 'White', hardestHole: 17, expectedNet: 'net 4' },
    { teeName: 'Red', hardestHole: 9, expectedNet: 'net 5' },
  ])('gives strokes by the stroke index of the $teeName tee', async (testCase) => {
    // Hole 1 has stroke index 3 from White and 11 from Red.
    const card = buildCard().map((hole) => ({
      ...hole,
      strokeIndex: ((hole.number - testCase.hardestHole + 18) % 18) + 1,
    }));
    await renderHolePlay({ card, manualCourseHandicap: 8 });

    await pressKey('5 strokes, Bogey');

    expect(screen.getByText(testCase.expectedNet)).toBeOnTheScreen();
  });

  it('counts a picked-up hole as its cap', async () => {
    await renderHolePlay({ handicapIndex: 10 });

    await pressButton('Other score');
    await pressKey('Picked up');

    expect(screen.getByText('Picked up · counts as 7')).toBeOnTheScreen();
  });

  it('clears the putts when the score drops below them', async () => {
    await renderHolePlay({ scores: [{ strokes: 6, putts: 4 }] });

    await pressKey('3 strokes, Birdie');

    expect(screen.getByRole('button', { name: 'More putts' })).toBeDisabled();
    expect(screen.queryByText(/GIR/)).toBeNull();
  });

  it('enters no score on a double tap on a par key', async () => {
    await renderHolePlay({ card: buildCard(PARS.map(() => null)) });

    fireEvent.press(screen.getByRole('radio', { name: 'Par 5' }));
    await advanceClock(0);
    await pressKey('5 strokes, Par');

    expect(screen.getByRole('radio', { name: '5 strokes, Par' })).not.toBeChecked();
  });

  it('asks for an unknown par and remembers it for the course', async () => {
    const { user } = await renderHolePlay({ card: buildCard(PARS.map(() => null)) });

    await pressKey('Par 5');

    expect(screen.getByRole('radio', { name: '5 strokes, Par' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(user.courseEdits.listItems()).toMatchObject([
        { courseId: 'test-course', change: { teeId: null, holeNumber: 1, par: 5 } },
      ]),
    );
  });

  it('changes the tee and keeps the scores', async () => {
    const { user } = await renderRoundScreen(
      'HolePlay',
      buildHeronCreekRound({ status: 'active', scores: [5] }),
    );
    await pressButton('Round menu');
    await pressButton('Change tees');

    await pressKey(/Blue/);
    await pressButton('Use these tees');

    await waitFor(() =>
      expect(user.rounds.listItems()).toMatchObject([
        { setup: { teeName: 'Blue', rating: 73.7 }, holes: [{ strokes: 5 }] },
      ]),
    );
  });

  it('stores a hole note that is closed right after typing', async () => {
    const { user } = await renderHolePlay();
    await pressButton('Round menu');
    await pressButton('Note for hole 1');

    fireEvent.changeText(screen.getByLabelText('Hole note'), 'Aim left');
    await pressButton('Done');

    await waitFor(() => expect(user.rounds.listItems()[0]?.holes[0]?.note).toBe('Aim left'));
  });
});

describe('advancing', () => {
  it('shows the result, then advances', async () => {
    await renderHolePlay(STROKES_ONLY);

    await pressKey('3 strokes, Birdie');
    expect(screen.getByRole('heading', { name: 'Hole 1' })).toBeOnTheScreen();

    await waitForAutoAdvance();
    expect(screen.getByRole('heading', { name: 'Hole 2' })).toBeOnTheScreen();
  });

  it('applies a quick second tap to the same hole', async () => {
    await renderHolePlay(STROKES_ONLY);

    await pressKey('5 strokes, Bogey');
    await pressKey('6 strokes, Double');
    await waitForAutoAdvance();

    expect(screen.getByRole('heading', { name: 'Hole 2' })).toBeOnTheScreen();
    expect(screen.getByText('6 thru 1')).toBeOnTheScreen();
  });

  it('stays on the hole while the other scores are open', async () => {
    await renderHolePlay(STROKES_ONLY);
    await pressKey('7 strokes, Triple');

    await pressButton('Other score');
    await waitForAutoAdvance();
    await pressKey('8 strokes, 4 over');

    expect(screen.getByText('8 thru 1')).toBeOnTheScreen();
  });

  it('waits for the putts and the fairway', async () => {
    await renderHolePlay();

    await pressKey('4 strokes, Par');
    await pressKey('2 putts');
    await waitForAutoAdvance();
    expect(screen.getByRole('heading', { name: 'Hole 1' })).toBeOnTheScreen();

    await pressKey('Fairway hit');
    await waitForAutoAdvance();
    expect(screen.getByRole('heading', { name: 'Hole 2' })).toBeOnTheScreen();
  });

  it('waits for the first-putt distance when that is switched on', async () => {
    await renderHolePlay({ scores: [{ strokes: 4, fairway: 'hit' }] });
    await pressButton('Round menu');
    await pressButton('Scoring options');
    await pressControl('switch', /first-putt distance/);
    await pressButton('Close');

    await pressKey('2 putts');
    await waitForAutoAdvance();
    expect(screen.getByRole('heading', { name: 'Hole 1' })).toBeOnTheScreen();

    await pressKey('First putt 11 to 20 feet');
    await waitForAutoAdvance();
    expect(screen.getByRole('heading', { name: 'Hole 2' })).toBeOnTheScreen();
  });

  it('returns to the last hole in one tap, and stays there after a correction', async () => {
    await renderHolePlay({ ...STROKES_ONLY, scores: [5], currentHole: 2 });

    await pressButton('Return to hole 1, 5 strokes');
    await pressKey('4 strokes, Par');
    await waitForAutoAdvance();

    expect(screen.getByRole('heading', { name: 'Hole 1' })).toBeOnTheScreen();
    expect(screen.getByText('4 thru 1')).toBeOnTheScreen();
  });

  it('skips no hole when Next is pressed just after the advance', async () => {
    await renderHolePlay(STROKES_ONLY);
    await pressKey('4 strokes, Par');
    await screen.findByRole('heading', { name: 'Hole 2' });

    await userEvent.press(screen.getByRole('button', { name: 'Go to hole 3' }));

    expect(screen.getByRole('heading', { name: 'Hole 2' })).toBeOnTheScreen();
  });

  it('continues on hole 1 after holes 5 to 18 of a round that started on hole 5', async () => {
    const scores = [null, null, null, null, ...PARS.slice(4)];
    const { user } = await renderHolePlay({ startingHole: 5, currentHole: 18, scores });

    await pressButton('Go to hole 1');

    expect(screen.getByRole('heading', { name: 'Hole 1' })).toBeOnTheScreen();
    await waitFor(() =>
      expect(user.rounds.listItems()[0]?.progress).toMatchObject({
        status: 'active',
        currentHole: 1,
      }),
    );
  });
});
