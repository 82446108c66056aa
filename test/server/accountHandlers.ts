import { http, HttpResponse } from 'msw';

import type { Account } from '@/services/api/api';

import { API_URL, defineRoute } from './routing';
import { rotateToken } from './users';

export const accountHandlers = [
  http.get(`${API_URL}/auth/providers`, () => HttpResponse.json({ items: [] })),
  http.post(`${API_URL}/auth/email/code`, () => new HttpResponse(null, { status: 204 })),
  defineRoute('delete', '/auth/session', ({ user }) => rotateToken(user)),
  defineRoute('delete', '/users/me', ({ user }) => rotateToken(user)),
  defineRoute('get', '/users/username-availability', ({ query }) => ({
    username: query.get('username'),
    isAvailable: true,
  })),
  defineRoute('get', '/users/me', ({ user }) => user.account),
  defineRoute<Partial<Account>>('patch', '/users/me', ({ user, body }) => {
    user.account = { ...user.account, ...body };
    return user.account;
  }),
];
