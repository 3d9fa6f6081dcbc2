/** Returns the ids of the new roles. */
export async function insertRoles(client, calendarId, roles) {
  const { rows } = await client.query(
    `insert into roles (calendar_id, name, preset, permissions, is_default)
     select $1, name, preset, permissions, "isDefault" is true
     from jsonb_to_recordset($2)
       as role (name text, preset text, permissions text[], "isDefault" boolean)
     returning id`,
    [calendarId, JSON.stringify(roles)],
  );
  return rows.map((row) => row.id);
}

export async function listCalendarRoles(client, calendarId) {
  const { rows } = await client.query(
    `select r.id, r.name, r.preset, r.permissions, r.version, r.is_default as "isDefault",
       (
         select count(*) from membership_roles mr
         join users u on u.id = mr.user_id
         where mr.calendar_id = $1 and mr.role_id = r.id and u.deleted_at is null
       ) as "memberCount",
       (select count(*) from offices o where o.calendar_id = $1 and o.role_id = r.id) as "officeCount"
     from roles r
     where r.calendar_id = $1
     order by r.preset <> 'advisor', cardinality(r.permissions) desc, r.name`,
    [calendarId],
  );
  return rows;
}

export async function updateRoleFields(client, { roleId, name, preset, permissions }) {
  await client.query(
    'update roles set name = $2, preset = $3, permissions = $4, version = version + 1 where id = $1',
    [roleId, name, preset, permissions],
  );
}

export async function deleteRoleRow(client, roleId) {
  await client.query('delete from roles where id = $1', [roleId]);
}
