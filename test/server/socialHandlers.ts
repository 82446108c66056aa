import { defineRoute } from './routing';

const LIST_PATHS = [
  '/blocks',
  '/feed',
  '/follow-requests',
  '/notifications',
  '/users/:id/followers',
  '/users/:id/following',
];

export const socialHandlers = [
  ...LIST_PATHS.map((path) => defineRoute('get', path, () => ({ items: [], nextCursor: null }))),
  defineRoute('get', '/notifications/unread', () => ({ unreadCount: 0, items: [] })),
  defineRoute('get', '/users', () => ({ items: [] })),
];
