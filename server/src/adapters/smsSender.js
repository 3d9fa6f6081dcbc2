import { formatBasicAuthorization } from '../lib/secrets.js';
import { DeliveryError } from './deliveryError.js';
import { sendDeliveryRequest } from './deliveryRequest.js';

export function createSmsSender(config) {
  const authorization = formatBasicAuthorization(
    config.SMS_GATEWAY_USERNAME,
    config.SMS_GATEWAY_PASSWORD,
  );

  return {
    /** `to` is in E.164. Rejects with a DeliveryError. */
    async sendText({ to, text }) {
      const response = await sendDeliveryRequest(config.SMS_GATEWAY_URL, {
        serviceName: 'SMS gateway',
        timeoutMs: config.SEND_TIMEOUT_MS,
        headers: { authorization },
        body: new URLSearchParams({ To: to, From: config.SMS_FROM, Body: text }),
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
