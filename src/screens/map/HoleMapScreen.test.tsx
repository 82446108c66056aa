import type { Shot } from '@tap-in/golf-rules';
import { buildShot } from '@tap-in/golf-rules/test';
import { screen, waitFor } from '@testing-library/react-native';

import * as terrainPaths from '@/components/map/drawing/terrainPaths';
import { buildHeronCreekRound } from '@test/courses';
import { moveSouth, readFirstHole, renderMapScreen } from '@test/maps';
import { installFakeClock, pressButton, pressKey, waitForAutoAdvance } from '@test/scoring';

installFakeClock();

/** The golfer stands 150 yards south of the first green. */
async function renderHoleMap(shots: Shot[] = []) {
  const position = moveSouth((await readFirstHole()).greenCenter, 150);
  const round = buildHeronCreekRound({
    status: 'active',
    isTrackingPuttsAndFairways: false,
    scores: [{ shots }],
  });
  const app = await renderMapScreen({
    round,
    route: { name: 'HoleMap', params: { roundId: round.id } },
    location: { position },
  });
  return { ...app, position, getSyncedHole: () => app.user.rounds.listItems()[0]!.holes[0]! };
}

/** A drive from 240 yards behind the golfer. */
async function buildDrive() {
  return buildShot(moveSouth((await readFirstHole()).greenCenter, 390));
}

describe('HoleMapScreen', () => {
  it('draws the hole with the credit for its data', async () => {
    await renderHoleMap([await buildDrive()]);

    expect(screen.getByRole('img', { name: /^Hole map with .* 1 marked shot$/ })).toBeOnTheScreen();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('scores the hole from the map and advances', async () => {
    const { getSyncedHole } = await renderHoleMap();

    await pressKey('5 strokes, Bogey');
    await waitForAutoAdvance();

    expect(screen.getByRole('heading', { name: 'Hole 2' })).toBeOnTheScreen();
    await waitFor(() => expect(getSyncedHole().strokes).toBe(5));
  });

  it('does not redraw the terrain when the golfer moves', async () => {
    const getHolePaths = jest.spyOn(terrainPaths, 'getHolePaths');
    const { moveGolfer, position } = await renderHoleMap();
    expect(getHolePaths).toHaveBeenCalled();
    getHolePaths.mockClear();

    await moveGolfer(moveSouth(position, 10));

    expect(screen.getByRole('button', { name: /center 160,/ })).toBeOnTheScreen();
    expect(getHolePaths).not.toHaveBeenCalled();
  });
});

describe('marking shots', () => {
  it('saves the position and the club in two taps', async () => {
    const { position, getSyncedHole } = await renderHoleMap();

    await pressButton(/^Mark shot/);
    await pressKey('7 iron');

    await waitFor(() =>
      expect(getSyncedHole().shots).toMatchObject([
        { start: position, club: '7 iron', quality: null },
      ]),
    );
  });

  it('keeps the position of the first tap when the golfer walks on', async () => {
    const { position, moveGolfer, getSyncedHole } = await renderHoleMap();

    await pressButton(/^Mark shot/);
    await moveGolfer(moveSouth(position, -60));
    await pressKey('Good');
    await pressKey('7 iron');

    await waitFor(() =>
      expect(getSyncedHole().shots).toMatchObject([{ start: position, quality: 'good' }]),
    );
  });

  it('measures a shot to where the ball finished', async () => {
    await renderHoleMap([await buildDrive()]);
    await pressButton(/^Mark shot/);
    expect(
      screen.getByRole('button', { name: 'Edit shot 1: Driver, No distance' }),
    ).toBeOnTheScreen();

    await pressButton(/^Ball finished here/);
    await pressButton(/^Mark shot/);

    expect(screen.getByRole('button', { name: 'Edit shot 1: Driver, 240 yd' })).toBeOnTheScreen();
  });

  it('edits the club and the quality of a shot', async () => {
    const { getSyncedHole } = await renderHoleMap([await buildDrive()]);

    await pressButton(/^Mark shot/);
    await pressButton(/^Edit shot 1/);
    await pressKey('3 wood');
    await pressKey('Poor');

    await waitFor(() =>
      expect(getSyncedHole().shots).toMatchObject([{ club: '3 wood', quality: 'poor' }]),
    );
  });

  it('removes a shot after a confirmation', async () => {
    const { getSyncedHole } = await renderHoleMap([await buildDrive()]);

    await pressButton(/^Mark shot/);
    await pressButton(/^Edit shot 1/);
    await pressButton('Remove');
    await pressButton('Remove shot');

    await waitFor(() => expect(getSyncedHole().shots).toEqual([]));
  });

  it('says why a 16th shot on a hole is refused', async () => {
    await renderHoleMap(await Promise.all(Array.from({ length: 15 }, buildDrive)));

    await pressButton(/^Mark shot/);

    expect(screen.getByText(/A hole holds 15 shots/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'SW' })).toBeDisabled();
  });
});
