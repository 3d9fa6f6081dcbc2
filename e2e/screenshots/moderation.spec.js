import {
  createUser,
  fetchBody,
  GUEST,
  listOccurrences,
} from '../../server/test/support/fixtures.js';
import { requestCalendar } from '../../server/test/support/officeFixtures.js';
import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

test('the admin queue', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'admin'), '/admin');
  await expect(device.getText('Bluff City Assembly')).toBeVisible();
  await captureScreen(device, 'admin-queue');

  await device.pressButton(/^Capitol View DeMolay/);
  await expect(device.getText('This group may already be listed')).toBeVisible();
  await captureScreen(device, 'admin-request');
  await device.pressButton('Close');
  await device.pressButton(/^Bluff City Assembly/);
  await device.pressButton('Decline');
  await captureScreen(device, 'admin-decline');
  await device.pressButton('Close');

  await device.pressButton(/^Appoint an advisor/);
  await device.getControl('searchbox', 'Search calendars').fill('iowa');
  await captureScreen(device, 'admin-advisors');
  await device.pressButton(/^Riverbend Assembly/);
  await captureScreen(device, 'admin-appoint');
});

test('the admin queue without permission', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'), '/admin');
  await expect(device.getText('For Trestle’s admins')).toBeVisible();
  await captureScreen(device, 'admin-no-permission');
});

test('a takedown', async ({ device, server }) => {
  const member = await signInDemoUser(server, 'member');
  const { id } = (await listOccurrences(server, member)).find(({ posterUrl }) => posterUrl);
  await fetchBody(server, member, 'POST', `/v1/occurrences/${id}/reports`, { category: 'safety' });
  await device.launchAppAs(await signInDemoUser(server, 'admin'), '/admin');
  await expect(device.getText('Safety reports · 1')).toBeVisible();
  await captureScreen(device, 'admin-queue-reports');

  await device.pressButton(/may be at risk$/);
  await captureScreen(device, 'admin-report');

  await device.pressButton('Take down event');
  await device.pressButton('Take down');
  await device.pressButton(/^Taken down/);
  await expect(device.getText('Restore')).toBeVisible();
  await captureScreen(device, 'admin-takedowns');

  await device.pressButton(/^Restore/);
  await device.pressButton('Restore event');
  await expect(device.getText('Nothing is taken down')).toBeVisible();
  await captureScreen(device, 'admin-takedowns-empty');
});

test('the calendar request form', async ({ device, server }) => {
  await device.launchAppAs(await createUser(server), '/calendar-requests/new');
  await device.pressButton('Send request');
  await captureScreen(device, 'calendar-request-errors');

  await device.getControl('radio', 'DeMolay').click();
  await device.getControl('radio', 'Advisor').click();
  await device.fillField('Group name', 'Gateway DeMolay');
  await device.fillField('Address', 'st louis');
  await device.pressButton(/^(St\.|Saint) Louis, MO/);
  await expect(device.getText('This group may already be listed')).toBeVisible();
  await captureScreen(device, 'calendar-request');
});

test('the calendar request form for a guest', async ({ device }) => {
  await device.launchAppAs(GUEST, '/calendar-requests/new');
  await expect(device.getText('Sign in to add your group')).toBeVisible();
  await captureScreen(device, 'calendar-request-guest');
});

test('the status of calendar requests', async ({ device, server }) => {
  const admin = await signInDemoUser(server, 'admin');
  const user = await createUser(server);
  const sendRequest = (name, address) => requestCalendar(server, user, { name, address });
  const decideRequest = ({ id }, decision, body) =>
    fetchBody(server, admin, 'POST', `/v1/admin/calendar-requests/${id}/${decision}`, body);
  await decideRequest(await sendRequest('Riverbend Rainbow', 'Waterloo, IA'), 'decline', {
    reason: 'Riverbend Assembly is already listed. Find it under Iowa and ask to join.',
  });
  await decideRequest(await sendRequest('High Plains Assembly', 'Casper, WY'), 'approve', {});
  await sendRequest('Snowy Range Assembly', 'Laramie, WY');

  await device.launchAppAs(user, '/calendars');
  await device.getControl('searchbox', 'Search calendars').fill('Wyoming');
  await captureScreen(device, 'calendar-request-entry');
  await device.pressButton(/^Your calendar request/);
  await captureScreen(device, 'calendar-request-status');
});

test('reporting a calendar', async ({ device, server }) => {
  await device.launchAppAs(await signInDemoUser(server, 'member'), '/calendars');
  await device.pressButton(/^Riverbend Assembly/);
  await device.getControl('button', 'Report this calendar').scrollIntoViewIfNeeded();
  await captureScreen(device, 'report-button');

  await device.pressButton('Report this calendar');
  await device.getControl('radio', 'A young person may be at risk').click();
  await captureScreen(device, 'report');
});
