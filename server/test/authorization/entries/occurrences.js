import { fetchBody } from '../../support/fixtures.js';
import { createOwnUserEntries, MEMBERS, OWNER, PUBLIC, SIGNED_IN, VIEWERS } from '../access.js';

/** The token in the address is the credential, so each caller reads a feed of their own. */
async function createFeedParams({ server, user, calendarId }) {
  const { url } = await fetchBody(server, user, 'POST', '/v1/me/subscriptions', { calendarId });
  return { token: url.split('/').at(-2) };
}

export default {
  listOccurrences: { ...PUBLIC, query: ({ calendarId }) => ({ calendarIds: calendarId }) },
  getOccurrence: { ...PUBLIC, ...VIEWERS },

  listRsvps: { ...VIEWERS, ...MEMBERS },
  saveRsvp: createOwnUserEntries({ ...VIEWERS, body: { answer: 'going' } }),
  clearRsvp: createOwnUserEntries(VIEWERS),

  listBookmarks: SIGNED_IN,
  addBookmark: VIEWERS,
  removeBookmark: VIEWERS,

  listSavedOccurrences: SIGNED_IN,
  saveReminder: { ...VIEWERS, body: { offsets: [60] } },
  clearReminder: VIEWERS,

  listSubscriptions: SIGNED_IN,
  createSubscription: { ...SIGNED_IN, body: ({ calendarId }) => ({ calendarId }) },
  revokeSubscription: OWNER,
  getSubscriptionFeed: { ...PUBLIC, params: createFeedParams },
};
