// For a recipient whose app has not reported a zone.
const TIME_ZONE = `coalesce(time_zone, 'America/Chicago')`;

export async function updateTimeZone(client, userId, timeZone) {
  await client.query(
    'update users set time_zone = $2 where id = $1 and time_zone is distinct from $2',
    [userId, timeZone],
  );
}

/** Lists each combination of `digest` and `timeZone` that has a recipient. */
export async function listDigestSettings(client) {
  const { rows } = await client.query(
    `select distinct digest, ${TIME_ZONE} as "timeZone" from users where digest <> 'none'`,
  );
  return rows;
}

/** Queues one digest for each recipient of `periods` who has had none since its `startDate`. */
export async function insertDigestMails(client, { periods, now }) {
  const { rowCount } = await client.query(
    `with recipients as (
       update users u set last_digest_date = p."startDate"
       from jsonb_to_recordset($1) as p (digest text, "timeZone" text, "startDate" date)
       where u.digest = p.digest and ${TIME_ZONE} = p."timeZone" and u.deleted_at is null
         and (u.last_digest_date is null or u.last_digest_date < p."startDate")
       returning u.id
     )
     insert into deliveries (kind, user_id, created_at) select 'digestMail', id, $2 from recipients`,
    [JSON.stringify(periods), now],
  );
  return rowCount;
}

export async function findDigestRecipient(client, userId) {
  const { rows } = await client.query(
    `select digest, ${TIME_ZONE} as "timeZone", unsubscribe_token as "unsubscribeToken"
     from users where id = $1 and digest <> 'none'`,
    [userId],
  );
  return rows[0];
}

/** Returns a Map from occurrence id to the types of its changes after `sinceTime`. */
export async function findRecentChangeTypes(client, { occurrenceIds, sinceTime }) {
  const { rows } = await client.query(
    `select occurrence_id as id, array_agg(distinct type) as types from event_changes
     where occurrence_id = any ($1) and created_at > $2
     group by occurrence_id`,
    [occurrenceIds, sinceTime],
  );
  return new Map(rows.map(({ id, types }) => [id, types]));
}

export async function updateDigestToNone(client, unsubscribeToken) {
  const { rowCount } = await client.query(
    `update users set digest = 'none' where unsubscribe_token = $1`,
    [unsubscribeToken],
  );
  return rowCount > 0;
}
