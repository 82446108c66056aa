import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { accountHandlers } from './accountHandlers';
import { billingHandlers } from './billingHandlers';
import { groupHandlers } from './groupHandlers';
import { socialHandlers } from './socialHandlers';
import { syncHandlers } from './syncHandlers';

/** An in-memory stand-in for the API. The app validates its responses against the OpenAPI schemas. */
export const mockServer = setupServer(
  // Handlers match in order, so a fixed path precedes a parameter in the same position.
  ...accountHandlers,
  ...billingHandlers,
  ...syncHandlers,
  ...groupHandlers,
  ...socialHandlers,
);

/** Fails every request until `restoreNetwork` or the end of the test. */
export function disconnectNetwork() {
  mockServer.use(http.all('*', () => HttpResponse.error()));
}

export function restoreNetwork() {
  mockServer.resetHandlers();
}
