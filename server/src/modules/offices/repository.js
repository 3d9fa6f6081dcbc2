export async function insertOffices(client, calendarId, titles) {
  await client.query(
    `insert into offices (calendar_id, title, sort_order)
     select $1, title, sort_order
     from unnest($2::text[]) with ordinality as office (title, sort_order)`,
    [calendarId, titles],
  );
}

export async function listCalendarOffices(client, calendarId) {
  const { rows } = await client.query(
    `select o.id, o.title, o.role_id as "roleId", r.name as "roleName",
       o.is_continuing as "isContinuing"
     from offices o
     left join roles r on r.id = o.role_id
     where o.calendar_id = $1
     order by o.sort_order`,
    [calendarId],
  );
  return rows;
}

/** Lists each office with its holder on `date`; the holder's columns are null for a vacant one. */
export async function listOfficeHolders(client, { calendarId, date }) {
  const { rows } = await client.query(
    `select o.id as "officeId", o.title, holder.*
     from offices o
     left join lateral (
       select u.display_name as "holderName", u.is_dependent as "isDependent",
         i.term_end as "termEnd"
       from installations i
       join users u on u.id = i.user_id and u.deleted_at is null
       join memberships m on m.calendar_id = i.calendar_id and m.user_id = i.user_id
       where i.office_id = o.id and m.status = 'active' and $2 between i.term_start and i.term_end
       limit 1
     ) holder on true
     where o.calendar_id = $1
     order by o.sort_order`,
    [calendarId, date],
  );
  return rows;
}

export async function appendOffice(client, { calendarId, title, roleId, isContinuing }) {
  await client.query(
    `insert into offices (calendar_id, title, role_id, is_continuing, sort_order)
     select $1, $2, $3, $4, coalesce(max(sort_order), 0) + 1 from offices where calendar_id = $1`,
    [calendarId, title, roleId, isContinuing],
  );
}

export async function updateOfficeFields(client, { id, title, roleId, isContinuing }) {
  await client.query(
    'update offices set title = $2, role_id = $3, is_continuing = $4 where id = $1',
    [id, title, roleId, isContinuing],
  );
}

export async function updateOfficeOrder(client, { calendarId, officeIds }) {
  await client.query(
    'update offices set sort_order = array_position($2::uuid[], id) where calendar_id = $1',
    [calendarId, officeIds],
  );
}

export async function deleteOffice(client, officeId) {
  await client.query('delete from offices where id = $1', [officeId]);
}
