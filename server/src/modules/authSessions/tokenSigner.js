import { createSigner, createVerifier, TokenError } from 'fast-jwt';

const ALGORITHM = 'HS256';

/** Signs and verifies JWTs. `audience` names a token's purpose, so that it serves no other. */
export function createTokenSigner(secret) {
  // Synchronous, so that no request waits in the thread pool behind password hashes and images.
  const signClaims = createSigner({ key: secret, algorithm: ALGORITHM, noTimestamp: true });
  const verifySignature = createVerifier({ key: secret, algorithms: [ALGORITHM] });

  return {
    signToken: (audience, claims) => signClaims({ ...claims, aud: audience }),

    /** Returns the claims, or null if `token` is invalid. */
    verifyToken(audience, token) {
      try {
        const claims = verifySignature(token);
        return claims.aud === audience ? claims : null;
      } catch (error) {
        if (error instanceof TokenError) return null;
        throw error;
      }
    },
  };
}
