import { createEventFixture, fetchBody, sendRequest } from '../support/fixtures.js';

export const WEEKLY_SERIES = { rrule: 'FREQ=WEEKLY;COUNT=3' };
export const LIBRARY = { name: 'Public Library', address: '' };

/** Sends `changes` to the event, or to its date `occurrenceId`, as the app's form does. */
export async function suggestChanges(server, user, { event, occurrenceId, note }, changes) {
  const search = occurrenceId ? `?scope=this&occurrenceId=${occurrenceId}` : '';
  const base = await fetchBody(server, user, 'GET', `/v1/events/${event.id}${search}`);
  const body = { occurrenceId, note, base, draft: { ...base, ...changes } };
  return sendRequest(server, user, 'POST', `/v1/events/${event.id}/suggestions`, body);
}

/** Returns an event fixture with the member's `suggestion` and its `url`. */
export async function createSuggestionFixture(server, options = {}) {
  const { eventFields, changes = { startTime: '09:00' }, occurrenceIndex } = options;
  const fixture = await createEventFixture(server, eventFields);
  const target = { event: fixture.event, occurrenceId: fixture.occurrences[occurrenceIndex]?.id };
  const { body: suggestion } = await suggestChanges(server, fixture.member, target, changes);
  return { ...fixture, suggestion, url: `/v1/suggestions/${suggestion.id}` };
}

/** Saves `changes` to the first version of the fixture's event, as its advisor. */
export function editEvent(server, { advisor, event }, changes) {
  const body = { ...event, ...changes, baseVersion: event.version };
  return fetchBody(server, advisor, 'PUT', `/v1/events/${event.id}`, body);
}
