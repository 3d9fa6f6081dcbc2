import { countDaysBetween, formatDateWithYear, formatIsoDate, MINUTE_MS } from '../../lib/dates';
import { formatCount } from '../../lib/text';

const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

/** Relative, because a clock time would be mistaken for that of the event. */
function formatAge(createdAt, now) {
  const minuteCount = Math.floor((now - Date.parse(createdAt)) / MINUTE_MS);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;
}

/** Groups `notifications`, newest first, by day. Only today's rows have an `age`. */
export function createInboxRows(notifications, now) {
  const today = formatIsoDate(now);
  const dates = notifications.map(({ createdAt }) => formatIsoDate(createdAt));

  return dates.map((date, index) => ({
    notification: notifications[index],
    dayName:
      RECENT_DAY_NAMES[countDaysBetween(date, today)] ?? formatDateWithYear(date, 'EEEE, MMM d'),
    age: date === today ? formatAge(notifications[index].createdAt, now) : null,
    isFirst: date !== dates[index - 1],
    isLast: date !== dates[index + 1],
  }));
}
