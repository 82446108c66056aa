import { screen, userEvent } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { randomUUID } from 'node:crypto';

import type { League, LeagueMemberScores } from '@/services/api/api';
import { renderApp } from '@test/renderApp';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { createTestUser } from '@test/server/users';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

const league: League = {
  id: randomUUID(),
  name: 'Dawn Patrol',
  isPrivate: true,
  createdAt: Date.UTC(2026, 0, 1),
  memberCount: 2,
  role: 'member',
  isSharingFollowerScores: true,
  requestCount: 0,
  inviteCode: 'K7M2QX',
};

function buildMemberScores(
  displayName: string,
  scores: Partial<LeagueMemberScores> = {},
): LeagueMemberScores {
  const user = { id: randomUUID(), username: displayName.toLowerCase(), displayName };
  return { user, gross: null, net: null, recentAverage: null, recentRoundCount: 0, ...scores };
}

describe('the league page', () => {
  const route = { name: 'League', params: { leagueId: league.id } } as const;
  const items = [
    buildMemberScores('Blake'),
    buildMemberScores('Casey', {
      gross: { strokes: 81, toPar: 9, round: null },
      net: { strokes: 72, toPar: 0, round: null },
    }),
  ];

  beforeEach(() => {
    mockServer.use(
      defineRoute('get', '/leagues/:id', () => league),
      defineRoute('get', '/leagues/:id/scores', () => ({ items })),
    );
  });

  it('ranks a net 72 first and a member without scores last', async () => {
    await renderApp({ route });

    await userEvent.press(await screen.findByRole('radio', { name: 'Net' }));

    const [firstRow, lastRow] = await screen.findAllByRole('button', { name: /Blake|Casey/ });
    expect(firstRow).toHaveTextContent(/^1.*Casey.*72E$/);
    expect(lastRow).toHaveTextContent(/^–.*BlakeNo rounds yet$/);
  });

  it('shows the stored leaderboard offline after a restart', async () => {
    const user = createTestUser();
    const { services, unmount } = await renderApp({ user, route });
    await screen.findByRole('button', { name: /Casey/ });
    unmount();

    disconnectNetwork();
    await renderApp({ user, services, route });

    expect(await screen.findByRole('button', { name: /Casey/ })).toBeOnTheScreen();
  });

  it('shares an invitation with the code', async () => {
    const { services } = await renderApp({ route });

    await userEvent.press(await screen.findByRole('button', { name: 'Invite with code K7M2QX' }));

    expect(services.shareService.shareText).toHaveBeenCalledWith(
      expect.stringContaining('tapin://join/K7M2QX'),
    );
  });
});

describe('joining with a code', () => {
  beforeEach(() => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue(null);
    mockServer.use(
      defineRoute<{ inviteCode: string }>('post', '/leagues/invitations/preview', ({ body }) =>
        body.inviteCode === 'K7M2QX'
          ? { ...league, role: 'none', inviteCode: null }
          : createErrorResponse(404, 'league_not_found'),
      ),
    );
  });

  it('says what members of a private league see before the golfer asks to join', async () => {
    await renderApp({ route: { name: 'JoinLeague' } });

    await userEvent.paste(screen.getByLabelText('Invite code'), ' k7m 2qx');

    expect(
      await screen.findByText(/scores from public and followers-only rounds/),
    ).toBeOnTheScreen();
  });

  it('names the cause for an unknown code', async () => {
    await renderApp({ route: { name: 'JoinLeague' } });

    await userEvent.paste(screen.getByLabelText('Invite code'), 'AAAAAA');

    expect(await screen.findByText(/No league has that code/)).toBeOnTheScreen();
  });

  it('finds the code in a pasted invitation', async () => {
    await renderApp({ route: { name: 'JoinLeague' } });

    await userEvent.paste(
      screen.getByLabelText('Invite code'),
      'Join Dawn Patrol on Tap-In with the code K7M2QX: tapin://join/K7M2QX',
    );

    expect(await screen.findByRole('button', { name: 'Ask to join' })).toBeOnTheScreen();
  });

  it('clears an invitation link, so that the next sign-in does not open it again', async () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue('tapin://join/K7M2QX');

    await renderApp();
    await screen.findByRole('button', { name: 'Ask to join' });

    expect(Linking.clearInitialURL).toHaveBeenCalled();
  });

  it('opens from an invitation link', async () => {
    jest.mocked(Linking.getLinkingURL).mockReturnValue('tapin://join/K7M2QX');

    await renderApp();

    expect(await screen.findByRole('button', { name: 'Ask to join' })).toBeOnTheScreen();
  });
});
