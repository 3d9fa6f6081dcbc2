import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseCalendarFile } from '../../src/modules/calendarImport/parser/index.js';
import { buildCalendarFile, buildFileEvent, SERIES_LINES } from '../support/calendarFiles.js';

const RANGE = { fromDate: '2027-03-01', toDate: '2027-12-31' };
const START_LINE = 'DTSTART:20270410T090000';

function parseBytes(bytes) {
  return parseCalendarFile({ bytes, range: RANGE, calendarTimeZone: 'America/Chicago' });
}

const parseLines = (...lines) => parseBytes(Buffer.from(buildCalendarFile(...lines)));
const parseEvent = (...lines) => parseLines(buildFileEvent('Car Wash', ...lines)).drafts[0];
const listStarts = ({ drafts }) =>
  drafts.flatMap(({ occurrences }) => occurrences.map(({ startsAt }) => startsAt.slice(0, 16)));

test('a series keeps its excluded, moved and cancelled dates', () => {
  const [{ occurrences }] = parseLines(SERIES_LINES).drafts;

  assert.deepEqual(
    occurrences.map(({ title, startsAt, status }) => [title, startsAt, status]),
    [
      ['Stated Meeting', '2027-03-10T01:00:00.000Z', 'scheduled'],
      ['Elections', '2027-03-24T23:00:00.000Z', 'scheduled'],
      ['Stated Meeting', '2027-03-31T00:00:00.000Z', 'cancelled'],
      ['Stated Meeting', '2027-04-07T00:00:00.000Z', 'scheduled'],
    ],
  );
});

test('a byte-order mark and LF line endings change nothing', () => {
  const text = `\uFEFF${buildCalendarFile(SERIES_LINES).replaceAll('\r\n', '\n')}`;

  assert.deepEqual(parseBytes(Buffer.from(text)), parseLines(SERIES_LINES));
});

test('a series that began before the range starts inside it, with the remaining COUNT', () => {
  const { startDate, rrule } = parseEvent('DTSTART:20270216T190000', 'RRULE:FREQ=WEEKLY;COUNT=5');

  assert.deepEqual([startDate, rrule], ['2027-03-02', 'FREQ=WEEKLY;COUNT=3']);
});

test('a one-off event in UTC takes the zone of the calendar, without seconds', () => {
  const { startDate, startTime, timeZone } = parseEvent('DTSTART:20270411T003045Z');

  assert.deepEqual([startDate, startTime, timeZone], ['2027-04-10', '19:30', 'America/Chicago']);
});

test('a floating time is in the zone of the file', () => {
  const preview = parseLines('X-WR-TIMEZONE:US/Pacific', buildFileEvent('Car Wash', START_LINE));

  assert.deepEqual(listStarts(preview), ['2027-04-10T16:00']);
});

test('the exclusive end of an all-day event becomes its last day', () => {
  const { allDay, endDate } = parseEvent('DTSTART;VALUE=DATE:20270416', 'DURATION:P3D');

  assert.deepEqual([allDay, endDate], [true, '2027-04-18']);
});

test('an Outlook event from midnight to midnight with the all-day flag is all-day', () => {
  const { allDay, endDate } = parseEvent(
    'DTSTART:20270416T000000',
    'DTEND:20270417T000000',
    'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
  );

  assert.deepEqual([allDay, endDate], [true, '2027-04-16']);
});

for (const tzid of [
  'Eastern Standard Time',
  '"(UTC-05:00) Eastern Time (US & Canada)"',
  '/mozilla.org/20050126_1/America/New_York',
]) {
  test(`TZID ${tzid} is New York`, () => {
    assert.equal(parseEvent(`DTSTART;TZID=${tzid}:20270410T090000`).timeZone, 'America/New_York');
  });
}

test('a custom zone is matched by its offsets', () => {
  const buildObservance = (name, from, to, rule) => [
    `BEGIN:${name}`,
    'DTSTART:16010101T020000',
    `TZOFFSETFROM:${from}`,
    `TZOFFSETTO:${to}`,
    `RRULE:FREQ=YEARLY;${rule}`,
    `END:${name}`,
  ];
  const { drafts } = parseLines(
    ['BEGIN:VTIMEZONE', 'TZID:Home'],
    buildObservance('STANDARD', '-0600', '-0700', 'BYDAY=1SU;BYMONTH=11'),
    buildObservance('DAYLIGHT', '-0700', '-0600', 'BYDAY=2SU;BYMONTH=3'),
    'END:VTIMEZONE',
    buildFileEvent('Car Wash', 'DTSTART;TZID=Home:20270410T090000'),
  );

  assert.equal(drafts[0].timeZone, 'America/Denver');
});

test('an RDATE, and a DTSTART that is off the rule, become events of their own', () => {
  const preview = parseLines(
    buildFileEvent(
      'Practice',
      START_LINE,
      'RRULE:FREQ=WEEKLY;BYDAY=MO;UNTIL=20270413',
      'RDATE:20270501T100000',
    ),
  );

  assert.deepEqual(listStarts(preview), [
    '2027-04-10T14:00',
    '2027-04-12T14:00',
    '2027-05-01T15:00',
  ]);
});

test('a rule with one BYHOUR value repeats once a day at that hour', () => {
  const { startTime, rrule } = parseEvent(START_LINE, 'RRULE:FREQ=DAILY;BYHOUR=10;COUNT=2;');

  assert.deepEqual([startTime, rrule], ['10:00', 'FREQ=DAILY;COUNT=2']);
});

test('of two revisions of an entry, the higher SEQUENCE counts', () => {
  const preview = parseLines(
    buildFileEvent('Car Wash', 'DTSTART:20270417T090000', 'SEQUENCE:2'),
    buildFileEvent('Car Wash', START_LINE, 'SEQUENCE:1'),
  );

  assert.deepEqual(listStarts(preview), ['2027-04-17T14:00']);
});

test('an entry outside the range is left out', () => {
  assert.equal(parseEvent('DTSTART:20270228T090000'), undefined);
});

test('a confidential entry is members-only', () => {
  assert.equal(parseEvent(START_LINE, 'CLASS:CONFIDENTIAL').visibility, 'members');
});

test('attendees are ignored', () => {
  const draft = parseEvent(START_LINE, 'ATTENDEE;CN=Robin:mailto:robin@example.org');

  assert.deepEqual(draft, parseEvent(START_LINE));
});

test('an HTML description becomes text', () => {
  const { description } = parseEvent(START_LINE, 'DESCRIPTION:<b>Soap</b> &amp\\; rags<br>Hats');

  assert.equal(description, 'Soap & rags\nHats');
});

test('a description past the limit is shortened and flagged', () => {
  const { description, warnings } = parseEvent(START_LINE, `DESCRIPTION:${'x'.repeat(6000)}`);

  assert.deepEqual([description.length, warnings], [5000, ['TEXT_TRUNCATED']]);
});

for (const [reason, ...lines] of [
  ['CANCELLED', START_LINE, 'STATUS:CANCELLED'],
  ['INVALID_RULE', START_LINE, 'RRULE:FREQ=HOURLY'],
  ['UNREADABLE', START_LINE, 'RRULE:FREQ=SOMETIMES'],
  ['UNREADABLE', 'DTSTART:20270231T090000'],
  ['UNREADABLE', 'LOCATION:No start'],
  ['UNKNOWN_TIME_ZONE', 'DTSTART;TZID=Nowhere:20270410T090000'],
  ['END_BEFORE_START', START_LINE, 'DTEND:20270409T090000'],
  ['EVENT_TOO_LONG', START_LINE, 'DURATION:P400D'],
]) {
  test(`an entry with ${lines.at(-1)} is listed as ${reason}, and the others are read`, () => {
    const { drafts, skippedEntries } = parseLines(buildFileEvent('Odd', ...lines), SERIES_LINES);

    assert.deepEqual([drafts.length, skippedEntries], [1, [{ sourceText: 'Odd', reason }]]);
  });
}

for (const [code, bytes] of [
  ['NOT_A_CALENDAR_FILE', Buffer.from('Date,Event')],
  ['FILE_TRUNCATED', Buffer.from(buildCalendarFile(SERIES_LINES).slice(0, 300))],
  ['FILE_NOT_UTF8', Buffer.from(buildCalendarFile(buildFileEvent('Café', START_LINE)), 'latin1')],
]) {
  test(`a file is refused with ${code}`, () => {
    assert.throws(() => parseBytes(bytes), { code });
  });
}

test('2,001 events in the range are refused', () => {
  const events = Array.from({ length: 2001 }, (_, index) =>
    buildFileEvent(`Event ${index}`, START_LINE),
  );

  assert.throws(() => parseLines(...events), { code: 'TOO_MANY_EVENTS' });
});
