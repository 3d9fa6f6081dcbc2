/** Selects whole `HourEntry` objects from the row `h`. Append a where clause. */
export const ENTRY_SQL = `
  select h.id, h.version, h.calendar_id as "calendarId", c.name as "calendarName",
    h.user_id as "userId", u.display_name as "displayName", h.source, h.title, h.date, h.hours,
    recorder.display_name as "recordedByName", corrector.display_name as "correctedByName"
  from hour_entries h
  join calendars c on c.id = h.calendar_id
  join users u on u.id = h.user_id and u.deleted_at is null
  left join users recorder on recorder.id = h.recorded_by and recorder.deleted_at is null
  left join users corrector on corrector.id = h.corrected_by and corrector.deleted_at is null`;

export async function findEntry(client, entryId) {
  const { rows } = await client.query(`${ENTRY_SQL} where h.id = $1`, [entryId]);
  return rows[0];
}

export async function lockEntry(client, entryId) {
  await client.query('select from hour_entries where id = $1 for update', [entryId]);
  return findEntry(client, entryId);
}

/** Lists entries, newest first. `filters` needs `calendarId` or `userId`; the rest are optional. */
export async function listEntries(client, filters) {
  const { calendarId, userId, fromDate, toDate, source, minHours = 0, afterKey, limit } = filters;
  const [afterDate, afterId] = afterKey ?? [null, null];
  const { rows } = await client.query(
    `${ENTRY_SQL}
     where ${calendarId ? 'h.calendar_id' : 'h.user_id'} = $1
       and h.user_id = coalesce($2, h.user_id)
       and h.date between coalesce($3::date, '-infinity') and coalesce($4::date, 'infinity')
       and h.source = coalesce($5, h.source) and h.hours >= $6
       and ($7::date is null or (h.date, h.id) < ($7, $8::uuid))
     order by h.date desc, h.id desc limit $9`,
    [calendarId ?? userId, userId, fromDate, toDate, source, minHours, afterDate, afterId, limit],
  );
  return rows;
}

/** The form can be edited after a lost response, so a retry replaces the values that it stored. */
export async function insertManualEntries(client, caller, entries) {
  const { calendarId, userIds, title, date, hours, idempotencyKey } = entries;
  await client.query(
    `insert into hour_entries (calendar_id, user_id, source, title, date, hours, recorded_by,
       recorded_at, idempotency_key)
     select $1, id, 'manual', $3, $4, $5, $6, $7, $8 from users where id = any ($2) order by id
     on conflict (calendar_id, user_id, idempotency_key) do update
       set title = excluded.title, date = excluded.date, hours = excluded.hours
       where hour_entries.version = 1`,
    [calendarId, userIds, title, date, hours, caller.userId, caller.now, idempotencyKey],
  );
}

export async function updateEntry(client, caller, { entryId, title, date, hours }) {
  await client.query(
    `update hour_entries
     set title = $2, date = $3, hours = $4, corrected_by = $5, version = version + 1
     where id = $1 and (title, date, hours) is distinct from ($2, $3, $4)`,
    [entryId, title, date, hours, caller.userId],
  );
}

export async function deleteEntry(client, entryId) {
  await client.query('delete from hour_entries where id = $1', [entryId]);
}

export async function findCurrentTerm(client, calendarId, now) {
  const { rows } = await client.query(
    'select from_date as "fromDate", to_date as "toDate" from current_term($1, $2)',
    [calendarId, now],
  );
  return rows[0];
}

/** One row per active member, and per former member with an entry in the range. */
export async function listMemberTotals(client, { calendarId, fromDate, toDate }) {
  const { rows } = await client.query(
    `select u.id as "userId", u.display_name as "displayName",
       active.user_id is not null as "isActive", coalesce(total.hours, 0) as hours,
       coalesce(total.attendance_count, 0) as "attendanceCount"
     from (select user_id from memberships where calendar_id = $1 and status = 'active') active
     full join (
       select user_id, sum(hours) as hours,
         count(*) filter (where source = 'attendance') as attendance_count
       from hour_entries where calendar_id = $1 and date between $2 and $3
       group by user_id
     ) total on total.user_id = active.user_id
     join users u on u.id = coalesce(active.user_id, total.user_id) and u.deleted_at is null
     order by hours desc, u.display_name, u.id`,
    [calendarId, fromDate, toDate],
  );
  return rows;
}

export async function listFamilyTotals(client, { userId, now }) {
  const { rows } = await client.query(
    `select u.id as "userId", u.display_name as "displayName",
       coalesce(sum(total."totalHours"), 0) as "totalHours",
       coalesce(
         json_agg(total order by total."calendarName") filter (where total."totalHours" > 0), '[]'
       ) as calendars
     from users u
     left join lateral (
       select c.id as "calendarId", c.name as "calendarName", sum(h.hours) as "totalHours",
         coalesce(
           sum(h.hours) filter (where h.date between term.from_date and term.to_date), 0
         ) as "termHours"
       from hour_entries h
       join calendars c on c.id = h.calendar_id
       cross join current_term(c.id, $2) term
       where h.user_id = u.id
       group by c.id
     ) total on true
     where u.id = any ($1::uuid || array(select dependent_id from guardianships where guardian_id = $1))
       and u.deleted_at is null
     group by u.id
     order by u.id <> $1, u.display_name, u.id`,
    [userId, now],
  );
  return rows;
}

export async function getTermHourTotal(client, { calendarId, now }) {
  const { rows } = await client.query(
    `select coalesce(sum(h.hours), 0) as hours
     from current_term($1, $2) term
     join hour_entries h on h.calendar_id = $1 and h.date between term.from_date and term.to_date
     join users u on u.id = h.user_id and u.deleted_at is null`,
    [calendarId, now],
  );
  return rows[0].hours;
}
