import type { Round } from '@tap-in/golf-rules';
import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/NavigationRoot';
import type { StackRoutes } from '@/navigation/routes';
import { synchronizeAccount } from '@/store/sync/outboxThunks';

import { createTestServices } from './createTestServices';
import { openTestAccount } from './openTestAccount';
import { createTestUser, type TestUser } from './server/users';

type Route = {
  [Name in keyof StackRoutes]: { name: Name; params?: StackRoutes[Name] };
}[keyof StackRoutes];

interface RenderAppOptions {
  /** `null` starts signed out. */
  user?: TestUser | null;
  /** Already on the server and on the phone. */
  rounds?: Round[];
  route?: Route;
  services?: ReturnType<typeof createTestServices>;
}

/** Renders the whole app on real SQLite and the mock server, and opens `route`. */
export async function renderApp({
  user = createTestUser(),
  rounds = [],
  route,
  services = createTestServices(),
}: RenderAppOptions = {}) {
  if (user) {
    rounds.forEach((round) => user.rounds.saveItem(round));
    const account = await openTestAccount({ user, services });
    await account.store.dispatch(synchronizeAccount());
    await account.close();
    await services.tokenStore.saveSession({ token: user.token, account: { ...user.account } });
  }

  const view = render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await act(async () => navigationRef.dispatch({ type: 'NAVIGATE', payload: route }));
  return { services, unmount: view.unmount };
}

export function getCurrentRouteName() {
  return navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined;
}
