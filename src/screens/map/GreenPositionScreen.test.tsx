import { buildCard, buildRound } from '@tap-in/golf-rules/test';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildHeronCreekRound,
  HERON_CREEK_ID,
  seedCourseChange,
  TORREY_PINES_NORTH_ID,
} from '@test/courses';
import { moveSouth, readFirstHole, renderMapScreen } from '@test/maps';
import { installFakeClock, pressButton } from '@test/scoring';
import { createTestUser } from '@test/server/users';

const POSITION = { lat: 32.905, lng: -117.246 };

installFakeClock();

describe('setting a green', () => {
  it('gives distances on an unmapped hole after the golfer stood on its green', async () => {
    const card = buildCard().map((hole) => ({ ...hole, courseId: TORREY_PINES_NORTH_ID }));
    const round = buildRound({ status: 'active', card });
    const { moveGolfer } = await renderMapScreen({
      round,
      route: { name: 'HolePlay', params: { roundId: round.id } },
      location: { position: POSITION },
    });

    await pressButton(/Set the green/);
    await pressButton('I’m standing on it');
    await moveGolfer(moveSouth(POSITION, 120));

    expect(await screen.findByRole('button', { name: 'Center 120 yards' })).toBeOnTheScreen();
  });

  it('refuses a weak reading', async () => {
    await renderMapScreen({
      route: { name: 'GreenPosition', params: { courseId: TORREY_PINES_NORTH_ID, holeNumber: 1 } },
      location: { position: POSITION, accuracyMeters: 60 },
    });

    expect(screen.getByText(/weak GPS/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'I’m standing on it' })).toBeNull();
  });

  it('measures to the green that the golfer set in preference to the mapped one', async () => {
    const { greenCenter } = await readFirstHole();
    const user = createTestUser();
    const round = buildHeronCreekRound({ status: 'active' });
    seedCourseChange(user, HERON_CREEK_ID, {
      kind: 'green',
      holeNumber: 1,
      center: moveSouth(greenCenter, 50),
    });

    await renderMapScreen({
      user,
      round,
      route: { name: 'HolePlay', params: { roundId: round.id } },
      location: { position: moveSouth(greenCenter, 150) },
    });

    expect(screen.getByRole('button', { name: 'Center 100 yards' })).toBeOnTheScreen();
  });

  it('removes a green that the golfer set', async () => {
    const user = createTestUser();
    seedCourseChange(user, HERON_CREEK_ID, { kind: 'green', holeNumber: 1, center: POSITION });
    await renderMapScreen({
      user,
      route: { name: 'GreenPosition', params: { courseId: HERON_CREEK_ID, holeNumber: 1 } },
    });

    await pressButton('Remove the green I set');

    await waitFor(() => expect(user.courseEdits.listItems()).toMatchObject([{ isDeleted: true }]));
  });
});
