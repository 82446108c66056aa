// The main entry registers an `afterEach` that yields before it unmounts. If that ran before the one
// below, timers and responses would update the app outside `act`.
import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';

import { closeTestAccounts } from './openTestAccount';
import { mockServer } from './server/mockServer';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

afterEach(async () => {
  await cleanupAsync();
  await closeTestAccounts();
  mockServer.resetHandlers();
});

afterAll(() => mockServer.close());
