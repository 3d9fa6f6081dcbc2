const SETTING_COLUMNS = {
  displayName: 'display_name',
  homeZipCode: 'home_zip_code',
  notifyNew: 'notify_new',
  notifyChanges: 'notify_changes',
  digest: 'digest',
  defaultReminders: 'default_reminders',
};

export async function findUser(client, userId) {
  const { rows } = await client.query({
    name: 'findUser',
    text: `select id, display_name as "displayName", email, phone, is_admin as "isAdmin",
             birth_year as "birthYear", birth_month as "birthMonth",
             home_zip_code as "homeZipCode", notify_new as "notifyNew",
             notify_changes as "notifyChanges", digest, default_reminders as "defaultReminders",
             password_hash is not null as "hasPassword", two_step as "twoStep",
             needs_two_step_review as "needsTwoStepReview", two_step_reset_at as "twoStepResetAt",
             exists (select from sms_opt_outs o where o.phone = users.phone) as "smsOptOut",
             (select count(*) from recovery_codes where user_id = $1) as "recoveryCodeCount",
             array(
               select distinct provider from platform_identities where user_id = $1 order by provider
             ) as providers,
             array(
               select calendar_id from follows where user_id = $1 order by calendar_id
             ) as "followedCalendarIds",
             array(
               select distinct calendar_id from member_viewers where user_id = $1
               order by calendar_id
             ) as "memberCalendarIds"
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
