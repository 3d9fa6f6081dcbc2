import * as Calendar from 'expo-calendar';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { phoneCalendar } from './phoneCalendar';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-calendar', () => ({
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  CalendarAccessLevel: { OWNER: 'owner' },
  getCalendars: jest.fn(),
  getSourcesSync: () => [{ id: 'local-source', type: 'local' }],
  createCalendar: jest.fn(),
}));

const GOOGLE_SOURCE = { id: 'google-source', name: 'Gmail', type: 'caldav', isLocalAccount: false };
const TEXT_FIELDS = { title: 'Summer Camp', location: 'Pine Lake', notes: 'Bring a towel' };
const ALL_DAY_ENTRY = { ...TEXT_FIELDS, allDay: true, start: '2027-08-14', end: '2027-08-16' };
const ALL_DAY_DATES = Platform.select({
  ios: {
    startDate: new Date('2027-08-14T00:00:00-05:00'),
    endDate: new Date('2027-08-16T23:59:59-05:00'),
  },
  android: {
    startDate: new Date('2027-08-14T00:00:00Z'),
    endDate: new Date('2027-08-17T00:00:00Z'),
    timeZone: 'UTC',
  },
});

function createDeviceCalendar({ events = [], ...overrides } = {}) {
  return {
    title: 'Trestle',
    allowsModifications: true,
    source: Platform.select({
      ios: { id: 'local-source', name: 'Default', type: 'local' },
      android: { name: 'Trestle', isLocalAccount: true },
    }),
    listEvents: jest.fn(async () => events),
    createEvent: jest.fn(),
    delete: jest.fn(),
    ...overrides,
  };
}

function installCalendar(overrides) {
  const calendar = createDeviceCalendar(overrides);
  Calendar.getCalendars.mockResolvedValue([calendar]);
  return calendar;
}

function applyChanges(changes) {
  const noChanges = { createdEntries: [], updatedEntries: [], deletedIds: [] };
  return phoneCalendar.applyChanges({ ...noChanges, ...changes });
}

test('an all-day August 14–16 entry from another zone covers exactly those days', async () => {
  const calendar = installCalendar();

  await applyChanges({ createdEntries: [{ ...ALL_DAY_ENTRY, timeZone: 'America/New_York' }] });

  expect(calendar.createEvent.mock.calls).toEqual([
    [{ ...TEXT_FIELDS, allDay: true, ...ALL_DAY_DATES }],
  ]);
});

test('an all-day event is read back as its first and last date', async () => {
  const startDate = ALL_DAY_DATES.startDate.toISOString();
  const endDate = ALL_DAY_DATES.endDate.toISOString();
  installCalendar({ events: [{ id: '7', ...TEXT_FIELDS, allDay: true, startDate, endDate }] });

  expect(await phoneCalendar.listEntries()).toEqual([{ id: '7', ...ALL_DAY_ENTRY }]);
});

test('a timed entry is updated with its instants and zone', async () => {
  const event = { id: '7', update: jest.fn() };
  installCalendar({ events: [event] });
  const [start, end] = ['2027-03-13T14:00:00.000Z', '2027-03-13T17:00:00.000Z'];
  const fields = { ...TEXT_FIELDS, allDay: false, timeZone: 'America/Denver' };

  await applyChanges({ updatedEntries: [{ id: '7', ...fields, start, end }] });

  expect(event.update).toHaveBeenCalledWith({
    ...fields,
    startDate: new Date(start),
    endDate: new Date(end),
  });
});

test('a missing Trestle calendar is created outside the Google account', async () => {
  const familyCalendar = installCalendar({ title: 'Family', source: GOOGLE_SOURCE });
  Calendar.createCalendar.mockResolvedValue(createDeviceCalendar());

  await applyChanges({ createdEntries: [ALL_DAY_ENTRY] });

  expect(familyCalendar.createEvent).not.toHaveBeenCalled();
  expect(Calendar.createCalendar.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: { title: 'Trestle', entityType: 'event', sourceId: 'local-source' },
      android: { title: 'Trestle', accessLevel: 'owner', source: { isLocalAccount: true } },
    }),
  );
});

const FOREIGN_CALENDARS = {
  'read-only': { allowsModifications: false },
  ...Platform.select({ android: { Google: { source: GOOGLE_SOURCE } } }),
};

test.each(Object.keys(FOREIGN_CALENDARS))('a %s "Trestle" calendar is left alone', async (kind) => {
  const calendar = installCalendar(FOREIGN_CALENDARS[kind]);

  await phoneCalendar.deleteCalendar();

  expect(calendar.delete).not.toHaveBeenCalled();
});

test('a hidden calendar is reported as unreadable, not as empty', async () => {
  installCalendar({ isVisible: false });

  expect(await phoneCalendar.listEntries()).toBeNull();
});

test('showCalendar makes a hidden calendar visible', async () => {
  const calendar = installCalendar({ isVisible: false, update: jest.fn() });

  await phoneCalendar.showCalendar();

  expect(calendar.update).toHaveBeenCalledWith({ isVisible: true });
});

test('a subscription opens the system’s sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await phoneCalendar.openSubscription('https://example.org/events.ics');

  expect([...Linking.openURL.mock.calls, ...share.mock.calls]).toEqual(
    Platform.select({
      ios: [['webcal://example.org/events.ics']],
      android: [[{ message: 'https://example.org/events.ics' }]],
    }),
  );
});
