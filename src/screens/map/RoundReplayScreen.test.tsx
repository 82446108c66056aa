import { buildShot, type RoundOptions } from '@tap-in/golf-rules/test';
import { screen } from '@testing-library/react-native';

import { buildHeronCreekRound } from '@test/courses';
import { moveSouth, readFirstHole, renderMapScreen } from '@test/maps';
import { installFakeClock, pressButton, pressKey } from '@test/scoring';

installFakeClock();

function renderReplay(options: RoundOptions) {
  const round = buildHeronCreekRound(options);
  return renderMapScreen({ round, route: { name: 'RoundReplay', params: { roundId: round.id } } });
}

describe('RoundReplayScreen', () => {
  it('shows the result and the shots of a hole', async () => {
    const { tee } = await readFirstHole();
    const shots = [buildShot(tee, { quality: 'good' }), buildShot(moveSouth(tee, 231))];

    await renderReplay({ scores: [{ strokes: 3, putts: 1, fairway: 'hit', shots }] });

    expect(screen.getByText('Birdie')).toBeOnTheScreen();
    expect(screen.getByText('Fairway hit · GIR · 1 putt')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Edit shot 1: Driver, 231 yd · Good' }),
    ).toBeOnTheScreen();
  });

  it('counts the running score from the starting hole', async () => {
    await renderReplay({ gross: 90, startingHole: 18 });

    await pressButton('Next hole');

    expect(screen.getByRole('heading', { name: 'Hole 1' })).toBeOnTheScreen();
    expect(screen.getByText('+2')).toBeOnTheScreen();
    expect(screen.getByText('thru 2')).toBeOnTheScreen();
  });

  it('jumps to a hole without a score', async () => {
    await renderReplay({ scores: [4, 5] });

    await pressKey('Hole 7, no score');

    expect(screen.getByText('No score')).toBeOnTheScreen();
  });
});
