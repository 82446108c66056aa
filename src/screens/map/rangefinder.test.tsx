import { act, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { buildHeronCreekRound } from '@test/courses';
import { moveSouth, readFirstHole, renderMapScreen, waitForReading } from '@test/maps';
import { advanceClock, installFakeClock, pressButton, pressKey } from '@test/scoring';

import type { LocationSimulation } from '../../../dev/services/SimulatedLocation';

installFakeClock();

async function renderHolePlay(yardsToGreen: number, simulation: Partial<LocationSimulation> = {}) {
  const { greenCenter } = await readFirstHole();
  const round = buildHeronCreekRound({ status: 'active' });
  const app = await renderMapScreen({
    round,
    route: { name: 'HolePlay', params: { roundId: round.id } },
    location: { position: moveSouth(greenCenter, yardsToGreen), ...simulation },
  });
  return { ...app, greenCenter };
}

function changeAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(status)));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('the rangefinder on Hole play', () => {
  it('follows the golfer', async () => {
    const { moveGolfer, greenCenter } = await renderHolePlay(150);
    expect(
      screen.getByRole('button', { name: /^Front 1\d\d, center 150, back 1\d\d yards$/ }),
    ).toBeOnTheScreen();

    await moveGolfer(moveSouth(greenCenter, 92));

    expect(screen.getByRole('button', { name: /center 92,/ })).toBeOnTheScreen();
  });

  it('shows dashes and still scores when location is denied (acceptance check 12)', async () => {
    await renderHolePlay(150, { permission: 'denied' });

    await pressKey('5 strokes, Bogey');

    expect(screen.getByRole('button', { name: /^No distances/ })).toHaveTextContent(
      /Back—Center · yd—Front—/,
    );
    expect(screen.getByRole('radio', { name: '5 strokes, Bogey' })).toBeChecked();
  });

  it('leads to Settings after a denial', async () => {
    const { locationService } = await renderHolePlay(150, { permission: 'denied' });
    const openSettings = jest.spyOn(locationService, 'openSettings');

    await pressButton(/Allow GPS in Settings/);

    expect(openSettings).toHaveBeenCalled();
  });

  it('shows distances on return from Settings', async () => {
    const { moveGolfer, greenCenter } = await renderHolePlay(150, { permission: 'denied' });

    await changeAppState('background');
    await moveGolfer(moveSouth(greenCenter, 150));
    await changeAppState('active');
    await waitForReading();

    expect(screen.getByRole('button', { name: /center 150,/ })).toBeOnTheScreen();
  });

  it('asks for permission when the golfer taps the distances', async () => {
    await renderHolePlay(150, { permission: 'undetermined' });

    await pressButton(/Turn on GPS/);

    expect(screen.getByRole('button', { name: /center 150,/ })).toBeOnTheScreen();
  });

  it('says "weak GPS" when accuracy is worse than 30 m', async () => {
    await renderHolePlay(150, { accuracyMeters: 31 });

    expect(screen.getByRole('button', { name: /center 150,.*weak GPS/ })).toBeOnTheScreen();
  });

  it('shows no distances far from the course', async () => {
    await renderHolePlay(20_000);

    expect(
      screen.getByRole('button', { name: 'No distances, Far from this hole' }),
    ).toBeOnTheScreen();
  });

  it('shows no distances once the last reading is stale', async () => {
    const { locationService } = await renderHolePlay(150);

    locationService.setSimulation(null);
    await advanceClock(25_000);

    expect(screen.getByRole('button', { name: 'No distances, Finding GPS' })).toBeOnTheScreen();
  });

  it.each([
    { event: 'the round is minimized', causeEvent: () => pressButton('Minimize round') },
    { event: 'the scorecard covers the map', causeEvent: () => pressButton(/^Scorecard/) },
    { event: 'the app goes to the background', causeEvent: () => changeAppState('background') },
  ])('stops GPS when $event', async ({ causeEvent }) => {
    const { locationService } = await renderHolePlay(150);

    await causeEvent();
    const takeReading = jest.spyOn(locationService, 'getCurrentReading');
    await advanceClock(10_000);

    expect(takeReading).not.toHaveBeenCalled();
  });
});
