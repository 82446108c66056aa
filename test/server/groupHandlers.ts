import type { Group } from '@tap-in/golf-rules';

import { defineRoute } from './routing';

export const groupHandlers = [
  defineRoute<Group>('put', '/groups/:id/scores', ({ user, body }) => user.groups.saveItem(body)),
  defineRoute('get', '/groups/changes', ({ user, query }) =>
    user.groups.listChanges(Number(query.get('cursor'))),
  ),
  defineRoute('get', '/groups/:id', () => ({ etag: '"empty"', players: [] })),
  defineRoute('get', '/group-invitations', () => ({ items: [] })),
  ...['/groups/:id/members/:userId', '/groups/:id/membership'].flatMap((path) => [
    defineRoute('put', path, () => undefined),
    defineRoute('delete', path, () => undefined),
  ]),
];
