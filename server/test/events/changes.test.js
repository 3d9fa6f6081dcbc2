import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runTransaction } from '../../src/database/transaction.js';
import { createEvents } from '../../src/modules/events/creation.js';
import { createEditor, TUESDAY_SERIES } from '../support/eventEdits.js';
import { createCalendarFixture, createEventFixture, EVENT_FIELDS } from '../support/fixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

async function createEditorFixture(overrides) {
  const fixture = await createEventFixture(server, overrides);
  return { ...fixture, editor: createEditor(server, fixture) };
}

/** Returns the change records that `runAction` writes. */
async function captureChanges(runAction) {
  await server.pool.query('delete from event_changes');
  await runAction();
  const { rows } = await server.pool.query(
    `select type, batch_id as "batchId", actor_id as "actorId", old_value as "oldValue",
       new_value as "newValue",
       array(select user_id from event_change_participants where change_id = id) as "userIds"
     from event_changes order by old_value ->> 'startsAt', type`,
  );
  return rows;
}

const listTypes = (changes) => changes.map(({ type }) => type);
const countBatches = (changes) => new Set(changes.map(({ batchId }) => batchId)).size;

test('a same-day time change keeps one occurrence and shows the earlier time', async () => {
  const { editor, occurrence } = await createEditorFixture();

  await editor.saveEdit(occurrence, 'all', { startTime: '09:00' });

  assert.deepEqual(await editor.listValues('startTime', 'rescheduledFromTime', 'rescheduledFrom'), [
    '09:00 08:00 2027-03-13T14:00:00.000Z',
  ]);
});

test('a reschedule is recorded with both times and the actor', async () => {
  const { editor, occurrence, advisor } = await createEditorFixture();

  const [{ type, oldValue, newValue, actorId }] = await captureChanges(() =>
    editor.saveEdit(occurrence, 'all', { startTime: '09:00' }),
  );

  assert.deepEqual(
    [type, oldValue.startTime, newValue.startTime, actorId],
    ['rescheduled', '08:00', '09:00', advisor.id],
  );
});

test('the preview asks for timeChange only on a second time change', async () => {
  const { editor, occurrence } = await createEditorFixture();

  const firstMove = await editor.previewEdit(occurrence, 'all', { startTime: '09:00' });
  await editor.saveEdit(occurrence, 'all', { startTime: '09:00' });
  const rename = await editor.previewEdit(occurrence, 'all', { title: 'Brunch' });
  const secondMove = await editor.previewEdit(occurrence, 'all', { startTime: '09:30' });

  assert.deepEqual(
    [firstMove, rename, secondMove].map((preview) => preview.isAlreadyRescheduled),
    [false, false, true],
  );
});

for (const [timeChange, startTime, type, rescheduledFromTime] of [
  ['correct', '09:30', 'corrected', '08:00'],
  ['correct', '08:00', 'corrected', null],
  ['move', '09:30', 'rescheduled', '09:00'],
]) {
  test(`"${timeChange}" from 09:00 to ${startTime} sets rescheduledFromTime to ${rescheduledFromTime}`, async () => {
    const { editor, occurrence } = await createEditorFixture();
    await editor.saveEdit(occurrence, 'all', { startTime: '09:00' });

    const changes = await captureChanges(() =>
      editor.saveEdit(occurrence, 'all', { startTime, timeChange }),
    );

    const moved = await editor.reloadOccurrence(occurrence);
    assert.deepEqual(
      [listTypes(changes), moved.rescheduledFromTime],
      [[type], rescheduledFromTime],
    );
  });
}

for (const [name, fields, expectedTypes] of [
  [
    'a first time change sent as "correct"',
    { startTime: '09:00', timeChange: 'correct' },
    ['rescheduled'],
  ],
  ['a venue change', { venue: { name: 'Library' } }, ['venueChanged']],
  ['a new description', { description: 'Bring syrup.' }, []],
]) {
  test(`${name} records [${expectedTypes}]`, async () => {
    const { editor, occurrence } = await createEditorFixture();

    const changes = await captureChanges(() => editor.saveEdit(occurrence, 'all', fields));

    assert.deepEqual(listTypes(changes), expectedTypes);
  });
}

test('correcting a series also covers the dates that were added since it moved', async () => {
  const { editor, occurrence } = await createEditorFixture({ rrule: 'FREQ=WEEKLY' });
  await editor.saveEdit(occurrence, 'all', { startTime: '09:00' });
  server.clock.setTime('2027-03-09T00:00:00Z');
  await server.runJob('extendSeries');

  const changes = await captureChanges(() =>
    editor.saveEdit(occurrence, 'all', { startTime: '09:30', timeChange: 'correct' }),
  );

  assert.deepEqual(new Set(listTypes(changes)), new Set(['corrected']));
});

test('moving a middle session to another time and venue records both changes', async () => {
  const sessions = ['08:00', '09:00', '10:00'].map((startTime) => ({ ...EVENT_FIELDS, startTime }));
  const { editor, occurrence } = await createEditorFixture({ agendaSessions: sessions });
  const [first, middle, last] = occurrence.agendaSessions;
  const agendaSessions = [first, { ...middle, startTime: '09:30', venue: { name: 'Park' } }, last];

  const changes = await captureChanges(() =>
    editor.saveEdit(occurrence, 'all', { agendaSessions }),
  );

  assert.deepEqual(listTypes(changes), ['rescheduled', 'venueChanged']);
});

test('cancelling twice and restoring records each status change once', async () => {
  const { editor, occurrence } = await createEditorFixture();

  const changes = await captureChanges(async () => {
    for (const action of ['cancel', 'cancel', 'restore']) {
      await editor.sendStatusChange(occurrence, action);
    }
  });

  assert.deepEqual(listTypes(changes), ['cancelled', 'restored']);
});

test('the records of a series edit share one batch id', async () => {
  const { editor, occurrence } = await createEditorFixture(TUESDAY_SERIES);

  const changes = await captureChanges(() =>
    editor.saveEdit(occurrence, 'all', { startTime: '09:00' }),
  );

  assert.deepEqual([changes.length, countBatches(changes)], [4, 1]);
});

test('a deletion keeps who had answered each date', async () => {
  const { editor, occurrences, member } = await createEditorFixture(TUESDAY_SERIES);
  await editor.answerGoing(occurrences[1]);

  const changes = await captureChanges(() => editor.deleteDates(occurrences[0], 'all'));

  assert.deepEqual(
    changes.map(({ userIds }) => userIds),
    [[], [member.id], [], []],
  );
});

test('purgeEventHistory deletes the records older than 90 days', async () => {
  const changes = await captureChanges(async () => {
    const { editor, occurrence } = await createEditorFixture();
    server.clock.setTime('2027-06-01T00:00:00Z');
    await editor.sendStatusChange(occurrence, 'cancel');
    await server.runJob('purgeEventHistory');
  });

  assert.deepEqual(listTypes(changes), ['cancelled']);
});

/** Calls createEvents and returns the number of queries that it made. */
function createBatch({ calendarId, advisor }, drafts) {
  const caller = { userId: advisor.id, now: server.clock.getTime() };
  return runTransaction(server.pool, async (client) => {
    const query = test.mock.fn((...args) => client.query(...args));
    await createEvents({ query }, caller, { calendarId, source: 'import', drafts });
    return query.mock.callCount();
  });
}

test('events created together share one batch id', async () => {
  const fixture = await createCalendarFixture(server);

  const changes = await captureChanges(() => createBatch(fixture, [EVENT_FIELDS, EVENT_FIELDS]));

  assert.deepEqual([listTypes(changes), countBatches(changes)], [['created', 'created'], 1]);
});

test('creating 30 events takes as many queries as creating one', async () => {
  const fixture = await createCalendarFixture(server);

  const queryCount = await createBatch(fixture, Array(30).fill(EVENT_FIELDS));

  assert.equal(queryCount, await createBatch(fixture, [EVENT_FIELDS]));
});

test('a batch applies exclusions, moves and cancellations', async () => {
  const fixture = await createCalendarFixture(server);
  const overrides = [
    { recurrenceDate: '2027-03-16', fields: { startTime: '09:00' } },
    { recurrenceDate: '2027-03-23', isCancelled: true },
  ];

  await createBatch(fixture, [
    { ...EVENT_FIELDS, ...TUESDAY_SERIES, excludedDates: ['2027-03-09'], overrides },
  ]);

  const editor = createEditor(server, fixture);
  assert.deepEqual(await editor.listValues('startDate', 'startTime', 'status'), [
    '2027-03-02 10:00 scheduled',
    '2027-03-16 09:00 scheduled',
    '2027-03-23 10:00 cancelled',
  ]);
});
