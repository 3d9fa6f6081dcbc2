import { createEventFixture, createUser } from '../../server/test/support/fixtures.js';
import { createAdmin, createOfficer } from '../../server/test/support/officeFixtures.js';
import { expect, test } from '../support/test.js';

const CALENDAR_NAME = 'Mound City Chapter';

async function requestCalendar(device) {
  await device.getControl('searchbox', 'Search calendars').fill(CALENDAR_NAME);
  await device.pressButton('Add your group’s calendar');
  await device.getControl('radio', 'DeMolay').click();
  await device.getControl('radio', 'Advisor').click();
  await device.fillField('Group name', CALENDAR_NAME);
  await device.fillField('Address', 'st louis');
  await device.pressButton(/^(St\.|Saint) Louis, MO/);
  await device.pressButton('Send request');
  await expect(device.getText('In review')).toBeVisible();
}

async function approveCalendar(device) {
  await device.pressButton(new RegExp(`^${CALENDAR_NAME}`));
  await device.pressButton('Approve');
  await expect(device.getText('Calendar created')).toBeVisible();
}

/** Returns the code of a new meeting invite, and leaves the device on Manage. */
async function createInvite(device) {
  await device.launchApp('/calendar-requests');
  await device.pressButton('Open calendar');
  await device.pressButton('Manage');
  await device.pressButton('Invite people');
  await device.pressButton('New invite');
  await device.getControl('radio', /^Meeting invite/).click();
  await device.pressButton('Create invite');
  const code = await device.getText(/^[A-Z0-9]{4} [A-Z0-9]{4}$/).textContent();
  await device.pressButton('Back');
  return code.replace(' ', '');
}

async function installOfficer(device, name) {
  await device.pressButton(/^Offices/);
  await device.pressButton(/^Master Councilor/);
  await device.pressButton('Install a member');
  await device.pressButton('Choose a member');
  await device.getControl('radio', name).click();
  await device.pressButton('Install');
  await expect(device.getText('Mar 1 – Aug 31, 2027')).toBeVisible();
  await device.pressButton('Back');
}

async function handOverSlate(device, name) {
  await device.pressButton('Hand over to the next slate');
  await device.page.getByLabel(/^Term starts/).fill('2027-07-01');
  await device.pressButton('Choose, next Scribe');
  await device.getControl('radio', name).click();
  await device.pressButton('Install 1 officer');
  await expect(device.getText('Ending early, on June 30')).toBeVisible();
  await device.pressButton('Confirm hand-over');
}

test('Edit is unavailable to an officer whose term ended yesterday', async ({ device, server }) => {
  const { calendarId, event, occurrence } = await createEventFixture(server);
  const term = { termStart: '2026-09-02', termEnd: '2027-03-01' };
  const officer = await createOfficer(server, calendarId, term);
  await device.launchAppAs(officer, `/occurrences/${occurrence.id}`);
  await expect(device.getControl('button', 'Manage event')).toBeVisible();

  server.adapters.clock.setTime('2027-03-02T06:00:00Z');
  await device.launchApp(`/occurrences/${occurrence.id}`);

  await expect(device.getControl('button', /^Suggest a change/)).toBeVisible();
  await expect(device.getControl('button', 'Manage event')).toBeHidden();
  await device.launchApp(`/events/${event.id}/edit`);
  await expect(device.getText('Editing isn’t available')).toBeVisible();
});

test('a chapter goes from not listed to a handed-over slate', async ({ addDevice, server }) => {
  const advisorDevice = await addDevice();
  await advisorDevice.launchAppAs(await createUser(server), '/calendars');
  await requestCalendar(advisorDevice);

  const adminDevice = await addDevice();
  await adminDevice.launchAppAs(await createAdmin(server), '/admin');
  await approveCalendar(adminDevice);

  const inviteCode = await createInvite(advisorDevice);
  const youthDevice = await addDevice();
  const youth = await createUser(server, { displayName: 'Eli Brandt', age: 16 });
  await youthDevice.launchAppAs(youth, `/invite/${inviteCode}`);
  await youthDevice.pressButton('Join');
  await expect(youthDevice.getText('Joined')).toBeVisible();

  await installOfficer(advisorDevice, /^Eli Brandt/);
  await handOverSlate(advisorDevice, /^Eli Brandt/);

  await expect(advisorDevice.getText('Eli Brandt · to Jun 30')).toBeVisible();
  await expect(advisorDevice.getText(/Next: Eli Brandt · from Jul 1/)).toBeVisible();
});
