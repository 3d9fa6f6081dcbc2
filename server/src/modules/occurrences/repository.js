import { MAX_OCCURRENCE_DAY_COUNT } from '../recurrence/schedule.js';
import {
  createOccurrenceJsonSql,
  DESCRIPTION,
  IS_VISIBLE,
  SINGLE_OCCURRENCE_SQL,
  TITLE,
  TYPE,
  VENUE,
} from './occurrenceSql.js';

const LAST_DATE = '2999-12-31';

// $2 and $3 are the date range; $4 and $5 the cursor. The starts_at bounds only narrow the index scan.
const IS_IN_PAGE_RANGE = `
  o.end_date >= $2::date and o.start_date <= $3::date
  and o.starts_at < ($3::date + 2)::timestamptz
  and (o.starts_at, o.id) > (
    coalesce($4::timestamptz, ($2::date - ${MAX_OCCURRENCE_DAY_COUNT + 1})::timestamptz),
    coalesce($5::uuid, '00000000-0000-0000-0000-000000000000')
  )`;

const SEARCH_TEXT = `normalize_search_text(
  concat_ws(' ', ${TITLE}, ${DESCRIPTION}, ${VENUE} ->> 'name', ${VENUE} ->> 'address', c.name))`;

// $8 is the type and $9 the search patterns.
const MATCHING_EVENT_SQL = `
  select e.id from events e
  join calendars c on c.id = e.calendar_id
  where ($8::text is null or ${TYPE} = $8)
    and ${SEARCH_TEXT} like all (array(select normalize_search_text(unnest($9::text[]))))`;

// Text is matched once per event, and again only for a date with overrides.
const MATCHES_FILTER = `
  case when o.overrides is null
    then o.event_id in (
      select matching.id from (select null::jsonb as overrides) o,
        lateral (${MATCHING_EVENT_SQL} and e.calendar_id = viewer.calendar_id) matching)
    else exists (${MATCHING_EVENT_SQL} and e.id = o.event_id)
  end`;

const HIDDEN_EVENT_IDS = `array(
  select id from events
  where calendar_id = viewer.calendar_id
    and not is_event_visible(visibility, taken_down_at, viewer.is_member))`;

/**
 * Takes one page from the index range of each visible calendar and merges them. The merge sorts row
 * addresses (`ctid`), not whole rows. The parameters are those of `listPageValues`, then the
 * calendar ids, or null for the viewer's follows.
 */
export function createCalendarRowSql(filterSql = 'true') {
  return `
    select * from occurrences where ctid = any (array(
      select page.ctid
      from unnest(
        coalesce($7::uuid[], array(select calendar_id from follows where user_id = $1))
      ) calendar (id)
      cross join lateral (
        select * from calendar_viewers where calendar_id = calendar.id and user_id = $1 offset 0
      ) viewer
      cross join lateral (
        select o.ctid, o.starts_at, o.id from occurrences o
        where o.calendar_id = viewer.calendar_id and ${IS_IN_PAGE_RANGE}
          and o.event_id <> all (${HIDDEN_EVENT_IDS}) and ${filterSql}
        order by o.starts_at, o.id limit $6
      ) page
      order by page.starts_at, page.id limit $6))`;
}

const CALENDAR_PAGE_SQL = createOccurrenceJsonSql(createCalendarRowSql());
const FILTERED_CALENDAR_PAGE_SQL = createOccurrenceJsonSql(createCalendarRowSql(MATCHES_FILTER));

const BOOKMARK_PAGE_SQL = createOccurrenceJsonSql(`
  select o.* from bookmarks b
  join occurrences o on o.id = b.occurrence_id
  where b.user_id = $1 and ${IS_IN_PAGE_RANGE} and ${IS_VISIBLE}
  order by o.starts_at, o.id limit $6`);

export function listPageValues({ userId, fromDate, toDate = LAST_DATE, afterKey, limit }) {
  const [afterStartsAt, afterId] = afterKey ?? [null, null];
  return [userId, fromDate, toDate, afterStartsAt, afterId, limit];
}

function createSearchPatterns(search) {
  return search.split(/[\s.,#]+/).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}

export async function listCalendarOccurrences(client, { calendarIds, type, search, ...page }) {
  const values = [...listPageValues(page), calendarIds && [...new Set(calendarIds)]];
  const patterns = search ? createSearchPatterns(search) : [];
  const query =
    type || search
      ? {
          name: 'filterOccurrences',
          text: FILTERED_CALENDAR_PAGE_SQL,
          values: [...values, type, patterns],
        }
      : { name: 'listOccurrences', text: CALENDAR_PAGE_SQL, values };

  const { rows } = await client.query(query);
  return rows;
}

export async function listBookmarkedOccurrences(client, page) {
  const { rows } = await client.query({
    name: 'listBookmarkedOccurrences',
    text: BOOKMARK_PAGE_SQL,
    values: listPageValues(page),
  });
  return rows;
}

export async function findVisibleOccurrenceJson(client, { occurrenceId, userId }) {
  const { rows } = await client.query({
    name: 'findVisibleOccurrence',
    text: SINGLE_OCCURRENCE_SQL,
    values: [userId, occurrenceId],
  });
  return rows[0]?.json;
}

export async function findVisibleOccurrence(client, query) {
  const json = await findVisibleOccurrenceJson(client, query);
  return json && JSON.parse(json);
}

/**
 * Keeps a concurrent edit from cancelling or deleting the row until the transaction ends. Two RSVPs
 * under a shared lock would deadlock on `going_count`.
 */
export async function lockOccurrenceRow(client, occurrenceId) {
  await client.query({
    name: 'lockOccurrenceRow',
    text: 'select from occurrences where id = $1 for no key update',
    values: [occurrenceId],
  });
}
