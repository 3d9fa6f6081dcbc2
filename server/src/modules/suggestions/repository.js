import { parsePosterId } from '../posters/url.js';

// A date that a series split moved to a new event takes its suggestion with it.
const SUGGESTION_TABLES = `
  suggestions s
  left join occurrences o on o.id = s.occurrence_id
  join events e on e.id = coalesce(o.event_id, s.event_id) and e.taken_down_at is null
  join users author on author.id = s.author_id and author.deleted_at is null`;

/** Selects the suggestions for events that the user $1 can see. */
const VISIBLE_SUGGESTION_SQL = `
  select s.id, s.calendar_id as "calendarId", c.name as "calendarName", e.id as "eventId",
    coalesce(o.overrides ->> 'title', e.title) as "eventTitle", e.rrule is not null as "isSeries",
    s.occurrence_id as "occurrenceId", s.occurrence_date as "occurrenceDate",
    coalesce(s.occurrence_id, (
      select id from occurrences where event_id = e.id
      order by ends_at < s.created_at, starts_at limit 1
    )) as "firstOccurrenceId",
    s.base_version as "baseVersion", s.status = 'open' and e.version <> s.base_version as "isStale",
    s.changes, s.note, s.author_id as "authorId", author.display_name as "authorName", s.status,
    s.reason, reviewer.display_name as "reviewerName", s.created_at as "createdAt",
    s.reviewed_at as "reviewedAt"
  from ${SUGGESTION_TABLES}
  join calendars c on c.id = s.calendar_id
  left join users reviewer on reviewer.id = s.reviewed_by and reviewer.deleted_at is null
  where exists (select from event_viewers v where v.event_id = e.id and v.user_id = $1)
    and exists (select from member_viewers m where m.calendar_id = c.id and m.user_id = $1)`;

function findSuggestedPosterId(changes) {
  return parsePosterId(changes.find(({ field }) => field === 'posterUrl')?.to);
}

async function listNewestFirst(client, { userId, afterKey, limit }, filterSql, filterValues) {
  const [afterCreatedAt, afterId] = afterKey ?? [];
  const { rows } = await client.query(
    `${VISIBLE_SUGGESTION_SQL} and ${filterSql}
       and ($2::timestamptz is null or (s.created_at, s.id) < ($2, $3::uuid))
     order by s.created_at desc, s.id desc limit $4`,
    [userId, afterCreatedAt, afterId, limit, ...filterValues],
  );
  return rows;
}

export function listCalendarSuggestionRows(client, { calendarId, state, ...page }) {
  const filterSql = `s.calendar_id = $5 and (s.status = 'open') = $6`;
  return listNewestFirst(client, page, filterSql, [calendarId, state === 'open']);
}

export function listOwnSuggestionRows(client, { eventId, ...page }) {
  const filterSql = 's.author_id = $1 and ($5::uuid is null or e.id = $5)';
  return listNewestFirst(client, page, filterSql, [eventId]);
}

export async function findVisibleSuggestion(client, { suggestionId, userId }) {
  const { rows } = await client.query(`${VISIBLE_SUGGESTION_SQL} and s.id = $2`, [
    userId,
    suggestionId,
  ]);
  return rows[0];
}

export async function countOpenSuggestions(client, calendarId) {
  const { rows } = await client.query(
    `select count(*) from ${SUGGESTION_TABLES} where s.calendar_id = $1 and s.status = 'open'`,
    [calendarId],
  );
  return rows[0].count;
}

export async function listOpenSuggestionsOfAuthor(client, { calendarId, authorId }) {
  const { rows } = await client.query(
    `select id, event_id as "eventId", occurrence_id as "occurrenceId", changes, note
     from suggestions where calendar_id = $1 and author_id = $2 and status = 'open'`,
    [calendarId, authorId],
  );
  return rows;
}

export async function lockSuggestionRow(client, suggestionId) {
  await client.query('select from suggestions where id = $1 for update', [suggestionId]);
}

/** `snapshot` is the event, or its one date, that `changes` start from. Returns the new id. */
export async function insertSuggestion(client, { userId, now }, suggestion) {
  const { snapshot, occurrenceId, changes, note } = suggestion;
  const { rows } = await client.query(
    `insert into suggestions (calendar_id, event_id, base_version, occurrence_id, occurrence_date,
       changes, poster_id, note, author_id, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     returning id`,
    [
      snapshot.calendarId,
      snapshot.id,
      snapshot.version,
      occurrenceId,
      occurrenceId && snapshot.startDate,
      JSON.stringify(changes),
      findSuggestedPosterId(changes),
      note,
      userId,
      now,
    ],
  );
  return rows[0].id;
}

export async function updateSuggestionChanges(client, { suggestionId, snapshot, changes }) {
  await client.query(
    `update suggestions
     set event_id = $2, base_version = $3, changes = $4,
       occurrence_date = case when occurrence_id is not null then $5::date end
     where id = $1`,
    [suggestionId, snapshot.id, snapshot.version, JSON.stringify(changes), snapshot.startDate],
  );
}

export async function updateSuggestionStatus(client, caller, { suggestionId, status, reason }) {
  await client.query(
    `update suggestions set status = $2, reason = $3, reviewed_by = $4, reviewed_at = $5
     where id = $1`,
    [suggestionId, status, reason, caller.userId, caller.now],
  );
}

export async function deleteSuggestion(client, suggestionId) {
  await client.query('delete from suggestions where id = $1', [suggestionId]);
}
