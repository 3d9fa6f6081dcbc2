import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { addMilliseconds, DAY_MS } from '../../src/lib/time.js';
import { parsePosterId } from '../../src/modules/posters/url.js';
import {
  createCalendarFixture,
  createMember,
  createUser,
  EVENT_FIELDS,
  fetchBody,
  GUEST,
  publishEvent,
} from '../support/fixtures.js';
import { uploadPoster } from '../support/posters.js';
import { startTestServer } from '../support/testServer.js';
import { createImage, createPdf, createRotatedPhoto, createTruncatedImage } from './files.js';

const server = await startTestServer();

async function createPosterFixture(bytes) {
  const fixture = await createCalendarFixture(server);
  const { posterUrl } = await uploadPoster(server, fixture.member, fixture.calendarId, bytes);
  return { ...fixture, posterUrl };
}

async function readImage(user, url) {
  return sharp((await server.request(user, 'GET', url)).rawBody);
}

async function getStatusCode(user, url) {
  return (await server.request(user, 'GET', url)).statusCode;
}

function advanceClock(dayCount) {
  server.clock.setTime(addMilliseconds(server.clock.getTime(), dayCount * DAY_MS));
}

async function runCleanupAfter(dayCount) {
  advanceClock(dayCount);
  await server.runJob('deleteUnusedPosters');
  await server.runQueuedJobs();
}

async function publishPosterOnOneDate({ posterUrl, ...fixture }) {
  const { event, occurrence } = await publishEvent(server, fixture, { rrule: 'FREQ=WEEKLY' });
  await fetchBody(server, fixture.advisor, 'PUT', `/v1/events/${event.id}`, {
    ...EVENT_FIELDS,
    baseVersion: 1,
    scope: 'this',
    occurrenceId: occurrence.id,
    posterUrl,
  });
}

test('a large PNG becomes a 2000 px JPEG with a thumbnail', async () => {
  const png = await createImage(3000, 4000).png().toBuffer();
  const { member, posterUrl } = await createPosterFixture(png);

  const full = await (await readImage(member, posterUrl)).metadata();
  const thumbnail = await (await readImage(member, `${posterUrl}?size=thumbnail`)).metadata();

  assert.deepEqual([full.format, full.width, full.height], ['jpeg', 1500, 2000]);
  assert.deepEqual([thumbnail.width, thumbnail.height], [240, 320]);
});

test('a published poster gives its occurrence a placeholder and an aspect ratio', async () => {
  const { posterUrl, ...fixture } = await createPosterFixture();

  const { occurrence } = await publishEvent(server, fixture, { posterUrl });

  assert.equal(occurrence.posterAspectRatio, 0.75);
  assert.match(occurrence.posterThumbhash, /^[\w+/=]{20,}$/);
});

test('a photo keeps its orientation and loses its GPS data', async () => {
  const { member, posterUrl } = await createPosterFixture(await createRotatedPhoto());

  const { width, height, exif } = await (await readImage(member, posterUrl)).metadata();

  assert.deepEqual({ width, height, exif }, { width: 300, height: 400, exif: undefined });
});

test('a PDF becomes an image of its first page', async () => {
  const { member, posterUrl } = await createPosterFixture(createPdf());

  const image = await readImage(member, posterUrl);

  const { width, height } = await image.metadata();
  assert.deepEqual([width, height], [1545, 2000]);
  assert.deepEqual((await image.stats()).dominant, { r: 248, g: 8, b: 8 });
});

for (const [name, createBytes] of [
  ['a CMYK JPEG', () => createImage(30, 40).toColourspace('cmyk').jpeg().toBuffer()],
  ['a 16-bit greyscale PNG', () => createImage(30, 40).toColourspace('grey16').png().toBuffer()],
  ['an image 1 px high', () => createImage(9000, 1).png().toBuffer()],
  ['a PDF with a byte order mark', () => Buffer.concat([Buffer.from('\ufeff'), createPdf()])],
]) {
  test(`${name} is accepted`, async () => {
    const { advisor, calendarId } = await createCalendarFixture(server);

    const { statusCode } = await uploadPoster(server, advisor, calendarId, await createBytes());

    assert.equal(statusCode, 201);
  });
}

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const createHugePng = () => createImage(8000, 7000).png({ compressionLevel: 1 }).toBuffer();

for (const [name, createBytes, expected] of [
  ['a truncated JPEG', () => createTruncatedImage('jpeg'), [400, 'POSTER_UNREADABLE']],
  ['a truncated PNG', () => createTruncatedImage('png'), [400, 'POSTER_UNREADABLE']],
  ['a truncated PDF', () => createPdf().subarray(0, 60), [400, 'POSTER_UNREADABLE']],
  ['an SVG renamed .png', () => Buffer.from(SVG), [400, 'UNSUPPORTED_POSTER_FORMAT']],
  ['an empty file', () => Buffer.alloc(0), [400, 'UNSUPPORTED_POSTER_FORMAT']],
  ['a protected PDF', () => createPdf({ hasPassword: true }), [400, 'POSTER_PASSWORD_PROTECTED']],
  ['a 56-megapixel image', createHugePng, [400, 'POSTER_TOO_MANY_PIXELS']],
  ['an 11 MB file', () => Buffer.alloc(11_000_000), [413, 'PAYLOAD_TOO_LARGE']],
]) {
  test(`${name} is refused with ${expected[1]}`, async () => {
    const { advisor, calendarId } = await createCalendarFixture(server);

    const response = await uploadPoster(server, advisor, calendarId, await createBytes());

    assert.deepEqual([response.statusCode, response.code], expected);
  });
}

test('a JSON body is refused with INVALID_UPLOAD', async () => {
  const { advisor, calendarId } = await createCalendarFixture(server);

  const { body } = await server.request(advisor, 'POST', `/v1/calendars/${calendarId}/posters`, {});

  assert.equal(body.code, 'INVALID_UPLOAD');
});

test('a Content-Length over the limit is refused before the body is parsed', async () => {
  const { advisor, calendarId } = await createCalendarFixture(server);

  const { statusCode } = await server.app.inject({
    method: 'POST',
    url: `/v1/calendars/${calendarId}/posters`,
    headers: {
      authorization: `Bearer ${advisor.token}`,
      'content-type': 'multipart/form-data; boundary=x',
    },
    body: Buffer.alloc(11_000_000),
  });

  assert.equal(statusCode, 413);
});

test('a non-member cannot upload', async () => {
  const { calendarId } = await createCalendarFixture(server);

  const { statusCode } = await uploadPoster(server, await createUser(server), calendarId);

  assert.equal(statusCode, 403);
});

test('the 101st upload in 24 hours is refused', async () => {
  const { member, calendarId, posterUrl } = await createPosterFixture();
  await server.pool.query(
    `insert into posters (id, calendar_id, uploaded_by, aspect_ratio, thumbhash, created_at, last_used_at)
     select gen_random_uuid(), calendar_id, uploaded_by, aspect_ratio, thumbhash, created_at, last_used_at
     from posters, generate_series(1, 99) where id = $1`,
    [parsePosterId(posterUrl)],
  );

  const { code } = await uploadPoster(server, member, calendarId);

  assert.equal(code, 'UPLOAD_LIMIT_REACHED');
});

test('only the uploader and the editors can read an unpublished poster', async () => {
  const { calendarId, advisor, member, posterUrl } = await createPosterFixture();
  const readers = [member, advisor, await createMember(server, calendarId), GUEST];

  const statusCodes = await Promise.all(readers.map((user) => getStatusCode(user, posterUrl)));

  assert.deepEqual(statusCodes, [200, 200, 404, 404]);
});

test('an editor cannot read the poster of an event that was taken down', async () => {
  const { posterUrl, ...fixture } = await createPosterFixture();
  const { event } = await publishEvent(server, fixture, { posterUrl });
  await server.pool.query('update events set taken_down_at = now() where id = $1', [event.id]);

  assert.equal(await getStatusCode(fixture.advisor, posterUrl), 404);
});

test('an event cannot use the upload of another calendar', async () => {
  const { posterUrl } = await createPosterFixture();
  const { advisor, calendarId } = await createCalendarFixture(server);

  const url = `/v1/calendars/${calendarId}/events`;
  const { body } = await server.request(advisor, 'POST', url, { ...EVENT_FIELDS, posterUrl });

  assert.equal(body.code, 'UNKNOWN_POSTER');
});

test('a guest can read the poster of one date of a public series', async () => {
  const fixture = await createPosterFixture();

  await publishPosterOnOneDate(fixture);

  assert.equal(await getStatusCode(GUEST, fixture.posterUrl), 200);
});

test('cleanup deletes the row and files of a poster unused for 90 days', async () => {
  const { member, posterUrl } = await createPosterFixture();

  await runCleanupAfter(91);

  assert.equal(await getStatusCode(member, posterUrl), 404);
  const { posterStore } = server.adapters;
  await assert.rejects(posterStore.readImage(parsePosterId(posterUrl), 'full'), { code: 'ENOENT' });
});

test('cleanup keeps the poster of an event', async () => {
  const { posterUrl, ...fixture } = await createPosterFixture();
  await publishEvent(server, fixture, { posterUrl });

  await runCleanupAfter(91);

  assert.equal(await getStatusCode(GUEST, posterUrl), 200);
});

test('cleanup keeps the poster of one date', async () => {
  const fixture = await createPosterFixture();
  await publishPosterOnOneDate(fixture);

  await runCleanupAfter(91);

  assert.equal(await getStatusCode(GUEST, fixture.posterUrl), 200);
});

test('cleanup keeps an old upload that a recently opened draft refers to', async () => {
  const { member, posterUrl } = await createPosterFixture();
  advanceClock(80);
  await fetchBody(server, member, 'PUT', `${posterUrl}/retention`);

  await runCleanupAfter(80);

  assert.equal(await getStatusCode(member, posterUrl), 200);
});

test('cleanup keeps the poster of an open suggestion', async () => {
  const { posterUrl, ...fixture } = await createPosterFixture();
  const { event } = await publishEvent(server, fixture);
  await fetchBody(server, fixture.member, 'POST', `/v1/events/${event.id}/suggestions`, {
    base: EVENT_FIELDS,
    draft: { ...EVENT_FIELDS, posterUrl },
  });

  await runCleanupAfter(91);

  assert.equal(await getStatusCode(fixture.advisor, posterUrl), 200);
});
