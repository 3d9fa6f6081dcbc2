import { createOccurrenceSql } from '../occurrences/occurrenceSql.js';
import { createCalendarRowSql, listPageValues } from '../occurrences/repository.js';

// The outer select lets the planner skip the columns that a calendar file has no use for.
const FEED_SQL = `
  select id, version, "updatedAt", title, status, venue, "agendaSessions", description,
    "allDay", "startDate", "endDate", "startsAt", "endsAt"
  from (${createOccurrenceSql(createCalendarRowSql())}) feed`;

/** Returns `{ id, calendarId, token }`; an existing subscription keeps its token. */
export async function upsertSubscription(client, { userId, calendarId, token }) {
  const { rows } = await client.query(
    `insert into subscriptions (user_id, calendar_id, token) values ($1, $2, $3)
     on conflict (user_id, coalesce(calendar_id::text, '')) do update set token = subscriptions.token
     returning id, calendar_id as "calendarId", token`,
    [userId, calendarId, token],
  );
  return rows[0];
}

export async function listUserSubscriptions(client, { userId, afterId, limit }) {
  const { rows } = await client.query(
    `select id, calendar_id as "calendarId" from subscriptions
     where user_id = $1 and ($2::uuid is null or id > $2)
     order by id limit $3`,
    [userId, afterId, limit],
  );
  return rows;
}

/** Returns whether the user had that subscription. */
export async function deleteSubscription(client, { userId, subscriptionId }) {
  const { rowCount } = await client.query(
    'delete from subscriptions where id = $1 and user_id = $2',
    [subscriptionId, userId],
  );
  return rowCount > 0;
}

/** Returns `{ userId, calendarName, calendarIds }`; `calendarName` is null for all follows. */
export async function findSubscriptionByToken(client, token) {
  const { rows } = await client.query({
    name: 'findSubscriptionByToken',
    text: `select s.user_id as "userId", c.name as "calendarName",
             case when s.calendar_id is null
               then array(select calendar_id from follows where user_id = s.user_id)
               else array[s.calendar_id]
             end as "calendarIds"
           from subscriptions s
           join users u on u.id = s.user_id and u.deleted_at is null
           left join calendars c on c.id = s.calendar_id and c.taken_down_at is null
           where s.token = $1`,
    values: [token],
  });
  return rows[0];
}

export async function listFeedOccurrences(client, { calendarIds, ...page }) {
  const { rows } = await client.query({
    name: 'listFeedOccurrences',
    text: FEED_SQL,
    values: [...listPageValues(page), calendarIds],
  });
  return rows;
}
