import { screen, userEvent } from '@testing-library/react-native';

import { buildHeronCreekRound, HERON_CREEK_ID, TORREY_PINES_NORTH_ID } from '@test/courses';
import { renderApp } from '@test/renderApp';
import { disconnectNetwork } from '@test/server/mockServer';

const route = { name: 'CourseDetail', params: { courseId: HERON_CREEK_ID } } as const;

describe('CourseDetailScreen', () => {
  it('lists a tee with its par, rating, slope and yardage', async () => {
    await renderApp({ route });

    expect(await screen.findByRole('button', { name: /White/ })).toHaveTextContent(
      /Par 72 · 72.0 \/ 130.*6,389 yd/,
    );
  });

  it("lists the golfer's rounds at the course", async () => {
    await renderApp({ route, rounds: [buildHeronCreekRound({ gross: 91 })] });

    await userEvent.press(await screen.findByRole('radio', { name: 'Your rounds' }));

    expect(await screen.findByText('91')).toBeOnTheScreen();
  });

  it("lists the club's other courses", async () => {
    await renderApp({
      route: { name: 'CourseDetail', params: { courseId: TORREY_PINES_NORTH_ID } },
    });

    expect(await screen.findByText('Torrey Pines (South)')).toBeOnTheScreen();
  });

  it('sets the home course offline', async () => {
    await renderApp({ route });
    disconnectNetwork();

    await userEvent.press(await screen.findByRole('button', { name: 'Set as home course' }));

    expect(await screen.findByRole('button', { name: 'Remove as home course' })).toBeOnTheScreen();
  });

  it('offers search for an unknown course', async () => {
    await renderApp({ route: { name: 'CourseDetail', params: { courseId: 'unknown' } } });

    expect(await screen.findByRole('button', { name: 'Search courses' })).toBeOnTheScreen();
  });
});

describe('corrections on CourseDetailScreen', () => {
  it('prompts for the rating of a tee that was added without one', async () => {
    await renderApp({ route });

    await userEvent.press(await screen.findByRole('button', { name: 'Add a tee' }));
    await userEvent.paste(await screen.findByLabelText('Tee name'), 'Members tees');
    await userEvent.press(screen.getByRole('button', { name: 'Add tee' }));
    await screen.findByLabelText('Course rating');
    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText(/Rounds from the Members tees need them/)).toBeOnTheScreen();
  });

  it('refuses a tee that the course already has', async () => {
    await renderApp({ route });

    await userEvent.press(await screen.findByRole('button', { name: 'Add a tee' }));
    await userEvent.paste(await screen.findByLabelText('Tee name'), ' WHITE ');
    await userEvent.press(screen.getByRole('button', { name: 'Add tee' }));

    expect(await screen.findByText('This course already has that tee.')).toBeOnTheScreen();
  });

  it('shows a corrected par in the hole list', async () => {
    await renderApp({ route });
    await userEvent.press(await screen.findByRole('radio', { name: 'Holes' }));

    await userEvent.press(screen.getByRole('button', { name: 'Edit scorecard' }));
    await userEvent.paste(await screen.findByLabelText('Par, hole 1'), '6');
    await userEvent.press(screen.getByRole('button', { name: 'Save scorecard' }));

    expect(await screen.findByText(/^Par 6/)).toBeOnTheScreen();
  });

  it('asks before leaving an edited scorecard', async () => {
    await renderApp({
      route: { name: 'CourseCardEditor', params: { courseId: HERON_CREEK_ID, teeId: 'men-white' } },
    });
    await userEvent.paste(await screen.findByLabelText('Yards, hole 1'), '401');

    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});
