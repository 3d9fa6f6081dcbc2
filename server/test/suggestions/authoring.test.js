import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createEventFixture,
  createMember,
  createUser,
  fetchBody,
  getOccurrence,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import {
  createSuggestionFixture,
  editEvent,
  LIBRARY,
  suggestChanges,
  WEEKLY_SERIES,
} from './fixtures.js';

const server = await startTestServer();

test('a suggestion holds only the changed fields and leaves the event unchanged', async () => {
  const fixture = await createSuggestionFixture(server, { changes: { venue: LIBRARY } });

  const { venue, version } = await getOccurrence(server, fixture.member, fixture.occurrence.id);

  assert.deepEqual(fixture.suggestion.changes, [{ field: 'venue', from: null, to: LIBRARY }]);
  assert.deepEqual({ venue, version }, { venue: null, version: 1 });
});

test('a suggestion for one date of a series names that date', async () => {
  const { suggestion } = await createSuggestionFixture(server, {
    eventFields: WEEKLY_SERIES,
    occurrenceIndex: 1,
  });

  assert.equal(suggestion.occurrenceDate, '2027-03-20');
});

test('a suggestion for a whole event links to its first date', async () => {
  const { suggestion, occurrence } = await createSuggestionFixture(server, {
    eventFields: WEEKLY_SERIES,
  });

  assert.equal(suggestion.firstOccurrenceId, occurrence.id);
});

test('an edit saved while the author typed is not reverted by the suggestion', async () => {
  const fixture = await createEventFixture(server);
  const { member, event } = fixture;
  await editEvent(server, fixture, { title: 'Waffle Breakfast' });

  const suggestion = await fetchBody(server, member, 'POST', `/v1/events/${event.id}/suggestions`, {
    base: event,
    draft: { ...event, venue: LIBRARY },
  });

  assert.deepEqual(suggestion.changes, [{ field: 'venue', from: null, to: LIBRARY }]);
  assert.equal(suggestion.isStale, false);
});

for (const [name, changes, expectedCode] of [
  ['no change', {}, 'SUGGESTION_HAS_NO_CHANGES'],
  ['only a change of visibility', { visibility: 'members' }, 'SUGGESTION_HAS_NO_CHANGES'],
  ['an end before the start', { endTime: '07:00' }, 'END_BEFORE_START'],
  ['an unknown poster', { posterUrl: `/v1/posters/${crypto.randomUUID()}` }, 'UNKNOWN_POSTER'],
]) {
  test(`a suggestion with ${name} is refused with ${expectedCode}`, async () => {
    const { member, event } = await createEventFixture(server);

    const { body } = await suggestChanges(server, member, { event }, changes);

    assert.equal(body.code, expectedCode);
  });
}

test('a non-member cannot suggest', async () => {
  const { event } = await createEventFixture(server);

  const response = await suggestChanges(
    server,
    await createUser(server),
    { event },
    { title: 'A' },
  );

  assert.equal(response.statusCode, 403);
});

test('sending the same suggestion again returns the first one', async () => {
  const { member, event, suggestion } = await createSuggestionFixture(server);

  const { body } = await suggestChanges(server, member, { event }, { startTime: '09:00' });

  assert.equal(body.id, suggestion.id);
});

test('a 21st open suggestion is refused', async () => {
  const { member, event } = await createEventFixture(server);
  for (let index = 0; index < 20; index += 1) {
    await suggestChanges(server, member, { event }, { title: `Title ${index}` });
  }

  const { body } = await suggestChanges(server, member, { event }, { title: 'One more' });

  assert.equal(body.code, 'SUGGESTION_LIMIT_REACHED');
});

test('own suggestions are paged newest first', async () => {
  const { member, event, suggestion } = await createSuggestionFixture(server);
  server.clock.setTime('2027-03-02T18:00:00Z');
  await suggestChanges(server, member, { event, note: 'Newer' }, { venue: LIBRARY });

  const firstPage = await fetchBody(server, member, 'GET', '/v1/me/suggestions?limit=1');
  const secondUrl = `/v1/me/suggestions?cursor=${firstPage.nextCursor}`;
  const secondPage = await fetchBody(server, member, 'GET', secondUrl);

  assert.equal(firstPage.items[0].note, 'Newer');
  assert.deepEqual(secondPage, { items: [suggestion], nextCursor: null });
});

test('another member cannot see a suggestion', async () => {
  const { calendarId, url } = await createSuggestionFixture(server);

  const response = await server.request(await createMember(server, calendarId), 'GET', url);

  assert.equal(response.statusCode, 404);
});

test('a withdrawn suggestion leaves the review list', async () => {
  const { calendarId, advisor, member, url } = await createSuggestionFixture(server);

  await fetchBody(server, member, 'DELETE', url);

  const page = await fetchBody(server, advisor, 'GET', `/v1/calendars/${calendarId}/suggestions`);
  assert.deepEqual(page.items, []);
});

test('a reviewer cannot withdraw the suggestion of another user', async () => {
  const { advisor, url } = await createSuggestionFixture(server);

  const { statusCode } = await server.request(advisor, 'DELETE', url);

  assert.equal(statusCode, 403);
});

test('the suggestion of a deleted account is hidden', async () => {
  const { advisor, member, url } = await createSuggestionFixture(server);
  await server.pool.query('update users set deleted_at = now() where id = $1', [member.id]);

  const { statusCode } = await server.request(advisor, 'GET', url);

  assert.equal(statusCode, 404);
});
