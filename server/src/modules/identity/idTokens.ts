import type { Timestamp } from '@tap-in/golf-rules';
import { errors, jwtVerify } from 'jose';

import type { IdentityProvider } from './providers';
import type { IdentityCredentials } from './schemas';
import { ApiError } from '../../errors';
import { emailSchema } from '../auth/schemas';
import { hashSecret } from '../auth/sessions';

/** These describe the provider's key endpoint, not the token. */
const KEY_SET_ERROR_CODES = [
  errors.JOSEError.code,
  errors.JWKSTimeout.code,
  errors.JWKSInvalid.code,
];

export interface VerifiedIdentity {
  provider: IdentityProvider['id'];
  subject: string;
  verifiedEmail: string | null;
}

function throwVerificationError(error: unknown): never {
  if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
    throw new ApiError(400, 'invalid_id_token', `idToken is invalid: ${error.message}`);
  }
  throw new ApiError(502, 'provider_unavailable', "the provider's signing keys are unavailable");
}

/** Checks signature, issuer, audience, expiry and nonce. */
export async function verifyIdToken(
  provider: IdentityProvider,
  { idToken, nonceSecret }: IdentityCredentials,
  now: Timestamp,
): Promise<VerifiedIdentity> {
  const { payload } = await jwtVerify<{ sub: string }>(idToken, provider.getSigningKey, {
    algorithms: ['RS256'],
    issuer: provider.issuers,
    audience: provider.clientId,
    requiredClaims: ['sub', 'exp'],
    currentDate: new Date(now),
  }).catch(throwVerificationError);

  // Another app can intercept the redirect to the custom scheme, but it lacks `nonceSecret`.
  if (payload.nonce !== hashSecret(nonceSecret)) {
    throw new ApiError(400, 'invalid_id_token', 'nonce is not the SHA-256 of nonceSecret');
  }

  // Apple sends `email_verified` as either a boolean or a string.
  const isEmailVerified = String(payload.email_verified) === 'true';
  const email = emailSchema.safeParse(payload.email).data ?? null;
  return {
    provider: provider.id,
    subject: payload.sub,
    verifiedEmail: isEmailVerified ? email : null,
  };
}
