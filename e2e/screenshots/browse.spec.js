import { GUEST } from '../../server/test/support/fixtures.js';
import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

test('feed, event detail, month and bookmarks', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'));
  await expect(device.getText('Up next')).toBeVisible();
  await captureScreen(device, 'feed');

  await device.pressButton(/^Pancake Breakfast/);
  await captureScreen(device, 'event-detail');
  await device.getText(/^Added in the app/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'event-detail-end');
  await device.pressButton(/^Who’s going/);
  await captureScreen(device, 'event-rsvps');
  await device.pressButton('Back');
  await device.pressButton('Back');

  await device.pressButton('Search');
  await device.getControl('searchbox', 'Search events').fill('skydiving');
  await expect(device.getText('No events match')).toBeVisible();
  await captureScreen(device, 'feed-no-match');
  await device.getControl('searchbox', 'Search events').fill('night');
  await captureScreen(device, 'feed-search');
  await device.pressButton(/^Bowling Night/);
  await captureScreen(device, 'event-detail-portrait-poster');
  await device.pressButton(/^View poster/);
  await captureScreen(device, 'event-poster');
  await device.pressButton('Close');
  await device.pressButton('Back');

  await device.selectTab('Bookmarks');
  await captureScreen(device, 'bookmarks');
  await device.selectTab('Month');
  await device.pressButton(/^6 March/);
  await captureScreen(device, 'month');
  await device.pressButton('Next month');
  await captureScreen(device, 'month-empty-day');
});

test('a new user', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'newUser'));
  await expect(device.getText('Follow a calendar to see events')).toBeVisible();
  await captureScreen(device, 'feed-empty');

  await device.selectTab('Month');
  await captureScreen(device, 'month-empty');
  await device.selectTab('Bookmarks');
  await captureScreen(device, 'bookmarks-empty');
});

test('loading and error states', async ({ device, server }) => {
  await device.page.route(`${server.url}/**`, () => {});
  await device.launchAppAs(await signInDemoUser(server, 'member'));
  await expect(device.getControl('progressbar', 'Loading')).toBeVisible();
  await captureScreen(device, 'feed-loading', { isLoading: true });

  await device.disconnectApi();
  await device.launchApp();
  await expect(device.getControl('button', 'Retry')).toBeVisible();
  await captureScreen(device, 'feed-error');
  await device.selectTab('Month');
  await expect(device.getText('This month didn’t load')).toBeVisible();
  await captureScreen(device, 'month-error');
});

test('a guest', async ({ device }) => {
  await device.launchAppAs(GUEST, '/bookmarks');
  await expect(device.getText('Sign in to save events')).toBeVisible();
  await captureScreen(device, 'bookmarks-guest');
});
