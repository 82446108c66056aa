import { buildCard, buildRound, PARS } from '@tap-in/golf-rules/test';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { defineListRoute } from '@test/server/socialHandlers';
import { createTestUser } from '@test/server/users';
import { buildPost } from '@test/socialBuilders';

const route = { name: 'Tabs', params: { screen: 'Feed' } } as const;

it('suggests searching usernames when the feed is empty', async () => {
  await renderApp({ route });

  fireEvent.press(await screen.findByRole('button', { name: 'Search usernames' }));

  expect(await screen.findByLabelText('Username or name')).toBeOnTheScreen();
});

it('shows no statistics for a round with strokes only', async () => {
  mockServer.use(defineListRoute('/feed', [buildPost()]));

  await renderApp({ route });

  expect(await screen.findByText('84')).toBeOnTheScreen();
  expect(screen.queryByText(/fairways|GIR|putts|NaN/)).toBeNull();
});

it.each([
  ['a nine', { gross: 45, card: buildCard(PARS.slice(0, 9)) }, /shot 45 .* \+9 to par · Front 9$/],
  ['an incomplete round', { scores: [4, 6, 5] }, /shot 15 .* \+2 to par · 3 of 18 holes$/],
])('scores %s against the par of the holes played', async (_name, options, expectedLabel) => {
  mockServer.use(defineListRoute('/feed', [buildPost({}, buildRound(options))]));

  await renderApp({ route });

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('shows the stored feed and queued kudos after a restart offline', async () => {
  const user = createTestUser();
  mockServer.use(defineListRoute('/feed', [buildPost({ kudosCount: 2 })]));
  const { services, unmount } = await renderApp({ user, route });
  const kudosButton = await screen.findByLabelText('Give kudos, 2 kudos');
  disconnectNetwork();
  fireEvent.press(kudosButton);
  await screen.findByText('3 kudos');

  unmount();
  await renderApp({ user, services, route });

  expect(await screen.findByLabelText('Take back kudos, 3 kudos')).toBeOnTheScreen();
  expect(await screen.findByText('Offline · showing what was saved')).toBeOnTheScreen();
});

it('reverts rejected kudos and says so', async () => {
  mockServer.use(
    defineListRoute('/feed', [buildPost({ kudosCount: 2 })]),
    defineRoute('put', '/posts/:id/kudos', () => createErrorResponse(404, 'post_not_found')),
  );
  await renderApp({ route });

  fireEvent.press(await screen.findByLabelText('Give kudos, 2 kudos'));

  expect(
    await screen.findByText(/Your kudos for the round at Heron Creek couldn't be sent/),
  ).toBeOnTheScreen();
  expect(await screen.findByLabelText('Give kudos, 2 kudos')).toBeOnTheScreen();
});

it('opens the scorecard of a listed post offline', async () => {
  mockServer.use(defineListRoute('/feed', [buildPost()]));
  await renderApp({ route });
  const card = await screen.findByLabelText(/Priya Raman shot 84/);
  disconnectNetwork();

  fireEvent.press(card);

  expect(await screen.findByLabelText('Out: 45')).toBeOnTheScreen();
});
