import { Temporal } from 'temporal-polyfill';

const MORNING_START_HOUR = 7;
const MORNING_END_HOUR = 12;
// The second morning makes up for a worker that was stopped during the first.
const DUE_DAY_COUNT = 2;

/** Returns the recipient's current week (from Monday) or month, and whether its digest is due. */
export function getDigestPeriod({ digest, timeZone }, now) {
  const time = Temporal.Instant.fromEpochMilliseconds(now.getTime()).toZonedDateTimeISO(timeZone);
  const today = time.toPlainDate();
  const [dayNumber, dayCount] =
    digest === 'weekly' ? [today.dayOfWeek, today.daysInWeek] : [today.day, today.daysInMonth];
  const isMorning = time.hour >= MORNING_START_HOUR && time.hour < MORNING_END_HOUR;

  return {
    today: today.toString(),
    startDate: today.subtract({ days: dayNumber - 1 }).toString(),
    endDate: today.add({ days: dayCount - dayNumber }).toString(),
    dayCount,
    isDue: isMorning && dayNumber <= DUE_DAY_COUNT,
  };
}
