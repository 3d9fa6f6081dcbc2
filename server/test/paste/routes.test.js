import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runParser } from '../../src/modules/eventBatches/parserPool.js';
import { buildCalendarFile, buildFileEvent, SERIES_LINES } from '../support/calendarFiles.js';
import {
  createCalendarFixture,
  createEventFixture,
  EVENT_FIELDS,
  fetchBody,
  listOccurrences,
} from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

const DRAFTS = [
  { ...EVENT_FIELDS, sourceKey: 'first' },
  { ...EVENT_FIELDS, sourceKey: 'second', title: 'Cleanup', startTime: '09:00' },
];

function postAsAdvisor({ calendarId, advisor }, path, body) {
  return server.request(advisor, 'POST', `/v1/calendars/${calendarId}/${path}`, body);
}

const postText = (fixture, text) => postAsAdvisor(fixture, 'paste-previews', { text });
const postBatch = (fixture, drafts, source = 'paste') =>
  postAsAdvisor(fixture, 'event-batches', { source, drafts });
const listCreated = ({ calendarId, advisor }) =>
  listOccurrences(server, advisor, { calendarIds: calendarId });

function postFile(fixture, text = buildCalendarFile(SERIES_LINES), query = '') {
  const body = new FormData();
  body.append('file', new Blob([text]), 'calendar.ics');
  return postAsAdvisor(fixture, `import-previews?${query}`, body);
}

test('previews create nothing', async () => {
  const fixture = await createCalendarFixture(server);

  const responses = [await postText(fixture, 'Dance, April 24, 7pm'), await postFile(fixture)];

  assert.deepEqual(
    responses.map(({ body }) => body.drafts.length),
    [1, 1],
  );
  assert.deepEqual(await listCreated(fixture), []);
});

test('each route requires editEvents', async () => {
  const { calendarId, member } = await createCalendarFixture(server);
  const fixture = { calendarId, advisor: member };

  const responses = [
    await postText(fixture, 'Dance'),
    await postFile(fixture),
    await postBatch(fixture, DRAFTS),
  ];

  assert.deepEqual(
    responses.map(({ statusCode }) => statusCode),
    [403, 403, 403],
  );
});

test('"tomorrow" counts from today in the zone of the calendar', async () => {
  const fixture = await createCalendarFixture(server);
  server.clock.setTime('2027-03-02T03:00:00Z');

  const { body } = await postText(fixture, 'Bowling tomorrow 7pm');

  assert.equal(body.drafts[0].startDate, '2027-03-02');
});

test('a draft that resembles an event on its date is flagged', async () => {
  const fixture = await createEventFixture(server);

  const { body } = await postText(
    fixture,
    'pancake breakfast 3/13 9am\nBowling 3/13 7pm\nPancake Breakfast 3/20 8am',
  );

  assert.deepEqual(
    body.drafts.map(({ warnings, duplicateTitle }) => [warnings, duplicateTitle]),
    [
      [['LIKELY_DUPLICATE'], 'Pancake Breakfast'],
      [[], null],
      [[], null],
    ],
  );
});

async function postMeetingLines(lineCount) {
  const lines = Array.from({ length: lineCount }, (_, index) => `Meeting #${index}, April 24, 7pm`);
  return postText(await createCalendarFixture(server), lines.join('\n'));
}

test('200 drafts are accepted', async () => {
  const { body } = await postMeetingLines(200);

  assert.equal(body.drafts.length, 200);
});

test('201 drafts are refused', async () => {
  const { statusCode, body } = await postMeetingLines(201);

  assert.deepEqual([statusCode, body.details], [400, { field: 'text', limit: 200 }]);
});

test('text past 50,000 characters is refused', async () => {
  const { body } = await postText(await createCalendarFixture(server), 'x'.repeat(50_001));

  assert.match(body.message, /text: .*50000/);
});

test('a file past 5 MB is refused', async () => {
  const { statusCode } = await postFile(
    await createCalendarFixture(server),
    'x'.repeat(5 * 1024 * 1024 + 1),
  );

  assert.equal(statusCode, 413);
});

test('a range that ends before it starts is refused', async () => {
  const { body } = await postFile(
    await createCalendarFixture(server),
    undefined,
    'toDate=2027-02-01',
  );

  assert.equal(body.code, 'INVALID_DATE_RANGE');
});

test('a parser that never returns is stopped at the timeout', async () => {
  const workerUrl = new URL('../support/endlessWorker.js', import.meta.url);

  await assert.rejects(runParser(workerUrl, {}, 200), { code: 'INPUT_TOO_COMPLEX' });
});

test('a batch sent twice at once creates each event once', async () => {
  const fixture = await createCalendarFixture(server);

  await Promise.all([postBatch(fixture, DRAFTS), postBatch(fixture, DRAFTS)]);

  assert.deepEqual(
    (await listCreated(fixture)).map(({ title, source }) => [title, source]),
    [
      ['Pancake Breakfast', 'paste'],
      ['Cleanup', 'paste'],
    ],
  );
});

test('a retry with one more draft creates only that draft', async () => {
  const fixture = await createCalendarFixture(server);
  await postBatch(fixture, DRAFTS.slice(0, 1));

  const { body } = await postBatch(fixture, DRAFTS);

  assert.deepEqual(body, { createdCount: 1, existingCount: 1 });
});

test('an invalid draft is named, and no draft of its batch is created', async () => {
  const fixture = await createCalendarFixture(server);

  const { body } = await postBatch(fixture, [DRAFTS[0], { ...DRAFTS[1], endTime: '07:00' }]);

  assert.deepEqual([body.code, body.details.sourceKey], ['END_BEFORE_START', 'second']);
  assert.deepEqual(await listCreated(fixture), []);
});

async function createImportedFixture(text) {
  const fixture = await createCalendarFixture(server);
  await postBatch(fixture, (await postFile(fixture, text)).body.drafts, 'import');
  return fixture;
}

test('a second import of a file is flagged and adds nothing', async () => {
  const fixture = await createImportedFixture();

  const { drafts } = (await postFile(fixture)).body;
  await postBatch(fixture, drafts, 'import');

  assert.deepEqual(drafts[0].warnings, ['ALREADY_IMPORTED']);
  assert.equal((await listCreated(fixture)).length, 4);
});

const TERM_FILE = buildCalendarFile(
  SERIES_LINES,
  buildFileEvent('Car Wash', 'DTSTART:20270410T090000', 'LOCATION:Fareway', 'STATUS:CONFIRMED'),
  buildFileEvent('Practice', 'DTSTART:20270307T150000', 'RRULE:FREQ=WEEKLY'),
);

for (const [oldText, newText, expected] of [
  ['20270410T09', '20270417T09', ['Car Wash', '2027-04-10', 'schedule']],
  ['STATUS:CONFIRMED', 'STATUS:CANCELLED', ['Car Wash', '2027-04-10', 'cancellation']],
  ['SUMMARY:Car Wash', 'SUMMARY:Dog Wash', ['Car Wash', '2027-04-10', 'title']],
  ['Fareway', 'Hy-Vee', ['Car Wash', '2027-04-10', 'venue']],
  ['COUNT=5', 'COUNT=4', ['Stated Meeting', '2027-04-06', 'removal']],
  ['COUNT=5', 'COUNT=6', ['Stated Meeting', '2027-04-13', 'addition']],
]) {
  test(`a second import with ${newText} for ${oldText} lists the changed event`, async () => {
    const fixture = await createImportedFixture(TERM_FILE);

    const { body } = await postFile(fixture, TERM_FILE.replace(oldText, newText));

    assert.deepEqual(
      body.changedEvents.map((event) => [event.title, event.startDate, ...event.differences]),
      [expected],
    );
  });
}

test('an unchanged file lists no changed event, also past the stored occurrences', async () => {
  const fixture = await createImportedFixture(TERM_FILE);

  const { body } = await postFile(fixture, TERM_FILE, 'toDate=2031-01-01');

  assert.deepEqual(body.changedEvents, []);
});

test('a series that an edit has split still agrees with its file', async () => {
  const fixture = await createImportedFixture();
  const { id: occurrenceId, eventId } = (await listCreated(fixture)).at(-1);
  const target = { scope: 'following', occurrenceId };
  const url = `/v1/events/${eventId}`;
  const event = await fetchBody(
    server,
    fixture.advisor,
    'GET',
    `${url}?${new URLSearchParams(target)}`,
  );
  const edit = { ...event, ...target, baseVersion: 1, description: 'Bring dues' };
  await fetchBody(server, fixture.advisor, 'PUT', url, edit);

  assert.deepEqual((await postFile(fixture)).body.changedEvents, []);
});

test('another calendar can import the same file', async () => {
  await postBatch(await createCalendarFixture(server), DRAFTS, 'import');

  const { body } = await postBatch(await createCalendarFixture(server), DRAFTS, 'import');

  assert.equal(body.createdCount, 2);
});
