import { addDays, countDaysBetween } from '../../../lib/time.js';
import { listRuleDates } from '../../recurrence/rules.js';
import { convertToZone } from './schedules.js';

export const overlapsRange = ({ startDate, endDate }, { fromDate, toDate }) =>
  startDate <= toDate && endDate >= fromDate;

/** Returns the date of the series that an EXDATE or RECURRENCE-ID names. */
function getRecurrenceDate(wallClock, { allDay, timeZone }, { floatingZone }) {
  if (!allDay) return convertToZone(wallClock, timeZone).date;
  // Exchange writes the date of an all-day series as local midnight, sometimes converted to UTC.
  const isConvertedMidnight = wallClock.timeZone === 'UTC' && wallClock.time !== '00:00';
  if (!isConvertedMidnight) return wallClock.date;
  const { date, time } = convertToZone(wallClock, floatingZone);
  return time > '12:00' ? addDays(date, 1) : date;
}

function scheduleDate(schedule, date) {
  return {
    ...schedule,
    startDate: date,
    endDate: addDays(date, countDaysBetween(schedule.startDate, schedule.endDate)),
  };
}

/** Lists the rule's dates that can matter to `range`. With COUNT, the list starts at the first. */
function listCandidateDates({ rrule, schedule }, overrideDates, range) {
  const dayCount = countDaysBetween(schedule.startDate, schedule.endDate);
  const bounds = [addDays(range.fromDate, -dayCount), range.toDate, ...overrideDates].sort();
  const fromDate = rrule.includes('COUNT=') ? schedule.startDate : bounds[0];
  return listRuleDates({ rrule, startDate: schedule.startDate }, fromDate, bounds.at(-1));
}

/** Starts the series at its first date in the range, so that earlier dates are not created. */
function buildSeries(master, { ruleDates, excludedDates, overridesByDate }, range) {
  const getInstance = (date) =>
    overridesByDate.get(date) ?? { ...master, schedule: scheduleDate(master.schedule, date) };
  const rangeDates = ruleDates.filter(
    (date) => !excludedDates.has(date) && overlapsRange(getInstance(date).schedule, range),
  );
  if (rangeDates.length === 0) return [];

  const [firstDate] = rangeDates;
  const skippedCount = ruleDates.indexOf(firstDate);
  return [
    {
      ...master,
      schedule: scheduleDate(master.schedule, firstDate),
      rrule: master.rrule.replace(/(?<=COUNT=)\d+/, (count) => count - skippedCount),
      excludedDates: [...excludedDates].filter((date) => date > firstDate),
      overrides: ruleDates
        .filter((date) => date >= firstDate && overridesByDate.has(date))
        .map((date) => ({ ...overridesByDate.get(date), recurrenceDate: date })),
      instances: rangeDates.map(getInstance),
    },
  ];
}

export function createSingleEvent(entry, uid = entry.uid) {
  return { ...entry, uid, rrule: null, excludedDates: [], overrides: [], instances: [entry] };
}

function inheritFields(override, master) {
  return {
    ...override,
    fields: { ...override.fields, title: override.fields.title ?? master.fields.title },
    isPrivate: override.isPrivate || master.isPrivate,
    isCancelled: override.isCancelled || master.isCancelled,
  };
}

/**
 * Returns the events of a master Entry and its overrides: the series, and a single event for each
 * date that the rule does not produce (an RDATE, or a DTSTART that is off the rule).
 */
export function expandMaster(master, overrides, context) {
  const { schedule, rrule, uid } = master;
  const getDate = (wallClock) => getRecurrenceDate(wallClock, schedule, context);
  const overridesByDate = new Map(
    overrides.map((override) => [getDate(override.recurrenceId), inheritFields(override, master)]),
  );
  const excludedDates = new Set(
    master.exclusions.map(getDate).filter((date) => !overridesByDate.has(date)),
  );
  const ruleDates = rrule ? listCandidateDates(master, overridesByDate.keys(), context.range) : [];
  const ruleDateSet = new Set(ruleDates);

  const isCovered = ({ startDate, startTime }) =>
    excludedDates.has(startDate) ||
    overridesByDate.has(startDate) ||
    (ruleDateSet.has(startDate) && startTime === schedule.startTime);
  const getUid = ({ startDate, startTime }) =>
    !rrule && startDate === schedule.startDate && startTime === schedule.startTime
      ? uid
      : `${uid}/${startDate}/${startTime}`;

  const singleEvents = [
    ...[schedule, ...master.addedSchedules]
      .filter((added) => !isCovered(added))
      .map((added) => createSingleEvent({ ...master, schedule: added }, getUid(added))),
    ...[...overridesByDate]
      .filter(([date]) => !ruleDateSet.has(date))
      .map(([startDate, override]) =>
        createSingleEvent(override, getUid({ ...schedule, startDate })),
      ),
  ];
  return [
    ...buildSeries(master, { ruleDates, excludedDates, overridesByDate }, context.range),
    ...singleEvents.filter((event) => overlapsRange(event.schedule, context.range)),
  ];
}
