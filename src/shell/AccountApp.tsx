import { useEffect, type ReactElement } from 'react';
import { Provider } from 'react-redux';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import { AccountNavigator } from '@/navigation/AccountNavigator';
import { navigationRef, NavigationRoot } from '@/navigation/NavigationRoot';
import { OnboardingGate } from '@/navigation/OnboardingGate';
import { selectPreferences } from '@/store/account/preferencesSlice';
import type { AppStore } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';
import { selectActiveRound } from '@/store/rounds/roundSelectors';
import { watchPushMessages } from '@/store/social/pushMessages';
import { watchConnectivity } from '@/store/sync/connectivity';

import { SnackbarHost } from './SnackbarHost';
import { ThemeProvider } from './ThemeProvider';
import { usePremiumEffects } from './usePremiumEffects';

interface AccountAppProps {
  store: AppStore;
}

function ThemedAccountApp({ store }: AccountAppProps): ReactElement {
  const colorScheme = useAppSelector((state) => selectPreferences(state).colorScheme);
  const { expiredAccount } = useSession();
  const { appearanceService } = useServices();

  useEffect(() => {
    appearanceService.setColorScheme(colorScheme);
    return () => appearanceService.setColorScheme('system');
  }, [appearanceService, colorScheme]);

  useEffect(() => watchConnectivity(store.dispatch), [store]);
  useEffect(() => store.dispatch(watchPushMessages()), [store]);
  usePremiumEffects();

  function returnToInterruptedRound(): void {
    const round = selectActiveRound(store.getState());
    if (expiredAccount && round) navigationRef.navigate('HolePlay', { roundId: round.id });
  }

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <NavigationRoot onReady={returnToInterruptedRound}>
        <OnboardingGate>
          <AccountNavigator />
        </OnboardingGate>
      </NavigationRoot>
      <SnackbarHost />
    </ThemeProvider>
  );
}

export function AccountApp({ store }: AccountAppProps): ReactElement {
  return (
    <Provider store={store}>
      <ThemedAccountApp store={store} />
    </Provider>
  );
}
