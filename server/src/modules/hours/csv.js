import { stringify } from 'csv-stringify/sync';
import { HOURS_STEP } from './schemas.js';

export const CSV_REPORTS = {
  hours: {
    filters: { minHours: HOURS_STEP },
    columns: {
      date: 'Date',
      displayName: 'Member',
      title: 'Activity',
      hours: 'Hours',
      recordedByName: 'Recorded by',
      correctedByName: 'Corrected by',
    },
  },
  attendance: {
    filters: { source: 'attendance' },
    columns: { date: 'Date', title: 'Event', displayName: 'Member', recordedByName: 'Recorded by' },
  },
};

const { compare } = new Intl.Collator('en-US');

function compareEntries(a, b) {
  return (
    compare(a.date, b.date) || compare(a.title, b.title) || compare(a.displayName, b.displayName)
  );
}

export function writeCsv(entries, columns) {
  return stringify(entries.toSorted(compareEntries), {
    columns,
    header: true,
    // Excel reads a file without a byte order mark in the system's legacy encoding.
    bom: true,
    escape_formulas: true,
    // Unquoted, a semicolon or tab starts a new cell in some locales, and that cell can be a formula.
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
