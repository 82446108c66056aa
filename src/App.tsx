import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/services/services';
import { CrashScreen } from '@/shell/CrashScreen';
import { SessionRouter } from '@/shell/SessionRouter';
import { fontAssets } from '@/theme/fontAssets';

export function App({ services }: { services: Services }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={services.crashReporter.reportError}
          >
            <SessionRouter areAssetsReady={areFontsLoaded || fontError !== null} />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
