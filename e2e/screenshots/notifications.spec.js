import { runTransaction } from '../../server/src/database/transaction.js';
import { enqueueDueDigests } from '../../server/src/modules/digests/service.js';
import { listMessages } from '../../server/test/support/accounts.js';
import { putEvent } from '../../server/test/support/eventEdits.js';
import { createEventFixture, createUser } from '../../server/test/support/fixtures.js';
import {
  putAnswer,
  reportTimeZone,
  updateSettings,
} from '../../server/test/support/notificationFixtures.js';
import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

async function captureInbox(device, user, expectedText, name) {
  await device.launchAppAs(user, '/notifications');
  await expect(device.getText(expectedText)).toBeVisible();
  await captureScreen(device, name);
}

/** Shows the first mail to `email` as a page of the test server, which has its logo and links. */
async function openMail({ page }, server, { email }) {
  await expect.poll(() => listMessages(server, email).length).toBeGreaterThan(0);
  const [{ html }] = listMessages(server, email);
  await page.route(`${server.url}/mail`, (route) =>
    route.fulfill({
      contentType: 'text/html',
      body: html.replaceAll(server.config.PUBLIC_URL, ''),
    }),
  );
  await page.goto(`${server.url}/mail`);
}

test('inbox of a member', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'));
  await expect(device.getControl('button', /^Notifications, \d+ unread/)).toBeVisible();
  await captureScreen(device, 'inbox-bell');
  await device.pressButton(/^Notifications/);
  await captureScreen(device, 'inbox');

  await device.disconnectApi();
  await device.launchApp('/notifications');
  await expect(device.getText(/^Offline/)).toBeVisible();
  await captureScreen(device, 'inbox-offline');
});

test('inbox of an advisor who denied notifications', async ({ device, server }) => {
  await device.page.addInitScript(() => {
    window.TRESTLE_PERMISSIONS = { notifications: 'blocked' };
  });
  const advisor = await signInDemoUser(server, 'advisor');
  await captureInbox(device, advisor, 'Notifications are off', 'inbox-denied');
});

test('inbox without notifications', async ({ addDevice, server }) => {
  await captureInbox(await addDevice(), await createUser(server), 'Nothing new yet', 'inbox-empty');
  await captureInbox(await addDevice(), null, 'Sign in for notifications', 'inbox-guest');
});

test('inbox before the permission prompt', async ({ device, server }) => {
  await device.page.addInitScript(() => {
    window.TRESTLE_PERMISSIONS = { notifications: 'undetermined' };
  });
  await captureInbox(device, await createUser(server), 'Turn on notifications', 'inbox-prompt');
});

test('inbox that was never loaded, offline', async ({ device, server }) => {
  await device.disconnectApi();
  await captureInbox(device, await createUser(server), 'Retry', 'inbox-error');
});

async function openDigest(device, server, { digest, login }) {
  const reader = await signInDemoUser(server, login);
  await updateSettings(server, reader, { digest });
  await runTransaction(server.pool, (client) =>
    enqueueDueDigests(client, new Date('2027-03-01T13:01:00Z')),
  );
  await openMail(device, server, reader);
}

test('weekly digest', async ({ device, server }) => {
  await openDigest(device, server, { digest: 'weekly', login: 'member' });
  await captureScreen(device, 'mail-weekly');
});

test('monthly digest', async ({ device, server }) => {
  await openDigest(device, server, { digest: 'monthly', login: 'officer' });
  await captureScreen(device, 'mail-monthly');
  await device.getControl('link', 'Unsubscribe').scrollIntoViewIfNeeded();
  await captureScreen(device, 'mail-monthly-end');
  await device.getControl('link', 'Unsubscribe').click();
  await captureScreen(device, 'unsubscribe');
  await device.pressButton('Unsubscribe');
  await expect(device.getText('You’re unsubscribed')).toBeVisible();
  await captureScreen(device, 'unsubscribed');
});

test('change mail', async ({ device, server }) => {
  const fixture = await createEventFixture(server);
  await reportTimeZone(server, fixture.member);
  await putAnswer(server, fixture.member, fixture.occurrence);
  await putEvent(server, fixture, { startTime: '09:00' });

  await openMail(device, server, fixture.member);
  await captureScreen(device, 'mail-change');
});
