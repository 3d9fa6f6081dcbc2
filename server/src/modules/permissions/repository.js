/** Returns the caller's relation to a calendar, or undefined if the calendar does not exist. */
export async function findCalendarAccess(client, { userId, now }, calendarId) {
  const { rows } = await client.query({
    name: 'findCalendarAccess',
    text: `select
             p.user_id is not null as "isMember",
             coalesce(p.is_advisor, false) as "isAdvisor",
             coalesce(p.permissions, '{}') as permissions,
             exists (
               select from member_viewers v where v.calendar_id = $1 and v.user_id = $2
             ) as "isMemberViewer"
           from calendars c
           left join effective_permissions($3) p on p.calendar_id = $1 and p.user_id = $2
           where c.id = $1 and c.taken_down_at is null`,
    values: [calendarId, userId, now],
  });
  return rows[0];
}
