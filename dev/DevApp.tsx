import { useEffect, useState, type ReactElement } from 'react';

import { App } from '@/App';
import type { Session } from '@/services/api/api';

import { IS_AUTOMATED } from './environment';
import { DevMenu } from './menu/DevMenu';
import { createDevServices, type DevServices } from './services/createDevServices';

/** Long enough for the unmounted app to close its database. */
const RESTART_DELAY_MS = 300;

export function DevApp(): ReactElement | null {
  const [services, setServices] = useState<DevServices>();
  const [isRestarting, setIsRestarting] = useState(false);

  useEffect(() => {
    void createDevServices().then(setServices);
  }, []);

  async function restartWithSession(session: Session): Promise<void> {
    setIsRestarting(true);
    await services?.tokenStore.saveSession(session);
    setTimeout(() => setIsRestarting(false), RESTART_DELAY_MS);
  }

  if (!services || isRestarting) return null;
  return (
    <>
      <App services={services} />
      {!IS_AUTOMATED && <DevMenu services={services} onSignIn={restartWithSession} />}
    </>
  );
}
