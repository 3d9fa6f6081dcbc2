/**
 * @typedef {object} Caller Who makes a request, and when.
 * @property {string} userId GUEST_USER_ID for a guest.
 * @property {Date} now The injected clock's time at the start of the request.
 * @property {boolean} isAdmin
 * @property {string} [authSessionId]
 * @property {string} [authenticatedAt] When the auth session last presented credentials.
 */

/** The guest's `user_id` in the `event_viewers` view. It matches no row of `users`. */
export const GUEST_USER_ID = '00000000-0000-0000-0000-000000000000';

/** @returns {Caller} */
export function createGuestCaller(now) {
  return { userId: GUEST_USER_ID, isAdmin: false, now };
}
