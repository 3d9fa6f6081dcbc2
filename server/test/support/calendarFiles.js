export function buildCalendarFile(...lines) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines.flat(), 'END:VCALENDAR', ''].join('\r\n');
}

/** Returns the lines of a VEVENT. Its UID is `title`, unless `lines` has one. */
export function buildFileEvent(title, ...lines) {
  return ['BEGIN:VEVENT', ...lines, `UID:${title}`, `SUMMARY:${title}`, 'END:VEVENT'];
}

/** Five Tuesdays from March 9: the second is deleted, the third moved and the fourth cancelled. */
export const SERIES_LINES = [
  ...buildFileEvent(
    'Stated Meeting',
    'DTSTART;TZID=America/Chicago:20270309T190000',
    'DTEND;TZID=America/Chicago:20270309T203000',
    'RRULE:FREQ=WEEKLY;BYDAY=TU;COUNT=5',
    'EXDATE:20270317T000000Z',
    'LOCATION:Masonic Center\\, 410 Alder St\\, Cedar Falls\\, IA',
  ),
  ...buildFileEvent(
    'Elections',
    'UID:Stated Meeting',
    'RECURRENCE-ID;TZID=America/Chicago:20270323T190000',
    'DTSTART;TZID=America/Chicago:20270324T180000',
    'DURATION:PT2H',
  ),
  ...buildFileEvent(
    'Stated Meeting',
    'RECURRENCE-ID;TZID=America/Chicago:20270330T190000',
    'DTSTART;TZID=America/Chicago:20270330T190000',
    'STATUS:CANCELLED',
  ),
];
