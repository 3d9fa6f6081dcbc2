import { addDays } from '../../server/src/lib/time.js';
import {
  buildCalendarFile,
  buildFileEvent,
  SERIES_LINES,
} from '../../server/test/support/calendarFiles.js';
import { createEventFixture } from '../../server/test/support/fixtures.js';
import { chooseCalendarFile } from '../support/files.js';
import { captureScreen, captureWhenVisible } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

const SHORT_TEXT = `Car Wash, Apr 10, 9am-1pm at Fareway
Highway Cleanup, Apr 24, 8:30am
Spring Formal, date TBD, 7pm at Grand Hall`;
const FLAGGED_TEXT = `Pancake Breakfast, March 13, 8-11am
Friday, March 20 - Bowling at 6:30 @ Maple Lanes (bring socks)
March 23 - no meeting
Ritual Practice, 2nd & 4th Mondays, 7pm, Masonic Center
Zoo Trip, April 17
Joint Installation of Officers with Bethel No. 12 and Hope Assembly, May 1, 2pm
Campout Jul 30 - Aug 1`;
const TITLES = ['Stated Meeting', 'Food Drive', 'Game Night', 'Bake Sale'];
const LONG_TEXT = Array.from(
  { length: 200 },
  (_, index) => `${addDays('2027-04-01', index)} ${TITLES[index % TITLES.length]} 7pm`,
).join('\n');
const CALENDAR_FILE = buildCalendarFile(
  SERIES_LINES,
  buildFileEvent('State Conclave', 'DTSTART;VALUE=DATE:20270416', 'DTEND;VALUE=DATE:20270419'),
  buildFileEvent('Car Wash', 'DTSTART:20270410T140000Z', 'DTEND:20270410T180000Z'),
  buildFileEvent('Ski Trip', 'DTSTART;VALUE=DATE:20270306', 'STATUS:CANCELLED'),
  buildFileEvent('Booth Shifts', 'DTSTART:20270501T140000Z', 'RRULE:FREQ=HOURLY;COUNT=6'),
);
const CHANGED_CALENDAR_FILE = CALENDAR_FILE.replaceAll('20270410', '20270417').replace(
  'Masonic Center',
  'Public Library',
);

async function openScreen(device, server, path) {
  const { calendarId, advisor } = await createEventFixture(
    server,
    {},
    { name: 'Black Hawk Chapter' },
  );
  await device.launchAppAs(advisor, `/calendars/${calendarId}/events/${path}`);
}

async function captureResult(device, text, name) {
  await device.pressButton('Find events');
  await expect(device.getText(text)).toBeVisible();
  await captureScreen(device, name);
}

test('smart paste', async ({ device, server }) => {
  await openScreen(device, server, 'paste');
  await expect(device.getText('Smart paste')).toBeVisible();
  await captureScreen(device, 'paste');

  await device.fillField('Your schedule', 'Dues are $35. Call 555-0142 with questions.');
  await captureResult(device, /^We didn’t find any events/, 'paste-no-events');

  await device.fillField('Your schedule', SHORT_TEXT);
  await captureResult(device, '3 events found', 'paste-review');
  await device.pressButton('Discard drafts');
  await captureScreen(device, 'paste-review-discard');
  await device.pressButton('Keep reviewing');
  await device.pressButton('Back');
  await captureScreen(device, 'paste-unfinished');

  await device.fillField('Your schedule', LONG_TEXT);
  await captureResult(device, '200 events found', 'paste-review-200');
  await device.pressButton('Back');

  await device.fillField('Your schedule', FLAGGED_TEXT);
  await captureResult(device, '6 events found', 'paste-review-flags');
  await device.pressButton(/^Bowling/);
  await device.page.getByLabel(/^Starts/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'paste-review-fields');

  await device.pressButton(/^Bowling/);
  await device.disconnectApi();
  await device.pressButton('Create 5 selected');
  await expect(device.getText(/^We can’t reach Trestle/)).toBeVisible();
  await captureScreen(device, 'paste-review-offline');
});

test('import', async ({ device, server }) => {
  await openScreen(device, server, 'import');
  await expect(device.getText('Choose a file')).toBeVisible();
  await captureScreen(device, 'import');

  await chooseCalendarFile(device, 'Date,Event');
  await captureResult(device, /^That isn’t a calendar file/, 'import-error');

  await chooseCalendarFile(device, CALENDAR_FILE);
  await captureResult(device, '3 events found', 'import-review');
  await device.pressButton(/^Stated Meeting/);
  await device.getControl('switch', 'Members only').click();
  await captureScreen(device, 'import-review-series');

  await device.pressButton('Create 3 selected');
  await device.pressButton(/^Import/);
  await chooseCalendarFile(device, CHANGED_CALENDAR_FILE);
  await expect(device.getText('3 events created')).toBeHidden();
  await captureResult(device, 'No new events', 'import-review-changed');
});

test('a review without drafts', async ({ device, server }) => {
  await openScreen(device, server, 'review?source=paste');
  await captureWhenVisible(device, 'No drafts to review', 'paste-review-empty');
});
