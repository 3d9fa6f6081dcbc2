const TAKEDOWN_TABLES = { calendar: 'calendars', event: 'events' };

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
       where e.taken_down_at is not null
     ) takedown
     where ("createdAt", id) > ($1, $2)
     order by "createdAt", id limit $3`,
    [...afterKey, limit],
  );
  return rows;
}

/** A null `takenDownAt` restores the target. Returns whether the target exists. */
export async function updateTakedown(client, { targetType, targetId }, takenDownAt) {
  const { rowCount } = await client.query(
    `update ${TAKEDOWN_TABLES[targetType]} set taken_down_at = $2 where id = $1`,
    [targetId, takenDownAt],
  );
  return rowCount > 0;
}
