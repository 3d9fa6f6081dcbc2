import * as Calendar from 'expo-calendar';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';
import { addDaysToDate, addMonthsToDate, formatIsoDate, parseDate } from '../lib/dates';
import { COLORS } from '../theme/tokens';
import { parsePermissionResponse } from './permissionStatus';

/**
 * @typedef {object} CalendarEntry
 * @property {string} [id] The device's id, once the entry is stored.
 * @property {string} title
 * @property {string} location
 * @property {string} notes
 * @property {boolean} allDay
 * @property {string} start An ISO instant, or the first date when `allDay`.
 * @property {string} end An ISO instant, or the last date when `allDay`.
 * @property {string} [timeZone] Ignored when `allDay`.
 */

// iCloud shares a calendar between an iPhone and an iPad, which would undo each other's changes.
const CALENDAR_TITLE = Platform.isPad ? 'Trestle (iPad)' : 'Trestle';
// EventKit searches at most four years at a time.
const LISTED_PAST_MONTH_COUNT = 11;
const LISTED_FUTURE_MONTH_COUNT = 36;

// iOS stores an all-day event in the device's zone, through the end of its last day. Android stores
// it from UTC midnight to the UTC midnight after its last day.
const ALL_DAY_FORMAT = Platform.select({
  ios: {
    writeDates: ({ start, end }) => ({
      startDate: parseDate(start),
      endDate: parseDate(`${end}T23:59:59`),
    }),
    readDates: ({ startDate, endDate }) => ({
      start: formatIsoDate(startDate),
      end: formatIsoDate(endDate),
    }),
  },
  android: {
    writeDates: ({ start, end }) => ({
      startDate: new Date(`${start}T00:00:00Z`),
      endDate: new Date(`${addDaysToDate(end, 1)}T00:00:00Z`),
      timeZone: 'UTC',
    }),
    readDates: ({ startDate, endDate }) => ({
      start: startDate.slice(0, 10),
      end: addDaysToDate(endDate.slice(0, 10), -1),
    }),
  },
});

function createEventDetails({ title, location, notes, allDay, start, end, timeZone }) {
  const dates = allDay
    ? ALL_DAY_FORMAT.writeDates({ start, end })
    : { startDate: new Date(start), endDate: new Date(end), timeZone };
  return { title, location, notes, allDay, ...dates };
}

function readEntry({ id, title, location, notes, allDay, startDate, endDate }) {
  const dates = allDay
    ? ALL_DAY_FORMAT.readDates({ startDate, endDate })
    : { start: new Date(startDate).toISOString(), end: new Date(endDate).toISOString() };
  return { id, title, location: location ?? '', notes: notes ?? '', allDay, ...dates };
}

// Without the entity type, iOS also requires access to the Reminders app.
const listCalendars = () => Calendar.getCalendars(Calendar.EntityTypes.EVENT);

/** Uses no stored id, so that a reinstalled app finds its calendar again. */
function isTrestleCalendar({ title, allowsModifications, source }) {
  const isOtherAccount = Platform.OS === 'android' && !source?.isLocalAccount;
  return title === CALENDAR_TITLE && allowsModifications && !isOtherAccount;
}

const findCalendar = async () => (await listCalendars()).find(isTrestleCalendar);

/** A Google account refuses new calendars, and iOS hides local ones while iCloud is on. */
async function findIosSource() {
  const sources = (await listCalendars()).map(({ source }) => source);
  return (
    sources.find(({ name }) => name === 'iCloud') ??
    Calendar.getSourcesSync().find(({ type }) => type === Calendar.SourceType.LOCAL)
  );
}

async function createCalendar() {
  const ownership =
    Platform.OS === 'ios'
      ? { entityType: Calendar.EntityTypes.EVENT, sourceId: (await findIosSource())?.id }
      : {
          name: CALENDAR_TITLE,
          source: { name: CALENDAR_TITLE, isLocalAccount: true },
          ownerAccount: CALENDAR_TITLE,
          accessLevel: Calendar.CalendarAccessLevel.OWNER,
        };
  return Calendar.createCalendar({
    title: CALENDAR_TITLE,
    color: COLORS.light.accent,
    ...ownership,
  });
}

function listEvents(calendar) {
  const today = formatIsoDate(new Date());
  return calendar.listEvents(
    parseDate(addMonthsToDate(today, -LISTED_PAST_MONTH_COUNT)),
    parseDate(addMonthsToDate(today, LISTED_FUTURE_MONTH_COUNT)),
  );
}

/** Reads and writes the Trestle calendar on the device, and no other. */
export const phoneCalendar = {
  getPermissionStatus: () => Calendar.getCalendarPermissions().then(parsePermissionResponse),
  requestPermission: () => Calendar.requestCalendarPermissions().then(parsePermissionResponse),

  /**
   * @returns {Promise<CalendarEntry[] | null>} Null while the calendar is hidden on Android, which
   * then lists none of its events.
   */
  async listEntries() {
    const calendar = await findCalendar();
    if (!calendar) return [];
    return calendar.isVisible === false ? null : (await listEvents(calendar)).map(readEntry);
  },

  async showCalendar() {
    const calendar = await findCalendar();
    if (calendar?.isVisible === false) await calendar.update({ isVisible: true });
  },

  /** Creates the calendar if it is missing. */
  async applyChanges({ createdEntries, updatedEntries, deletedIds }) {
    const calendar = (await findCalendar()) ?? (await createCalendar());
    const eventsById = new Map((await listEvents(calendar)).map((event) => [event.id, event]));

    for (const id of deletedIds) await eventsById.get(id).delete();
    for (const entry of updatedEntries) {
      await eventsById.get(entry.id).update(createEventDetails(entry));
    }
    for (const entry of createdEntries) await calendar.createEvent(createEventDetails(entry));
  },

  async deleteCalendar() {
    await (await findCalendar())?.delete();
  },

  /** iOS subscribes through webcal://. Android has no such handler, so it shares the address. */
  openSubscription: (url) =>
    Platform.OS === 'ios'
      ? Linking.openURL(url.replace(/^https?:/, 'webcal:'))
      : Share.share({ message: url }),
};
