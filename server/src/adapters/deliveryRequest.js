import { DeliveryError } from './deliveryError.js';

/** Posts to an outside service. Rejects with a DeliveryError if no response arrives in time. */
export function sendDeliveryRequest(url, { serviceName, timeoutMs, headers, body }) {
  const signal = AbortSignal.timeout(timeoutMs);
  return fetch(url, { method: 'POST', headers, body, redirect: 'error', signal }).catch((error) => {
    throw new DeliveryError(`${serviceName} request failed: ${error.cause?.code ?? error.name}`);
  });
}
