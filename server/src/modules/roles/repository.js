export async function insertRoles(client, calendarId, roles) {
  await client.query(
    `insert into roles (calendar_id, name, preset, permissions)
     select $1, name, preset, permissions
     from jsonb_to_recordset($2) as role (name text, preset text, permissions text[])`,
    [calendarId, JSON.stringify(roles)],
  );
}
