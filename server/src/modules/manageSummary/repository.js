export async function findCalendarCounts(client, { calendarId, now }) {
  const { rows } = await client.query(
    `select roster.*, c.visibility,
       (select count(*) from roles where calendar_id = $1) as "roleCount",
       (
         select count(*) from events e
         where e.calendar_id = $1 and e.taken_down_at is null and exists (
           select from occurrences o
           where o.event_id = e.id and o.status = 'scheduled' and o.ends_at > $2
         )
       ) as "upcomingEventCount",
       (
         select mode() within group (order by term_end) from installations
         where calendar_id = $1
           and ($2::timestamptz at time zone c.time_zone)::date between term_start and term_end
       ) as "termEnd",
       json_build_object(
         'hasMeetingSchedule', c.meeting_schedule <> '',
         'hasEvents', exists (select from events where calendar_id = $1),
         'hasInvited', exists (select from invites where calendar_id = $1)
           or exists (select from memberships where calendar_id = $1 and joined_at > c.created_at),
         'hasOfficeRoles', exists (select from offices where calendar_id = $1 and role_id is not null),
         'hasInstallations', exists (select from installations where calendar_id = $1)
       ) as setup
     from calendars c
     cross join (
       select count(*) filter (where m.status = 'requested') as "requestCount",
         count(*) filter (where m.status = 'active') as "memberCount"
       from memberships m
       join users u on u.id = m.user_id
       where m.calendar_id = $1 and u.deleted_at is null
     ) roster
     where c.id = $1`,
    [calendarId, now],
  );
  return rows[0];
}
