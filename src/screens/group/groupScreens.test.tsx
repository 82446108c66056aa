import {
  createBlankScores,
  extractPlayerScores,
  extractTeeSnapshot,
  type GroupPlayer,
} from '@tap-in/golf-rules';
import { buildGroup, buildRound, type GuestOptions } from '@tap-in/golf-rules/test';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import type { GroupInvitation } from '@/services/api/api';
import { renderApp } from '@test/renderApp';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { defineRoute } from '@test/server/routing';
import { createTestUser } from '@test/server/users';

const groupId = randomUUID();
const round = buildRound({ status: 'active', groupId });
const tee = extractTeeSnapshot(round.setup);
const priya = { userId: randomUUID(), name: 'Priya Raman' };

function servePlayers(players: GroupPlayer[]) {
  mockServer.use(defineRoute('get', `/groups/${groupId}`, () => ({ etag: '"1"', players })));
}

async function renderAsOwner(
  name: 'HolePlay' | 'GroupCard' | 'GroupPlayers',
  guests: GuestOptions[],
) {
  const user = createTestUser();
  user.groups.saveItem(buildGroup(round, guests));
  await renderApp({ user, rounds: [round], route: { name, params: { roundId: round.id } } });
  return user;
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

describe('Hole play in a group', () => {
  it('scores the owner and three guests in four taps', async () => {
    await renderAsOwner('HolePlay', [{ name: 'Dad' }, { name: 'Lou' }, { name: 'Kim' }]);
    await screen.findByRole('radio', { name: 'Kim, no score' });

    for (const name of [/^5 strokes/, /^5 strokes/, /^3 strokes/, /^6 strokes/]) {
      await pressControl('radio', name);
    }

    for (const name of ['You, 5 strokes', 'Dad, 5 strokes', 'Lou, 3 strokes', 'Kim, 6 strokes']) {
      expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
    }
  });

  it("gives putts to the owner during a guest's turn", async () => {
    await renderAsOwner('HolePlay', [{ name: 'Dad' }]);
    await screen.findByRole('radio', { name: 'Dad, no score' });
    await pressControl('radio', /^4 strokes/);

    await pressControl('radio', '2 putts');

    expect(
      await screen.findByRole('radio', { name: 'You, 4 strokes, GIR: yes' }),
    ).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Dad, no score' })).toBeChecked();
  });
});

describe('GroupCardScreen', () => {
  it("keeps another player's scores, and stops saying Live, when the network fails", async () => {
    servePlayers([{ ...priya, slot: 1, ...extractPlayerScores(buildRound({ scores: [3] })) }]);
    await renderAsOwner('GroupCard', []);
    await screen.findByText('Live');

    disconnectNetwork();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Hole 1, .*Priya 3 strokes/)).toBeOnTheScreen();
  });
});

describe('GroupPlayersScreen', () => {
  it('turns an unanswered invitation into a guest, and reads "+2" as a plus handicap', async () => {
    servePlayers([{ ...priya, slot: 2, status: 'invited', ...createBlankScores(tee) }]);
    const user = await renderAsOwner('GroupPlayers', []);
    await pressControl('button', /Priya Raman/);
    await pressControl('button', /Score as a guest/);

    fireEvent.changeText(await screen.findByLabelText(/^Course handicap/), '+2');
    await pressControl('button', 'Add to group');

    await waitFor(() =>
      expect(user.groups.listItems()).toMatchObject([
        { guests: [{ slot: 2, details: { name: 'Priya', courseHandicap: -2 } }] },
      ]),
    );
  });

  it("asks before discarding a guest's typed name", async () => {
    await renderAsOwner('GroupPlayers', []);
    await pressControl('button', 'Add guest');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Dad');

    await pressControl('button', 'Close');
    await pressControl('button', 'Keep editing');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Dad');
  });

  it('lets a member leave with their scores', async () => {
    const user = createTestUser();
    const memberRound = buildRound({ status: 'active', groupId, scores: [5] });
    await renderApp({
      user,
      rounds: [memberRound],
      route: { name: 'GroupPlayers', params: { roundId: memberRound.id } },
    });

    await pressControl('button', 'Leave group');
    await pressControl('button', 'Leave');

    await waitFor(() =>
      expect(user.rounds.listItems()).toMatchObject([
        { setup: { groupId: null }, holes: [{ strokes: 5 }] },
      ]),
    );
  });
});

describe('an invitation on Play', () => {
  const invitation: GroupInvitation = {
    groupId,
    owner: { id: priya.userId, username: 'priya', displayName: priya.name },
    courseId: 'custom-course',
    courseName: 'Back Pasture',
    holesPlayed: '18',
    startingHole: 10,
    tee,
    players: [{ ...priya, slot: 0, status: 'playing' }],
    startedAt: round.startedAt,
  };

  beforeEach(() => {
    mockServer.use(defineRoute('get', '/group-invitations', () => ({ items: [invitation] })));
  });

  it("starts the golfer's own round when accepted, also on a course that this phone lacks", async () => {
    const user = createTestUser();
    await renderApp({ user });
    await pressControl('button', /Priya invited you to play/);

    await pressControl('button', 'Accept and tee off');

    await waitFor(() =>
      expect(user.rounds.listItems()).toMatchObject([
        { setup: { groupId, courseName: 'Back Pasture', ...tee }, progress: { currentHole: 10 } },
      ]),
    );
  });

  it('disappears when it is declined offline', async () => {
    await renderApp();
    await screen.findByText('Priya invited you to play');
    disconnectNetwork();
    await pressControl('button', /Priya invited you to play/);

    await pressControl('button', 'Decline');

    await waitFor(() => expect(screen.queryAllByText(/invited you to play/)).toHaveLength(0));
  });
});
