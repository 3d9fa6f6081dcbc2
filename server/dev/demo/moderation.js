import { addMilliseconds, HOUR_MS } from '../../src/lib/time.js';
import { createCalendarRequest } from '../../src/modules/calendarRequests/service.js';
import { reportCalendar, reportEvent } from '../../src/modules/reports/service.js';
import { insertUserRecord } from '../records.js';

const CALENDAR_REQUESTS = [
  {
    requester: { displayName: 'Carol Jensen', email: 'carol.jensen@example.org', age: 49 },
    name: 'Bluff City Assembly',
    organization: 'rainbow',
    address: '215 Locust St, Dubuque, IA',
    contactRole: 'advisor',
    note: 'I’m the Mother Advisor. We have 14 girls and meet on first and third Sundays.',
  },
  {
    requester: { displayName: 'Tyler Boone', email: 'tyler.boone@example.org', age: 16 },
    name: 'Capitol View DeMolay',
    organization: 'demolay',
    address: '900 Walnut St, Des Moines, IA',
    contactRole: 'member',
    note: '',
  },
];

const createCaller = (userId, now, hoursAgo) => ({
  userId,
  now: addMilliseconds(now, -hoursAgo * HOUR_MS),
});

async function seedReports(client, { calendars, now }) {
  const [, , , eventCalendar, reportedCalendar] = calendars;
  const { rows } = await client.query(
    'select id from occurrences where calendar_id = $1 and starts_at > $2 order by starts_at limit 1',
    [eventCalendar.id, now],
  );
  await reportEvent(client, createCaller(eventCalendar.memberIds[2], now, 5), {
    occurrenceId: rows[0].id,
    category: 'privacy',
    note: 'I don’t think this one was meant to be public.',
  });
  await reportCalendar(client, createCaller(eventCalendar.advisorId, now, 2), {
    calendarId: reportedCalendar.id,
    category: 'other',
    note: 'I heard this assembly merged with Riverbend last fall.',
  });
}

/** Fills each part of the admin queue. */
export async function seedAdminQueue(client, demo) {
  const { calendars, now } = demo;
  for (const [index, { requester, ...fields }] of CALENDAR_REQUESTS.entries()) {
    const userId = await insertUserRecord(client, requester, now);
    await createCalendarRequest(client, createCaller(userId, now, 26 - 20 * index), fields);
  }
  await seedReports(client, demo);

  const calendarWithoutAdvisor = calendars.at(-2);
  await client.query('delete from membership_roles where user_id = $1', [
    calendarWithoutAdvisor.advisorId,
  ]);
}
