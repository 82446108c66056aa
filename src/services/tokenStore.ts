import * as SecureStore from 'expo-secure-store';

import type { Session } from './api/api';

const SESSION_KEY = 'session';

/** Keeps the token with the account that it was issued for, so that the app opens offline. */
export interface TokenStore {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

export const secureTokenStore: TokenStore = {
  loadSession: async () => JSON.parse((await SecureStore.getItemAsync(SESSION_KEY)) ?? 'null'),
  saveSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearSession: () => SecureStore.deleteItemAsync(SESSION_KEY),
};
