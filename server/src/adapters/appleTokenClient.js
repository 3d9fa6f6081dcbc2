import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { DeliveryError } from './deliveryError.js';
import { sendDeliveryRequest } from './deliveryRequest.js';

const APPLE_ORIGIN = 'https://appleid.apple.com';

/** Calls the token endpoints of Sign in with Apple. Each call rejects with a DeliveryError. */
export function createAppleTokenClient(config, origin = APPLE_ORIGIN) {
  async function createClientSecret(clientId) {
    return new SignJWT({ iss: config.APPLE_TEAM_ID, aud: APPLE_ORIGIN, sub: clientId })
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_KEY_ID })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(config.APPLE_PRIVATE_KEY, 'ES256'));
  }

  async function postForm(path, clientId, fields) {
    const credentials = { client_id: clientId, client_secret: await createClientSecret(clientId) };
    const response = await sendDeliveryRequest(origin + path, {
      serviceName: 'Apple',
      timeoutMs: config.SEND_TIMEOUT_MS,
      body: new URLSearchParams({ ...credentials, ...fields }),
    });

    const body = await response.text();
    if (!response.ok) {
      throw new DeliveryError(`Apple responded to ${path} with ${response.status}: ${body}`, {
        isPermanent: body.includes('"invalid_grant"'),
      });
    }
    return body;
  }

  return {
    /** Returns `{ subject, refreshToken }`. A code is valid once, for five minutes. */
    async exchangeCode({ clientId, authorizationCode }) {
      const fields = { grant_type: 'authorization_code', code: authorizationCode };
      const tokens = JSON.parse(await postForm('/auth/token', clientId, fields));
      return { subject: decodeJwt(tokens.id_token).sub, refreshToken: tokens.refresh_token };
    },

    async revokeToken({ clientId, refreshToken }) {
      const fields = { token: refreshToken, token_type_hint: 'refresh_token' };
      await postForm('/auth/revoke', clientId, fields);
    },
  };
}
