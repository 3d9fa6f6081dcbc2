const INSTALLATION_COLUMNS = `
  i.id, i.office_id as "officeId", i.user_id as "userId", u.display_name as "displayName",
  i.term_start as "termStart", i.term_end as "termEnd"`;

/** Lists a calendar's past, current and future terms, earliest first. */
export async function listInstallations(client, calendarId) {
  const { rows } = await client.query(
    `select ${INSTALLATION_COLUMNS}
     from installations i
     join users u on u.id = i.user_id and u.deleted_at is null
     where i.calendar_id = $1
     order by i.term_start, i.id`,
    [calendarId],
  );
  return rows;
}

export async function insertSlate(client, { calendarId, termStart, termEnd, assignments }) {
  await client.query(
    `insert into installations (calendar_id, office_id, user_id, term_start, term_end, slate_id)
     select $1, "officeId", "userId", $2, $3, $4
     from jsonb_to_recordset($5) as assignment ("officeId" uuid, "userId" uuid)`,
    [calendarId, termStart, termEnd, crypto.randomUUID(), JSON.stringify(assignments)],
  );
}

export async function updateInstallationTerm(client, { installationId, termStart, termEnd }) {
  await client.query('update installations set term_start = $2, term_end = $3 where id = $1', [
    installationId,
    termStart,
    termEnd,
  ]);
}

export async function shortenInstallations(client, installationIds, termEnd) {
  await client.query(
    'update installations set term_end = least(term_end, $2) where id = any ($1)',
    [installationIds, termEnd],
  );
}

export async function deleteInstallation(client, installationId) {
  await client.query('delete from installations where id = $1', [installationId]);
}

export async function deleteTermTransitions(client, installationId, kinds) {
  await client.query(
    'delete from term_transitions where installation_id = $1 and kind = any ($2)',
    [installationId, kinds],
  );
}

/**
 * Records the term edges of the last `lookbackDays` local dates that have no record yet, and
 * returns only those. A term begins on `term_start` and has ended on the day after `term_end`.
 */
export async function insertDueTermTransitions(client, { now, lookbackDays }) {
  const { rows } = await client.query(
    `with inserted as (
       insert into term_transitions (installation_id, kind, recorded_at)
       select i.id, edge.kind, $1
       from installations i
       join calendars c on c.id = i.calendar_id and c.taken_down_at is null
       join users u on u.id = i.user_id and u.deleted_at is null
       join memberships m on m.calendar_id = i.calendar_id and m.user_id = i.user_id
       cross join lateral (
         values ('began', i.term_start), ('ended', i.term_end + 1)
       ) edge (kind, date)
       where m.status = 'active'
         and ($1::timestamptz at time zone c.time_zone)::date - edge.date between 0 and $2
       order by i.id, edge.kind
       on conflict do nothing
       returning installation_id, kind
     )
     select i.id as "installationId", inserted.kind, i.calendar_id as "calendarId",
       i.user_id as "userId", o.title as "officeTitle"
     from inserted
     join installations i on i.id = inserted.installation_id
     join offices o on o.id = i.office_id`,
    [now, lookbackDays],
  );
  return rows;
}
