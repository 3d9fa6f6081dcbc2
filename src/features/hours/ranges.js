import { formatPeriod } from '../../lib/dates';

export function getYearRange(today) {
  const year = today.slice(0, 4);
  return { fromDate: `${year}-01-01`, toDate: `${year}-12-31` };
}

export const formatRange = ({ fromDate, toDate }) => formatPeriod(fromDate, toDate);
