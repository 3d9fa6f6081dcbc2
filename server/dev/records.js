// Direct inserts for the demo data and for test fixtures.
import { createCalendar } from '../src/modules/calendarCreation/service.js';
import { hashPassword } from '../src/modules/credentials/passwords.js';
import { insertFollow } from '../src/modules/follows/repository.js';
import { findCity } from '../src/modules/places/service.js';

export async function insertUserRecord(client, user, now) {
  const { displayName, email, password, age, isAdmin = false, homeZipCode = null } = user;
  const { rows } = await client.query(
    `insert into users (display_name, email, password_hash, birth_year, birth_month, is_admin,
       home_zip_code, created_at)
     values ($1, $2, $3, $4, 1, $5, $6, $7)
     returning id`,
    [
      displayName,
      email,
      password && (await hashPassword(password)),
      now.getUTCFullYear() - age,
      isAdmin,
      homeZipCode,
      now,
    ],
  );
  return rows[0].id;
}

export async function insertCalendarRecord(client, calendar, now) {
  const { city, state, visibility, description, meetingSchedule } = calendar;
  const calendarId = await createCalendar(client, {
    ...calendar,
    place: findCity(city, state),
    now,
  });
  await client.query(
    'update calendars set visibility = $2, description = $3, meeting_schedule = $4 where id = $1',
    [calendarId, visibility, description, meetingSchedule],
  );
  return calendarId;
}

export async function insertMemberRecord(client, member, now) {
  const { calendarId, userId, preset = 'member', status = 'active' } = member;
  await client.query(
    `insert into memberships (calendar_id, user_id, status, joined_at, requested_at)
     values ($1, $2, $3, $4, $5)`,
    [calendarId, userId, status, now, status === 'requested' ? now : null],
  );
  await client.query(
    `insert into membership_roles (calendar_id, user_id, role_id)
     select $1, $2, id from roles where calendar_id = $1 and preset = $3`,
    [calendarId, userId, preset],
  );
  if (status === 'active') await insertFollow(client, { userId, calendarId });
}

/** Installs a member in the office at `sortOrder`, and links the office to the `preset` role. */
export async function insertInstallationRecord(client, installation) {
  const { calendarId, userId, termStart, termEnd } = installation;
  const { sortOrder = 1, preset = 'officer', slateId = crypto.randomUUID() } = installation;
  await client.query(
    `with office as (
       update offices set role_id = (select id from roles where calendar_id = $1 and preset = $3)
       where calendar_id = $1 and sort_order = $2
       returning id
     )
     insert into installations (calendar_id, office_id, user_id, term_start, term_end, slate_id)
     select $1, id, $4, $5, $6, $7 from office`,
    [calendarId, sortOrder, preset, userId, termStart, termEnd, slateId],
  );
}
