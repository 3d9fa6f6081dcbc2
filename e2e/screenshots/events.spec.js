import path from 'node:path';
import { listOccurrences } from '../../server/test/support/fixtures.js';
import { chooseFile } from '../support/files.js';
import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

const POSTER_PATH = path.join(import.meta.dirname, '../../server/dev/demo/posters/car-wash.png');

async function openDemoEvent(device, server, title) {
  const member = await signInDemoUser(server, 'member');
  const occurrences = await listOccurrences(server, member);
  const { id } = occurrences.find((occurrence) => occurrence.title === title);
  await device.launchAppAs(member, `/occurrences/${id}`);
  await expect(device.getControl('heading', title)).toBeVisible();
}

function scrollToCenter(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('an itinerary in progress', async ({ device, server }) => {
  server.adapters.clock.setTime('2027-03-20T15:30:00Z');
  await openDemoEvent(device, server, 'State Convention');
  await captureScreen(device, 'event-itinerary');
});

test('a moved event', async ({ device, server }) => {
  await openDemoEvent(device, server, 'Food Bank Sorting');
  await captureScreen(device, 'event-moved');
});

test('the card of an itinerary', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'), '/month');
  await device.pressButton(/^19 March/);
  await expect(device.getText('Mar 19 – 21 · 3 venues')).toBeVisible();
  await captureScreen(device, 'month-itinerary');
});

test('managing events, and adding a poster to a draft', async ({ device, server }) => {
  const advisor = await signInDemoUser(server, 'advisor');
  await device.launchAppAs(
    advisor,
    `/calendars/${advisor.memberships[0].calendarId}/manage/events`,
  );
  await device.pressButton(/^Pancake Breakfast/);
  await captureScreen(device, 'event-detail-manager');
  await device.pressButton('Back');
  await captureScreen(device, 'manage-events');
  await device.getControl('radio', 'Past').click();
  await captureScreen(device, 'manage-events-past');

  await device.pressButton('New event');
  await device.fillField('Title', 'Spring Car Wash');
  await device.pressButton(/^Add a poster/);
  await captureScreen(device, 'poster-sources');
  await device.page.context().grantPermissions([]);
  await device.pressButton('Take a photo');
  await device.getControl('button', 'Open Settings').waitFor();
  await captureScreen(device, 'poster-camera-denied');

  const uploadRoute = new Promise((resolve) => {
    device.page.route('**/posters', resolve, { times: 1 });
  });
  await chooseFile(device, 'Choose a photo', POSTER_PATH);
  await scrollToCenter(device.getControl('progressbar', 'Uploading poster'));
  await captureScreen(device, 'poster-uploading');
  await (await uploadRoute).abort();
  await scrollToCenter(device.getControl('button', 'Retry upload'));
  await captureScreen(device, 'poster-upload-failed');
  await device.pressButton('Retry upload');
  await scrollToCenter(device.getControl('button', 'Remove poster'));
  await captureScreen(device, 'poster-added');

  await device.pressButton('Close');
  await device.getControl('radio', /^Drafts/).click();
  await captureScreen(device, 'manage-events-drafts');
});
