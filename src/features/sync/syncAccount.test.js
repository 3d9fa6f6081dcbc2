import { createFakeApiServer } from '../../../dev/fakeApiServer';
import { buildSample } from '../../../dev/fakeApiServer/openapi';
import { createErrorResponse } from '../../../dev/fakeApiServer/responses';
import {
  buildOccurrence,
  buildProfile,
  CALENDAR_ID,
  createId,
} from '../../../dev/testing/builders';
import { createFakeAdapters } from '../../../dev/testing/fakeAdapters';
import { readDeviceText } from '../../../dev/testing/deviceState';
import { openAccount } from '../../api/account';
import { createConnection } from '../../api/connection';
import { PERSISTED_QUERY } from '../../api/queryClient';
import { createEntry } from '../phoneCalendar/entries';
import { exportSelection } from '../phoneCalendar/selection';
import { syncAccount } from './syncAccount';

const OWN_ENTRY = {
  title: 'Dentist',
  notes: '',
  allDay: true,
  start: '2027-03-09',
  end: '2027-03-09',
};

/** Returns a device after its first sync, with one bookmarked occurrence and export turned on. */
async function createSyncedDevice(occurrenceOverrides) {
  const profile = buildProfile({ defaultReminders: [60], memberCalendarIds: [CALENDAR_ID] });
  const occurrence = buildOccurrence({ isBookmarked: true, ...occurrenceOverrides });
  const api = createFakeApiServer({ profile, calendars: [], occurrences: [occurrence] });
  const adapters = createFakeAdapters(api);
  const dependencies = {
    storage: adapters.storage,
    connection: createConnection(adapters.network),
  };

  /** Opens the stored account and syncs it, as a background task does. */
  async function runSync({ credentials = { userId: profile.id, token: 'token' }, prepare } = {}) {
    const account = await openAccount(credentials, dependencies);
    await prepare?.(account);
    await syncAccount(account, adapters);
    account.close();
  }

  const selectExports = (selection) =>
    runSync({ prepare: (account) => exportSelection.getStore(account).setState(selection) });
  await selectExports({ isExportingAll: true });

  return {
    api,
    adapters,
    occurrence,
    runSync,
    selectExports,
    editOccurrence(changes) {
      api.data.occurrences = [
        buildOccurrence({ id: occurrence.id, isBookmarked: true, ...changes }),
      ];
    },
    addEntry: (entry) => adapters.phoneCalendar.applyChanges({ createdEntries: [entry] }),
    listTitles: async () => (await adapters.phoneCalendar.listEntries()).map(({ title }) => title),
    listFireTimes: async () =>
      (await adapters.notifications.listReminders()).map(({ fireAt }) => new Date(fireAt)),
  };
}

describe('reminders', () => {
  test('a moved event’s reminder is scheduled only at the new time', async () => {
    const device = await createSyncedDevice();
    device.editOccurrence({ startDate: '2027-03-20', startTime: '09:30' });

    await device.runSync();

    expect(await device.listFireTimes()).toEqual([new Date('2027-03-20T08:30:00-05:00')]);
  });

  test('a cancelled event has no reminder', async () => {
    const device = await createSyncedDevice();
    device.editOccurrence({ status: 'cancelled' });

    await device.runSync();

    expect(await device.listFireTimes()).toEqual([]);
  });

  test('a renamed event’s reminder has the new title', async () => {
    const device = await createSyncedDevice();
    device.editOccurrence({ title: 'Waffles' });

    await device.runSync();

    expect(await device.adapters.notifications.listReminders()).toMatchObject([
      { title: 'Waffles' },
    ]);
  });

  test('defaults that changed on another device apply', async () => {
    const device = await createSyncedDevice();
    device.api.data.profile.defaultReminders = [15];

    await device.runSync();

    expect(await device.listFireTimes()).toEqual([new Date('2027-03-13T07:45:00-06:00')]);
  });

  test('a new process schedules a listed reminder again, whose alarm a force stop cancels', async () => {
    const device = await createSyncedDevice();
    const scheduleReminder = jest.spyOn(device.adapters.notifications, 'scheduleReminder');

    await device.runSync({ prepare: (account) => syncAccount(account, device.adapters) });

    expect(scheduleReminder).toHaveBeenCalledTimes(1);
  });

  test('a sync with no network keeps the reminder of an event a year ahead', async () => {
    const device = await createSyncedDevice({ startDate: '2028-03-04' });
    device.api.isReachable = false;

    await device.runSync();

    expect(await device.listFireTimes()).toEqual([new Date('2028-03-04T07:00:00-06:00')]);
  });
});

describe('exported events', () => {
  test('a second sync writes nothing', async () => {
    const device = await createSyncedDevice();
    const applyChanges = jest.spyOn(device.adapters.phoneCalendar, 'applyChanges');

    await device.runSync();

    expect(applyChanges).not.toHaveBeenCalled();
  });

  test('an edit updates the entry in place', async () => {
    const device = await createSyncedDevice();
    const [{ id }] = await device.adapters.phoneCalendar.listEntries();
    device.editOccurrence({ startTime: '09:00' });

    await device.runSync();

    expect(await device.adapters.phoneCalendar.listEntries()).toMatchObject([
      { id, start: '2027-03-13T15:00:00.000Z' },
    ]);
  });

  test('an event that becomes all-day August 14–16 has one entry with those dates', async () => {
    const device = await createSyncedDevice();
    device.editOccurrence({ allDay: true, startDate: '2027-08-14', endDate: '2027-08-16' });

    await device.runSync();

    expect(await device.adapters.phoneCalendar.listEntries()).toMatchObject([
      { allDay: true, start: '2027-08-14', end: '2027-08-16' },
    ]);
  });

  test('a cancellation shows in the title', async () => {
    const device = await createSyncedDevice();
    device.editOccurrence({ status: 'cancelled' });

    await device.runSync();

    expect(await device.listTitles()).toEqual(['Cancelled: Pancake Breakfast']);
  });

  test('an unfollow removes the calendar’s entries and keeps the user’s own', async () => {
    const device = await createSyncedDevice();
    await device.addEntry(OWN_ENTRY);
    device.api.data.profile.followedCalendarIds = [];

    await device.runSync();

    expect(await device.listTitles()).toEqual(['Dentist']);
  });

  test('a duplicate entry is removed', async () => {
    const device = await createSyncedDevice();
    await device.addEntry(createEntry(device.occurrence));

    await device.runSync();

    expect(await device.listTitles()).toEqual(['Pancake Breakfast']);
  });

  test('a failed fetch removes nothing', async () => {
    const device = await createSyncedDevice();
    device.api.setHandler('listOccurrences', () => createErrorResponse(500, 'INTERNAL_ERROR'));

    await device.runSync();

    expect(await device.listTitles()).toEqual(['Pancake Breakfast']);
  });

  test('an entry from before the fetched range stays', async () => {
    const device = await createSyncedDevice();
    jest.setSystemTime(new Date('2027-09-01T18:00:00Z'));

    await device.runSync();

    expect(await device.listTitles()).toEqual(['Pancake Breakfast']);
  });

  test('an itinerary without a venue of its own is located at the first one of its agenda', async () => {
    const venue = { name: 'Grand Hall', address: '12 Oak St', lat: null, lng: null };
    const agendaSessions = [buildSample('AgendaSession'), buildSample('AgendaSession', { venue })];

    const { adapters } = await createSyncedDevice({ agendaSessions });

    expect(await adapters.phoneCalendar.listEntries()).toMatchObject([
      { location: 'Grand Hall, 12 Oak St' },
    ]);
  });

  test('an added event that moves beyond the exported range is removed', async () => {
    const device = await createSyncedDevice();
    await device.selectExports({ occurrenceIds: [device.occurrence.id] });
    device.editOccurrence({ startDate: '2031-03-13' });

    await device.runSync();

    expect(await device.listTitles()).toEqual([]);
  });

  test('one added event of an unfollowed calendar follows its edits', async () => {
    const calendarId = createId();
    const device = await createSyncedDevice({ calendarId });
    await device.selectExports({ isExportingAll: false, occurrenceIds: [device.occurrence.id] });
    device.editOccurrence({ calendarId, title: 'Waffles' });

    await device.runSync();

    expect(await device.listTitles()).toEqual(['Waffles']);
  });
});

test('after a removal from the chapter, the device holds nothing of its members-only event', async () => {
  const device = await createSyncedDevice({ title: 'Pool Party', visibility: 'members' });
  const inactiveQuery = {
    ...PERSISTED_QUERY,
    queryKey: ['page'],
    queryFn: () => device.occurrence,
  };
  await device.runSync({ prepare: ({ queryClient }) => queryClient.query(inactiveQuery) });
  await device.selectExports({ occurrenceIds: [device.occurrence.id] });
  device.api.data.profile.memberCalendarIds = [];
  device.api.data.occurrences = [];

  await device.runSync();

  expect(await readDeviceText(device.adapters)).not.toContain('Pool Party');
  expect(device.adapters.imageCache.clear).toHaveBeenCalled();
});

test('opening another account removes the reminders and exports, but not the user’s own entry', async () => {
  const device = await createSyncedDevice();
  await device.addEntry(OWN_ENTRY);

  await device.runSync({ credentials: null });

  expect([await device.listFireTimes(), await device.listTitles()]).toEqual([[], ['Dentist']]);
});

test('opening another account keeps the user’s own entry in a hidden calendar', async () => {
  const device = await createSyncedDevice();
  await device.addEntry(OWN_ENTRY);
  device.adapters.phoneCalendar.hideCalendar();

  await device.runSync({ credentials: null });

  await device.adapters.phoneCalendar.showCalendar();
  expect(await device.listTitles()).toEqual(['Dentist']);
});
