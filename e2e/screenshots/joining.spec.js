import { createUser, fetchBody, GUEST } from '../../server/test/support/fixtures.js';
import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

async function getDemoInviteCode(server) {
  const advisor = await signInDemoUser(server, 'advisor');
  const url = `/v1/calendars/${advisor.memberships[0].calendarId}/invites`;
  const { items } = await fetchBody(server, advisor, 'GET', url);
  return items[0].code;
}

test('the join sheet, a pending request and a declined one', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'), '/calendars');
  const searchField = device.getControl('searchbox', 'Search calendars');

  await searchField.fill('Minnesota');
  await captureScreen(device, 'calendars-private');
  await device.pressButton('Request to join North Star Chapter');
  await device.fillField('Note (optional)', 'We just moved to town and I would like to visit.');
  await captureScreen(device, 'join-sheet');
  await device.pressButton('Close');

  await searchField.fill('Missouri');
  await device.pressButton('Pending');
  await captureScreen(device, 'join-pending');
  await device.pressButton('Back');
  await searchField.fill('Colorado');
  await device.pressButton('Declined');
  await captureScreen(device, 'join-declined');
});

test('the scanner, an invite and its web page', async ({ device, server }) => {
  const code = await getDemoInviteCode(server);
  await device.page.context().grantPermissions(['camera']);
  await device.launchAppAs(GUEST, '/scan');
  await expect(device.getControl('textbox', 'Invite code')).toBeVisible();
  await captureScreen(device, 'scan');
  await device.fillField('Invite code', code);
  await device.pressButton('Continue');
  await expect(device.getControl('button', 'Sign in to join')).toBeVisible();
  await captureScreen(device, 'invite');

  await device.launchApp('/invite/AAAAAAAA');
  await expect(device.getText('Invite not valid')).toBeVisible();
  await captureScreen(device, 'invite-not-valid');

  await device.page.goto(`${server.url}/invite/${code}`);
  await captureScreen(device, 'invite-web-page');
});

test('an invite that a parent opens', async ({ device, server }) => {
  const parent = await createUser(server, { displayName: 'Anna Berg', email: 'anna@example.org' });
  await device.launchAppAs(parent, `/invite/${await getDemoInviteCode(server)}`);
  await expect(device.getControl('button', 'Send')).toBeVisible();
  await captureScreen(device, 'invite-join');
});

test('the scanner without camera access', async ({ addDevice }) => {
  const device = await addDevice({ permissions: [] });
  await device.launchAppAs(GUEST, '/scan');
  await device.fillField('Invite code', 'K7M4 QX9D');
  await device.pressButton('Continue');
  await expect(device.getText('Invite not valid')).toBeVisible();
  await captureScreen(device, 'scan-denied');
});
