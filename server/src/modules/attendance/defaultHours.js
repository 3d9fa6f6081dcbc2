import { countDaysBetween, HOUR_MS } from '../../lib/time.js';
import { HOURS_STEP, MAX_ENTRY_HOURS } from '../hours/schemas.js';

const WORKDAY_HOURS = 8;

function measureHours({ allDay, startDate, endDate, startsAt, endsAt }) {
  const elapsedHours = (Date.parse(endsAt) - Date.parse(startsAt)) / HOUR_MS;
  if (allDay || elapsedHours > 24)
    return (countDaysBetween(startDate, endDate) + 1) * WORKDAY_HOURS;
  return Math.round(elapsedHours / HOURS_STEP) * HOURS_STEP;
}

/** Returns the hours that attending `occurrence` earns: 0 unless it is a service event. */
export function getDefaultHours(occurrence) {
  if (occurrence.type !== 'service') return 0;
  return Math.min(Math.max(measureHours(occurrence), HOURS_STEP), MAX_ENTRY_HOURS);
}
