import {
  createCalendarFixture,
  createMember,
  fetchBody,
  GUEST,
} from '../../server/test/support/fixtures.js';
import { createRoster } from '../support/roster.js';
import { captureScreen, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

async function signInAdvisor(server) {
  const advisor = await signInDemoUser(server, 'advisor');
  const { memberships } = await fetchBody(server, advisor, 'GET', '/v1/me');
  const { calendarId } = memberships.find(({ isAdvisor }) => isAdvisor);
  return { advisor, calendarPath: `/calendars/${calendarId}` };
}

async function launchOffices(device, server) {
  const { advisor, calendarPath } = await signInAdvisor(server);
  await device.launchAppAs(advisor, `${calendarPath}/manage/offices`);
  await expect(device.getText('7 of 9 filled')).toBeVisible();
}

async function chooseOfficer(device, title, name) {
  await device.pressButton(`Choose, next ${title}`);
  await device.getControl('radio', name).click();
}

test('the office list and its order', async ({ device, server }) => {
  await launchOffices(device, server);
  await captureScreen(device, 'offices');

  await device.pressButton('Office roles');
  await captureScreen(device, 'office-roles');
  await device.pressButton('Back');
  await device.pressButton('Add an office');
  await device.pressButton('Save');
  await captureScreen(device, 'offices-add');
  await device.pressButton('Close');
  await device.pressButton('Reorder offices');
  await device.pressButton('Move Scribe down');
  await captureScreen(device, 'offices-order');

  await device.disconnectApi();
  await device.pressButton('Save order');
  await captureScreen(device, 'offices-order-offline');
});

test('one office', async ({ device, server }) => {
  await launchOffices(device, server);
  await device.pressButton(/^Master Councilor/);
  await captureScreen(device, 'office');

  await device.pressButton(/^Title/);
  await captureScreen(device, 'office-rename');
  await device.pressButton('Close');
  await device.pressButton(/^Role/);
  await captureScreen(device, 'office-role');
  await device.pressButton('Close');
  await device.pressButton(/^Jonah Okafor, Jan 1/);
  await captureScreen(device, 'office-term');
  await device.pressButton('Close');

  await device.pressButton('Install a member');
  await device.pressButton('Choose a member');
  await captureScreen(device, 'office-member-picker');
  await device.getControl('radio', /^Sam Ruiz/).click();
  await device.page.getByLabel(/^Term starts/).fill('2027-04-01');
  await captureScreen(device, 'office-install');
});

test('a hand-over', async ({ device, server }) => {
  await launchOffices(device, server);
  await device.pressButton('Hand over to the next slate');
  await chooseOfficer(device, 'Master Councilor', /^Theo Lindqvist/);
  await chooseOfficer(device, 'Senior Councilor', /^Marcus Bell/);
  await chooseOfficer(device, 'Scribe', /^Sam Ruiz/);
  await device.getText('Hand over').scrollIntoViewIfNeeded();
  await captureScreen(device, 'hand-over');

  await device.pressButton('Install 3 officers');
  await expect(device.getText('Check the new slate')).toBeVisible();
  await captureScreen(device, 'hand-over-preview');
});

test('a first slate among 200 members, one with a long name', async ({ device, server }) => {
  const { calendarId, advisor } = await createCalendarFixture(server, {
    name: 'Yellowstone Chapter',
    city: 'Cody',
    state: 'WY',
  });
  const longName = 'Bartholomew Maximilian Featherstonehaugh-Villanueva III';
  await createMember(server, calendarId, { displayName: longName });
  await createRoster(server, calendarId, 197);
  await device.launchAppAs(advisor, `/calendars/${calendarId}/manage/offices`);
  await expect(device.getText('0 of 9 filled')).toBeVisible();
  await captureScreen(device, 'offices-vacant');

  await device.pressButton('Install a slate');
  await chooseOfficer(device, 'Master Councilor', longName);
  await captureScreen(device, 'hand-over-first');
  await device.pressButton('Choose, next Scribe');
  await device.getControl('searchbox', 'Search members').fill('novak');
  await captureScreen(device, 'hand-over-search');
});

test('the officers that a guest sees', async ({ device, server }) => {
  await device.launchAppAs(GUEST, (await signInAdvisor(server)).calendarPath);
  await expect(device.getText('Jonah O.')).toBeVisible();
  await captureScreen(device, 'officers-guest');

  await device.pressButton('All 9 offices');
  await captureScreen(device, 'officers-all');
});
