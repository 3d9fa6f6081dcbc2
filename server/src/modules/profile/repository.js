const SETTING_COLUMNS = { homeZipCode: 'home_zip_code' };

export async function findUser(client, userId) {
  const { rows } = await client.query({
    name: 'findUser',
    text: `select id, display_name as "displayName", email, is_admin as "isAdmin",
             home_zip_code as "homeZipCode",
             array(
               select calendar_id from follows where user_id = $1 order by calendar_id
             ) as "followedCalendarIds"
           from users where id = $1`,
    values: [userId],
  });
  return rows[0];
}

/** Updates only the columns of the settings present in `changes`. */
export async function updateUserSettings(client, userId, changes) {
  const names = Object.keys(changes);
  if (names.length === 0) return;

  const assignments = names.map((name, index) => `${SETTING_COLUMNS[name]} = $${index + 2}`);
  await client.query(`update users set ${assignments.join(', ')} where id = $1`, [
    userId,
    ...Object.values(changes),
  ]);
}
