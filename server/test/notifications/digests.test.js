import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMessages, postForm } from '../support/accounts.js';
import { createDateFields, createEditor } from '../support/eventEdits.js';
import { createEventFixture, getProfile, publishEvent } from '../support/fixtures.js';
import { createFollower, reportTimeZone } from '../support/notificationFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
/** 7:01 in Chicago, on the Monday before the fixture's event. */
const MONDAY_MORNING = '2027-03-08T13:01:00Z';

async function createReaderFixture({ digest = 'weekly', ...eventFields } = {}) {
  const fixture = await createEventFixture(server, eventFields);
  return { ...fixture, reader: await createFollower(server, fixture, { digest }) };
}

async function listDigestsAt({ email }, instant = MONDAY_MORNING) {
  server.clock.setTime(instant);
  await server.runJob('enqueueDigests');
  await server.runQueuedJobs();
  return listMessages(server, email);
}

async function createUnsubscribeFixture() {
  const { reader } = await createReaderFixture();
  const [{ headers }] = await listDigestsAt(reader);
  return {
    headers,
    url: new URL(headers['List-Unsubscribe'].slice(1, -1)).pathname,
    getDigestSetting: async () => (await getProfile(server, reader)).digest,
  };
}

test('a weekly digest is sent once, on Monday morning in the recipient’s zone', async () => {
  const { reader } = await createReaderFixture();
  await reportTimeZone(server, reader, 'America/Los_Angeles');

  const mailCounts = [];
  for (const instant of ['2027-03-08T14:01Z', '2027-03-08T15:01Z', '2027-03-09T15:01Z']) {
    mailCounts.push((await listDigestsAt(reader, instant)).length);
  }

  assert.deepEqual(mailCounts, [0, 1, 1]);
});

test('a monthly digest waits for the first of the month', async () => {
  const { reader } = await createReaderFixture({ digest: 'monthly', rrule: 'FREQ=MONTHLY' });
  assert.deepEqual(await listDigestsAt(reader), []);

  const [{ subject }] = await listDigestsAt(reader, '2027-04-01T12:01:00Z');

  assert.equal(subject, 'Your month ahead: April 1 – April 30');
});

test('a digest is skipped if the recipient can see no event in its week', async () => {
  const { reader } = await createReaderFixture({ visibility: 'members' });

  assert.deepEqual(await listDigestsAt(reader), []);
});

test('a digest groups events by day and marks their changes', async () => {
  const fixture = await createReaderFixture();
  const editor = createEditor(server, fixture);
  const { occurrence } = await publishEvent(server, fixture, {
    title: 'Bowling',
    ...createDateFields('2027-03-10'),
  });
  await publishEvent(server, fixture, { title: 'Car Wash', startTime: '10:00' });
  server.clock.setTime('2027-03-05T18:00:00Z');
  await editor.sendStatusChange(occurrence, 'cancel');
  await editor.saveEdit(fixture.occurrence, 'all', {
    startTime: '09:00',
    venue: { name: 'Library', address: '' },
  });

  const [{ text }] = await listDigestsAt(fixture.reader);

  const firstLines = text.split('\n\n').map((paragraph) => paragraph.split('\n')[0]);
  assert.deepEqual(firstLines.slice(2, -2), [
    'WEDNESDAY, MARCH 10',
    'Bowling [Cancelled]',
    'SATURDAY, MARCH 13',
    'Pancake Breakfast [Moved from Sat, Mar 13, 8:00 AM] [New place]',
    'Car Wash',
  ]);
});

for (const [timeZone, expectedTimes] of Object.entries({
  'America/Chicago': '8:00 – 11:00 AM',
  'America/New_York': '8:00 – 11:00 AM CST',
})) {
  test(`a reader in ${timeZone} gets the times "${expectedTimes}"`, async () => {
    const { reader } = await createReaderFixture();
    await reportTimeZone(server, reader, timeZone);

    const [{ text }] = await listDigestsAt(reader);

    assert.equal(text.match(/^8:00.*/m)[0], expectedTimes);
  });
}

test('a digest gives both dates of a multi-day event', async () => {
  const { reader } = await createReaderFixture({ endDate: '2027-03-15' });
  await reportTimeZone(server, reader);

  const [{ text }] = await listDigestsAt(reader);

  assert.match(text, /^Sat, Mar 13, 8:00 AM – Mon, Mar 15, 11:00 AM$/m);
});

test('HTML in a title stays text in a digest', async () => {
  const { reader } = await createReaderFixture({ title: '<b>Pie</b>' });

  const [{ html }] = await listDigestsAt(reader);

  assert.match(html, /&lt;b&gt;Pie/);
  assert.doesNotMatch(html, /<b>/);
});

test('a GET of the unsubscribe link changes nothing', async () => {
  const { url, getDigestSetting } = await createUnsubscribeFixture();

  await server.app.inject(url);

  assert.equal(await getDigestSetting(), 'weekly');
});

test('a one-click POST unsubscribes', async () => {
  const { url, headers, getDigestSetting } = await createUnsubscribeFixture();

  await postForm(server, url, headers['List-Unsubscribe-Post']);

  assert.equal(await getDigestSetting(), 'none');
});

test('a one-click POST may be multipart', async () => {
  const { url, getDigestSetting } = await createUnsubscribeFixture();
  const body = new FormData();
  body.append('List-Unsubscribe', 'One-Click');

  await server.app.inject({ method: 'POST', url, body });

  assert.equal(await getDigestSetting(), 'none');
});

test('an unknown unsubscribe token gets 404', async () => {
  assert.equal((await postForm(server, '/unsubscribe/unknown', {})).statusCode, 404);
});
