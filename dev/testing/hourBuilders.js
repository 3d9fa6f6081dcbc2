import { buildSample } from '../fakeApiServer/openapi';
import { CALENDAR_ID, createId } from './builders';

export function buildHourEntry(overrides) {
  return buildSample('HourEntry', {
    id: createId(),
    version: 1,
    calendarId: CALENDAR_ID,
    userId: createId(),
    displayName: 'Sam Ruiz',
    source: 'attendance',
    title: 'Trail Cleanup',
    date: '2027-02-27',
    hours: 3,
    recordedByName: 'Lee Lead',
    ...overrides,
  });
}
