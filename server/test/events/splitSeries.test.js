import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEditor, putEvent, TUESDAY_SERIES } from '../support/eventEdits.js';
import { createEventFixture, GUEST, listOccurrences } from '../support/fixtures.js';
import { listTitles } from '../support/notificationFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

/** Four Tuesdays: two titled "Spring" at 10:00, and then a part of two titled "Summer". */
async function createSplitSeries(laterFields) {
  const fixture = await createEventFixture(server, { ...TUESDAY_SERIES, title: 'Spring' });
  const editor = createEditor(server, fixture);
  const laterEvent = await editor.saveEdit(fixture.occurrences[2], 'following', {
    title: 'Summer',
    ...laterFields,
  });
  return { ...fixture, editor, laterEvent, dates: await editor.listCalendarOccurrences() };
}

test('a split series inherits members-only visibility', async () => {
  const fixture = await createEventFixture(server, { ...TUESDAY_SERIES, visibility: 'members' });
  const editor = createEditor(server, fixture);

  const laterEvent = await editor.saveEdit(fixture.occurrences[2], 'following', {
    visibility: undefined,
  });

  assert.equal(laterEvent.visibility, 'members');
});

test('an edit of a date that a split has moved responds 409 with its new event', async () => {
  const fixture = await createSplitSeries();

  const edit = { scope: 'this', occurrenceId: fixture.dates[3].id };
  const { statusCode, body } = await putEvent(server, fixture, edit);

  assert.deepEqual([statusCode, body.details.id], [409, fixture.laterEvent.id]);
});

test('extending the earlier part into the later one responds 400', async () => {
  const { editor, dates } = await createSplitSeries({ startTime: '09:00' });

  const { body } = await editor.sendEdit(dates[0], 'all', { rrule: TUESDAY_SERIES.rrule });

  assert.deepEqual([body.code, body.details.date], ['SERIES_PARTS_OVERLAP', '2027-03-16']);
});

for (const [scope, dateIndex, expectedTitles] of [
  ['all', 0, ['Meeting', 'Meeting', 'Meeting', 'Meeting']],
  ['all', 3, ['Meeting', 'Meeting', 'Meeting', 'Meeting']],
  ['following', 1, ['Spring', 'Meeting', 'Meeting', 'Meeting']],
  ['following', 2, ['Spring', 'Spring', 'Meeting', 'Meeting']],
  ['this', 1, ['Spring', 'Meeting', 'Summer', 'Summer']],
]) {
  test(`renaming "${scope}" from the date at index ${dateIndex} gives ${expectedTitles}`, async () => {
    const { editor, dates } = await createSplitSeries();

    await editor.saveEdit(dates[dateIndex], scope, { title: 'Meeting' });

    assert.deepEqual(await editor.listValues('title'), expectedTitles);
  });
}

for (const [scope, dateIndex, expectedTitles] of [
  ['all', 0, []],
  ['all', 3, []],
  ['following', 1, ['Spring']],
  ['following', 2, ['Spring', 'Spring']],
  ['this', 1, ['Spring', 'Summer', 'Summer']],
]) {
  test(`deleting "${scope}" from the date at index ${dateIndex} leaves [${expectedTitles}]`, async () => {
    const { editor, dates } = await createSplitSeries();

    await editor.deleteDates(dates[dateIndex], scope);

    assert.deepEqual(await editor.listValues('title'), expectedTitles);
  });
}

test('a new time for all dates keeps the title and the RSVPs of each part', async () => {
  const { editor, dates } = await createSplitSeries({ startTime: '09:00' });
  await editor.answerGoing(dates[3]);

  await editor.saveEdit(dates[0], 'all', { startTime: '08:00' });

  assert.deepEqual(await editor.listValues('title', 'startDate', 'startTime', 'goingCount'), [
    'Spring 2027-03-02 08:00 0',
    'Spring 2027-03-09 08:00 0',
    'Summer 2027-03-16 08:00 0',
    'Summer 2027-03-23 08:00 1',
  ]);
});

test('a new title for all dates keeps the time and the visibility of each part', async () => {
  const { editor, dates } = await createSplitSeries({ startTime: '09:00', visibility: 'members' });

  await editor.saveEdit(dates[0], 'all', { title: 'Meeting' });

  const { startTime, visibility } = await editor.reloadOccurrence(dates[3]);
  assert.deepEqual([startTime, visibility], ['09:00', 'members']);
});

test('"Members only" for all dates hides every part from a guest', async () => {
  const { editor, dates, calendarId } = await createSplitSeries();

  await editor.saveEdit(dates[0], 'all', { visibility: 'members' });

  assert.deepEqual(await listOccurrences(server, GUEST, { calendarIds: calendarId }), []);
});

test('a venue entered on a members-only part is not shown to a guest on another', async () => {
  const { editor, dates, calendarId } = await createSplitSeries({ visibility: 'members' });

  await editor.saveEdit(dates[3], 'all', { venue: { name: 'The Whitakers’ home' } });

  assert.deepEqual(await listOccurrences(server, GUEST, { calendarIds: calendarId }), []);
});

for (const [changes, expected] of [
  [{ title: 'Pool Party' }, true],
  [{ startTime: '09:00' }, false],
]) {
  test(`a new ${Object.keys(changes)} on a members-only part previews hidesPublicDates as ${expected}`, async () => {
    const { editor, dates } = await createSplitSeries({ visibility: 'members' });

    const { hidesPublicDates } = await editor.previewEdit(dates[3], 'all', changes);

    assert.equal(hidesPublicDates, expected);
  });
}

test('an edit of several parts sends one notification', async () => {
  const { editor, dates, member } = await createSplitSeries();

  await editor.saveEdit(dates[3], 'all', { startTime: '08:00' });

  const titles = await listTitles(server, member);
  assert.deepEqual(titles.toSorted(), ['Moved: Spring', 'New: Spring']);
});

test('an edit of all dates makes a draft of another part stale', async () => {
  const { editor, dates, advisor, laterEvent } = await createSplitSeries();
  await editor.saveEdit(dates[0], 'all', { description: 'Bring dues.' });

  const { statusCode } = await putEvent(server, { advisor, event: laterEvent }, { title: 'Fall' });

  assert.equal(statusCode, 409);
});

test('of simultaneous edits of all dates from two parts, one succeeds', async () => {
  const { advisor, event, laterEvent } = await createSplitSeries();
  const { body: earlierEvent } = await server.request(advisor, 'GET', `/v1/events/${event.id}`);

  const responses = await Promise.all([
    putEvent(server, { advisor, event: earlierEvent }, { title: 'First' }),
    putEvent(server, { advisor, event: laterEvent }, { title: 'Second' }),
  ]);

  assert.deepEqual(responses.map(({ statusCode }) => statusCode).sort(), [200, 409]);
});

test('"following" without occurrenceId starts at the first date of the event', async () => {
  const { editor, advisor, laterEvent } = await createSplitSeries();

  await putEvent(server, { advisor, event: laterEvent }, { scope: 'following', title: 'Fall' });

  assert.deepEqual(await editor.listValues('title'), ['Spring', 'Spring', 'Fall', 'Fall']);
});

test('the preview of a new rule lists the parts that keep theirs', async () => {
  const { editor, dates } = await createSplitSeries();

  const { retainedRules } = await editor.previewEdit(dates[0], 'all', {
    rrule: 'FREQ=WEEKLY;BYDAY=WE;COUNT=2',
  });

  assert.deepEqual(retainedRules, [
    { nextDate: '2027-03-16', rrule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=2' },
  ]);
});

test('the preview of a new rule omits a part that has ended', async () => {
  const { editor, dates } = await createSplitSeries();
  server.clock.setTime('2027-03-12T00:00:00Z');

  const { retainedRules } = await editor.previewEdit(dates[2], 'all', {
    rrule: 'FREQ=WEEKLY;BYDAY=WE;COUNT=2',
  });

  assert.deepEqual(retainedRules, []);
});

test('a part that no longer repeats survives the deletion of all dates', async () => {
  const { editor, dates } = await createSplitSeries({ rrule: null });

  await editor.deleteDates(dates[0], 'all');

  assert.deepEqual(await editor.listValues('title'), ['Summer']);
});

test('a part whose only date was deleted does not block an edit of all dates', async () => {
  const fixture = await createEventFixture(server, TUESDAY_SERIES);
  const editor = createEditor(server, fixture);
  const [firstDate, secondDate] = fixture.occurrences;
  await editor.deleteDates(firstDate, 'this');
  await editor.saveEdit(secondDate, 'following', { title: 'Summer' });

  await editor.saveEdit(secondDate, 'all', { title: 'Meeting' });

  assert.deepEqual(await editor.listValues('title'), ['Meeting', 'Meeting', 'Meeting']);
});

test('the earlier part keeps its last date when it moves to a later weekday', async () => {
  const { editor, dates } = await createSplitSeries();

  await editor.saveEdit(dates[0], 'all', { rrule: dates[0].rrule.replace('BYDAY=TU', 'BYDAY=WE') });

  assert.deepEqual(await editor.listValues('startDate'), [
    '2027-03-03',
    '2027-03-10',
    '2027-03-16',
    '2027-03-23',
  ]);
});
