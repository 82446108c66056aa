import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildHeronCreekRound,
  buildRoundsForIndexTen,
  HERON_CREEK_ID,
  NINE_HOLE_COURSE,
  seedCourseChange,
  TORREY_PINES_NORTH_ID,
  TORREY_PINES_SOUTH_ID,
  waitForNewRound,
} from '@test/courses';
import { findGuardedButton } from '@test/findGuardedButton';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { createTestUser } from '@test/server/users';

const route = { name: 'RoundSetup', params: { courseId: HERON_CREEK_ID } } as const;

describe('RoundSetupScreen', () => {
  it('acceptance check 5: shows course handicap 12 for index 10.0 on 72.0/130, par 72', async () => {
    await renderApp({ rounds: buildRoundsForIndexTen(), route });

    expect(await screen.findByText('Men · 72.0 / 130')).toBeOnTheScreen();
    expect(screen.getByText('12')).toBeOnTheScreen();
    expect(
      screen.getByText(/Your 10.0 index gives you a stroke on the 12 hardest/),
    ).toBeOnTheScreen();
  });

  it('starts the round with the chosen tee, holes and options', async () => {
    const user = createTestUser();
    await renderApp({ user, route });

    await userEvent.press(await screen.findByRole('radio', { name: /Blue/ }));
    await userEvent.press(screen.getByRole('radio', { name: 'Back 9' }));
    await userEvent.press(screen.getByRole('button', { name: /Starting hole/ }));
    await userEvent.press(await screen.findByRole('radio', { name: 'Hole 14' }));
    await userEvent.press(screen.getByRole('switch', { name: 'Counts for handicap' }));
    await userEvent.press(await findGuardedButton('Tee off'));

    expect((await waitForNewRound(user)).setup).toMatchObject({
      teeName: 'Blue',
      holesPlayed: 'back',
      startingHole: 14,
      rating: 36.85,
      countsForHandicap: false,
    });
    expect(getCurrentRouteName()).toBe('HolePlay');
  });

  it('starts one round on a double tap of Tee off', async () => {
    const user = createTestUser();
    await renderApp({ user, route });
    const button = await findGuardedButton('Tee off');

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect((await waitForNewRound(user)).progress.status).toBe('active');
    expect(screen.queryByText(/Saved for later/, { includeHiddenElements: true })).toBeNull();
  });

  it('stores a typed "+2" as a plus handicap', async () => {
    const user = createTestUser();
    await renderApp({ user, route });

    await userEvent.press(await screen.findByRole('button', { name: /Course handicap/ }));
    await userEvent.type(await screen.findByLabelText('Course handicap for 18 holes'), '+2');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await userEvent.press(await findGuardedButton('Tee off'));

    expect((await waitForNewRound(user)).setup.manualCourseHandicap).toBe(-2);
  });

  it("uses the women's rating and offers to correct par and stroke index", async () => {
    await renderApp({ route });

    await userEvent.press(await screen.findByRole('radio', { name: 'Women' }));
    await userEvent.press(screen.getByRole('radio', { name: /Red/ }));

    expect(screen.getByText('Women · 72.4 / 126')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Check par and stroke index/ })).toBeOnTheScreen();
  });

  it('applies a rating that was typed for an unrated nine', async () => {
    const user = createTestUser();
    seedCourseChange(user, 'custom', NINE_HOLE_COURSE);
    await renderApp({ user, route: { name: 'RoundSetup', params: { courseId: 'custom' } } });

    await userEvent.press(await screen.findByRole('button', { name: /^Rating and slope/ }));
    await userEvent.type(await screen.findByLabelText('Course rating'), '34,6');
    await userEvent.type(screen.getByLabelText('Slope'), '118');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Men · 34.6 / 118')).toBeOnTheScreen();
  });

  it('joins two nines of a club into 18 holes', async () => {
    const user = createTestUser();
    seedCourseChange(user, TORREY_PINES_NORTH_ID, NINE_HOLE_COURSE);
    seedCourseChange(user, TORREY_PINES_SOUTH_ID, NINE_HOLE_COURSE);
    await renderApp({
      user,
      route: { name: 'RoundSetup', params: { courseId: TORREY_PINES_NORTH_ID } },
    });

    await screen.findByText('Second nine');
    await userEvent.press(await findGuardedButton('Tee off'));

    const { setup } = await waitForNewRound(user);
    expect(setup.courseName).toBe('Torrey Pines (North / South)');
    expect(setup.card[9]).toMatchObject({ courseId: TORREY_PINES_SOUTH_ID, courseHoleNumber: 1 });
  });

  it.each([
    ['Save it for later', 'saved'],
    ['Discard it', 'deleted'],
  ])('after "%s" leaves the previous round %s', async (buttonName, expectedStatus) => {
    const user = createTestUser();
    await renderApp({
      user,
      route,
      rounds: [buildHeronCreekRound({ status: 'active', scores: [5] })],
    });

    await userEvent.press(await findGuardedButton('Tee off'));
    await userEvent.press(await findGuardedButton(buttonName));

    await waitFor(() =>
      expect(user.rounds.listItems().map(({ progress }) => progress.status)).toEqual([
        expectedStatus,
        'active',
      ]),
    );
  });
});
