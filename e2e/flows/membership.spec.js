import { createCalendarFixture, createUser } from '../../server/test/support/fixtures.js';
import { createInvite } from '../../server/test/support/membershipFixtures.js';
import { enterLastCode, requestEmailCode, submitSignUp } from '../support/signIn.js';
import { expect, test } from '../support/test.js';

test('clearing a declined request after reading its reason brings back the Request button', async ({
  addDevice,
  server,
}) => {
  const { calendarId, advisor } = await createCalendarFixture(server, { visibility: 'members' });
  const requesterDevice = await addDevice();
  await requesterDevice.launchAppAs(await createUser(server), `/calendars/${calendarId}`);
  await requesterDevice.pressButton('Request to join Tallgrass Chapter');
  await requesterDevice.fillField('Note (optional)', 'New in town');
  await requesterDevice.pressButton('Send');
  await expect(requesterDevice.getText('Your request is pending')).toBeVisible();

  const advisorDevice = await addDevice();
  await advisorDevice.launchAppAs(advisor, `/calendars/${calendarId}`);
  await advisorDevice.pressButton('Manage');
  await advisorDevice.pressButton('Requests, 1 person wants to join');
  await expect(advisorDevice.getText('New in town')).toBeVisible();
  await advisorDevice.pressButton('Decline Robin Turner');
  await advisorDevice.fillField('Reason', 'Visit a meeting first');
  await advisorDevice.pressButton('Decline request');
  await expect(advisorDevice.getControl('heading', 'Nobody is waiting')).toBeVisible();

  await requesterDevice.launchApp(`/calendars/${calendarId}`);
  await expect(requesterDevice.getText('Visit a meeting first')).toBeVisible();
  await requesterDevice.pressButton('Clear');

  await expect(
    requesterDevice.getControl('button', 'Request to join Tallgrass Chapter'),
  ).toBeVisible();
});

test('scanning a meeting invite joins at once', async ({ addDevice, server }) => {
  const fixture = await createCalendarFixture(server, { visibility: 'members' });
  const invite = await createInvite(server, fixture, 'instant');
  const device = await addDevice({ permissions: ['camera'] });
  await device.launchAppAs(await createUser(server), '/calendars');
  await device.pressButton('Scan QR');

  await device.page.getByTestId('scanner').fill(invite.url);
  await device.pressButton('Join');

  await expect(device.getText('Tuesdays at 7')).toBeVisible();
});

test('an invite opened while signed out survives a restart and sign-up', async ({
  device,
  server,
}) => {
  const { code } = await createInvite(server, await createCalendarFixture(server));
  const email = 'invited@example.org';
  await device.launchApp(`/invite/${code}`);
  await expect(device.getControl('button', 'Sign in to join')).toBeVisible();

  await device.launchApp();
  await device.pressButton('Continue with email');
  await requestEmailCode(device, email);
  await enterLastCode(device, server, email);
  await device.fillField('First and last name', 'Nora Lind');
  await submitSignUp(device);
  await device.pressButton('Send');

  await expect(device.getText('Your request is pending')).toBeVisible();
  await device.pressButton('Back');
  await expect(device.getText('Follow a calendar to see events')).toBeVisible();
});

test('on a tablet, choosing another section warns about unsaved info', async ({
  addDevice,
  server,
}) => {
  const { calendarId, advisor } = await createCalendarFixture(server);
  const device = await addDevice({ viewport: { width: 1180, height: 820 } });
  await device.launchAppAs(advisor, `/calendars/${calendarId}`);
  await device.pressButton('Manage');
  await device.pressButton(/^Info/);
  await device.fillField('Meeting schedule', 'Mondays');

  await device.pressButton(/^Roles/);
  await device.pressButton('Discard changes');

  await expect(device.getControl('heading', 'Roles')).toBeVisible();
  await device.pressButton('Back');
  await expect(device.getText('Tuesdays at 7')).toBeVisible();
});
