export async function listUserMemberships(client, { userId, now }) {
  const { rows } = await client.query({
    name: 'listUserMemberships',
    text: `select m.calendar_id as "calendarId", m.status,
             coalesce(p.is_advisor, false) as "isAdvisor",
             coalesce(p.permissions, '{}') as permissions
           from memberships m
           left join effective_permissions($2) p on p.calendar_id = m.calendar_id and p.user_id = $1
           where m.user_id = $1 and m.status <> 'removed'
           order by m.joined_at, m.calendar_id`,
    values: [userId, now],
  });
  return rows;
}
