/** A message was not accepted. `message` never names the recipient, so it is safe to log. */
export class DeliveryError extends Error {
  /** `isPermanent` is true if the same message would be refused again. */
  constructor(message, { isPermanent = false } = {}) {
    super(message);
    this.name = 'DeliveryError';
    this.isPermanent = isPermanent;
  }
}

/** A rejection handler for a job, which is then retried only if a retry can succeed. */
export function rethrowUnlessPermanent(error) {
  if (!error.isPermanent) throw error;
}
