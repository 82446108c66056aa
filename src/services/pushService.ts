import { AppState } from 'react-native';

import type { Notification } from './api/api';
import { zUnreadNotifications } from './api/generated/schemas/zod.gen';
import { fetchValidated } from './api/httpClient';
import type { TokenStore } from './tokenStore';

export const POLL_INTERVAL_MS = 30_000;

export type PushListener = (notification: Notification) => void;

export interface Push {
  /** Registers the signed-in account. The app works without push when it rejects. */
  register(): Promise<void>;
  /** Returns the function that removes `listener`. */
  onMessage(listener: PushListener): () => void;
}

/** Push without a vendor: polls the unread notifications while the app is in the foreground. */
export function createPollingPush(apiUrl: string, tokenStore: TokenStore): Push {
  const listeners = new Set<PushListener>();
  let timer: ReturnType<typeof setInterval> | undefined;
  /** `null` until the first response, whose notifications predate the registration. */
  let newestCreatedAt: number | null = null;

  async function pollNotifications(): Promise<void> {
    const token = (await tokenStore.loadSession())?.token ?? null;
    const request = { url: '/notifications/unread' };
    const { items } = await fetchValidated({ apiUrl, token }, request, zUnreadNotifications);

    const newItems = items.filter(({ createdAt }) => createdAt > (newestCreatedAt ?? Infinity));
    newestCreatedAt = Math.max(newestCreatedAt ?? 0, ...items.map(({ createdAt }) => createdAt));
    for (const notification of newItems.reverse()) {
      listeners.forEach((listener) => listener(notification));
    }
  }

  function pollInForeground(): void {
    // The next interval retries a failed request.
    if (AppState.currentState === 'active') pollNotifications().catch(() => undefined);
  }

  return {
    register() {
      newestCreatedAt = null;
      return pollNotifications();
    },
    onMessage(listener) {
      if (listeners.size === 0) timer = setInterval(pollInForeground, POLL_INTERVAL_MS);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearInterval(timer);
      };
    },
  };
}
