import { buildRound } from '@tap-in/golf-rules/test';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addRound } from '@/store/rounds/roundThunks';
import { openTestAccount } from '@test/openTestAccount';
import { renderApp } from '@test/renderApp';
import { disconnectNetwork, mockServer, restoreNetwork } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';

async function renderWithUnsentRound() {
  const { store, user, services, close } = await openTestAccount();
  await store.dispatch(addRound(buildRound({ gross: 85 })));
  await close();
  await renderApp({ user, services });
  return user;
}

describe('SyncIndicator', () => {
  it('names what is waiting while the server is unreachable', async () => {
    disconnectNetwork();
    await renderWithUnsentRound();

    await userEvent.press(await screen.findByRole('button', { name: '1 change waiting to sync' }));

    expect(screen.getByText('Your round at Heron Creek')).toBeOnTheScreen();
  });

  it('sends a refused write again on request', async () => {
    mockServer.use(
      defineRoute('put', '/rounds/:id', () => createErrorResponse(400, 'invalid_request')),
    );
    const user = await renderWithUnsentRound();
    await userEvent.press(await screen.findByRole('button', { name: "1 change couldn't be sent" }));
    restoreNetwork();

    await userEvent.press(screen.getByRole('button', { name: /^Send again/ }));

    await waitFor(() => expect(user.rounds.listItems()).toHaveLength(1));
  });
});
