import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, addMilliseconds, DAY_MS } from '../../src/lib/time.js';
import { createDateFields, createEditor, TUESDAY_SERIES } from '../support/eventEdits.js';
import { createEventFixture } from '../support/fixtures.js';
import { createRandomPicker } from '../support/picker.js';
import { startTestServer } from '../support/testServer.js';

const SEED_COUNT = Number(process.env.SERIES_SEED_COUNT ?? 12);
const STEP_COUNT = 15;
const TIMES = ['08:00', '09:00', '10:00', '10:30'];
const RULES = [
  'FREQ=WEEKLY;BYDAY=TU;COUNT=12',
  'FREQ=WEEKLY;BYDAY=WE;COUNT=12',
  'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270630',
  'FREQ=WEEKLY;INTERVAL=2;COUNT=5',
  'FREQ=MONTHLY;BYDAY=2TU,4TU;COUNT=6',
  'FREQ=MONTHLY;BYDAY=-1FR;COUNT=3',
  'FREQ=DAILY;COUNT=9',
];
const EXPECTED_REFUSALS = [
  'SERIES_PARTS_OVERLAP',
  'START_TAKEN',
  'OCCURRENCE_DROPPED',
  'RULE_HAS_NO_DATES',
];

const server = await startTestServer();

function createOperations(editor, pickItem) {
  const pickSeriesScope = () => pickItem(['all', 'following']);
  return {
    changeRule: (date) => editor.sendEdit(date, pickSeriesScope(), { rrule: pickItem(RULES) }),
    changeTime: (date) => editor.sendEdit(date, pickSeriesScope(), { startTime: pickItem(TIMES) }),
    renameDate: (date) => editor.sendEdit(date, 'this', { title: 'Special' }),
    moveDate: (date) =>
      editor.sendEdit(date, 'this', createDateFields(addDays(date.startDate, pickItem([1, 2, 8])))),
    cancelDate: (date) => editor.sendStatusChange(date, 'cancel'),
    restoreDate: (date) => editor.sendStatusChange(date, 'restore'),
  };
}

function assertInvariants(occurrences, { answeredIds, cancelledIds, trace }) {
  const listIds = (predicate) => new Set(occurrences.filter(predicate).map(({ id }) => id));
  const scheduled = occurrences.filter(({ status }) => status === 'scheduled');
  const starts = scheduled.map(({ startsAt }) => startsAt);

  assert.deepEqual([...new Set(starts)], starts, `Duplicate occurrence after ${trace}`);
  assert.deepEqual(
    listIds(({ goingCount }) => goingCount === 1),
    answeredIds,
    `Lost RSVP after ${trace}`,
  );
  assert.ok(!scheduled.some(({ id }) => cancelledIds.has(id)), `Lost cancellation after ${trace}`);
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`random edits with seed ${seed} duplicate no occurrence and lose no RSVP`, async () => {
    const pickItem = createRandomPicker(seed);
    const fixture = await createEventFixture(server, { ...TUESDAY_SERIES, rrule: RULES[0] });
    const editor = createEditor(server, fixture);
    const operations = createOperations(editor, pickItem);
    const model = { answeredIds: new Set(), cancelledIds: new Set(), trace: [] };
    let { occurrences } = fixture;

    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      const now = addMilliseconds(server.clock.getTime(), pickItem([0, 0, 1, 3]) * DAY_MS);
      server.clock.setTime(now);
      const answered = pickItem(occurrences);
      if (answered.status === 'scheduled' && Date.parse(answered.endsAt) > now) {
        model.answeredIds.add((await editor.answerGoing(answered)).id);
      }

      const [name, date] = [pickItem(Object.keys(operations)), pickItem(occurrences)];
      model.trace.push(`${name} ${date.startDate}`);
      const { statusCode, body } = await operations[name](date);
      if (statusCode !== 200) assert.ok(EXPECTED_REFUSALS.includes(body.code), body.message);
      else if (name === 'cancelDate') model.cancelledIds.add(date.id);
      else if (name === 'restoreDate') model.cancelledIds.delete(date.id);

      occurrences = await editor.listCalendarOccurrences();
      assertInvariants(occurrences, model);
    }
  });
}
