import { errors, jwtVerify, SignJWT } from 'jose';

const ALGORITHM = 'HS256';

/** Signs and verifies JWTs. `audience` names a token's purpose, so that it serves no other. */
export async function createTokenSigner(secret) {
  const key = await crypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    signToken: (audience, claims) =>
      new SignJWT(claims).setProtectedHeader({ alg: ALGORITHM }).setAudience(audience).sign(key),

    /** Returns the claims, or null if `token` is invalid. */
    async verifyToken(audience, token) {
      try {
        const { payload } = await jwtVerify(token, key, { audience, algorithms: [ALGORITHM] });
        return payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
