import { useEffect, useState, type ReactElement } from 'react';

import { App } from '@/App';
import { navigationRef } from '@/navigation/NavigationRoot';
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

  function restartOnSameScreen(): void {
    const navigationState = navigationRef.getRootState();
    setIsRestarting(true);
    setTimeout(() => {
      // Only a listener that is added while the app is unmounted reaches its next navigator.
      const removeListener = navigationRef.addListener('ready', () => {
        removeListener();
        navigationRef.resetRoot(navigationState);
      });
      setIsRestarting(false);
    }, RESTART_DELAY_MS);
  }

  if (!services || isRestarting) return null;
  return (
    <>
      <App services={services} />
      {!IS_AUTOMATED && (
        <DevMenu
          services={services}
          onSignIn={restartWithSession}
          onRestart={restartOnSameScreen}
        />
      )}
    </>
  );
}
