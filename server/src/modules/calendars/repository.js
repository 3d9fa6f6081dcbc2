import { MIN_UUID } from '../../lib/pagination.js';

const SUMMARY_COLUMNS = `
  c.id, c.name, c.organization, c.city, c.state, c.visibility, c.time_zone as "timeZone",
  json_build_object('lat', c.lat, 'lng', c.lng) as geo`;

export async function listCalendarSummaries(client, { afterId, limit }) {
  const { rows } = await client.query({
    name: 'listCalendarSummaries',
    text: `select ${SUMMARY_COLUMNS} from calendars c
           where c.id > coalesce($1::uuid, '${MIN_UUID}')
             and c.taken_down_at is null
           order by c.id limit $2`,
    values: [afterId, limit],
  });
  return rows;
}

export async function findCalendar(client, calendarId) {
  const { rows } = await client.query(
    `select ${SUMMARY_COLUMNS}, c.version, c.description, c.address,
       c.meeting_schedule as "meetingSchedule",
       (
         select count(*) from memberships m
         join users u on u.id = m.user_id
         where m.calendar_id = c.id and m.status = 'active' and u.deleted_at is null
       ) as "memberCount"
     from calendars c where c.id = $1`,
    [calendarId],
  );
  return rows[0];
}

export async function insertCalendar(client, calendar, now) {
  const { rows } = await client.query(
    `insert into calendars (name, organization, address, city, state, lat, lng, time_zone, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     returning id`,
    [
      calendar.name,
      calendar.organization,
      calendar.address,
      calendar.city,
      calendar.state,
      calendar.lat,
      calendar.lng,
      calendar.timeZone,
      now,
    ],
  );
  return rows[0].id;
}

/** Serializes changes to a calendar's info, roles and roster until the transaction ends. */
export async function lockCalendar(client, calendarId) {
  await client.query('select from calendars where id = $1 for no key update', [calendarId]);
}

export async function updateCalendarInfo(client, calendarId, calendar) {
  await client.query(
    `update calendars
     set name = $2, description = $3, address = $4, meeting_schedule = $5, visibility = $6,
       time_zone = $7, city = $8, state = $9, lat = $10, lng = $11, version = version + 1
     where id = $1`,
    [
      calendarId,
      calendar.name,
      calendar.description,
      calendar.address,
      calendar.meetingSchedule,
      calendar.visibility,
      calendar.timeZone,
      calendar.city,
      calendar.state,
      calendar.lat,
      calendar.lng,
    ],
  );
}

/** Permissions are computed in SQL, and PostgreSQL can lack an alias that Node accepts. */
export async function isDatabaseTimeZone(client, timeZone) {
  const { rowCount } = await client.query('select from pg_timezone_names where name = $1', [
    timeZone,
  ]);
  return rowCount > 0;
}
