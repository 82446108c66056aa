import { act, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '@test/createTestServices';
import { renderApp } from '@test/renderApp';
import { mockServer } from '@test/server/mockServer';
import { defineRoute } from '@test/server/routing';
import { defineListRoute } from '@test/server/socialHandlers';
import { buildNotification, buildPost } from '@test/socialBuilders';

const feedRoute = { name: 'Tabs', params: { screen: 'Feed' } } as const;

it('marks notifications as read up to the newest one shown', async () => {
  const handleRead = jest.fn();
  mockServer.use(
    defineListRoute('/notifications', [
      buildNotification({ createdAt: 2_000 }),
      buildNotification({ createdAt: 1_000 }),
    ]),
    defineRoute('post', '/notifications/read', ({ body }) => handleRead(body)),
  );

  await renderApp({ route: { name: 'Inbox' } });

  await waitFor(() => expect(handleRead).toHaveBeenCalledWith({ upTo: 2_000 }));
});

it('shows the unread count when push registration fails', async () => {
  const services = createTestServices();
  services.pushService.setRegistrationFailing(true);
  mockServer.use(
    defineRoute('get', '/notifications/unread', () => ({ unreadCount: 2, items: [] })),
  );

  await renderApp({ services, route: feedRoute });

  expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeOnTheScreen();
});

it('refetches the feed when a push message announces an approved follow', async () => {
  const { services } = await renderApp({ route: feedRoute });
  await screen.findByText('Search usernames');
  mockServer.use(defineListRoute('/feed', [buildPost()]));

  act(() => services.pushService.emitMessage(buildNotification({ kind: 'follow_accepted' })));

  expect(await screen.findByText('Priya Raman approved your follow request.')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/Priya Raman shot 84/)).toBeOnTheScreen();
});
