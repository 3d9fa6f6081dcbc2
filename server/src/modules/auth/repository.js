/** Returns the new user's id, or undefined if `email` was registered in the meantime. */
export async function insertUser(client, user) {
  const { displayName, birthYear, birthMonth, email, passwordHash, now } = user;
  const { rows } = await client.query(
    `insert into users
       (display_name, birth_year, birth_month, email, password_hash, terms_accepted_at, created_at)
     values ($1, $2, $3, $4, $5, $6, $6)
     on conflict (email) do nothing
     returning id`,
    [displayName, birthYear, birthMonth, email, passwordHash, now],
  );
  return rows[0]?.id;
}
