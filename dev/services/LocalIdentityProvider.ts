import { WebBrowserResultType } from 'expo-web-browser';
import { z } from 'zod';

import type { AuthProvider } from '@/services/api/api';
import { fetchValidated } from '@/services/api/httpClient';
import {
  createIdentityProvider,
  type IdentityCredentials,
  type IdentityProvider,
  type OpenAuthSession,
} from '@/services/identityProvider';

export type SignInOutcome = 'success' | 'cancel' | 'failure';

/** The real authorization request, answered by the dev server in place of Apple or Google. */
export class LocalIdentityProvider implements IdentityProvider {
  private outcome: SignInOutcome = 'success';

  constructor(private readonly apiUrl: string) {}

  /** Stands in for the system browser. An end-to-end test replaces it to include the relay. */
  openAuthSession: OpenAuthSession = async (authorizationUrl, appRedirectUri) => {
    if (this.outcome === 'cancel') return { type: WebBrowserResultType.CANCEL };

    const { pathname, searchParams } = new URL(authorizationUrl);
    const { idToken } = await fetchValidated(
      { apiUrl: this.apiUrl, token: null },
      { url: pathname, method: 'POST', body: { nonce: searchParams.get('nonce') } },
      z.object({ idToken: z.string() }),
    );
    const result = this.outcome === 'success' ? `id_token=${idToken}` : 'error=server_error';
    return {
      type: 'success',
      url: `${appRedirectUri}?${result}&state=${searchParams.get('state')}`,
    };
  };

  getOutcome(): SignInOutcome {
    return this.outcome;
  }

  setOutcome(outcome: SignInOutcome): void {
    this.outcome = outcome;
  }

  requestCredentials(provider: AuthProvider): Promise<IdentityCredentials | null> {
    return createIdentityProvider(this.openAuthSession).requestCredentials(provider);
  }
}
