// An offset is a number of minutes before an occurrence starts.
import { formatCount } from '../../lib/text';

export const MAX_OFFSET_COUNT = 3;
export const DAY_MINUTES = 1440;
export const MAX_OFFSET_MINUTES = 7 * DAY_MINUTES;

const UNIT_MINUTES = { week: MAX_OFFSET_MINUTES, day: DAY_MINUTES, hour: 60, minute: 1 };

/** Longest first, without duplicates. An all-day occurrence counts whole days only. */
export function normalizeOffsets(offsets, allDay) {
  const roundedOffsets = offsets.map((offset) => offset - (allDay ? offset % DAY_MINUTES : 0));
  return [...new Set(roundedOffsets)].sort((a, b) => b - a);
}

/** "2 hours", "90 minutes", or for zero "At start" or "On the day". */
export function formatOffset(offset, allDay) {
  if (offset === 0) return allDay ? 'On the day' : 'At start';
  const unit = Object.keys(UNIT_MINUTES).find((name) => offset % UNIT_MINUTES[name] === 0);
  return formatCount(offset / UNIT_MINUTES[unit], unit);
}

export function formatOffsets(offsets, allDay) {
  return offsets.map((offset) => formatOffset(offset, allDay)).join(', ') || 'None';
}

/** Reads a typed number of `unit`s, such as "1.5" hours. Returns `{ offset }` or `{ error }`. */
export function parseCustomOffset(text, unit) {
  const numberText = text.trim().replace(/,(?=\d{3}$)/, '');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(numberText)) return { error: 'Enter a number, like 2 or 1.5.' };

  const offset = Math.round(Number(numberText) * UNIT_MINUTES[unit]);
  return offset > MAX_OFFSET_MINUTES
    ? { error: 'Reminders can be up to 7 days before.' }
    : { offset };
}

/** `rsvps` includes the answers of the user's dependents. */
function hasDefaultReminders({ isBookmarked, rsvps }) {
  return isBookmarked || rsvps.some(({ answer }) => answer !== 'no');
}

/** The occurrence's own `reminderOffsets`, or else `defaultOffsets` if it is saved or attended. */
export function getEffectiveOffsets(occurrence, defaultOffsets) {
  const offsets =
    occurrence.reminderOffsets ?? (hasDefaultReminders(occurrence) ? defaultOffsets : []);
  return normalizeOffsets(offsets, occurrence.allDay);
}
