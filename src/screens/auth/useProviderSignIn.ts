import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useSession } from '@/hooks/useSession';
import type { AuthProvider } from '@/services/api/api';
import { useSignInWithProviderMutation } from '@/store/account/accountQueries';

export interface SignInAttempt {
  providerId: AuthProvider['id'];
  status: 'pending' | 'canceled' | 'failed';
  error?: unknown;
}

interface ProviderSignIn {
  attempt: SignInAttempt | null;
  startSignIn(provider: AuthProvider): void;
}

export function useProviderSignIn(): ProviderSignIn {
  const { identityProvider } = useServices();
  const { signIn } = useSession();
  const [signInWithProvider] = useSignInWithProviderMutation();
  const [attempt, setAttempt] = useState<SignInAttempt | null>(null);

  async function authenticateUser(provider: AuthProvider): Promise<void> {
    const credentials = await identityProvider.requestCredentials(provider);
    if (!credentials) return setAttempt({ providerId: provider.id, status: 'canceled' });
    await signIn(await signInWithProvider({ provider: provider.id, body: credentials }).unwrap());
  }

  function startSignIn(provider: AuthProvider): void {
    if (attempt?.status === 'pending') return;
    setAttempt({ providerId: provider.id, status: 'pending' });
    authenticateUser(provider).catch((error: unknown) =>
      setAttempt({ providerId: provider.id, status: 'failed', error }),
    );
  }

  return { attempt, startSignIn };
}
