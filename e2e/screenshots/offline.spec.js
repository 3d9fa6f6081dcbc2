import { GUEST } from '../../server/test/support/fixtures.js';
import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

test('offline, with queued writes', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'));
  await expect(device.getText('Up next')).toBeVisible();
  await device.disconnectApi();

  await device.pressButton(/Up next/);
  await device.getControl('radio', 'Maybe').click();
  await device.pressButton('Bookmark');
  await expect(device.getText(/^Offline/)).toBeVisible();
  await captureScreen(device, 'offline-event');

  await device.launchApp();
  await expect(device.getText(/^Offline/)).toBeVisible();
  await captureScreen(device, 'offline-feed');
  await device.selectTab('Month');
  await captureScreen(device, 'offline-month');
  await device.selectTab('Bookmarks');
  await captureScreen(device, 'offline-bookmarks');
});

test('reminders', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'));
  await device.pressButton(/^Pancake Breakfast/);
  await captureScreen(device, 'reminder-button');
  await device.pressButton(/^\d reminder/);
  await captureScreen(device, 'reminder-picker');

  await device.pressButton('Custom');
  await device.getControl('radio', 'Days').click();
  await device.fillField('Days before', '10');
  await device.pressButton('Add');
  await captureScreen(device, 'reminder-custom-error');

  await device.launchApp('/bookmarks');
  await device.pressButton(/^Leadership Campout/);
  await device.pressButton(/^\d reminder/);
  await captureScreen(device, 'reminder-all-day');

  await device.launchApp('/profile');
  await device.pressButton(/^Default reminders/);
  await captureScreen(device, 'reminder-defaults');
});

test('phone calendar', async ({ addDevice, server }) => {
  const device = await addDevice({ permissions: ['clipboard-write'] });
  await device.launchAppAs(await signInDemoUser(server, 'officer'));
  await device.pressButton(/^Pancake Breakfast/);
  await device.pressButton('Add to calendar');
  await expect(device.getText('In your calendar')).toBeVisible();
  await captureScreen(device, 'phone-calendar-event-added');

  await device.launchApp('/phone-calendar');
  await device.pressButton('All my calendars');
  await device.pressButton('Copy link');
  await expect(device.getText('Turn off this link')).toBeVisible();
  await captureScreen(device, 'phone-calendar-link');
  await device.pressButton('Close');

  await device.getControl('switch', /^Add all my calendars/).click();
  await captureScreen(device, 'phone-calendar-duplicates');
  await device.pressButton('Add anyway');
  await expect(device.getText(/^Up to date/)).toBeVisible();
  await captureScreen(device, 'phone-calendar');

  await device.disconnectApi();
  await device.launchApp('/phone-calendar');
  await expect(device.getText(/^Offline/)).toBeVisible();
  await captureScreen(device, 'phone-calendar-offline');
});

test('denied permissions', async ({ device, server }) => {
  await device.page.addInitScript(() => {
    window.TRESTLE_PERMISSIONS = { notifications: 'blocked', phoneCalendar: 'blocked' };
  });
  await device.launchAppAs(await signInDemoUser(server, 'member'));
  await device.pressButton(/^Pancake Breakfast/);
  await captureScreen(device, 'reminder-button-denied');
  await device.pressButton('Alerts off');
  await captureScreen(device, 'reminder-denied');
  await device.pressButton('Close');
  await device.pressButton('Add to calendar');
  await captureScreen(device, 'phone-calendar-subscribe-instead');

  await device.launchApp('/phone-calendar');
  await expect(device.getText('All my calendars')).toBeVisible();
  await captureScreen(device, 'phone-calendar-denied');
});

test('phone calendar as a guest', async ({ device }) => {
  await device.launchAppAs(GUEST, '/phone-calendar');
  await expect(device.getControl('button', 'Sign in')).toBeVisible();
  await captureScreen(device, 'phone-calendar-guest');
});
