// Splitting a series moves the reported occurrence to a new event, which is then the target.
const TARGET_ID = `coalesce(
  (select o.event_id from occurrences o where o.id = r.occurrence_id), r.event_id, r.calendar_id
)`;

/**
 * A second open report of the same target by the same user replaces the first one's reason. Returns
 * whether the report is new.
 */
export async function upsertReport(client, { userId, now }, report) {
  const newId = crypto.randomUUID();
  const { rows } = await client.query(
    `insert into reports (reporter_id, created_at, calendar_id, event_id, occurrence_id, category,
       note, title, content, poster_id, id)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     on conflict (coalesce(event_id, calendar_id), reporter_id) where status = 'open'
     do update set category = $6, note = coalesce(nullif($7, ''), reports.note)
     returning id`,
    [
      userId,
      now,
      report.calendarId,
      report.eventId,
      report.occurrenceId,
      report.category,
      report.note,
      report.title,
      report.content,
      report.posterId,
      newId,
    ],
  );
  return rows[0].id === newId;
}

export async function countOpenReports(client, reporterId) {
  const { rows } = await client.query(
    `select count(*) from reports where reporter_id = $1 and status = 'open'`,
    [reporterId],
  );
  return rows[0].count;
}

export async function listOpenReports(client, { afterKey, limit, caller }) {
  const { rows } = await client.query(
    `select r.id, r.category, r.note, r.title, r.content, r.created_at as "createdAt",
       case when r.event_id is null then 'calendar' else 'event' end as "targetType",
       ${TARGET_ID} as "targetId",
       r.event_id is not null and not exists (select from events where id = ${TARGET_ID})
         as "isTargetDeleted",
       c.id as "calendarId", c.name as "calendarName", u.display_name as "reporterName",
       case when r.poster_id is not null then '/v1/admin/reports/' || r.id || '/poster' end
         as "posterUrl",
       (
         select r.occurrence_id from event_viewers v
         where v.event_id = ${TARGET_ID} and v.user_id = $4
       ) as "occurrenceId"
     from reports r
     join calendars c on c.id = r.calendar_id
     left join users u on u.id = r.reporter_id and u.deleted_at is null
     where r.status = 'open' and (r.created_at, r.id) > ($1, $2)
     order by r.created_at, r.id limit $3`,
    [...afterKey, limit, caller.userId],
  );
  return rows;
}

export async function findOpenReportPosterId(client, reportId) {
  const { rows } = await client.query(
    `select poster_id as "posterId" from reports where id = $1 and status = 'open'`,
    [reportId],
  );
  return rows[0]?.posterId;
}

/** Returns whether the report was open. */
export async function dismissOpenReport(client, reportId) {
  const { rowCount } = await client.query(
    `update reports set status = 'dismissed' where id = $1 and status = 'open'`,
    [reportId],
  );
  return rowCount > 0;
}

export async function upholdOpenReports(client, targetIds) {
  await client.query(
    `update reports r set status = 'upheld' where ${TARGET_ID} = any ($1) and r.status = 'open'`,
    [targetIds],
  );
}

export async function deleteClosedReportsBefore(client, cutoffTime) {
  await client.query(`delete from reports where status <> 'open' and created_at < $1`, [
    cutoffTime,
  ]);
}
