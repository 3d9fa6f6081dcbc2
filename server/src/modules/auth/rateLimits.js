// Both are per client address, and high enough for a whole chapter on one Wi-Fi network.
export const SIGN_IN_RATE_LIMIT = { max: 300, timeWindow: '1 minute' };
export const SEND_RATE_LIMIT = { max: 200, timeWindow: '1 hour' };
