/** The route that edits `scope` ("this", "following" or "all") of an event. */
export function createEditHref({ eventId, scope, occurrenceId }) {
  const query = scope === 'all' ? '' : `?scope=${scope}&occurrenceId=${occurrenceId}`;
  return `/events/${eventId}/edit${query}`;
}

/** `params` is `{ draftKey }` to continue a draft, or `{ copyOf }` with an occurrence id. */
export function createNewEventHref(calendarId, params) {
  return `/calendars/${calendarId}/events/new?${new URLSearchParams(params)}`;
}
