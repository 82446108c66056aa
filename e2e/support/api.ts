import type { Round } from '@tap-in/golf-rules';
import { randomUUID } from 'node:crypto';

import type { Session } from '@/services/api/api';

import { API_URL } from './environment';

/** Calls the real server as the user of `session`, and throws on a refusal. */
export async function callApi(
  session: Session | null,
  method: string,
  path: string,
  body?: unknown,
) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      ...(session && { Authorization: `Bearer ${session.token}` }),
      ...(body !== undefined && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} failed with ${response.status}: ${text}`);
  return JSON.parse(text || 'null');
}

interface SessionOptions {
  /** A demo user such as `alex` or `sam`. Tests share those, so one that changes data omits it. */
  username?: string;
  displayName?: string;
  isPrivate?: boolean;
  isPremium?: boolean;
}

export function createSession(options: SessionOptions = {}): Promise<Session> {
  const newUser = { username: `golfer_${randomUUID().slice(0, 8)}`, displayName: 'Jordan Lee' };
  return callApi(
    null,
    'POST',
    '/dev/sessions',
    options.username ? options : { ...newUser, ...options },
  );
}

export async function uploadRounds(session: Session, rounds: Round[]) {
  for (const round of rounds) await callApi(session, 'PUT', `/rounds/${round.id}`, round);
}
