import { createErrorResponse, defineRoute } from './routing';
import { buildProfile } from '../socialBuilders';

const LIST_PATHS = [
  '/blocks',
  '/feed',
  '/follow-requests',
  '/notifications',
  '/posts/:id/comments',
  '/posts/:id/kudos',
  '/users/:id/followers',
  '/users/:id/following',
  '/users/:id/posts',
];

/** A list with one page. It reads `items` on each request, so a test may mutate the array. */
export function defineListRoute(path: string, items: object[]) {
  return defineRoute('get', path, () => ({ items, nextCursor: null }));
}

export const socialHandlers = [
  ...LIST_PATHS.map((path) => defineListRoute(path, [])),
  defineRoute('get', '/notifications/unread', () => ({ unreadCount: 0, items: [] })),
  defineRoute('post', '/notifications/read', () => undefined),
  defineRoute('get', '/posts/:id', () => createErrorResponse(404, 'post_not_found')),
  defineRoute('get', '/users', () => ({ items: [] })),
  defineRoute('get', '/users/:id', ({ params }) => buildProfile({ id: String(params.id) })),
  defineRoute('get', '/users/:id/profile', ({ params }) => buildProfile({ id: String(params.id) })),
];
