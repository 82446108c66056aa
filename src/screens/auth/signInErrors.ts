import { describeError, parseApiError } from '@/services/api/apiError';

const MESSAGES_BY_CODE = {
  email_not_sent: "We couldn't send the email. Check the address and try again.",
  invalid_code: "That code doesn't match. Check the newest email and try again.",
  code_expired: 'That code has expired or was tried too often. Send a new one.',
};

export function describeEmailSignInError(error: unknown): string {
  return describeError(error, MESSAGES_BY_CODE);
}

export function describeProviderError(error: unknown, providerName: string): string {
  const failure = `${providerName} sign-in didn't go through. Try again, or use your email.`;
  if (!parseApiError(error)) return failure;

  return describeError(error, {
    invalid_id_token: failure,
    provider_unavailable: `${providerName} isn't answering right now. Try again, or use your email.`,
    email_not_verified: `${providerName} hasn't verified your email address. Sign in with an emailed code instead.`,
  });
}
