import {
  createCalendarFixture,
  createMember,
  createUser,
  fetchBody,
} from '../../server/test/support/fixtures.js';
import { requestCalendar } from '../../server/test/support/officeFixtures.js';
import { createRoster } from '../support/roster.js';
import { captureScreen, captureWhenVisible, signInDemoUser } from '../support/screenshots.js';
import { expect, test } from '../support/test.js';

async function openManage({ device, server }, login, path = '') {
  const user = await signInDemoUser(server, login);
  const { calendarId } = user.memberships.find(({ status }) => status === 'active');
  await device.launchAppAs(user, `/calendars/${calendarId}/manage${path}`);
  return { user, calendarId };
}

test('the hub, requests and invites', async ({ device, server }) => {
  await openManage({ device, server }, 'advisor');
  await expect(device.getControl('button', 'Share invite')).toBeVisible();
  await captureScreen(device, 'manage');

  await device.pressButton(/^Requests/);
  await expect(device.getControl('button', 'Decline Tyler Novak')).toBeVisible();
  await captureScreen(device, 'manage-requests');
  await device.pressButton('Decline Tyler Novak');
  await device.pressButton('Decline request');
  await captureScreen(device, 'manage-requests-decline');
  await device.pressButton('Close');
  await device.pressButton('Back');

  await device.pressButton(/all invites$/);
  await captureScreen(device, 'manage-invites');
  await device.pressButton('New invite');
  await captureScreen(device, 'manage-invites-new');
});

test('members and roles', async ({ device, server }) => {
  await openManage({ device, server }, 'advisor');
  await device.pressButton(/^Members/);
  await expect(device.getControl('button', /^Dale Whitaker/)).toBeVisible();
  await captureScreen(device, 'manage-members');
  await device.getControl('searchbox', 'Search members').fill('jonah');
  await device.pressButton(/^Jonah Okafor/);
  await expect(device.getControl('switch', /^Scribe/)).toBeVisible();
  await captureScreen(device, 'manage-member');
  await device.pressButton('Close');
  await device.pressButton('Back');

  await device.pressButton(/^Roles/);
  await captureScreen(device, 'manage-roles');
  await device.pressButton(/^Officer/);
  await captureScreen(device, 'manage-role');
  await device.pressButton('Back');
  await device.pressButton('Add a role');
  await device.getControl('radio', 'Scribe').click();
  await captureScreen(device, 'manage-role-new');
});

test('info with an address suggestion and a conflict', async ({ device, server }) => {
  const { user, calendarId } = await openManage({ device, server }, 'advisor', '/info');
  await expect(device.getControl('textbox', 'Name')).toBeVisible();
  await captureScreen(device, 'manage-info');
  await device.fillField('Address', '410 Alder St, cedar f');
  await expect(device.getControl('button', /^Cedar Falls, IA/)).toBeVisible();
  await captureScreen(device, 'manage-info-address');
  await device.pressButton(/^Cedar Falls, IA/);
  await device.pressButton(/^Time zone/);
  await captureScreen(device, 'manage-info-time-zone');
  await device.pressButton('Close');

  const url = `/v1/calendars/${calendarId}`;
  const calendar = await fetchBody(server, user, 'GET', url);
  const { version } = await fetchBody(server, user, 'PUT', url, {
    baseVersion: calendar.version,
    meetingSchedule: '1st and 3rd Mondays, 6:30 PM',
    visibility: 'members',
  });
  await device.fillField('Meeting schedule', '2nd and 4th Tuesdays, 7:30 PM');
  await device.pressButton('Save');
  await expect(device.getControl('button', 'Combine and save')).toBeVisible();
  await captureScreen(device, 'manage-info-conflict');
  await fetchBody(server, user, 'PUT', url, { ...calendar, baseVersion: version });
});

test('an officer’s hub, and a section without permission', async ({ device, server }) => {
  const { calendarId } = await openManage({ device, server }, 'officer');
  await expect(device.getControl('button', /^Events, \d+ ahead/)).toBeVisible();
  await captureScreen(device, 'manage-officer');

  await device.launchApp(`/calendars/${calendarId}/manage/roles`);
  await expect(device.getText('You don’t have access to this')).toBeVisible();
  await captureScreen(device, 'manage-no-permission');
});

test('the setup of a new calendar', async ({ device, server }) => {
  const advisor = await createUser(server);
  const request = await requestCalendar(server, advisor, {
    name: 'Green Mountain Assembly',
    address: '12 Church St, Burlington, VT',
  });
  const admin = await signInDemoUser(server, 'admin');
  const approvalUrl = `/v1/admin/calendar-requests/${request.id}/approve`;
  const { calendarId } = await fetchBody(server, admin, 'POST', approvalUrl, {});
  await device.launchAppAs(advisor, `/calendars/${calendarId}`);
  await captureWhenVisible(device, 'Set up your calendar', 'calendar-setup');
  await device.pressButton(/^Set up your calendar/);
  await captureWhenVisible(device, 'Get started', 'manage-setup');

  await device.pressButton(/^Invite your members/);
  await captureWhenVisible(device, 'No invites right now', 'manage-invites-empty');
  await device.pressButton('New invite');
  await device.getControl('radio', /^Meeting invite/).click();
  await device.pressButton('Create invite');
  await captureWhenVisible(device, 'Copy link', 'manage-invites-meeting');
});

test('the member list as a member sees it', async ({ device, server }) => {
  const member = await signInDemoUser(server, 'member');
  const { calendarId } = member.memberships.find(({ status }) => status === 'active');
  await device.launchAppAs(member, `/calendars/${calendarId}/members`);
  await captureWhenVisible(device, 'Dale Whitaker', 'member-list');
});

test('a chapter with 200 members and nothing to review', async ({ device, server }) => {
  const { calendarId, advisor } = await createCalendarFixture(server, {
    name: 'General Thaddeus Kościuszko Memorial Chapter of the Upper Valley',
    city: 'Bangor',
    state: 'ME',
  });
  await createRoster(server, calendarId, 197, { preset: 'serviceLead' });
  await createMember(server, calendarId, { displayName: 'Zane Voss', email: 'zane@example.org' });
  await device.launchAppAs(advisor, `/calendars/${calendarId}/manage`);
  await device.pressButton('Hide the setup steps');
  await expect(device.getText('All caught up')).toBeVisible();
  await captureScreen(device, 'manage-empty');
  await device.pressButton(/^Requests/);
  await captureScreen(device, 'manage-requests-empty');
  await device.pressButton('Back');
  await device.pressButton(/^Suggestions/);
  await captureScreen(device, 'manage-suggestions-empty');
  await device.pressButton('Back');
  await device.pressButton(/^Events/);
  await captureScreen(device, 'manage-events-empty');
  await device.pressButton('Back');
  await device.pressButton('Members, 200 active');
  await expect(device.getControl('button', /^Ada Albright/)).toBeVisible();
  await captureScreen(device, 'manage-members-200');

  await device.getControl('searchbox', 'Search members').fill('zane');
  await device.pressButton('Zane Voss');
  await device.pressButton('Remove and block');
  await captureScreen(device, 'manage-member-remove');
  await device.pressButton('Block');
  await device.pressButton('1 blocked');
  await captureScreen(device, 'manage-blocked');
  await device.pressButton('Close');

  await device.disconnectApi();
  await device.pressButton('Back');
  await captureScreen(device, 'manage-offline');
});
