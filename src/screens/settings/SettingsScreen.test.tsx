import { buildRound } from '@tap-in/golf-rules/test';
import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { selectRoundSummaries } from '@/store/rounds/roundSelectors';
import { addRound } from '@/store/rounds/roundThunks';
import { openTestAccount } from '@test/openTestAccount';
import { getCurrentRouteName, renderApp } from '@test/renderApp';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { API_URL } from '@test/server/routing';
import { createTestUser, findUserByToken } from '@test/server/users';

const route = { name: 'Settings' } as const;

async function pressButtons(...names: string[]) {
  for (const name of names) await fireEventAsync.press(await screen.findByRole('button', { name }));
}

describe('preferences', () => {
  it('applies the theme to native controls', async () => {
    const { services } = await renderApp({ route });

    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(services.appearanceService.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('keeps a scoring preference after a restart', async () => {
    const user = createTestUser();
    const { services, unmount } = await renderApp({ user, route });
    fireEvent.press(screen.getByRole('switch', { name: /Keep the screen on/ }));

    unmount();
    await renderApp({ user, route, services });

    expect(screen.getByRole('switch', { name: /Keep the screen on/ })).toBeChecked();
  });
});

describe('privacy', () => {
  it('stays public and says so when the change fails', async () => {
    await renderApp({ route });
    disconnectNetwork();

    fireEvent.press(screen.getByRole('switch', { name: /Private account/ }));

    expect(await screen.findByText(/Your account is still public/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Private account/ })).not.toBeChecked();
  });

  it('becomes public after a confirmation', async () => {
    const user = createTestUser({ isPrivate: true });
    await renderApp({ user, route });

    fireEvent.press(screen.getByRole('switch', { name: /Private account/ }));
    await pressButtons('Make public');

    await waitFor(() => expect(user.account.isPrivate).toBe(false));
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const user = createTestUser();
    const { token } = user;
    await renderApp({ user, route });

    await pressButtons('Sign out', 'Yes, sign out');

    await waitFor(() => expect(findUserByToken(token)).toBeUndefined());
  });

  it('does not wait for the server', async () => {
    let respond = () => {};
    const response = new Promise<void>((resolve) => (respond = resolve));
    mockServer.use(http.delete(`${API_URL}/auth/session`, () => response.then(HttpResponse.error)));
    const { services } = await renderApp({ route });

    await pressButtons('Sign out', 'Yes, sign out');

    expect(await services.tokenStore.loadSession()).toBeNull();
    await waitFor(() => expect(getCurrentRouteName()).toBe('Welcome'));
    respond();
  });

  it('says that unsent work waits on this phone', async () => {
    disconnectNetwork();
    const { store, user, services } = await openTestAccount();
    await store.dispatch(addRound(buildRound()));
    await renderApp({ user, route, services });

    await pressButtons('Sign out');

    expect(await screen.findByText(/1 change hasn't synced yet/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it("deletes the account's rounds from the phone", async () => {
    const user = createTestUser();
    const { services } = await renderApp({ user, route, rounds: [buildRound()] });

    await pressButtons('Delete account', 'Delete my account', 'Delete forever');
    await waitFor(() => expect(getCurrentRouteName()).toBe('Welcome'));

    const { store } = await openTestAccount({ user, services });
    expect(selectRoundSummaries(store.getState())).toEqual([]);
  });

  it('deletes nothing when the server is unreachable', async () => {
    const user = createTestUser();
    const { services } = await renderApp({ user, route, rounds: [buildRound()] });
    disconnectNetwork();

    await pressButtons('Delete account', 'Delete my account', 'Delete forever');
    await screen.findByText(/Can't reach Tap-In/);

    const { store } = await openTestAccount({ user, services });
    expect(selectRoundSummaries(store.getState())).toHaveLength(1);
  });
});

describe('export', () => {
  it("offers the phone's data when the server is unreachable", async () => {
    const round = buildRound();
    const { services } = await renderApp({ route, rounds: [round] });
    disconnectNetwork();

    await pressButtons(
      'Export your data',
      'Export everything as JSON',
      "Export only what's on this phone",
    );

    await waitFor(() =>
      expect(services.shareService.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ content: expect.stringContaining(round.id) }),
      ),
    );
  });
});
