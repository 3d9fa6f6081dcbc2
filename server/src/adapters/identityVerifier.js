import { createHash } from 'node:crypto';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';

const KEY_SET_URLS = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};
const ISSUERS = {
  apple: 'https://appleid.apple.com',
  google: ['https://accounts.google.com', 'accounts.google.com'],
};
// jose reports a key set response that is not a 200 with JSON under its generic code.
const KEY_SET_ERROR_CODES = ['ERR_JOSE_GENERIC', 'ERR_JWKS_TIMEOUT', 'ERR_JWKS_INVALID'];

/** The app gives Apple only the hash, so a leaked token is useless without the nonce itself. */
function hasNonce(payload, nonce) {
  return Boolean(nonce) && payload.nonce === createHash('sha256').update(nonce).digest('hex');
}

export function createIdentityVerifier(config, keySetUrls = KEY_SET_URLS) {
  const audiences = { apple: config.APPLE_CLIENT_IDS, google: config.GOOGLE_CLIENT_IDS };
  const providers = Object.keys(audiences).filter((provider) => audiences[provider].length > 0);
  const keySets = Object.fromEntries(
    providers.map((provider) => [provider, createRemoteJWKSet(new URL(keySetUrls[provider]))]),
  );

  return {
    providers,

    /**
     * Returns `{ subject, clientId, email, isEmailVerified }`, or null if `idToken` is invalid.
     * Rejects if the provider's keys cannot be fetched.
     */
    async verifyIdToken({ provider, idToken, nonce, now }) {
      try {
        const { payload } = await jwtVerify(idToken, keySets[provider], {
          algorithms: ['RS256'],
          issuer: ISSUERS[provider],
          audience: audiences[provider],
          requiredClaims: ['sub', 'exp'],
          currentDate: now,
        });
        if (provider === 'apple' && !hasNonce(payload, nonce)) return null;
        // Apple sends email_verified as a boolean or as a string.
        const isEmailVerified = String(payload.email_verified) === 'true';
        return {
          subject: payload.sub,
          clientId: payload.aud,
          email: payload.email,
          isEmailVerified,
        };
      } catch (error) {
        if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code)) {
          return null;
        }
        throw error;
      }
    },
  };
}
