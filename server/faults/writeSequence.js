// The writes that each calendar of the run receives, and the stored state that follows each.
import { addDays } from '../src/lib/time.js';
import { createCalendarFixture, createMember, EVENT_FIELDS } from '../test/support/fixtures.js';

const START_DATE = addDays(new Date().toISOString(), 7);
const DATE_COUNT = 4;

function createSeriesFields(weekIndex, startTime) {
  const date = addDays(START_DATE, 7 * weekIndex);
  const rrule = `FREQ=WEEKLY;COUNT=${DATE_COUNT - weekIndex}`;
  return { ...EVENT_FIELDS, startDate: date, endDate: date, startTime, rrule };
}

const INITIAL_STATE = {
  pushTokenCount: 0,
  followerCount: 2,
  rsvpCount: 0,
  goingCount: 0,
  bookmarkCount: 0,
  cancelledCount: 0,
  events: [],
  startTimes: [],
  inbox: [],
};

/** `member` answers and so is told by mail; `requester` has a push token and owns `inbox`. */
export const WRITES = [
  {
    createRequest: ({ requester }) => ({
      user: requester,
      method: 'PUT',
      path: '/v1/me/push-token',
      body: { value: crypto.randomUUID(), platform: 'ios' },
    }),
    changes: { pushTokenCount: 1 },
  },
  {
    createRequest: ({ advisor, calendarId, requester }) => ({
      user: advisor,
      method: 'POST',
      path: `/v1/calendars/${calendarId}/join-requests/${requester.id}/approve`,
    }),
    changes: { followerCount: 3 },
    notificationType: 'joinApproved',
  },
  {
    createRequest: ({ advisor, calendarId }) => ({
      user: advisor,
      method: 'POST',
      path: `/v1/calendars/${calendarId}/events`,
      body: createSeriesFields(0, '08:00'),
    }),
    changes: { events: ['v1 08:00'], startTimes: ['08:00', '08:00', '08:00', '08:00'] },
    notificationType: 'created',
  },
  {
    createRequest: ({ member, occurrences }) => ({
      user: member,
      method: 'PUT',
      path: `/v1/occurrences/${occurrences[0].id}/rsvps/${member.id}`,
      body: { answer: 'going' },
    }),
    changes: { rsvpCount: 1, goingCount: 1 },
  },
  {
    createRequest: ({ requester, occurrences }) => ({
      user: requester,
      method: 'PUT',
      path: `/v1/me/bookmarks/${occurrences[1].id}`,
    }),
    changes: { bookmarkCount: 1 },
  },
  {
    createRequest: ({ advisor, occurrences }) => ({
      user: advisor,
      method: 'PUT',
      path: `/v1/events/${occurrences[0].eventId}`,
      body: { ...createSeriesFields(0, '09:00'), baseVersion: 1 },
    }),
    changes: { events: ['v2 09:00'], startTimes: ['09:00', '09:00', '09:00', '09:00'] },
    notificationType: 'rescheduled',
  },
  {
    createRequest: ({ advisor, occurrences }) => ({
      user: advisor,
      method: 'POST',
      path: `/v1/occurrences/${occurrences[0].id}/cancel`,
      body: { baseVersion: 2 },
    }),
    changes: { events: ['v3 09:00'], cancelledCount: 1 },
    notificationType: 'cancelled',
  },
  {
    createRequest: ({ advisor, occurrences }) => ({
      user: advisor,
      method: 'PUT',
      path: `/v1/events/${occurrences[2].eventId}`,
      body: {
        ...createSeriesFields(2, '10:00'),
        baseVersion: 3,
        scope: 'following',
        occurrenceId: occurrences[2].id,
      },
    }),
    changes: { events: ['v4 09:00', 'v4 10:00'], startTimes: ['09:00', '09:00', '10:00', '10:00'] },
    notificationType: 'rescheduled',
  },
];

export async function createSequenceFixture(cluster) {
  const fixture = await createCalendarFixture(cluster);
  const requester = await createMember(cluster, fixture.calendarId, { status: 'requested' });
  return { ...fixture, requester };
}

export async function listStoredOccurrences(pool, calendarId) {
  const { rows } = await pool.query(
    'select id, event_id as "eventId" from occurrences where calendar_id = $1 order by starts_at',
    [calendarId],
  );
  return rows;
}

export function getExpectedState(writeCount) {
  const writes = WRITES.slice(0, writeCount);
  const inbox = writes.flatMap(({ notificationType = [] }) => notificationType);
  return Object.assign({}, INITIAL_STATE, ...writes.map(({ changes }) => changes), { inbox });
}

export async function getStoredState(pool, { calendarId, member, requester }) {
  const { rows } = await pool.query(
    `select
       (select count(*) from push_tokens join auth_sessions s on s.id = auth_session_id
        where s.user_id = $3) as "pushTokenCount",
       (select count(*) from follows where calendar_id = $1) as "followerCount",
       (select count(*) from rsvps where user_id = $2) as "rsvpCount",
       (select coalesce(sum(going_count), 0) from occurrences where calendar_id = $1) as "goingCount",
       (select count(*) from bookmarks where user_id = $3) as "bookmarkCount",
       (select count(*) from occurrences where calendar_id = $1 and is_cancelled) as "cancelledCount",
       array(select 'v' || version || to_char(start_time, ' HH24:MI') from events
             where calendar_id = $1 order by start_date) as events,
       array(select to_char(start_time, 'HH24:MI') from occurrences
             where calendar_id = $1 order by starts_at) as "startTimes",
       array(select type from notifications
             where user_id = $3 order by created_at, sequence_number) as inbox`,
    [calendarId, member.id, requester.id],
  );
  return rows[0];
}
