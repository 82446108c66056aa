import { createContext, use } from 'react';

import type { Account, Session } from '@/services/api/api';

export interface SessionControls {
  /** The account whose session the server ended, which explains the sign-in screen. */
  expiredAccount: Account | null;
  signIn(session: Session): Promise<void>;
  /** Never waits for the network. The account's database stays, with any unsent work. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then on this phone. Rejects with an `ApiError`. */
  deleteAccount(): Promise<void>;
}

export const SessionContext = createContext<SessionControls | null>(null);

export function useSession(): SessionControls {
  const controls = use(SessionContext);
  if (!controls) throw new Error('useSession requires a SessionContext provider');
  return controls;
}
