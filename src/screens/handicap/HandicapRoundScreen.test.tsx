import type { Round } from '@tap-in/golf-rules';
import { buildCard, buildRound, PARS } from '@tap-in/golf-rules/test';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { NINE_HOLE_COURSE, seedCourseChange } from '@test/courses';
import { renderApp } from '@test/renderApp';
import { createTestUser } from '@test/server/users';

function renderRound(round: Round, user = createTestUser()) {
  return renderApp({
    user,
    rounds: [round],
    route: { name: 'HandicapRound', params: { roundId: round.id } },
  });
}

async function enterRating(rating: string, slope: string) {
  await userEvent.press(await screen.findByText('This round needs a rating'));
  await userEvent.type(await screen.findByLabelText('Course rating'), rating);
  await userEvent.type(screen.getByLabelText('Slope'), slope);
  await userEvent.press(screen.getByText('Save'));
}

describe('HandicapRound', () => {
  it('shows a 9 on stroke index 1 capped at 7 (acceptance check 6)', async () => {
    await renderRound(buildRound({ handicapIndex: 10, scores: [9, ...PARS.slice(1)] }));

    expect(await screen.findByText('Hole 1 counts as 7')).toBeOnTheScreen();
    expect(screen.getByText('Par 4 + 2 + 1 stroke')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Adjusted score 75 minus rating 72.0, times 113, divided by slope 130'),
    ).toBeOnTheScreen();
  });

  it('caps at par + 5 without an index, whatever course handicap was typed', async () => {
    await renderRound(buildRound({ manualCourseHandicap: 18, scores: [11, ...PARS.slice(1)] }));

    expect(await screen.findByText('Hole 1 counts as 9')).toBeOnTheScreen();
    expect(screen.getByText('Par 4 + 5')).toBeOnTheScreen();
  });

  it('counts an unrated round once it has a rating', async () => {
    await renderRound(buildRound({ gross: 85, rating: null, slope: null }));

    await enterRating('72,0', '130');

    expect(await screen.findByText('Differential 11.3')).toBeOnTheScreen();
  });

  it('halves the 18-hole rating that is typed for a front nine', async () => {
    await renderRound(
      buildRound({ card: buildCard(PARS.slice(0, 9)), gross: 45, rating: null, slope: null }),
    );

    await enterRating('62.5', '114');

    expect(await screen.findByText(/Nine-hole differential 13\.6/)).toBeOnTheScreen();
  });

  it('saves an added rating on the unrated tee too', async () => {
    const user = createTestUser();
    seedCourseChange(user, 'test-course', { ...NINE_HOLE_COURSE, holeCount: 18 });
    await renderRound(buildRound({ gross: 85, rating: null, slope: null }), user);

    await enterRating('71.7', '135');

    await waitFor(() =>
      expect(user.courseEdits.listItems().at(-1)?.change).toMatchObject({
        teeId: 'men-white',
        rating: 71.7,
        slope: 135,
        ratedHoleCount: 18,
      }),
    );
  });

  it('counts an opted-out round after the switch is turned on', async () => {
    await renderRound(buildRound({ gross: 85, countsForHandicap: false }));
    expect(await screen.findByText('Not in your index')).toBeOnTheScreen();

    await userEvent.press(screen.getByText('Counts for handicap'));

    expect(await screen.findByText('Differential 11.3')).toBeOnTheScreen();
  });
});
