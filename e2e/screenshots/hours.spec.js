import { listOccurrences } from '../../server/test/support/fixtures.js';
import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

async function openManageHours(device, server) {
  const advisor = await signInDemoUser(server, 'advisor');
  await device.launchAppAs(advisor, `/calendars/${advisor.memberships[0].calendarId}/manage/hours`);
  await expect(device.getText('By member')).toBeVisible();
}

test('hour totals and entries', async ({ device, server }) => {
  await openManageHours(device, server);
  await captureScreen(device, 'hours-manage');
  await device.pressButton('Export');
  await captureScreen(device, 'hours-export');
  await device.pressButton('Close');
  await device.getControl('radio', 'Pick dates').click();
  await captureScreen(device, 'hours-date-range');

  await device
    .getControl('button', /attended$/)
    .first()
    .click();
  await expect(device.getText('Animal shelter shift')).toBeVisible();
  await captureScreen(device, 'hours-member');
  await device.pressButton(/^Animal shelter shift/);
  await captureScreen(device, 'hours-entry');
  await device.pressButton('15 minutes more');
  await device.pressButton('Close');
  await captureScreen(device, 'hours-entry-unsaved');
  await device.pressButton('Discard changes');

  await device.pressButton('Add hours');
  await device.fillField('Hours', '1.1');
  await device.pressButton('Save hours');
  await captureScreen(device, 'hours-add');
});

test('attendance', async ({ device, server }) => {
  await openManageHours(device, server);
  await device.pressButton('Take attendance');
  await expect(device.getText('Trail Cleanup')).toBeVisible();
  await captureScreen(device, 'attendance-events');
  await device.pressButton(/^Trail Cleanup/);
  await expect(device.getText('Hours each')).toBeVisible();
  await captureScreen(device, 'attendance');
  await device
    .getControl('button', /^3 hours for/)
    .first()
    .click();
  await captureScreen(device, 'attendance-hours');
  await device.disconnectApi();
  await device.pressButton('Save');
  await device.pressButton('Close');
  await expect(device.getText('Offline. Connect to take attendance.')).toBeVisible();
  await captureScreen(device, 'attendance-offline');
});

test('attendance before the event', async ({ device, server }) => {
  const advisor = await signInDemoUser(server, 'advisor');
  const { id } = (await listOccurrences(server, advisor)).find(
    ({ title }) => title === 'Pancake Breakfast',
  );
  await device.launchAppAs(advisor, `/occurrences/${id}/attendance`);
  await expect(device.getText('Not started yet')).toBeVisible();
  await captureScreen(device, 'attendance-not-started');
});

for (const [login, name, text] of [
  ['member', 'hours-own', 'History'],
  ['guardian', 'hours-family', 'History'],
  ['newUser', 'hours-own-empty', 'No hours yet'],
]) {
  test(`the service hours of ${login}`, async ({ device, server }) => {
    await device.launchAppAs(await signInDemoUser(server, login), '/hours');
    await expect(device.getText(text)).toBeVisible();
    await captureScreen(device, name);
  });
}

test('shared web pages', async ({ device, server }) => {
  const advisor = await signInDemoUser(server, 'advisor');
  const { calendarId } = advisor.memberships[0];
  const occurrences = await listOccurrences(server, advisor);
  const findPath = (predicate) => `/occurrences/${occurrences.find(predicate).id}`;
  const pathsByName = {
    'page-event': findPath(({ title }) => title === 'Pancake Breakfast'),
    'page-event-cancelled': findPath(({ status }) => status === 'cancelled'),
    'page-itinerary': findPath(({ agendaSessions }) => agendaSessions),
    'page-calendar': `/calendars/${calendarId}`,
    'page-members-only': findPath(({ visibility }) => visibility === 'members'),
  };

  for (const [name, path] of Object.entries(pathsByName)) {
    await device.page.goto(server.url + path);
    await captureScreen(device, name);
  }
});
