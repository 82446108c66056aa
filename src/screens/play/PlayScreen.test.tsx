import { DAY_MS } from '@tap-in/golf-rules';
import { buildRound } from '@tap-in/golf-rules/test';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { getLocalDate } from '@/utils/formatDates';
import {
  buildHeronCreekRound,
  buildRoundsForIndexTen,
  HERON_CREEK_ID,
  seedCourseChange,
  waitForNewRound,
} from '@test/courses';
import { createTestServices } from '@test/createTestServices';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { createTestUser } from '@test/server/users';

const AT_PEBBLE_BEACH = { position: { lat: 36.5607, lng: -121.9296 }, accuracyMeters: 10 };

describe('PlayScreen', () => {
  it('leads a new golfer to course search', async () => {
    await renderApp();

    await userEvent.press(await screen.findByRole('button', { name: 'Play your first round' }));

    expect(getCurrentRouteName()).toBe('CourseSearch');
  });

  it('shows the home course', async () => {
    await renderApp({ user: createTestUser({ homeCourseId: HERON_CREEK_ID }) });

    expect(await screen.findByRole('button', { name: /Heron Creek/ })).toBeOnTheScreen();
  });
});

describe('Tee off on Play', () => {
  it('repeats the last setup in one tap', async () => {
    const user = createTestUser();
    const choices = {
      teeId: 'men-blue',
      startingHole: 10,
      isTrackingPuttsAndFairways: false,
      manualCourseHandicap: 18,
    };
    await renderApp({ user, rounds: [buildHeronCreekRound({ ...choices, gross: 90 })] });

    await userEvent.press(await screen.findByRole('button', { name: 'Tee off' }));

    expect((await waitForNewRound(user, 2)).setup).toMatchObject(choices);
    expect(getCurrentRouteName()).toBe('HolePlay');
  });

  it("uses today's index, date and corrections", async () => {
    const user = createTestUser();
    seedCourseChange(user, HERON_CREEK_ID, {
      kind: 'hole',
      teeId: null,
      holeNumber: 1,
      par: 6,
      strokeIndex: null,
      yards: null,
    });
    await renderApp({ user, rounds: buildRoundsForIndexTen() });

    await userEvent.press(await screen.findByRole('button', { name: 'Tee off' }));

    const { setup, startedAt } = await waitForNewRound(user, 4);
    expect(setup).toMatchObject({ handicapIndex: 10, localDate: getLocalDate(startedAt) });
    expect(setup.card[0]!.par).toBe(6);
  });

  it('skips a past score', async () => {
    const pastScore = buildRound({
      pastScoreTotal: 88,
      courseName: 'Elko Meadows',
      startedAt: Date.UTC(2026, 8, 1),
    });

    await renderApp({ rounds: [buildHeronCreekRound({ gross: 90 }), pastScore] });

    expect(await screen.findByRole('heading', { name: 'Heron Creek Golf Club' })).toBeOnTheScreen();
  });

  it('is replaced by search when the last course is no longer listed', async () => {
    await renderApp({ rounds: [buildRound({ gross: 90 })] });

    expect(await screen.findByRole('button', { name: 'Find a course' })).toBeOnTheScreen();
  });
});

describe('open rounds on Play', () => {
  it('shows the progress of the active round', async () => {
    const round = buildHeronCreekRound({ status: 'active', startingHole: 3, scores: [5, 7] });

    await renderApp({ rounds: [round] });

    expect(await screen.findByText('Hole 3 · +3 thru 2 · White tees')).toBeOnTheScreen();
  });

  it('resumes a saved round', async () => {
    await renderApp({ rounds: [buildHeronCreekRound({ status: 'saved' })] });

    await userEvent.press(await screen.findByRole('button', { name: 'Resume' }));

    await waitFor(() => expect(getCurrentRouteName()).toBe('HolePlay'));
  });

  it.each([
    [29, 0],
    [31, 1],
  ])('gives a round saved %i days ago %i handicap notices', async (dayCount, expectedCount) => {
    const round = buildHeronCreekRound({
      status: 'saved',
      startedAt: Date.now() - dayCount * DAY_MS,
    });

    await renderApp({ rounds: [round] });

    await screen.findByText(/Saved for later/);
    expect(screen.queryAllByText(/won't count for handicap/)).toHaveLength(expectedCount);
  });
});

describe('nearby courses on Play', () => {
  it('asks for location on a tap, then lists them', async () => {
    const services = createTestServices();
    services.locationService.setSimulation({ ...AT_PEBBLE_BEACH, permission: 'undetermined' });
    await renderApp({ services });

    await userEvent.press(await screen.findByRole('button', { name: /Show courses near me/ }));

    expect(await screen.findByText('Spyglass Hill Golf Course')).toBeOnTheScreen();
  });

  it('opens the system settings after a denial', async () => {
    const { services } = await renderApp();
    const openSettings = jest.spyOn(services.locationService, 'openSettings');

    await userEvent.press(await screen.findByRole('button', { name: /Location is off/ }));

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('reads the permission again on return to the foreground', async () => {
    const addAppStateListener = jest.mocked(AppState.addEventListener).mockClear();
    const { services } = await renderApp();
    await screen.findByText('Location is off');

    services.locationService.setSimulation({ ...AT_PEBBLE_BEACH, permission: 'granted' });
    await act(async () =>
      addAppStateListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(await screen.findByText('Spyglass Hill Golf Course')).toBeOnTheScreen();
  });
});
