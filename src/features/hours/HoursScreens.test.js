import { screen, waitFor } from '@testing-library/react-native';
import { buildSample } from '../../../dev/fakeApiServer/openapi';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildAdvisorProfile,
  buildPage,
  CALENDAR_ID,
  createId,
  USER_ID,
} from '../../../dev/testing/builders';
import { buildHourEntry } from '../../../dev/testing/hourBuilders';
import {
  createTestApp,
  fillField,
  launchTestApp,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../../dev/testing/testApp';

const SAM = { userId: createId(), displayName: 'Sam Ruiz' };
const ENTRY = buildHourEntry(SAM);

describe('managing hours', () => {
  async function launchManageHours() {
    const app = createTestApp({ profile: buildAdvisorProfile() });
    app.api.setHandler('getCalendarHourTotals', ({ params }) => ({
      fromDate: params.fromDate ?? '2027-01-01',
      toDate: params.toDate ?? '2027-06-30',
      totalHours: 3,
      members: [{ ...SAM, isActive: true, hours: 3, attendanceCount: 1 }],
    }));
    app.api.setHandler('listCalendarHourEntries', () => buildPage([ENTRY]));
    app.api.setHandler('listMembers', () => buildPage([buildSample('Member', SAM)]));
    await app.launchApp(`/calendars/${CALENDAR_ID}/manage/hours`);
    await screen.findByRole('button', { name: 'Sam Ruiz, 3 hours, 1 event attended' });
    return app;
  }

  test('picking dates loads the totals of that range', async () => {
    await launchManageHours();

    await pressControl('radio', 'Pick dates');
    await pickDateTime(/^From/, '2026-11-15');

    expect(await screen.findByText('Nov 15, 2026 – Jun 30, 2027')).toBeVisible();
  });

  test('an export reaches the share sheet with its byte order mark', async () => {
    const { api, adapters } = await launchManageHours();
    api.setHandler('exportHourEntries', () => new Response('\uFEFFA'));

    await pressButton('Export');
    await pressButton(/^Attendance/);

    await waitFor(() =>
      expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
        name: 'attendance-2027-01-01-to-2027-06-30.csv',
        mimeType: 'text/csv',
        bytes: new Uint8Array([0xef, 0xbb, 0xbf, 0x41]),
      }),
    );
  });

  test('hours can be added without an event', async () => {
    const { api } = await launchManageHours();

    await pressButton('Add hours');
    await fillField('Activity', 'Raking leaves');
    await pressButton('15 minutes more');
    await pressControl('checkbox', 'Sam Ruiz');
    await pressButton('Save hours');

    expect(await screen.findByText('Added 1.25 hours for 1 member on Mar 1')).toBeOnTheScreen();
    expect(api.listCalls('createHourEntries')[0].body).toMatchObject({
      title: 'Raking leaves',
      date: '2027-03-01',
      hours: 1.25,
      userIds: [SAM.userId],
    });
  });

  test('an incomplete form names what is missing', async () => {
    await launchManageHours();

    await pressButton('Add hours');
    await pressButton('Save hours');

    expect(await screen.findByText('Say what the hours were for.')).toBeVisible();
    expect(screen.getByText('Pick at least one member.')).toBeVisible();
  });

  test('a refused date is also named beside the Save button', async () => {
    const { api } = await launchManageHours();
    api.setHandler('createHourEntries', () => createErrorResponse(400, 'FUTURE_DATE'));
    await pressButton('Add hours');
    await fillField('Activity', 'Raking leaves');
    await pressControl('checkbox', 'Sam Ruiz');

    await pressButton('Save hours');

    expect(await screen.findByText('Pick today or an earlier date.')).toBeVisible();
    expect(screen.getByText('Check the date, then try again.')).toBeVisible();
  });

  describe('closing a typed correction', () => {
    async function closeCorrection() {
      await launchManageHours();
      await pressButton(/^Sam Ruiz/);
      await pressButton(/^Trail Cleanup/);
      await fillField('Hours', '4');
      await pressButton('Close');
    }

    test('keeps it after Keep editing', async () => {
      await closeCorrection();

      await pressButton('Keep editing');

      expect(screen.getByLabelText('Hours')).toHaveDisplayValue('4');
    });

    test('closes the sheet after Discard changes', async () => {
      await closeCorrection();

      await pressButton('Discard changes');

      expect(screen.queryByLabelText('Hours')).toBeNull();
    });
  });

  test('a conflicting correction shows the other change before it can replace it', async () => {
    const { api } = await launchManageHours();
    const storedEntry = {
      ...ENTRY,
      version: 2,
      hours: 5,
      date: '2027-02-26',
      correctedByName: 'Ada Advisor',
    };
    api.setHandler('updateHourEntry', ({ body }) =>
      body.baseVersion === 2
        ? storedEntry
        : createErrorResponse(409, 'VERSION_CONFLICT', storedEntry),
    );
    await pressButton(/^Sam Ruiz/);
    await pressButton(/^Trail Cleanup/);
    await fillField('Hours', '4');

    await pressButton('Save');
    expect(await screen.findByText(/^Ada Advisor just changed this to 5 hours/)).toBeVisible();
    await pressButton('Save');

    expect(await screen.findByText('Hours saved')).toBeOnTheScreen();
    expect(api.listCalls('updateHourEntry')[1].body).toMatchObject({
      hours: 4,
      date: '2027-02-26',
    });
  });
});

describe('own hours', () => {
  const parent = { userId: USER_ID, displayName: 'Maya Brandt', totalHours: 0, calendars: [] };
  const child = {
    ...SAM,
    totalHours: 9,
    calendars: [
      { calendarId: CALENDAR_ID, calendarName: 'Cedar Falls Chapter', termHours: 3, totalHours: 9 },
    ],
  };

  async function launchOwnHours(people) {
    const app = createTestApp();
    app.api.setHandler('getFamilyHourTotals', () => ({ people }));
    app.api.setHandler('listUserHourEntries', ({ params }) =>
      buildPage(params.userId === SAM.userId ? [ENTRY] : []),
    );
    await app.launchApp('/hours');
  }

  test('a guardian sees the totals and entries of a dependent', async () => {
    await launchOwnHours([parent, child]);

    expect(await screen.findByText(/Recorded by Lee Lead/)).toBeVisible();
    expect(screen.getByText('9 hours')).toBeVisible();
    expect(screen.getByText('3 hours this term')).toBeVisible();
  });

  test('a guardian can switch to their own hours', async () => {
    await launchOwnHours([parent, child]);

    await pressControl('radio', 'You');

    expect(await screen.findByText('No hours yet')).toBeVisible();
  });

  test('someone without dependents has no family picker', async () => {
    await launchOwnHours([parent]);

    await screen.findByText('No hours yet');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('a guest is asked to sign in', async () => {
    await launchTestApp('/hours', { session: 'guest' });

    expect(await screen.findByText('Sign in to see your hours')).toBeVisible();
  });
});
