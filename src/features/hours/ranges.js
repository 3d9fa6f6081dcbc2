import { formatDate } from '../../lib/dates';

export function getYearRange(today) {
  const year = today.slice(0, 4);
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
}

/** "Jan 1 – Jun 30, 2027", or "Nov 15, 2026 – Mar 14, 2027". */
export function formatRange({ fromDate, toDate }) {
  const isSameYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  const start = formatDate(fromDate, isSameYear ? 'MMM d' : 'MMM d, yyyy');
  return `${start} – ${formatDate(toDate, 'MMM d, yyyy')}`;
}
