import { buildRound } from '@tap-in/golf-rules/test';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  NINE_HOLE_COURSE,
  seedCourseChange,
  TORREY_PINES_NORTH_ID,
  TORREY_PINES_SOUTH_ID,
  waitForNewRound,
} from '@test/courses';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { createTestUser } from '@test/server/users';

/** The default tee there is White, rated 71.7/135. */
async function renderFormAtPebbleBeach(user = createTestUser()) {
  await renderApp({ user, route: { name: 'AddPastScore' } });
  await userEvent.press(await screen.findByText('Find your course'));
  await userEvent.paste(await screen.findByPlaceholderText(/Search/), 'pebble beach golf links');
  await userEvent.press(await screen.findByText('Pebble Beach Golf Links'));
  await screen.findByLabelText('Adjusted total');
}

async function addScore(total: string) {
  await userEvent.paste(screen.getByLabelText('Adjusted total'), total);
  await userEvent.press(screen.getByText('Add score'));
}

describe('AddPastScore', () => {
  it('gives a new golfer an index after three scores in a row', async () => {
    await renderFormAtPebbleBeach();

    await addScore('91');
    await screen.findByText('2 more scores to your first index.');
    await addScore('84');
    await screen.findByText('1 more score to your first index.');
    await addScore('88');

    expect(await screen.findByText('Your index is 8.3.')).toBeOnTheScreen();
  });

  it('refuses a nine-hole total for 18 holes and keeps the input', async () => {
    await renderFormAtPebbleBeach();

    await addScore('45');

    expect(await screen.findByText('Enter 58 to 162 for 18 holes.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Adjusted total')).toHaveDisplayValue('45');
  });

  it('stores a nine with half the rating', async () => {
    const user = createTestUser();
    await renderFormAtPebbleBeach(user);

    await userEvent.press(screen.getByText('Front 9'));
    await addScore('45');

    await waitFor(() =>
      expect(user.rounds.listItems()).toMatchObject([
        { setup: { pastScoreTotal: 45, holesPlayed: 'front', rating: 35.85, slope: 135 } },
      ]),
    );
  });

  it('joins the chosen nines of a club', async () => {
    const user = createTestUser({ homeCourseId: TORREY_PINES_NORTH_ID });
    seedCourseChange(user, TORREY_PINES_NORTH_ID, NINE_HOLE_COURSE);
    seedCourseChange(user, TORREY_PINES_SOUTH_ID, NINE_HOLE_COURSE);
    await renderApp({ user, route: { name: 'AddPastScore' } });
    await screen.findByText('Second nine');

    await addScore('90');

    expect((await waitForNewRound(user)).setup.courseName).toBe('Torrey Pines (North / South)');
  });

  it('adds one score on a double tap', async () => {
    await renderFormAtPebbleBeach();
    await userEvent.paste(screen.getByLabelText('Adjusted total'), '85');

    fireEvent.press(screen.getByText('Add score'));
    fireEvent.press(screen.getByText('Add score'));
    await screen.findByText(/^Added 85/);
    await addScore('90');

    await screen.findByText(/^Added 90/);
    expect(screen.getByText('1 more score to your first index.')).toBeOnTheScreen();
  });

  it('offers no date after today', async () => {
    await renderFormAtPebbleBeach();

    await userEvent.press(screen.getByLabelText('Date played: Today'));

    expect(await screen.findByLabelText('Next month')).toBeDisabled();
    expect(screen.getAllByRole('radio', { name: /day, /, disabled: false })).toHaveLength(
      new Date().getDate(),
    );
  });

  it('edits the total and keeps the rest of the snapshot', async () => {
    const user = createTestUser();
    const round = buildRound({ pastScoreTotal: 85, rating: 70.1, localDate: '2025-05-01' });
    await renderApp({
      user,
      rounds: [round],
      route: { name: 'AddPastScore', params: { roundId: round.id } },
    });

    await userEvent.paste(await screen.findByLabelText('Adjusted total'), '83');
    await userEvent.press(screen.getByText('Save changes'));

    await waitFor(() =>
      expect(user.rounds.listItems()).toMatchObject([
        { setup: { pastScoreTotal: 83, rating: 70.1, localDate: '2025-05-01' } },
      ]),
    );
    expect(getCurrentRouteName()).toBe('Play');
  });
});
