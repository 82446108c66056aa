import { api, type AuthProvider } from '@/services/api/api';

const PROVIDER_RETRY_INTERVAL_MS = 5_000;

export const {
  useCheckUsernameQuery,
  useRequestEmailCodeMutation,
  useSignInWithProviderMutation,
  useUpdateAccountMutation,
  useVerifyEmailCodeMutation,
} = api;

const { useQueryState, useQuerySubscription } = api.endpoints.listAuthProviders;

/** The configured identity providers. The request repeats until the server has answered. */
export function useAuthProviders(): AuthProvider[] {
  const { data } = useQueryState();
  useQuerySubscription(undefined, {
    pollingInterval: data ? 0 : PROVIDER_RETRY_INTERVAL_MS,
  });
  return data?.items ?? [];
}
