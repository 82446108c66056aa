import { useEffect, useEffectEvent, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '@/hooks/useServices';
import type { Session } from '@/services/api/api';
import { createCatalog } from '@/services/catalog/createCatalog';
import { openAccount, type AccountRuntime } from '@/store/openAccount';

/** Keeps the account of `session` open. Returns `null` without a session and while it opens. */
export function useAccountRuntime(
  session: Session | null | undefined,
  onSessionExpired: () => void,
): AccountRuntime | null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [catalog] = useState(() => createCatalog(services.databaseService));
  const [opened, setOpened] = useState<{ session: Session; runtime: AccountRuntime } | null>(null);
  const handleSessionExpired = useEffectEvent(onSessionExpired);
  const handleError = useEffectEvent(showBoundary);

  useEffect(() => {
    services.crashReporter.setUserId(session?.account.id ?? null);
    if (!session) return;

    let isCurrent = true;
    const opening = openAccount({
      services,
      catalog,
      session,
      // A late 401 for an earlier session must not end the current one.
      onUnauthorized: () => isCurrent && handleSessionExpired(),
    });
    opening.then(
      (runtime) => isCurrent && setOpened({ session, runtime }),
      (error: unknown) => handleError(error),
    );

    return () => {
      isCurrent = false;
      opening.then((runtime) => runtime.close()).catch(services.crashReporter.reportError);
    };
  }, [services, catalog, session]);

  return opened && opened.session === session ? opened.runtime : null;
}
