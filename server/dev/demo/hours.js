import { addDays } from '../../src/lib/time.js';
import { recordAttendance } from '../../src/modules/attendance/service.js';
import { createEntries } from '../../src/modules/hours/service.js';
import { listOccurrences } from '../../src/modules/occurrences/service.js';

// The test logins follow the first three calendars.
const SEEDED_CALENDAR_COUNT = 3;

// Every `memberInterval`-th member of the roster, counted from its end, takes part.
const MANUAL_ACTIVITIES = [
  { title: 'Shoveling for neighbors', dayOffset: -5, hours: 1.75, memberInterval: 3 },
  { title: 'Animal shelter shift', dayOffset: -19, hours: 4, memberInterval: 5 },
  { title: 'Library book sale', dayOffset: -33, hours: 2.5, memberInterval: 2 },
  { title: 'School supply drive', dayOffset: -190, hours: 6, memberInterval: 4 },
];

async function seedAttendance(client, caller, { calendar, today }) {
  const { items } = await listOccurrences(client, caller, {
    calendarIds: [calendar.id],
    fromDate: addDays(today, -45),
    toDate: addDays(today, -1),
    limit: 20,
  });
  for (const [occurrenceIndex, { id, status }] of items.entries()) {
    if (status === 'cancelled') continue;
    const attendeeIds = calendar.memberIds.filter(
      (_, index) => (index + occurrenceIndex) % 5 !== 3,
    );
    for (const userId of attendeeIds) {
      await recordAttendance(client, caller, { occurrenceId: id, userId });
    }
  }
}

async function seedManualEntries(client, caller, { calendar, today }) {
  for (const { title, dayOffset, hours, memberInterval } of MANUAL_ACTIVITIES) {
    const userIds = calendar.memberIds
      .toReversed()
      .filter((_, index) => index % memberInterval === 1);
    const date = addDays(today, dayOffset);
    await createEntries(client, caller, { calendarId: calendar.id, userIds, title, date, hours });
  }
}

export async function seedHours(client, { calendars, today, now }) {
  for (const calendar of calendars.slice(0, SEEDED_CALENDAR_COUNT)) {
    const caller = { userId: calendar.advisorId, now };
    await seedAttendance(client, caller, { calendar, today });
    await seedManualEntries(client, caller, { calendar, today });
  }
}
