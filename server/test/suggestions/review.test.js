import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createEventFixture,
  createMember,
  fetchBody,
  getOccurrence,
  listOccurrences,
} from '../support/fixtures.js';
import { createFollower } from '../support/notificationFixtures.js';
import { startTestServer } from '../support/testServer.js';
import {
  createSuggestionFixture,
  editEvent,
  LIBRARY,
  suggestChanges,
  WEEKLY_SERIES,
} from './fixtures.js';

const server = await startTestServer();

function applySuggestion({ advisor, url }, baseVersion = 1) {
  return server.request(advisor, 'POST', `${url}/apply`, { baseVersion });
}

async function listStartTimes({ member }) {
  return (await listOccurrences(server, member)).map(({ startTime }) => startTime);
}

async function getRecipientCount({ advisor, url }) {
  return (await fetchBody(server, advisor, 'GET', `${url}/preview`)).recipientCount;
}

test('applying a suggestion for one date changes only that date', async () => {
  const options = { eventFields: WEEKLY_SERIES, occurrenceIndex: 1 };
  const fixture = await createSuggestionFixture(server, options);

  const { body } = await applySuggestion(fixture);

  assert.equal(body.status, 'applied');
  assert.deepEqual(await listStartTimes(fixture), ['08:00', '09:00', '08:00']);
});

test('applying a suggestion for a whole series changes every date', async () => {
  const fixture = await createSuggestionFixture(server, { eventFields: WEEKLY_SERIES });

  await applySuggestion(fixture);

  assert.deepEqual(await listStartTimes(fixture), ['09:00', '09:00', '09:00']);
});

test('applying an agenda suggestion changes one session and keeps the other', async () => {
  const agendaSessions = [
    { title: 'Opening', startDate: '2027-03-13', startTime: '08:00', endTime: '09:00' },
    { title: 'Banquet', startDate: '2027-03-14', startTime: '18:00', endTime: '21:00' },
  ];
  const { advisor, member, event, occurrence } = await createEventFixture(server, {
    agendaSessions,
  });
  const [opening, banquet] = event.agendaSessions;
  const changes = { agendaSessions: [opening, { ...banquet, venue: LIBRARY }] };
  const { body: suggestion } = await suggestChanges(server, member, { event }, changes);

  await applySuggestion({ advisor, url: `/v1/suggestions/${suggestion.id}` });

  const sessions = (await getOccurrence(server, member, occurrence.id)).agendaSessions;
  assert.deepEqual(
    sessions.map(({ venue }) => venue?.name),
    [undefined, 'Public Library'],
  );
});

test('reviewSuggestions without editEvents is enough to apply', async () => {
  const { calendarId, url } = await createSuggestionFixture(server);
  const officer = await createMember(server, calendarId, { preset: 'officer' });
  await server.pool.query(
    `update roles set permissions = '{reviewSuggestions}' where calendar_id = $1 and preset = 'officer'`,
    [calendarId],
  );

  const { statusCode } = await applySuggestion({ advisor: officer, url });

  assert.equal(statusCode, 200);
});

for (const [action, body] of [
  ['apply', { baseVersion: 1 }],
  ['decline', { reason: 'No' }],
  ['rediff'],
]) {
  test(`the author cannot ${action} without reviewSuggestions`, async () => {
    const { member, url } = await createSuggestionFixture(server);

    const { statusCode } = await server.request(member, 'POST', `${url}/${action}`, body);

    assert.equal(statusCode, 403);
  });
}

test('a member cannot list the suggestions of the calendar', async () => {
  const { member, calendarId } = await createSuggestionFixture(server);

  const response = await server.request(member, 'GET', `/v1/calendars/${calendarId}/suggestions`);

  assert.equal(response.statusCode, 403);
});

test('of a simultaneous apply and decline, exactly one succeeds', async () => {
  const fixture = await createSuggestionFixture(server);

  const responses = await Promise.all([
    applySuggestion(fixture),
    server.request(fixture.advisor, 'POST', `${fixture.url}/decline`, { reason: 'Too late' }),
  ]);

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 409]);
});

test('declining requires a reason that is not blank', async () => {
  const { advisor, url } = await createSuggestionFixture(server);

  const { body } = await server.request(advisor, 'POST', `${url}/decline`, { reason: '  ' });

  assert.equal(body.code, 'VALIDATION_FAILED');
});

test('the author sees who declined and why', async () => {
  const { advisor, member, url } = await createSuggestionFixture(server);
  await fetchBody(server, advisor, 'POST', `${url}/decline`, { reason: 'The hall is booked' });

  const { status, reviewerName, reason } = await fetchBody(server, member, 'GET', url);

  assert.deepEqual(
    [status, reviewerName, reason],
    ['declined', 'Ada Albright', 'The hall is booked'],
  );
});

test('a suggestion is stale after an edit, and cannot be applied', async () => {
  const fixture = await createSuggestionFixture(server);
  await editEvent(server, fixture, { title: 'Waffle Breakfast' });

  const { isStale } = await fetchBody(server, fixture.advisor, 'GET', fixture.url);
  const { body } = await applySuggestion(fixture, 2);

  assert.deepEqual([isStale, body.code], [true, 'SUGGESTION_STALE']);
});

test('a re-diff starts from the current value', async () => {
  const fixture = await createSuggestionFixture(server, { changes: { title: 'Brunch' } });
  await editEvent(server, fixture, { title: 'Waffle Breakfast' });

  const { changes } = await fetchBody(server, fixture.advisor, 'POST', `${fixture.url}/rediff`);

  assert.deepEqual(changes, [{ field: 'title', from: 'Waffle Breakfast', to: 'Brunch' }]);
});

test('applying after a re-diff keeps the edit that made the suggestion stale', async () => {
  const fixture = await createSuggestionFixture(server);
  await editEvent(server, fixture, { title: 'Waffle Breakfast' });
  await fetchBody(server, fixture.advisor, 'POST', `${fixture.url}/rediff`);

  await applySuggestion(fixture, 2);

  const { title, startTime } = await getOccurrence(server, fixture.member, fixture.occurrence.id);
  assert.deepEqual([title, startTime], ['Waffle Breakfast', '09:00']);
});

test('a reviewer who has not seen the re-diff cannot apply', async () => {
  const fixture = await createSuggestionFixture(server);
  await editEvent(server, fixture, { startTime: '07:00' });
  await fetchBody(server, fixture.advisor, 'POST', `${fixture.url}/rediff`);

  const { body } = await applySuggestion(fixture, 1);

  assert.equal(body.code, 'SUGGESTION_STALE');
});

test('a suggestion for a deleted date cannot be re-diffed onto the series', async () => {
  const options = { eventFields: WEEKLY_SERIES, occurrenceIndex: 2 };
  const fixture = await createSuggestionFixture(server, options);
  await editEvent(server, fixture, { rrule: 'FREQ=WEEKLY;COUNT=2' });

  const { body } = await server.request(fixture.advisor, 'POST', `${fixture.url}/rediff`);

  assert.equal(body.code, 'SUGGESTION_DATE_DELETED');
});

test('recipientCount covers participants and followers with notifyChanges, but not the reviewer', async () => {
  const fixture = await createSuggestionFixture(server);
  await createFollower(server, fixture, { notifyChanges: false });
  const attendee = await createFollower(server, fixture, { notifyChanges: false });
  const rsvpUrl = `/v1/occurrences/${fixture.occurrence.id}/rsvps/${attendee.id}`;
  await fetchBody(server, attendee, 'PUT', rsvpUrl, { answer: 'going' });

  assert.equal(await getRecipientCount(fixture), 2);
});

test('recipientCount omits followers who cannot see the event', async () => {
  const fixture = await createSuggestionFixture(server, { eventFields: { visibility: 'members' } });
  await createFollower(server, fixture, { notifyChanges: true });

  assert.equal(await getRecipientCount(fixture), 1);
});

test('recipientCount is 0 for a change of description', async () => {
  const fixture = await createSuggestionFixture(server, {
    changes: { description: 'Bring syrup' },
  });

  assert.equal(await getRecipientCount(fixture), 0);
});
