import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import sharp from 'sharp';
import { createPoster } from '../../src/modules/posters/service.js';
import {
  createCalendarFixture,
  createEventFixture,
  createMember,
  createUser,
  fetchBody,
  GUEST,
  listOccurrences,
  publishEvent,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createPosterEvent({ calendarVisibility, eventVisibility }) {
  const fixture = await createCalendarFixture(server, { visibility: calendarVisibility });
  const canvas = { width: 30, height: 40, channels: 3, background: 'red' };
  const posterUrl = await createPoster(server.pool, server.adapters.posterStore, {
    calendarId: fixture.calendarId,
    image: await sharp({ create: canvas }).png().toBuffer(),
    now: server.clock.getTime(),
  });
  return {
    ...fixture,
    ...(await publishEvent(server, fixture, { visibility: eventVisibility, posterUrl })),
  };
}

/** Reads the event through each route that can return it. */
async function readEventRoutes(user, { calendarId, event, occurrence }) {
  const getStatus = async (url) => (await server.request(user, 'GET', url)).statusCode;
  const countItems = async (query) =>
    (await listOccurrences(server, user, { calendarIds: calendarId, ...query })).length;
  return {
    listCount: await countItems(),
    searchCount: await countItems({ search: 'pancake' }),
    occurrenceStatus: await getStatus(`/v1/occurrences/${occurrence.id}`),
    eventStatus: await getStatus(`/v1/events/${event.id}`),
    posterStatus: await getStatus(event.posterUrl),
  };
}

const VISIBLE = {
  listCount: 1,
  searchCount: 1,
  occurrenceStatus: 200,
  eventStatus: 200,
  posterStatus: 200,
};
const HIDDEN = {
  listCount: 0,
  searchCount: 0,
  occurrenceStatus: 404,
  eventStatus: 404,
  posterStatus: 404,
};

for (const [calendarVisibility, eventVisibility, expectedForNonMember] of [
  ['public', 'public', VISIBLE],
  ['public', 'members', HIDDEN],
  ['members', 'public', HIDDEN],
]) {
  describe(`a ${eventVisibility} event on a ${calendarVisibility} calendar`, () => {
    const createFixture = () => createPosterEvent({ calendarVisibility, eventVisibility });
    const outcome = expectedForNonMember === VISIBLE ? 'visible to' : 'hidden from';

    test(`is ${outcome} a guest`, async () => {
      assert.deepEqual(await readEventRoutes(GUEST, await createFixture()), expectedForNonMember);
    });

    for (const status of ['requested', 'removed']) {
      test(`is ${outcome} a ${status} member`, async () => {
        const fixture = await createFixture();
        const user = await createMember(server, fixture.calendarId, { status });

        assert.deepEqual(await readEventRoutes(user, fixture), expectedForNonMember);
      });
    }

    test('is visible to an active member', async () => {
      const fixture = await createFixture();

      assert.deepEqual(await readEventRoutes(fixture.member, fixture), VISIBLE);
    });
  });
}

test('an RSVP to a hidden occurrence responds 404', async () => {
  const { occurrence } = await createEventFixture(server, { visibility: 'members' });
  const user = await createUser(server);

  const url = `/v1/occurrences/${occurrence.id}/rsvps/${user.id}`;

  assert.equal((await server.request(user, 'PUT', url, { answer: 'going' })).statusCode, 404);
});

test('bookmarking a hidden occurrence responds 404', async () => {
  const { occurrence } = await createEventFixture(server, { visibility: 'members' });

  const url = `/v1/me/bookmarks/${occurrence.id}`;

  assert.equal((await server.request(await createUser(server), 'PUT', url)).statusCode, 404);
});

test('a bookmark leaves the list when its event becomes members-only', async () => {
  const { advisor, event, occurrence } = await createEventFixture(server);
  const user = await createUser(server);
  await fetchBody(server, user, 'PUT', `/v1/me/bookmarks/${occurrence.id}`);

  const changes = { ...event, baseVersion: 1, visibility: 'members' };
  await fetchBody(server, advisor, 'PUT', `/v1/events/${event.id}`, changes);

  assert.deepEqual((await fetchBody(server, user, 'GET', '/v1/me/bookmarks')).items, []);
});
