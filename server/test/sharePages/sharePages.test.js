import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import ical from 'node-ical';
import { createPoster } from '../../src/modules/posters/service.js';
import {
  createCalendarFixture,
  createEventFixture,
  fetchBody,
  GUEST,
  publishEvent,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const AGENDA_SESSION = {
  title: 'Opening',
  startDate: '2027-03-13',
  startTime: '09:00',
  endDate: '2027-03-13',
  endTime: '10:00',
};
const MARKUP = '"><script>alert(1)</script>';

const server = await startTestServer({ PUBLIC_URL: 'https://trestle.example.org' });

/** Returns the page's HTML with each run of whitespace, Intl's narrow spaces included, as one space. */
async function readPage(path) {
  return (await fetchBody(server, GUEST, 'GET', path)).replace(/\s+/g, ' ');
}

async function readCalendarEvents(path) {
  const components = ical.sync.parseICS(await fetchBody(server, GUEST, 'GET', path));
  return Object.values(components).filter(({ type }) => type === 'VEVENT');
}

function assertIncludes(page, ...texts) {
  for (const text of texts) assert.ok(page.includes(text), `Expected "${text}" in ${page}`);
}

async function assertSameAsUnknown(user, basePath, id) {
  const unknownId = crypto.randomUUID();
  const hidden = await server.request(user, 'GET', `${basePath}/${id}`);
  const unknown = await server.request(user, 'GET', `${basePath}/${unknownId}`);
  assert.deepEqual([hidden.statusCode, unknown.statusCode], [404, 404]);
  assert.equal(hidden.body.replaceAll(id, unknownId), unknown.body);
}

test('an event page shows the time, venue and description', async () => {
  const { occurrence } = await createEventFixture(server, {
    venue: { name: 'Grand Hall', address: '200 Main St, Cedar Falls, IA' },
    description: 'Pick a shift at https://example.org/shifts.',
  });

  assertIncludes(
    await readPage(`/occurrences/${occurrence.id}`),
    '<h1>Pancake Breakfast</h1>',
    'Saturday, March 13, 2027',
    '8:00 – 11:00 AM CST',
    'Grand Hall',
    '200 Main St, Cedar Falls, IA',
    'Pick a shift at <a href="https://example.org/shifts"',
    `href="/ics/occurrences/${occurrence.id}"`,
    `href="trestle://occurrences/${occurrence.id}"`,
  );
});

for (const [description, fields, expectedText] of [
  [
    'past midnight',
    { startTime: '21:00', endDate: '2027-03-14', endTime: '01:00' },
    'March 13, 2027 · Starts 9:00 PM CST, ends 1:00 AM CST',
  ],
  [
    'over whole days',
    { allDay: true, startTime: null, endTime: null, endDate: '2027-03-15' },
    'Sat, Mar 13 – Mon, Mar 15, 2027 · All day',
  ],
]) {
  test(`the page describes an event that runs ${description}`, async () => {
    const { occurrence } = await createEventFixture(server, fields);

    assertIncludes(await readPage(`/occurrences/${occurrence.id}`), expectedText);
  });
}

test('a description links bare web and email addresses, but no other scheme', async () => {
  const description = 'See www.example.org/shifts, mail kitchen@example.org, not ftp://example.org';
  const { occurrence } = await createEventFixture(server, { description });

  const page = await readPage(`/occurrences/${occurrence.id}`);

  assert.deepEqual(page.match(/[^"]+(?=" rel="nofollow)/g), [
    'https://www.example.org/shifts',
    'mailto:kitchen@example.org',
  ]);
});

test('the poster is the preview image, and has its description as alternative text', async () => {
  const fixture = await createCalendarFixture(server);
  const posterUrl = await createPoster(server.pool, server.adapters.posterStore, {
    calendarId: fixture.calendarId,
    image: await readFile(new URL('../../assets/logo.png', import.meta.url)),
    now: server.clock.getTime(),
  });
  const { occurrence } = await publishEvent(server, fixture, {
    posterUrl,
    posterDescription: 'A stack of pancakes',
  });

  assertIncludes(
    await readPage(`/occurrences/${occurrence.id}`),
    `property="og:image" content="https://trestle.example.org${posterUrl}"`,
    'alt="A stack of pancakes"',
  );
});

test('the venue of a session links to a map', async () => {
  const venue = { name: 'Gym', address: '1 Elm St' };
  const { occurrence } = await createEventFixture(server, {
    agendaSessions: [{ ...AGENDA_SESSION, venue }],
  });

  assertIncludes(await readPage(`/occurrences/${occurrence.id}`), 'query=1+Elm+St');
});

test('an itinerary lists its sessions', async () => {
  const agendaSessions = [
    AGENDA_SESSION,
    { ...AGENDA_SESSION, title: 'Banquet', startTime: '18:00', endTime: '20:00' },
  ];
  const { occurrence } = await createEventFixture(server, { agendaSessions });

  assertIncludes(
    await readPage(`/occurrences/${occurrence.id}`),
    'Opening',
    'Banquet',
    '6:00 – 8:00 PM CST',
  );
});

test('a rescheduled event names its earlier date', async () => {
  const { advisor, event, occurrence } = await createEventFixture(server);
  const changes = { baseVersion: 1, startDate: '2027-03-20', endDate: '2027-03-20' };
  await fetchBody(server, advisor, 'PUT', `/v1/events/${event.id}`, { ...event, ...changes });

  assertIncludes(
    await readPage(`/occurrences/${occurrence.id}`),
    'Moved from Saturday, March 13, 2027',
  );
});

test('a cancelled event says so on the page and in the preview', async () => {
  const { advisor, occurrence } = await createEventFixture(server);
  await fetchBody(server, advisor, 'POST', `/v1/occurrences/${occurrence.id}/cancel`, {
    baseVersion: 1,
  });

  assertIncludes(
    await readPage(`/occurrences/${occurrence.id}`),
    'This event was cancelled',
    'content="Cancelled: Pancake Breakfast"',
  );
});

test('HTML in a title or any other field stays text on both pages', async () => {
  const { occurrence, calendarId } = await createEventFixture(
    server,
    {
      title: MARKUP,
      description: `https://example.org/${MARKUP}`,
      venue: { name: MARKUP, address: MARKUP },
    },
    { name: MARKUP, description: MARKUP, meetingSchedule: MARKUP, address: MARKUP },
  );

  for (const path of [`/occurrences/${occurrence.id}`, `/calendars/${calendarId}`]) {
    const page = await readPage(path);
    assertIncludes(page, '<h1>&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;</h1>');
    assert.doesNotMatch(page, /<script/);
  }
});

test('neither page names a member', async () => {
  const { member, occurrence, calendarId } = await createEventFixture(server);
  await fetchBody(server, member, 'PUT', `/v1/occurrences/${occurrence.id}/rsvps/${member.id}`, {
    answer: 'going',
  });

  for (const path of [`/occurrences/${occurrence.id}`, `/calendars/${calendarId}`]) {
    assert.doesNotMatch(await readPage(path), /Max|Ada/);
  }
});

test('a page is marked noindex', async () => {
  const { occurrence } = await createEventFixture(server);

  const { headers, body } = await server.request(GUEST, 'GET', `/occurrences/${occurrence.id}`);

  assert.equal(headers['x-robots-tag'], 'noindex');
  assertIncludes(body, '<meta name="robots" content="noindex" />');
});

test('the calendar file of an event holds that event', async () => {
  const { occurrence } = await createEventFixture(server);

  const events = await readCalendarEvents(`/ics/occurrences/${occurrence.id}`);

  assert.deepEqual(
    events.map(({ summary, start }) => [summary, start.toISOString()]),
    [['Pancake Breakfast', '2027-03-13T14:00:00.000Z']],
  );
});

test('the page and file of a calendar omit its members-only events', async () => {
  const fixture = await createEventFixture(server);
  await publishEvent(server, fixture, { title: 'Game Night', visibility: 'members' });

  const page = await readPage(`/calendars/${fixture.calendarId}`);
  const events = await readCalendarEvents(`/ics/calendars/${fixture.calendarId}`);

  assert.deepEqual(page.match(/Pancake Breakfast|Game Night/g), ['Pancake Breakfast']);
  assert.deepEqual(
    events.map(({ summary }) => summary),
    ['Pancake Breakfast'],
  );
});

test('a members-only event looks like an unknown one, even with a member token', async () => {
  const { member, occurrence } = await createEventFixture(server, { visibility: 'members' });

  await assertSameAsUnknown(member, '/occurrences', occurrence.id);
  await assertSameAsUnknown(member, '/ics/occurrences', occurrence.id);
});

test('a members-only calendar and its events look like unknown ones', async () => {
  const { member, occurrence, calendarId } = await createEventFixture(
    server,
    { visibility: 'public' },
    { visibility: 'members' },
  );

  await assertSameAsUnknown(member, '/calendars', calendarId);
  await assertSameAsUnknown(member, '/ics/calendars', calendarId);
  await assertSameAsUnknown(member, '/occurrences', occurrence.id);
});

test('a calendar that was taken down looks like an unknown one', async () => {
  const { calendarId } = await createCalendarFixture(server);
  await server.pool.query('update calendars set taken_down_at = now() where id = $1', [calendarId]);

  await assertSameAsUnknown(GUEST, '/calendars', calendarId);
});

test('a truncated id gives the same page as an unknown one', async () => {
  await assertSameAsUnknown(GUEST, '/occurrences', '3f2a9c');
  await assertSameAsUnknown(GUEST, '/calendars', '3f2a9c');
});

test('an ended event says so and offers no calendar file', async () => {
  const { occurrence } = await createEventFixture(server);
  server.clock.setTime(occurrence.endsAt);

  const page = await readPage(`/occurrences/${occurrence.id}`);

  assert.deepEqual(page.match(/This event has ended|Add to calendar/g), ['This event has ended']);
});

test('a calendar page omits an event that ended earlier today', async () => {
  const { calendarId, occurrence } = await createEventFixture(server);
  server.clock.setTime(occurrence.endsAt);

  assert.doesNotMatch(await readPage(`/calendars/${calendarId}`), /Pancake Breakfast/);
});
