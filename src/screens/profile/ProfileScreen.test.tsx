import { buildRound } from '@tap-in/golf-rules/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { defineRoute } from '@test/server/routing';
import { defineListRoute } from '@test/server/socialHandlers';
import { buildProfile } from '@test/socialBuilders';

it('shows the totals of the rounds on the phone offline', async () => {
  await renderApp({ rounds: [buildRound({ gross: 84 }), buildRound({ gross: 91 })] });
  disconnectNetwork();

  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  expect(await screen.findByLabelText('Rounds: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Best 18: 84')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average: 87.5')).toBeOnTheScreen();
});

it('removes a declined follow request from the list', async () => {
  const requests = [buildProfile({ followerStatus: 'pending' })];
  mockServer.use(
    defineListRoute('/follow-requests', requests),
    defineRoute('delete', '/followers/:id', () => void requests.pop()),
  );
  await renderApp({ route: { name: 'Tabs', params: { screen: 'Profile' } } });
  fireEvent.press(await screen.findByText('1 follow request'));

  fireEvent.press(await screen.findByLabelText('Decline Priya Raman'));

  expect(await screen.findByText('No requests waiting')).toBeOnTheScreen();
});
