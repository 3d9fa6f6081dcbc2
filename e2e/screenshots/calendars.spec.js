import { GUEST } from '../../server/test/support/fixtures.js';
import { captureScreen, captureWhenVisible, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

test('the calendar list and page', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'advisor'), '/calendars');
  await expect(device.getText('Joined')).toBeVisible();
  await captureScreen(device, 'calendars');

  await device.pressButton(/^All groups/);
  await captureScreen(device, 'calendars-filter');
  await device.pressButton('Close');
  await device.pressButton(/^Cedar Falls Chapter/);
  await captureScreen(device, 'calendar-page');
  await device.getControl('button', /^Leave/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'calendar-page-end');
  await device.pressButton(/^Member list/);
  await captureScreen(device, 'calendar-members');
});

test('a search without results, and a private calendar', async ({ device }) => {
  await device.launchAppAs(GUEST, '/calendars');
  const searchField = device.getControl('searchbox', 'Search calendars');
  await searchField.fill('Atlantis');
  await captureWhenVisible(device, 'No calendars found', 'calendars-no-match');

  await searchField.fill('50613');
  await captureWhenVisible(device, 'Is that a ZIP code?', 'calendars-zip-search');

  await searchField.fill('North Star');
  await device.pressButton(/^North Star Chapter/);
  await captureWhenVisible(device, 'This calendar is private', 'calendar-page-private');
});

test('the calendar list without a location', async ({ device }) => {
  await device.launchAppAs(GUEST, '/calendars');
  await expect(device.getText('See the nearest chapters first')).toBeVisible();
  await captureScreen(device, 'calendars-no-location');

  await device.pressButton('Enter ZIP code');
  await device.fillField('ZIP code', '00000');
  await device.pressButton('Show nearest');
  await captureScreen(device, 'calendars-zip-error');
});
