import assert from 'node:assert/strict';
import { fetchBody, getOccurrence, listOccurrences, sendRequest } from './fixtures.js';

/** March 2, 9, 16 and 23, from 10:00 to 11:00. */
export const TUESDAY_SERIES = {
  startDate: '2027-03-02',
  startTime: '10:00',
  endDate: '2027-03-02',
  rrule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=4',
};

export const createDateFields = (date) => ({ startDate: date, endDate: date });

/** Sends the fixture's original event with `changes`, and returns the response. */
export function putEvent(server, { advisor, event }, changes) {
  const body = { ...event, baseVersion: event.version, ...changes };
  return sendRequest(server, advisor, 'PUT', `/v1/events/${event.id}`, body);
}

/** Returns the fixture's actions. Each takes an occurrence and acts on its current version. */
export function createEditor(server, { calendarId, advisor, member }) {
  const reloadOccurrence = ({ id }) => getOccurrence(server, member, id);

  async function sendEdit({ id, eventId }, scope, changes, { method = 'PUT', suffix = '' } = {}) {
    const url = `/v1/events/${eventId}`;
    const query = new URLSearchParams({ scope, occurrenceId: id });
    const snapshot = await fetchBody(server, advisor, 'GET', `${url}?${query}`);
    const body = { ...snapshot, baseVersion: snapshot.version, scope, occurrenceId: id };
    return sendRequest(server, advisor, method, url + suffix, { ...body, ...changes });
  }

  async function saveEdit(...edit) {
    const { statusCode, body } = await sendEdit(...edit);
    assert.equal(statusCode, 200, body.message);
    return body;
  }

  /** `action` is "cancel" or "restore". */
  async function sendStatusChange(occurrence, action) {
    const { id, version } = await reloadOccurrence(occurrence);
    const url = `/v1/occurrences/${id}/${action}`;
    return sendRequest(server, advisor, 'POST', url, { baseVersion: version });
  }

  async function deleteDates(occurrence, scope) {
    const { id, eventId, version } = await reloadOccurrence(occurrence);
    const url =
      scope === 'all'
        ? `/v1/events/${eventId}?baseVersion=${version}`
        : `/v1/occurrences/${id}?baseVersion=${version}&scope=${scope}`;
    await fetchBody(server, advisor, 'DELETE', url);
  }

  function answerGoing({ id }) {
    const url = `/v1/occurrences/${id}/rsvps/${member.id}`;
    return fetchBody(server, member, 'PUT', url, { answer: 'going' });
  }

  const listCalendarOccurrences = () =>
    listOccurrences(server, member, { calendarIds: calendarId, fromDate: '2027-01-01' });

  /** Lists the values of `fields` for each occurrence of the calendar, joined by spaces. */
  async function listValues(...fields) {
    const occurrences = await listCalendarOccurrences();
    return occurrences.map((occurrence) => fields.map((field) => occurrence[field]).join(' '));
  }

  return {
    reloadOccurrence,
    sendEdit,
    saveEdit,
    previewEdit: (...edit) => saveEdit(...edit, { method: 'POST', suffix: '/update-previews' }),
    sendStatusChange,
    deleteDates,
    answerGoing,
    listCalendarOccurrences,
    listValues,
  };
}
