import type { ReactElement } from 'react';

import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';

import { Stack, useStackOptions } from './stack';

export function SignInNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
    </Stack.Navigator>
  );
}
