import { DeliveryError } from './deliveryError.js';

export function createSmsSender(config) {
  const credentials = `${config.SMS_GATEWAY_USERNAME}:${config.SMS_GATEWAY_PASSWORD}`;
  const authorization = `Basic ${Buffer.from(credentials).toString('base64')}`;

  return {
    /** `to` is in E.164. Rejects with a DeliveryError. */
    async sendText({ to, text }) {
      const response = await fetch(config.SMS_GATEWAY_URL, {
        method: 'POST',
        headers: { authorization },
        body: new URLSearchParams({ To: to, From: config.SMS_FROM, Body: text }),
        redirect: 'error',
        signal: AbortSignal.timeout(config.SEND_TIMEOUT_MS),
      }).catch((error) => {
        throw new DeliveryError(`SMS gateway request failed: ${error.cause?.code ?? error.name}`);
      });
      await response.body?.cancel();

      if (!response.ok) {
        throw new DeliveryError(`SMS gateway responded with status ${response.status}`, {
          isPermanent: response.status === 400,
        });
      }
    },
  };
}
