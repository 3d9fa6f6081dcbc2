const REQUEST_COLUMNS = `
  r.id, r.name, r.organization, r.address, r.place ->> 'city' as city, r.place ->> 'state' as state,
  r.contact_role as "contactRole", r.note, r.status, r.reason, r.calendar_id as "calendarId",
  r.created_at as "createdAt"`;

const REQUESTER_COLUMN = `
  json_build_object(
    'id', u.id, 'displayName', u.display_name, 'email', u.email,
    'birthYear', u.birth_year, 'birthMonth', u.birth_month
  ) as requester`;

/** Returns undefined if the user already has a pending request for the same name. */
export async function insertCalendarRequest(client, { userId, now }, request) {
  const { name, organization, address, place, contactRole, note } = request;
  const { rows } = await client.query(
    `insert into calendar_requests as r
       (user_id, created_at, name, organization, address, place, contact_role, note)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict do nothing
     returning ${REQUEST_COLUMNS}`,
    [userId, now, name, organization, address, JSON.stringify(place), contactRole, note],
  );
  return rows[0];
}

export async function listUserCalendarRequests(client, userId) {
  const { rows } = await client.query(
    `select ${REQUEST_COLUMNS} from calendar_requests r
     where r.user_id = $1
     order by r.created_at desc, r.id`,
    [userId],
  );
  return rows;
}

export async function listPendingRequests(client, { afterKey, limit }) {
  const { rows } = await client.query(
    `select ${REQUEST_COLUMNS}, ${REQUESTER_COLUMN}
     from calendar_requests r
     join users u on u.id = r.user_id and u.deleted_at is null
     where r.status = 'pending' and (r.created_at, r.id) > ($1, $2)
     order by r.created_at, r.id limit $3`,
    [...afterKey, limit],
  );
  return rows;
}

export async function lockCalendarRequest(client, calendarRequestId) {
  const { rows } = await client.query(
    `select ${REQUEST_COLUMNS}, ${REQUESTER_COLUMN}, r.place
     from calendar_requests r
     join users u on u.id = r.user_id and u.deleted_at is null
     where r.id = $1
     for update of r`,
    [calendarRequestId],
  );
  return rows[0];
}

export async function updateRequestDecision(client, calendarRequestId, decision) {
  const { rows } = await client.query(
    `update calendar_requests r set status = $2, reason = $3, calendar_id = $4
     where r.id = $1
     returning ${REQUEST_COLUMNS}`,
    [calendarRequestId, decision.status, decision.reason, decision.calendarId],
  );
  return rows[0];
}

/** Returns whether the user had the request. */
export async function deleteUserCalendarRequest(client, { calendarRequestId, userId }) {
  const { rowCount } = await client.query(
    'delete from calendar_requests where id = $1 and user_id = $2',
    [calendarRequestId, userId],
  );
  return rowCount > 0;
}

/** A null `state` selects every state. */
export async function listOrganizationCalendars(client, { organization, state }) {
  const { rows } = await client.query(
    `select id, name, organization, city, state from calendars
     where organization = $1 and state = coalesce($2, state) and taken_down_at is null
     order by name, id`,
    [organization, state],
  );
  return rows;
}
