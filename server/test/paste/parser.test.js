import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePastedText } from '../../src/modules/paste/parser/index.js';

/** The default `referenceDate` is a Monday. */
function parseText(text, referenceDate = '2027-03-01') {
  return parsePastedText({ text, referenceDate, timeZone: 'America/Chicago' });
}

function listFields(text, fieldNames, referenceDate) {
  return parseText(text, referenceDate).drafts.map((draft) =>
    fieldNames
      .map((name) => (name === 'venue' ? draft.venue?.name : draft[name]))
      .filter(Boolean)
      .join(' | '),
  );
}

const summarizeDrafts = (text) => listFields(text, ['title', 'startDate', 'startTime', 'venue']);

const TEXTS_BY_SHAPE = {
  'date-first lines': 'Apr 10 - Car Wash, 9am at Fareway\nApr 24 - Spring Dance, 7pm at Elm Hall',
  'title-first lines': 'Car Wash - 4/10, 9am - Fareway\nSpring Dance: 4/24, 7pm, Elm Hall',
  'a marked-up list':
    '1. **Car Wash** (Apr 10, 9am) at Fareway\n• Spring Dance — Apr 24 — 7pm — Elm Hall',
  'a month heading':
    'April 2027\nSat 10 Car Wash, 9am, Fareway\n24th - Spring Dance, 7pm, Elm Hall',
  'week headings':
    'Week of April 5\nSat - Car Wash 9am at Fareway\n\nWeek of 4/19:\nSat - Spring Dance 7pm at Elm Hall',
  'sentences behind a category':
    'Fundraiser: Our Car Wash is April 10 at 9am at Fareway.\nSocial: Spring Dance, April 24, 7pm, Elm Hall',
  'an inline month heading': 'April: 10th Car Wash 9am @ Fareway; 24th Spring Dance 7pm @ Elm Hall',
  'tabs with a title row and an empty row':
    'Spring plan\t\t\t\nDate\tEvent\tTime\tWhere\n4/10\tCar Wash\t9:00 AM\tFareway\n\t\t\t\n4/24\tSpring Dance\t7:00 PM\tElm Hall',
  'semicolons with a byte-order mark and CRLF':
    '\uFEFFVenue;Title;Date;Start\r\nFareway;Car Wash;2027-04-10;09:00\r\nElm Hall;Spring Dance;2027-04-24;19:00\r\n',
  'quoted commas without a header':
    '"Car Wash","April 10, 2027","9 AM","Fareway"\n"Spring Dance","April 24, 2027","7 PM","Elm Hall"',
  'serial dates below an export note':
    '# Exported: 2027-02-19\nDate,Event,Time,Where\n46487,Car Wash,9am,Fareway\n46501,Spring Dance,7pm,Elm Hall',
  'a table with one cell a line':
    'Date\nEvent\nTime\nPlace\nApril 10\nCar Wash\n9am\nFareway\nApril 24\nSpring Dance\n7pm\nElm Hall',
  'a table with one cell a paragraph':
    'Event\n\nDate\n\nPlace\n\nCar Wash\n\nApril 10, 9am\n\nFareway\n\nSpring Dance\n\nApril 24, 7pm\n\nElm Hall',
  'a table with a merged month cell':
    'Month\tDay\tEvent\tTime\tWhere\nApril\t10\tCar Wash\t9am\tFareway\n\t24\tSpring Dance\t7pm\tElm Hall',
  'a web listing with a weekday below each date':
    'APR\n10\nCar Wash\nSat 9:00 AM · Fareway\nAPR\n24\nSpring Dance\nSat 7:00 PM · Elm Hall',
  'columns aligned with spaces':
    '4/10   9am   Car Wash       Fareway\n4/24   7pm   Spring Dance   Elm Hall',
  flyers:
    'What: Car Wash\nWhere: Fareway\nWhen: April 10, 9am\nRSVP: by April 3\n\nSpring Dance\n\nWHEN\nApril 24\n7pm\n\nWHERE\nElm Hall',
  'title-first blocks':
    'Car Wash\nSaturday, April 10\n9 AM\nFareway\n\nSpring Dance\nApr 24 | 7 PM | Elm Hall',
  'date-first blocks': 'April 10\nCar Wash\n9am\nFareway\n\nApril 24\nSpring Dance, 7pm\nElm Hall',
  'a wrapped, quoted email':
    '> From: Pat\n> Sent: March 1, 2027 8:14 AM\n>\n> We start the busy season with our Car Wash on Saturday, April\n> 10. It opens at 9 a.m. at Fareway, and we need help. Then the Spring\n> Dance is April 24 at 7pm at Elm Hall.',
  'one sentence':
    'The Car Wash is April 10 at 9am at Fareway and the Spring Dance is April 24 at 7pm at Elm Hall.',
  'a typed table with commas in its dates':
    'Date,Event,Time,Place\nApril 10, 2027,Car Wash,9am,Fareway\nApril 24, 2027,Spring Dance,7pm,Elm Hall\nQuestions? Call Pat, 555-0101',
  'sentences with a lead-in and a day-only date':
    'Quick update: we need 4 volunteers for the Car Wash on April 10 at 9am. The location is Fareway.\n\nWe end April with the Spring Dance on the 24th at 7pm at Elm Hall.',
  'a group text':
    'hey all 👋\n🧽 Car Wash 4/10 9am @ Fareway\n💃 Spring Dance 🗓️ 4/24 🕖 7pm 📍 Elm Hall',
};
for (const [shape, text] of Object.entries(TEXTS_BY_SHAPE)) {
  test(`reads ${shape}`, () => {
    assert.deepEqual(summarizeDrafts(text), [
      'Car Wash | 2027-04-10 | 09:00 | Fareway',
      'Spring Dance | 2027-04-24 | 19:00 | Elm Hall',
    ]);
  });
}

const DATES_BY_SPELLING = {
  'Sat. Mar. 6th': '2027-03-06',
  'the 6th of March': '2027-03-06',
  '6-Mar-2027': '2027-03-06',
  "Mar 6 '28": '2028-03-06',
  '03.06.27': '2027-03-06',
  'this Saturday': '2027-03-06',
  'this Saturday, March 6': '2027-03-06',
  tomorrow: '2027-03-02',
  'Friday the 19th': '2027-03-19',
  'Jul 30 - Aug 1': '2027-07-30 | 2027-08-01',
  'October 8-10': '2027-10-08 | 2027-10-10',
  'Dec 30 through Jan 2': '2027-12-30 | 2028-01-02',
  'June 3 - June 5, 2028': '2028-06-03 | 2028-06-05',
  'Dec 30 - Jan 2, 2029': '2028-12-30 | 2029-01-02',
  'Feb 30': '',
  'date TBD': '',
};
for (const [spelling, expected] of Object.entries(DATES_BY_SPELLING)) {
  test(`reads the date "${spelling}"`, () => {
    assert.deepEqual(listFields(`Campout, ${spelling}`, ['startDate', 'endDate']), [expected]);
  });
}

const TIMES_BY_SPELLING = {
  '7:15 p.m.': '19:15',
  '6.30pm': '18:30',
  '730p': '19:30',
  noon: '12:00',
  '18:30': '18:30',
  "at seven o'clock in the evening": '19:00',
  '11-1pm': '11:00 | 13:00',
  '10-2': '10:00 | 14:00',
  'from 9 to noon': '09:00 | 12:00',
  '9pm-1am': '21:00 | 01:00 | 2027-04-11',
  'doors 6:30pm, show 7pm': '19:00',
};
for (const [spelling, expected] of Object.entries(TIMES_BY_SPELLING)) {
  test(`reads the time "${spelling}"`, () => {
    assert.deepEqual(
      listFields(`Carnival, April 10, ${spelling}`, ['startTime', 'endTime', 'endDate']),
      [expected],
    );
  });
}

const RULES_BY_SPELLING = {
  '2nd & 4th Mondays': '2027-03-08 | FREQ=MONTHLY;BYDAY=2MO,4MO',
  '1st Tuesday and 3rd Thursday': '2027-03-02 | FREQ=MONTHLY;BYDAY=1TU,3TH',
  'last Friday of each month': '2027-03-26 | FREQ=MONTHLY;BYDAY=-1FR',
  'Tuesdays and Thursdays': '2027-03-02 | FREQ=WEEKLY;BYDAY=TU,TH',
  'every other Saturday starting March 13': '2027-03-13 | FREQ=WEEKLY;INTERVAL=2;BYDAY=SA',
  'every Wednesday through May 12': '2027-03-03 | FREQ=WEEKLY;BYDAY=WE;UNTIL=20270512',
  'Sundays in April': '2027-04-04 | FREQ=WEEKLY;BYDAY=SU;UNTIL=20270430',
  'Fridays for 6 weeks': '2027-03-05 | FREQ=WEEKLY;BYDAY=FR;COUNT=6',
  '1st Tuesdays, November - February': '2027-11-02 | FREQ=MONTHLY;BYDAY=1TU;BYMONTH=1,2,11,12',
};
for (const [spelling, expected] of Object.entries(RULES_BY_SPELLING)) {
  test(`reads the repeat "${spelling}"`, () => {
    assert.deepEqual(listFields(`Practice, ${spelling}, 7pm`, ['startDate', 'rrule']), [expected]);
  });
}

for (const text of [
  'Dues are $35 and are due March 15.',
  'Call 555-0123 or stop by room 214.',
  'Open to ages 10-12. RSVP by 4/3.',
  'Thanks to everyone who came to the chili feed on February 20.',
  'Name\tPhone\tAge\nMay Torrance\t555-0151\t17',
]) {
  test(`finds no event in ${JSON.stringify(text)}`, () => {
    assert.deepEqual(summarizeDrafts(text), []);
  });
}

const TEXTS_BY_WARNING = {
  WEEKDAY_MISMATCH: 'Dance, Friday, March 20, 7pm',
  MERIDIEM_GUESSED: 'Dance, March 20 at 7',
  TIME_NOT_FOUND: 'Dance, March 20',
  DAY_FIRST_DATE: 'Dance, 20/3/2027, 7pm',
  IN_PAST: 'Dance, Feb 20, 7pm',
};
for (const [warning, text] of Object.entries(TEXTS_BY_WARNING)) {
  test(`flags "${text}" with ${warning}`, () => {
    assert.deepEqual(parseText(text).drafts[0].warnings, [warning]);
  });
}

test('a list that crosses the turn of the year continues in the next year', () => {
  assert.deepEqual(
    listFields('Dance: Sept 14\nDerby: Jan 29\nPicnic: July 15', ['startDate'], '2027-08-25'),
    ['2027-09-14', '2028-01-29', '2028-07-15'],
  );
});

test('month and weekday names stay in a title', () => {
  const text = 'May Day Workshop, April 30, 4pm\nTaco Tuesday, March 16, 6pm';

  assert.deepEqual(listFields(text, ['title']), ['May Day Workshop', 'Taco Tuesday']);
});

test('several dates with one title give one draft each', () => {
  assert.deepEqual(summarizeDrafts('Practice March 4 and 11 at 6pm, Room 12'), [
    'Practice | 2027-03-04 | 18:00 | Room 12',
    'Practice | 2027-03-11 | 18:00 | Room 12',
  ]);
});

test('a date heading applies to each timed line below it', () => {
  assert.deepEqual(summarizeDrafts('March 13\n9am Training\n2pm Bowling'), [
    'Training | 2027-03-13 | 09:00',
    'Bowling | 2027-03-13 | 14:00',
  ]);
});

test('a general rule fills in only the events that it names', () => {
  assert.deepEqual(
    summarizeDrafts('All meetings start at 7pm at the Lodge.\nMarch 9 Meeting\nMarch 13 Hike'),
    ['Meeting | 2027-03-09 | 19:00 | Lodge', 'Hike | 2027-03-13'],
  );
});

test('a street address is kept apart from the name of the venue', () => {
  const [{ venue }] = parseText(
    'Dance, April 24, 7pm, Elm Hall, 12 Main St, Ames, IA 50010',
  ).drafts;

  assert.deepEqual(venue, { name: 'Elm Hall', address: '12 Main St, Ames, IA 50010' });
});

test('notes become the description, without contact details', () => {
  const text = 'What: Dance\nWhen: April 24\nCost: $5\nRSVP: Dana 555-0188\nContact: Dana';

  assert.equal(parseText(text).drafts[0].description, 'Cost: $5');
});

test('the type is guessed from the title', () => {
  const text = '4/1 Car Wash\n4/2 Park Cleanup\n4/3 Elections\n4/4 Bowling\n4/5 Church Service';

  assert.deepEqual(listFields(text, ['type']), [
    'fundraiser',
    'service',
    'meeting',
    'social',
    'other',
  ]);
});

test('a zone after the time becomes the zone of the draft', () => {
  assert.deepEqual(listFields('Board Call, March 9, 8pm ET', ['timeZone']), ['America/New_York']);
});

test('a line that calls off a date is listed as skipped', () => {
  assert.deepEqual(parseText('March 23 - no meeting'), {
    drafts: [],
    skippedEntries: [{ sourceText: 'March 23 - no meeting', reason: 'CANCELLED' }],
  });
});

test('a start date before the title belongs to the repeat', () => {
  const text = 'Starting April 7, choir rehearsal will be Wednesdays at 5pm until May 19.';

  assert.deepEqual(summarizeDrafts(text), ['choir rehearsal | 2027-04-07 | 17:00']);
});

test('a conditional cancellation keeps its event', () => {
  assert.deepEqual(summarizeDrafts('Car Wash, April 10, 9am (cancelled if it rains)'), [
    'Car Wash | 2027-04-10 | 09:00',
  ]);
});

for (const exception of [
  ', except March 16 and 23',
  ' (no practice March 15-26)',
  '\nMarch 16 - no practice\nMarch 23 - practice cancelled\nMarch 30 - no school',
]) {
  test(`a series omits the dates of ${JSON.stringify(exception)}`, () => {
    assert.deepEqual(
      listFields(`Drill Practice every Tuesday at 7pm${exception}`, ['startDate', 'excludedDates']),
      ['2027-03-02 | 2027-03-16,2027-03-23'],
    );
  });
}
