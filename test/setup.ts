import { cleanup, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { closeTestAccounts } from './openTestAccount';
import { mockServer } from './server/mockServer';

setUpTests();
configure({ asyncUtilTimeout: 20_000 });

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

afterEach(async () => {
  cleanup();
  await closeTestAccounts();
  mockServer.resetHandlers();
});

afterAll(() => mockServer.close());
