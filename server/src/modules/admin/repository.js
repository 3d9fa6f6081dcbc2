const TAKEDOWN_TABLES = { calendar: 'calendars', event: 'events' };
const TAKEDOWN_ROWS_SQL = {
  calendar: `
    select id, id as "calendarId", name as title, taken_down_at is not null as "isTakenDown"
    from calendars where id = $1`,
  // "This and following" edits divide a series into several events.
  event: `
    select id, calendar_id as "calendarId", title, taken_down_at is not null as "isTakenDown"
    from events where id = $1 or series_id = (select series_id from events where id = $1)`,
};

export async function findAccountByEmail(client, email) {
  const { rows } = await client.query(
    `select id as "userId", display_name as "displayName"
     from users where email = $1 and deleted_at is null`,
    [email],
  );
  return rows[0];
}

/** Returns whether an account has `email`. */
export async function grantAdminByEmail(client, email) {
  const { rowCount } = await client.query(
    'update users set is_admin = true where email = $1 and deleted_at is null',
    [email],
  );
  return rowCount > 0;
}

export async function listCalendarsWithoutAdvisor(client, { afterKey, limit }) {
  const { rows } = await client.query(
    `select c.id, c.name, c.organization, c.city, c.state, c.created_at as "createdAt"
     from calendars c
     where c.taken_down_at is null and (c.created_at, c.id) > ($1, $2)
       and not exists (
         select from membership_roles mr
         join roles r on r.id = mr.role_id and r.preset = 'advisor'
         join memberships m on m.calendar_id = mr.calendar_id and m.user_id = mr.user_id
         join users u on u.id = mr.user_id and u.deleted_at is null
         where mr.calendar_id = c.id and m.status = 'active'
       )
     order by c.created_at, c.id limit $3`,
    [...afterKey, limit],
  );
  return rows;
}

/** A divided series is listed once. */
export async function listTakedowns(client, { afterKey, limit }) {
  const { rows } = await client.query(
    `select * from (
       select 'calendar' as "targetType", id, name as title, name as "calendarName",
         taken_down_at as "createdAt"
       from calendars where taken_down_at is not null
       union all
       select 'event', e.id, e.title, c.name, e.taken_down_at
       from events e
       join calendars c on c.id = e.calendar_id
       where e.taken_down_at is not null and not exists (
         select from events part
         where part.series_id = e.series_id and part.taken_down_at is not null and part.id < e.id
       )
     ) takedown
     where ("createdAt", id) > ($1, $2)
     order by "createdAt", id limit $3`,
    [...afterKey, limit],
  );
  return rows;
}

/** Returns `{ id, calendarId, title, isTakenDown }` of each row that a takedown applies to. */
export async function lockTakedownRows(client, { targetType, targetId }) {
  const { rows } = await client.query(
    `${TAKEDOWN_ROWS_SQL[targetType]} order by id for no key update`,
    [targetId],
  );
  return rows;
}

/** A null `takenDownAt` restores the rows. */
export async function updateTakedown(client, { targetType, ids, takenDownAt }) {
  await client.query(
    `update ${TAKEDOWN_TABLES[targetType]} set taken_down_at = $2 where id = any ($1)`,
    [ids, takenDownAt],
  );
}
