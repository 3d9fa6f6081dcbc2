import { GUARDIAN_CONTACTS_SQL } from '../guardianships/repository.js';

export async function listActiveMembers(client, { calendarId, now, afterKey, limit }) {
  const [afterName, afterUserId] = afterKey ?? [null, null];
  const { rows } = await client.query(
    `select u.id as "userId", u.display_name as "displayName", u.email, u.phone,
       u.is_dependent as "isDependent", u.birth_year as "birthYear", u.birth_month as "birthMonth",
       m.joined_at as "joinedAt", p.is_advisor as "isAdvisor",
       ${GUARDIAN_CONTACTS_SQL} as guardians,
       array(
         select json_build_object('id', r.id, 'name', r.name, 'isDefault', r.is_default)
         from membership_roles mr
         join roles r on r.id = mr.role_id
         where mr.calendar_id = $1 and mr.user_id = u.id
         order by cardinality(r.permissions) desc, r.name
       ) as roles,
       coalesce(held.titles, '{}') as "officeTitles",
       coalesce(held.role_ids, '{}') as "officeRoleIds"
     from effective_permissions($2) p
     join memberships m on m.calendar_id = p.calendar_id and m.user_id = p.user_id
     join calendars c on c.id = p.calendar_id
     join users u on u.id = p.user_id
     cross join lateral (
       select array_agg(o.title order by o.sort_order) as titles,
         array_agg(distinct o.role_id) filter (where o.role_id is not null) as role_ids
       from installations i
       join offices o on o.id = i.office_id
       where i.calendar_id = $1 and i.user_id = u.id
         and ($2::timestamptz at time zone c.time_zone)::date between i.term_start and i.term_end
     ) held
     where p.calendar_id = $1 and u.deleted_at is null
       and ($3::text is null or (u.display_name, u.id) > ($3, $4::uuid))
     order by u.display_name, u.id limit $5`,
    [calendarId, now, afterName, afterUserId, limit],
  );
  return rows;
}

export async function listBlockedUserNames(client, { calendarId, afterKey, limit }) {
  const [afterName, afterUserId] = afterKey ?? [null, null];
  const { rows } = await client.query(
    `select u.id as "userId", u.display_name as "displayName"
     from memberships m
     join users u on u.id = m.user_id
     where m.calendar_id = $1 and m.is_blocked and u.deleted_at is null
       and ($2::text is null or (u.display_name, u.id) > ($2, $3::uuid))
     order by u.display_name, u.id limit $4`,
    [calendarId, afterName, afterUserId, limit],
  );
  return rows;
}

export async function findAdvisorCandidate(client, userId) {
  const { rows } = await client.query(
    `select birth_year as "birthYear", birth_month as "birthMonth", is_dependent as "isDependent"
     from users where id = $1 and deleted_at is null`,
    [userId],
  );
  return rows[0];
}

export async function insertMemberRole(client, { calendarId, userId, roleId }) {
  await client.query(
    `insert into membership_roles (calendar_id, user_id, role_id) values ($1, $2, $3)
     on conflict do nothing`,
    [calendarId, userId, roleId],
  );
}

/** Returns false if the member already has the role. */
export async function insertAdvisorRole(client, { calendarId, userId }) {
  const { rowCount } = await client.query(
    `insert into membership_roles (calendar_id, user_id, role_id)
     select $1, $2, id from roles where calendar_id = $1 and preset = 'advisor'
     on conflict do nothing`,
    [calendarId, userId],
  );
  return rowCount > 0;
}

export async function deleteMemberRole(client, { calendarId, userId, roleId }) {
  await client.query(
    'delete from membership_roles where calendar_id = $1 and user_id = $2 and role_id = $3',
    [calendarId, userId, roleId],
  );
}
