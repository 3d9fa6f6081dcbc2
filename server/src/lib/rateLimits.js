// All are per client address, and high enough for a whole chapter on one Wi-Fi network.
export const SIGN_IN_RATE_LIMIT = { max: 300, timeWindow: '1 minute' };
export const SEND_RATE_LIMIT = { max: 200, timeWindow: '1 hour' };

/** Limits guessing on the routes that accept an invite code. */
export const CODE_RATE_LIMIT = { max: 200, timeWindow: '1 minute' };
