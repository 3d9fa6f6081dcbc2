import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildSample } from '../../../dev/fakeApiServer/openapi';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildCalendar,
  buildMembership,
  buildPage,
  buildProfile,
  CALENDAR_ID,
} from '../../../dev/testing/builders';
import { launchManage, ROLE } from '../../../dev/testing/manageApp';
import { fillField, pressButton, pressControl } from '../../../dev/testing/testApp';

const LANDSCAPE_WINDOW = { width: 1180, height: 820 };
const OFFICER_PROFILE = buildProfile({
  memberships: [buildMembership({ permissions: ['editEvents'] })],
});

describe('the hub', () => {
  test('adds up what is waiting', async () => {
    await launchManage('');

    expect(await screen.findByText('3 items to review')).toBeVisible();
  });

  test('lists only the sections that the permissions allow', async () => {
    await launchManage('', { profile: OFFICER_PROFILE });

    await screen.findByRole('button', { name: 'Events, 12 ahead' });

    expect(
      screen.queryByRole('button', { name: /^(Requests|Members|Roles|Info|Share invite)/ }),
    ).toBeNull();
  });

  test('a link to a section without its permission shows no content', async () => {
    const { api } = await launchManage('/roles', { profile: OFFICER_PROFILE });

    expect(await screen.findByText('You don’t have access to this')).toBeVisible();
    expect(api.listCalls('listRoles')).toEqual([]);
  });

  test('closes once the permissions have ended', async () => {
    const { api } = await launchManage('', { profile: OFFICER_PROFILE });
    await pressButton('Events, 12 ahead');
    api.setHandler('getProfile', () => buildProfile({ memberships: [buildMembership()] }));

    await pressButton('Back');

    expect(await screen.findByText('You don’t have access to this')).toBeVisible();
  });

  test('shows a meeting invite if there is no standard one', async () => {
    const { api } = await launchManage('');
    await pressButton('Enlarge the QR code');
    const invite = buildSample('Invite', { code: 'A3C4D6E7', kind: 'instant' });
    api.setHandler('listInvites', () => buildPage([invite]));
    await pressButton('Revoke K7M4 QX9D');
    await pressButton('Revoke invite');
    await screen.findByText('Invite revoked');

    await pressButton('Back');

    expect(screen.getByText(/^Meeting invite · expires/)).toBeVisible();
  });

  test('shares the invite link with its code', async () => {
    const { adapters } = await launchManage('');

    await pressButton('Share invite');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      'Join Cedar Falls Chapter on Trestle: https://example.org/invite/K7M4QX9D\nInvite code: K7M4 QX9D',
    );
  });
});

describe('the setup steps', () => {
  const setup = {
    hasMeetingSchedule: true,
    hasEvents: true,
    hasInvited: true,
    hasOfficeRoles: false,
    hasInstallations: false,
  };

  test('leave out what is done', async () => {
    await launchManage('', { setup });

    await screen.findByText('3 of 5 steps done');

    expect(screen.queryByText('Add your events')).toBeNull();
  });

  test('on a tablet, open their screen above its section', async () => {
    await launchManage('', { setup, window: LANDSCAPE_WINDOW });
    await pressButton(/^Choose what officers can do/);
    await screen.findByRole('heading', { name: 'Office roles' });

    await act(async () => router.back());

    expect(await screen.findByRole('heading', { name: 'Offices' })).toBeVisible();
  });

  test('stay hidden after a relaunch', async () => {
    const { launchApp } = await launchManage('', { setup });
    await pressButton('Hide the setup steps');

    await launchApp(`/calendars/${CALENDAR_ID}/manage`);

    await screen.findByText('3 items to review');
    expect(screen.queryByText('Get started')).toBeNull();
  });
});

describe('Roles', () => {
  test('a new role takes its preset’s permissions and then its switches', async () => {
    const { api } = await launchManage('/roles');
    await pressButton('Add a role');
    await fillField('Role name', 'Historian');

    await pressControl('radio', 'Scribe');
    await pressControl('switch', /^Record hours/);
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Add a role' });
    expect(api.listCalls('createRole')[0].body).toEqual({
      name: 'Historian',
      preset: 'scribe',
      permissions: buildSample('Permissions', { editEvents: true }),
    });
  });

  test('leaving with unsaved changes asks first', async () => {
    await launchManage('/roles');
    await pressButton(/^Greeter/);
    await pressControl('switch', /^Edit events/);

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByRole('switch', { name: /^Edit events/ })).toBeChecked();
  });

  test('a concurrent change is shown and kept', async () => {
    const { api } = await launchManage(`/roles/${ROLE.id}`);
    const storedRole = { ...ROLE, name: 'Usher', version: 2 };
    api.setHandler('updateRole', ({ body }) =>
      body.baseVersion === 2
        ? storedRole
        : createErrorResponse(409, 'VERSION_CONFLICT', storedRole),
    );
    await pressControl('switch', /^Edit events/);
    await pressButton('Save');
    await screen.findByText('Usher');

    await pressButton('Combine and save');

    expect(api.listCalls('updateRole')[1].body).toMatchObject({
      name: 'Usher',
      permissions: { editEvents: true },
      baseVersion: 2,
    });
  });
});

describe('Info', () => {
  test('an address suggestion sets the address and the time zone', async () => {
    const { api } = await launchManage('/info');
    const place = buildSample('Place', { timeZone: 'America/Denver' });
    const items = [{ address: '1 Main St, El Paso, TX', locality: 'El Paso, TX', place }];
    api.setHandler('suggestAddresses', () => buildPage(items));

    await fillField('Address', '1 Main St, el pa');
    await pressButton(/^El Paso, TX/);
    await pressButton('Save');

    expect(api.listCalls('updateCalendar')[0].body).toMatchObject({
      address: '1 Main St, El Paso, TX',
      timeZone: 'America/Denver',
      baseVersion: 1,
    });
  });

  test('a field that both advisors changed needs a choice', async () => {
    const { api } = await launchManage('/info');
    const storedCalendar = buildCalendar({ meetingSchedule: 'Mondays', version: 2 });
    api.setHandler('updateCalendar', ({ body }) =>
      body.baseVersion === 2
        ? storedCalendar
        : createErrorResponse(409, 'VERSION_CONFLICT', storedCalendar),
    );
    await fillField('Meeting schedule', 'Fridays');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'Combine and save' })).toBeDisabled();

    await pressControl('radio', /^Fridays, Yours/);
    await pressButton('Combine and save');

    expect(api.listCalls('updateCalendar')[1].body).toMatchObject({
      meetingSchedule: 'Fridays',
      baseVersion: 2,
    });
  });

  test('an unknown place is reported beside the address, which stays as typed', async () => {
    const { api } = await launchManage('/info');
    api.setHandler('updateCalendar', () => createErrorResponse(400, 'UNKNOWN_PLACE'));

    await fillField('Address', 'Behind the school');
    await pressButton('Save');

    expect(await screen.findByText(/^End the address with/)).toBeVisible();
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('Behind the school');
  });
});
