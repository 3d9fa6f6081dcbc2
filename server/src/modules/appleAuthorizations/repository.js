export async function saveAuthorization(client, { subject, clientId, refreshToken }) {
  await client.query(
    `insert into apple_authorizations (subject, client_id, refresh_token) values ($1, $2, $3)
     on conflict (subject) do update set client_id = $2, refresh_token = $3`,
    [subject, clientId, refreshToken],
  );
}

/** Returns the authorizations that belong to no account and to no unfinished sign-in. */
export async function listUnusedAuthorizations(client, now) {
  const { rows } = await client.query(
    `select a.subject, a.client_id as "clientId", a.refresh_token as "refreshToken"
     from apple_authorizations a
     where not exists (
       select from platform_identities i where i.provider = 'apple' and i.subject = a.subject
     ) and not exists (
       select from auth_flows f
       where f.state -> 'identity' ->> 'subject' = a.subject and f.expires_at > $1
     )`,
    [now],
  );
  return rows;
}

export async function deleteAuthorization(client, { subject, refreshToken }) {
  await client.query('delete from apple_authorizations where subject = $1 and refresh_token = $2', [
    subject,
    refreshToken,
  ]);
}
