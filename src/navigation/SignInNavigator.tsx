import type { ReactElement } from 'react';

import { CodeEntryScreen } from '@/screens/auth/CodeEntryScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { LegalScreen } from '@/screens/settings/LegalScreen';

import { Stack, useStackOptions } from './stack';

export function SignInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
    </Stack.Navigator>
  );
}
