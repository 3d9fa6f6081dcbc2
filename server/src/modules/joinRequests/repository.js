import { GUARDIAN_CONTACTS_SQL } from '../guardianships/repository.js';

export async function listPendingRequests(client, { calendarId, afterKey, limit }) {
  const [afterRequestedAt, afterUserId] = afterKey ?? [null, null];
  const { rows } = await client.query(
    `select u.id as "userId", u.display_name as "displayName", u.email, u.phone,
       u.is_dependent as "isDependent", m.note, m.is_invited as "isInvited",
       m.requested_at as "requestedAt", ${GUARDIAN_CONTACTS_SQL} as guardians
     from memberships m
     join users u on u.id = m.user_id
     where m.calendar_id = $1 and m.status = 'requested' and u.deleted_at is null
       and ($2::timestamptz is null or (m.requested_at, u.id) > ($2, $3::uuid))
     order by m.requested_at, u.id limit $4`,
    [calendarId, afterRequestedAt, afterUserId, limit],
  );
  return rows;
}
