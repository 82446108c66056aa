import type { Account } from '@/services/api/api';

import { defineRoute } from './routing';

export const accountHandlers = [
  defineRoute('get', '/users/me', ({ user }) => user.account),
  defineRoute<Partial<Account>>('patch', '/users/me', ({ user, body }) => {
    user.account = { ...user.account, ...body };
    return user.account;
  }),
];
