import type { Shot } from '@tap-in/golf-rules';
import { buildRound, buildRoundSeries } from '@tap-in/golf-rules/test';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { buildPracticeSession } from '@test/buildPracticeSession';
import { renderApp } from '@test/renderApp';
import { createTestUser } from '@test/server/users';

/** Differentials of 14.8, 12.2 and 18.3, for an index of 10.2. */
const RATED_ROUNDS = buildRoundSeries([{ gross: 89 }, { gross: 86 }, { gross: 93 }]);

/** 243 yards. */
function buildDrive(): Shot {
  return {
    id: randomUUID(),
    start: { lat: 0, lng: 0 },
    finish: { lat: 0.002, lng: 0 },
    club: 'Driver',
    quality: 'good',
  };
}

const createPremiumUser = () => createTestUser({ isPremium: true });

describe.each([
  { name: 'HandicapOutlook', instruction: /Finish 3 rated rounds/ },
  { name: 'CourseIntel', instruction: /Score 2 rounds on one course/ },
  { name: 'ShotQuality', instruction: /tap Mark shot/ },
  { name: 'PuttingByDistance', instruction: /length of the first one/ },
] as const)('$name', ({ name, instruction }) => {
  it('shows a free golfer a lock and no figure', async () => {
    await renderApp({ rounds: RATED_ROUNDS, route: { name } });

    expect(await screen.findByRole('button', { name: 'Try Premium free' })).toBeOnTheScreen();
    expect(screen.queryAllByText(/\d/)).toHaveLength(0);
  });

  it('says what to log when there is not enough data', async () => {
    await renderApp({
      user: createPremiumUser(),
      rounds: [buildRound({ gross: 90 })],
      route: { name },
    });

    expect(await screen.findByText(instruction)).toBeOnTheScreen();
  });
});

describe('the analyses of a premium golfer', () => {
  it('shows on Stats the score that lowers the index', async () => {
    await renderApp({
      user: createPremiumUser(),
      rounds: RATED_ROUNDS,
      route: { name: 'Tabs', params: { screen: 'Stats' } },
    });

    expect(
      await screen.findByLabelText('84 or better lowers your index. At worst it rises to 11.2'),
    ).toBeOnTheScreen();
  });

  it('opens the memory of a costly hole from course intel', async () => {
    const rounds = buildRoundSeries([{ scores: [4, 9] }, { scores: [4, 6] }]);
    await renderApp({ user: createPremiumUser(), rounds, route: { name: 'CourseIntel' } });

    fireEvent.press(await screen.findByRole('button', { name: /Hole 2 · Par 5/ }));

    expect(await screen.findByLabelText('Average: 7.5')).toBeOnTheScreen();
  });

  it('shows the quality and the distance of a club', async () => {
    const round = buildRound({
      scores: [4, 5, 4].map((strokes) => ({ strokes, shots: [buildDrive()] })),
    });

    await renderApp({ user: createPremiumUser(), rounds: [round], route: { name: 'ShotQuality' } });

    expect(await screen.findByLabelText('Driver, 3 shots: 3 good, 0 OK, 0 poor')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Driver, 3 shots: typically 243 yards/)).toBeOnTheScreen();
  });

  it('shows practice beside the putts on the course', async () => {
    const user = createPremiumUser();
    user.practice.saveItem(
      buildPracticeSession({ puttDistanceFt: 6, attempts: 20, successes: 14 }),
    );
    const round = buildRound({
      scores: [1, 2].map((putts) => ({ strokes: 5, putts, firstPuttBand: '4-6' })),
    });

    await renderApp({ user, rounds: [round], route: { name: 'PuttingByDistance' } });

    expect(await screen.findByLabelText('On the course: 50% of 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Practice: 70% of 20')).toBeOnTheScreen();
  });
});

describe('hole memory', () => {
  const activeRound = buildRound({ status: 'active' });
  const rounds = [
    ...buildRoundSeries([
      { scores: [4] },
      { scores: [{ strokes: 6, note: 'Aim left', shots: [buildDrive()] }] },
    ]),
    activeRound,
  ];
  const route = { name: 'HolePlay', params: { roundId: activeRound.id } } as const;

  it('shows the scores, the note and the clubs from last time', async () => {
    await renderApp({ user: createPremiumUser(), rounds, route });

    fireEvent.press(await screen.findByText('Last time 6 · best 4'));

    expect(await screen.findByLabelText('Average: 5.0')).toBeOnTheScreen();
    expect(screen.getByText('Aim left')).toBeOnTheScreen();
    expect(screen.getByText('Driver')).toBeOnTheScreen();
  });

  it('shows a free golfer neither the memory nor an upsell', async () => {
    await renderApp({ rounds, route });
    await screen.findByRole('button', { name: 'Map view' });

    expect(screen.queryByText(/Last time|Premium|Try free/)).toBeNull();
  });
});
