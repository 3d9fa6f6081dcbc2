import { ENTRY_SQL } from '../hours/repository.js';

/** Active members, and former members who are marked present. Those who answered going are first. */
export async function listRoster(client, { id, calendarId }) {
  const { rows } = await client.query(
    `with entry as (${ENTRY_SQL} where h.occurrence_id = $1)
     select u.id as "userId", u.display_name as "displayName", r.answer, to_json(entry) as entry
     from (
       select user_id from memberships where calendar_id = $2 and status = 'active'
       union
       select "userId" from entry
     ) roster
     join users u on u.id = roster.user_id and u.deleted_at is null
     left join rsvps r on r.occurrence_id = $1 and r.user_id = u.id
     left join entry on entry."userId" = u.id
     order by r.answer is distinct from 'going', lower(u.display_name), u.id`,
    [id, calendarId],
  );
  return rows;
}

/** Returns the id of the user's entry for the occurrence. An existing entry keeps its values. */
export async function insertAttendanceEntry(client, caller, { occurrence, userId, hours }) {
  const { id, calendarId, title, startDate } = occurrence;
  // Unlike `do nothing`, the empty update locks the existing row and returns it.
  const { rows } = await client.query(
    `insert into hour_entries (calendar_id, user_id, source, occurrence_id, title, date, hours,
       recorded_by, recorded_at)
     values ($1, $2, 'attendance', $3, $4, $5, $6, $7, $8)
     on conflict (occurrence_id, user_id) do update set version = hour_entries.version
     returning id`,
    [calendarId, userId, id, title, startDate, hours, caller.userId, caller.now],
  );
  return rows[0].id;
}
