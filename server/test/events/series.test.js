import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDateFields, createEditor, TUESDAY_SERIES } from '../support/eventEdits.js';
import { createEventFixture, fetchBody, listOccurrences } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const WEDNESDAY_RULE = 'FREQ=WEEKLY;BYDAY=WE;COUNT=4';
const ONE_DATE_RULE = 'FREQ=WEEKLY;BYDAY=TU;COUNT=1';

async function createSeries(overrides) {
  const fixture = await createEventFixture(server, { ...TUESDAY_SERIES, ...overrides });
  return { ...fixture, dates: fixture.occurrences, editor: createEditor(server, fixture) };
}

test('moving a series to 10:30 keeps a cancelled date cancelled and every RSVP', async () => {
  const { editor, dates } = await createSeries();
  await Promise.all(dates.map(editor.answerGoing));
  await editor.sendStatusChange(dates[1], 'cancel');

  await editor.saveEdit(dates[0], 'all', { startTime: '10:30' });

  assert.deepEqual(await editor.listValues('startTime', 'status', 'goingCount'), [
    '10:30 scheduled 1',
    '10:30 cancelled 1',
    '10:30 scheduled 1',
    '10:30 scheduled 1',
  ]);
});

test('RSVPs follow a Tuesday series to Wednesdays', async () => {
  const { editor, dates } = await createSeries();
  await editor.answerGoing(dates[1]);

  await editor.saveEdit(dates[0], 'all', { rrule: WEDNESDAY_RULE });

  assert.deepEqual(await editor.listValues('startDate', 'goingCount'), [
    '2027-03-03 0',
    '2027-03-10 1',
    '2027-03-17 0',
    '2027-03-24 0',
  ]);
});

test('past dates keep their times', async () => {
  const { editor, dates } = await createSeries();
  server.clock.setTime('2027-03-05T00:00:00Z');

  await editor.saveEdit(dates[0], 'all', { startTime: '09:00' });

  assert.deepEqual(await editor.listValues('startTime'), ['10:00', '09:00', '09:00', '09:00']);
});

test('a date keeps its own fields and inherits the others', async () => {
  const { editor, dates } = await createSeries();
  await editor.saveEdit(dates[1], 'this', { title: 'Elections' });
  await editor.saveEdit(dates[2], 'this', { startTime: '08:00' });

  await editor.saveEdit(dates[0], 'all', { title: 'Meeting', startTime: '09:00' });

  assert.deepEqual(await editor.listValues('title', 'startTime'), [
    'Meeting 09:00',
    'Elections 09:00',
    'Meeting 08:00',
    'Meeting 09:00',
  ]);
});

test('a field set back to the series value follows the series again', async () => {
  const { editor, dates, event } = await createSeries();
  await editor.saveEdit(dates[1], 'this', { title: 'Elections' });
  await editor.saveEdit(dates[1], 'this', { title: event.title });

  await editor.saveEdit(dates[0], 'all', { title: 'Meeting' });

  assert.equal((await editor.reloadOccurrence(dates[1])).title, 'Meeting');
});

test('one date can clear the venue', async () => {
  const { editor, dates } = await createSeries({ venue: { name: 'Hall' } });

  await editor.saveEdit(dates[1], 'this', { venue: null });

  assert.equal((await editor.reloadOccurrence(dates[1])).venue, null);
});

test('search matches the title of one date', async () => {
  const { editor, dates, member } = await createSeries();
  await editor.saveEdit(dates[1], 'this', { title: 'Elections' });

  const matches = await listOccurrences(server, member, { search: 'elections' });

  assert.deepEqual(
    matches.map(({ startDate }) => startDate),
    ['2027-03-09'],
  );
});

test('a date that is moved and then deleted is gone, also after a series edit', async () => {
  const { editor, dates } = await createSeries();
  await editor.saveEdit(dates[1], 'this', createDateFields('2027-03-11'));

  await editor.deleteDates(dates[1], 'this');
  await editor.saveEdit(dates[0], 'all', { startTime: '09:00' });

  assert.deepEqual(await editor.listValues('startDate'), [
    '2027-03-02',
    '2027-03-16',
    '2027-03-23',
  ]);
});

test('a deleted week stays deleted when the series changes its weekday', async () => {
  const { editor, dates } = await createSeries();
  await editor.deleteDates(dates[1], 'this');

  await editor.saveEdit(dates[0], 'all', { rrule: WEDNESDAY_RULE });

  assert.deepEqual(await editor.listValues('startDate'), [
    '2027-03-03',
    '2027-03-17',
    '2027-03-24',
  ]);
});

test('"following" changes the later dates and keeps their RSVPs and the total count', async () => {
  const { editor, dates } = await createSeries();
  await editor.answerGoing(dates[3]);

  await editor.saveEdit(dates[2], 'following', { startTime: '09:00' });

  assert.deepEqual(await editor.listValues('startTime', 'goingCount'), [
    '10:00 0',
    '10:00 0',
    '09:00 0',
    '09:00 1',
  ]);
});

test('deleting "following" ends an open series permanently', async () => {
  const { editor, dates } = await createSeries({ rrule: 'FREQ=WEEKLY' });

  await editor.deleteDates(dates[2], 'following');
  server.clock.setTime('2027-05-01T00:00:00Z');
  await server.runJob('extendSeries');

  assert.deepEqual(await editor.listValues('startDate'), ['2027-03-02', '2027-03-09']);
});

test('the preview lists dropped dates with an RSVP, a bookmark or a reminder', async () => {
  const { editor, dates, member } = await createSeries({ rrule: 'FREQ=WEEKLY;COUNT=5' });
  await editor.answerGoing(dates[1]);
  await fetchBody(server, member, 'PUT', `/v1/me/bookmarks/${dates[2].id}`);
  await server.pool.query(`insert into reminders values ($1, $2, '{30}')`, [
    member.id,
    dates[3].id,
  ]);

  const { droppedDates } = await editor.previewEdit(dates[0], 'all', { rrule: ONE_DATE_RULE });

  assert.deepEqual(droppedDates, [
    { startDate: '2027-03-09', participantCount: 1 },
    { startDate: '2027-03-16', participantCount: 1 },
    { startDate: '2027-03-23', participantCount: 1 },
  ]);
});

test('a shortened series cancels its answered dates and deletes the others', async () => {
  const { editor, dates } = await createSeries();
  await editor.answerGoing(dates[2]);

  await editor.saveEdit(dates[0], 'all', { rrule: ONE_DATE_RULE });

  assert.deepEqual(await editor.listValues('startDate', 'status'), [
    '2027-03-02 scheduled',
    '2027-03-16 cancelled',
  ]);
});

test('a dropped date returns when the rule produces it again', async () => {
  const { editor, dates } = await createSeries();
  await editor.answerGoing(dates[2]);
  await editor.saveEdit(dates[0], 'all', { rrule: ONE_DATE_RULE });

  await editor.saveEdit(dates[0], 'all', { rrule: TUESDAY_SERIES.rrule });

  const { status, goingCount } = await editor.reloadOccurrence(dates[2]);
  assert.deepEqual([status, goingCount], ['scheduled', 1]);
});

test('restoring a dropped date responds 409', async () => {
  const { editor, dates } = await createSeries();
  await editor.answerGoing(dates[2]);
  await editor.saveEdit(dates[0], 'all', { rrule: ONE_DATE_RULE });

  const { body } = await editor.sendStatusChange(dates[2], 'restore');

  assert.equal(body.code, 'OCCURRENCE_DROPPED');
});

test('the past dates of a former series survive edits of its one remaining date', async () => {
  const { editor, dates } = await createSeries();
  server.clock.setTime('2027-03-05T00:00:00Z');
  await editor.saveEdit(dates[0], 'all', { rrule: null, ...createDateFields('2027-03-09') });

  await editor.saveEdit(dates[1], 'all', createDateFields('2027-04-20'));

  assert.deepEqual(await editor.listValues('startDate'), ['2027-03-02', '2027-04-20']);
});

test('deleting a past date of a former series keeps its remaining date', async () => {
  const { editor, dates } = await createSeries();
  server.clock.setTime('2027-03-05T00:00:00Z');
  await editor.saveEdit(dates[0], 'all', { rrule: null, ...createDateFields('2027-03-09') });

  await editor.deleteDates(dates[0], 'this');

  assert.deepEqual(await editor.listValues('startDate'), ['2027-03-09']);
});

test('deleting "following" from the first date of a moved series keeps its past dates', async () => {
  const { editor, dates } = await createSeries({ rrule: 'FREQ=WEEKLY' });
  server.clock.setTime('2027-03-05T00:00:00Z');
  await editor.saveEdit(dates[0], 'all', createDateFields('2027-03-09'));

  await editor.deleteDates(dates[1], 'following');

  assert.deepEqual(await editor.listValues('startDate'), ['2027-03-02']);
});

for (const [name, scope, changes, code] of [
  ['the visibility of one date', 'this', { visibility: 'members' }, 'FIELD_NOT_PER_DATE'],
  ['one date onto the start of another', 'this', createDateFields('2027-03-23'), 'START_TAKEN'],
  [
    'later dates to start among the earlier ones',
    'following',
    createDateFields('2027-03-09'),
    'START_OVERLAPS_EARLIER_DATES',
  ],
  ['one date without its id', 'this', { occurrenceId: undefined }, 'OCCURRENCE_REQUIRED'],
]) {
  test(`changing ${name} responds 400 ${code}`, async () => {
    const { editor, dates } = await createSeries();

    const { statusCode, body } = await editor.sendEdit(dates[2], scope, changes);

    assert.deepEqual([statusCode, body.code], [400, code]);
  });
}
