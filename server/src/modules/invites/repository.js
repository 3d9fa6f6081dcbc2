const INVITE_COLUMNS = `
  i.id, i.calendar_id as "calendarId", i.code, i.kind, i.created_at as "createdAt",
  i.expires_at as "expiresAt"`;

/** Returns undefined if another invite has `code`. */
export async function insertInvite(client, { calendarId, code, kind, now, expiresAt }) {
  const { rows } = await client.query(
    `insert into invites as i (calendar_id, code, kind, created_at, expires_at)
     values ($1, $2, $3, $4, $5)
     on conflict (code) do nothing
     returning ${INVITE_COLUMNS}`,
    [calendarId, code, kind, now, expiresAt],
  );
  return rows[0];
}

export async function listValidInvites(client, { calendarId, now }) {
  const { rows } = await client.query(
    `select ${INVITE_COLUMNS} from invites i
     where i.calendar_id = $1 and i.expires_at > $2
     order by i.created_at desc, i.id`,
    [calendarId, now],
  );
  return rows;
}

export async function findValidInvite(client, { code, now }) {
  const { rows } = await client.query(
    `select ${INVITE_COLUMNS} from invites i
     join calendars c on c.id = i.calendar_id
     where i.code = $1 and i.expires_at > $2 and c.taken_down_at is null`,
    [code, now],
  );
  return rows[0];
}

export async function deleteInvite(client, inviteId) {
  await client.query('delete from invites where id = $1', [inviteId]);
}

export async function deleteExpiredInvites(client, { calendarId, now }) {
  await client.query('delete from invites where calendar_id = $1 and expires_at <= $2', [
    calendarId,
    now,
  ]);
}
