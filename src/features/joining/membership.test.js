import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildCalendar,
  buildMembership,
  buildPage,
  buildProfile,
  CALENDAR_ID,
  createId,
} from '../../../dev/testing/builders';
import { buildDependent } from '../../../dev/testing/familyBuilders';
import { launchManage, MEMBER, ROLE } from '../../../dev/testing/manageApp';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const CALENDAR_PATH = `/calendars/${CALENDAR_ID}`;
const CODE = 'K7M4QX9D';
const SHEET_TITLE = 'Ask to join Cedar Falls Chapter?';

function createInviteApp(options) {
  const app = createTestApp(options);
  const { version, description, address, meetingSchedule, memberCount, ...calendar } =
    buildCalendar();
  app.api.setHandler('previewInvite', ({ params }) =>
    params.code === CODE
      ? { code: CODE, kind: 'standard', calendar }
      : createErrorResponse(404, 'INVITE_NOT_VALID'),
  );
  return app;
}

async function scanText(text) {
  const scanner = await screen.findByTestId('scanner');
  await act(async () => void fireEvent(scanner, 'scan', text));
}

test('the join sheet lists what is shared, and Send carries the note', async () => {
  const profile = buildProfile({ phone: '+13195550142', phoneVerified: true });
  const { api } = await launchTestApp(CALENDAR_PATH, { profile });
  await pressButton(/^Request to join/);
  expect(screen.getByText('maya@example.org')).toBeVisible();
  expect(screen.getByText('(319) 555-0142')).toBeVisible();

  await fillField('Note (optional)', ' New in town ');
  await pressButton('Send');

  expect(api.listCalls('joinCalendar')[0].body).toEqual({ note: 'New in town' });
});

test('a note of 301 characters is not sent', async () => {
  const { api } = await launchTestApp(CALENDAR_PATH);
  await pressButton(/^Request to join/);

  await fillField('Note (optional)', 'a'.repeat(301));
  await pressButton('Send');

  expect(await screen.findByText('Keep this to 300 characters or fewer.')).toBeVisible();
  expect(api.listCalls('joinCalendar')).toEqual([]);
});

test('the join sheet leads an adult to adding a child', async () => {
  await launchTestApp(CALENDAR_PATH, { profile: buildProfile({ isAdult: true }) });
  await pressButton(/^Request to join/);

  await pressButton('Joining for a child? Add them first');

  expect(await screen.findByRole('heading', { name: 'Add a child' })).toBeVisible();
});

test('the guardian of a member is offered to join, not to add a family member', async () => {
  const profile = buildProfile({ dependents: [buildDependent({ status: 'active' })] });
  await launchTestApp(CALENDAR_PATH, { profile });

  await screen.findByText('Member of this chapter');

  expect(screen.getByRole('button', { name: /^Request to join/ })).toBeVisible();
});

test.each([
  ['requested', 'Withdraw request', 'Withdraw'],
  ['active', 'Leave chapter', 'Leave'],
])('a membership that is %s ends with "%s"', async (status, label, confirmLabel) => {
  const profile = buildProfile({ memberships: [buildMembership({ status })] });
  const { api } = await launchTestApp(CALENDAR_PATH, { profile });

  await pressButton(label);
  await pressButton(confirmLabel);

  expect(api.listCalls('leaveCalendar')[0].params.expectedStatus).toBe(status);
});

test('a scanned invite opens the join sheet, and Send carries its code', async () => {
  const { api, launchApp } = createInviteApp();
  await launchApp('/scan');

  await scanText(`https://api.example.org/invite/${CODE}`);
  await pressButton('Send');

  expect(api.listCalls('joinCalendar')[0].body.inviteCode).toBe(CODE);
});

test('an unrelated QR code is not valid and is not sent to the server', async () => {
  const { api, launchApp } = createInviteApp();
  await launchApp('/scan');

  await scanText('WIFI:S:Hall;P:secret;;');

  expect(await screen.findByText('Invite not valid')).toBeVisible();
  expect(api.listCalls('previewInvite')).toEqual([]);
});

test('with the camera denied, a typed code opens the invite', async () => {
  const { adapters, launchApp } = createInviteApp();
  adapters.qrScanner.getPermissionStatus.mockResolvedValue('blocked');
  await launchApp('/scan');
  await screen.findByRole('button', { name: 'Open Settings' });

  await fillField('Invite code', 'k7m4 qx9d');
  await pressButton('Continue');

  expect(await screen.findByText(SHEET_TITLE)).toBeVisible();
});

test('a camera that fails to start points to the code field', async () => {
  await createInviteApp().launchApp('/scan');
  const scanner = await screen.findByTestId('scanner');

  await act(async () => void fireEvent(scanner, 'error'));

  expect(screen.getByText('The camera didn’t start')).toBeVisible();
});

test('the link of an expired invite shows "Invite not valid"', async () => {
  await createInviteApp().launchApp('/invite/AAAAAAAA');

  expect(await screen.findByText('Invite not valid')).toBeVisible();
});

test('offline, Approve is disabled and the screen says why', async () => {
  const { setOnline } = await launchManage('/requests');
  await screen.findByText('Tyler Novak');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve Tyler Novak' })).toBeDisabled();
  expect(screen.getByText('Offline. Changes need a connection.')).toBeVisible();
});

describe('Invites', () => {
  test('creates a meeting invite', async () => {
    const { api } = await launchManage('/invites');
    await pressButton('New invite');

    await pressControl('radio', /^Meeting invite/);
    await pressButton('Create invite');

    expect(api.listCalls('createInvite')[0].body).toEqual({ kind: 'instant' });
  });

  test('revokes after a confirmation', async () => {
    const { api } = await launchManage('/invites');

    await pressButton('Revoke K7M4 QX9D');
    await pressButton('Revoke invite');

    expect(api.listCalls('revokeInvite')).toHaveLength(1);
  });
});

describe('Members', () => {
  test('search ignores accents', async () => {
    await launchManage('/members');
    await screen.findByText('Theo Bell');

    await fillField('Search members', 'munoz');

    expect(screen.getByText('André Muñoz')).toBeVisible();
    expect(screen.queryByText('Theo Bell')).toBeNull();
  });

  test('are listed in alphabetical order, whatever their case and accents', async () => {
    const { api } = await launchManage('');
    const members = ['Zoe Park', 'maya lund', 'Émile Roy'].map((displayName) => ({
      ...MEMBER,
      userId: createId(),
      displayName,
    }));
    api.setHandler('listMembers', () => buildPage(members));

    await pressButton('Members');

    const rows = await screen.findAllByRole('button', { name: /Park|lund|Roy/ });
    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Émile Roy',
      'maya lund',
      'Zoe Park',
    ]);
  });

  test('a role that comes with an office says so', async () => {
    const { api } = await launchManage('');
    api.setHandler('listMembers', () => buildPage([{ ...MEMBER, officeRoleIds: [ROLE.id] }]));
    await pressButton('Members');

    await pressButton('André Muñoz');

    expect(await screen.findByText('Comes with their office this term')).toBeVisible();
  });

  test('a switch assigns a role', async () => {
    const { api } = await launchManage('/members');
    await pressButton('André Muñoz');

    await pressControl('switch', /^Greeter/);

    expect(api.listCalls('assignRole')[0].params).toMatchObject({
      userId: MEMBER.userId,
      roleId: ROLE.id,
    });
  });

  test('a second role is assigned while the first is still saving', async () => {
    const { api } = await launchManage('/members');
    api.setHandler('listRoles', () =>
      buildPage([ROLE, { ...ROLE, id: createId(), name: 'Usher' }]),
    );
    let resolveResponse;
    const response = new Promise((resolve) => (resolveResponse = resolve));
    api.setHandler('assignRole', () => response);
    await pressButton('André Muñoz');

    await pressControl('switch', /^Greeter/);
    await pressControl('switch', /^Usher/);
    resolveResponse();

    expect(api.listCalls('assignRole')).toHaveLength(2);
  });

  test('the advisor switch is disabled for a youth', async () => {
    await launchManage('/members');

    await pressButton('André Muñoz');

    expect(await screen.findByRole('switch', { name: 'Advisor, Adults only' })).toBeDisabled();
  });

  test('removes and blocks after a confirmation', async () => {
    const { api } = await launchManage('/members');
    await pressButton('André Muñoz');

    await pressButton('Remove and block');
    await pressButton('Block');

    expect(api.listCalls('removeMember')[0].body).toEqual({ isBlocked: true });
  });

  test('unblocks a blocked user', async () => {
    const { api } = await launchManage('/members');
    await pressButton('1 blocked');

    await pressButton('Unblock Pat Doyle');

    expect(api.listCalls('unblockUser')).toHaveLength(1);
  });
});
