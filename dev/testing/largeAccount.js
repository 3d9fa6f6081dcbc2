import { addDaysToDate } from '../../src/lib/dates';
import { buildCalendar, buildOccurrence, buildProfile, createId } from './builders';

const CALENDAR_COUNT = 20;
const OCCURRENCE_COUNT = 2000;
// From the day after the tests' initial date to the end of the cached range.
const FIRST_DATE = '2027-03-02';
const DAY_COUNT = 120;
const DESCRIPTION = 'Doors open at 6:30. Bring a dish to share, and don’t forget your dues card. ';

/** Returns createTestApp options with 20 followed calendars and 2,000 upcoming occurrences. */
export function buildLargeAccount() {
  const calendars = Array.from({ length: CALENDAR_COUNT }, (_, index) =>
    buildCalendar({ id: createId(), name: `Chapter ${index + 1}` }),
  );
  const occurrences = Array.from({ length: OCCURRENCE_COUNT }, (_, index) => {
    const calendar = calendars[index % CALENDAR_COUNT];
    return buildOccurrence({
      title: `Event ${index + 1}`,
      description: DESCRIPTION.repeat(4),
      calendarId: calendar.id,
      calendarName: calendar.name,
      startDate: addDaysToDate(FIRST_DATE, Math.floor((index * DAY_COUNT) / OCCURRENCE_COUNT)),
      posterUrl: index % 3 === 0 ? `/v1/posters/${createId()}` : null,
    });
  });
  const profile = buildProfile({ followedCalendarIds: calendars.map(({ id }) => id) });
  return { profile, calendars, occurrences };
}
