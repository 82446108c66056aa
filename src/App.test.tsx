import { buildRound } from '@tap-in/golf-rules/test';
import { screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { createTestUser } from '@test/server/users';

describe('App', () => {
  it('opens on Welcome without a session', async () => {
    await renderApp({ user: null });

    expect(getCurrentRouteName()).toBe('Welcome');
  });

  it('opens on Play offline when already signed in', async () => {
    disconnectNetwork();

    await renderApp();

    expect(getCurrentRouteName()).toBe('Play');
  });

  it('returns to Welcome after a 401', async () => {
    mockServer.use(defineRoute('get', '/users/me', () => createErrorResponse(401, 'unauthorized')));

    await renderApp();

    await waitFor(() => expect(getCurrentRouteName()).toBe('Welcome'));
  });

  it('shows the current hole on the Play tab during a round', async () => {
    await renderApp({ rounds: [buildRound({ status: 'active', startingHole: 7 })] });

    expect(
      screen.getByRole('tab', { name: 'Play, round in progress on hole 7' }),
    ).toBeOnTheScreen();
  });

  it('gives the crash reporter the user id', async () => {
    const user = createTestUser();
    const services = createTestServices();

    await renderApp({ user, services });

    expect(services.crashReporter.setUserId).toHaveBeenLastCalledWith(user.account.id);
  });
});
