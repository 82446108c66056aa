import { useEffect, useState, type ReactElement } from 'react';

import { useServices } from '@/hooks/useServices';
import { SessionContext, type SessionControls } from '@/hooks/useSession';
import type { Session } from '@/services/api/api';
import { sendRequest } from '@/services/api/httpClient';

import { AccountApp } from './AccountApp';
import { SignInApp } from './SignInApp';
import { useAccountRuntime } from './useAccountRuntime';

/** Shows the sign-in screens or the signed-in app. The splash screen covers the time before either. */
export function SessionRouter({
  areAssetsReady,
}: {
  areAssetsReady: boolean;
}): ReactElement | null {
  const { apiUrl, crashReporter, databaseService, tokenStore } = useServices();
  const [session, setSession] = useState<Session | null>();
  const [expiredSession, setExpiredSession] = useState<Session | null>(null);

  useEffect(() => {
    // An unreadable keychain entry costs a sign-in, and no data.
    tokenStore.loadSession().then(setSession, () => setSession(null));
  }, [tokenStore]);

  async function endSession(isExpired: boolean): Promise<void> {
    await tokenStore.clearSession();
    setExpiredSession(isExpired && session ? session : null);
    setSession(null);
  }

  const runtime = useAccountRuntime(session, () => void endSession(true));
  const connection = { apiUrl, token: session?.token ?? null };
  const controls: SessionControls = {
    expiredAccount: expiredSession?.account ?? null,
    async signIn(newSession) {
      await tokenStore.saveSession(newSession);
      setSession(newSession);
    },
    async signOut() {
      await endSession(false);
      void sendRequest(connection, { url: '/auth/session', method: 'DELETE' });
    },
    async deleteAccount() {
      if (!session || !runtime) return;
      // Sent outside the store, which closes as soon as a concurrent request gets its 401.
      const { error } = await sendRequest(connection, { url: '/users/me', method: 'DELETE' });
      if (error) throw error;
      await endSession(false);
      await runtime
        .close()
        .then(() => databaseService.deleteAccountDatabase(session.account.id))
        .catch(crashReporter.reportError);
    },
  };

  if (!areAssetsReady) return null;
  return (
    <SessionContext value={controls}>
      {session === null && <SignInApp />}
      {runtime && <AccountApp store={runtime.store} />}
    </SessionContext>
  );
}
