import type { ReactNode } from 'react';

import { OnboardingScreen } from '@/screens/auth/OnboardingScreen';
import { selectAccount } from '@/store/account/accountSlice';
import { useAppSelector } from '@/store/hooks';

import { Stack, useStackOptions } from './stack';

/** Replaces `children` with onboarding until the account has a username. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const hasUsername = useAppSelector((state) => selectAccount(state).username !== null);
  const stackOptions = useStackOptions();
  if (hasUsername) return children;

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
    </Stack.Navigator>
  );
}
