import type { AuthProvider } from '@/services/api/api';

import { API_URL } from './routing';

export const GOOGLE_PROVIDER: AuthProvider = {
  id: 'google',
  clientId: 'tap-in-test',
  authorizationEndpoint: `${API_URL}/identity/authorize`,
  redirectUri: `${API_URL}/auth/google/callback`,
  responseType: 'id_token',
  responseMode: 'form_post',
  scopes: ['openid', 'email'],
  appRedirectUri: 'tapin://auth/callback',
};
