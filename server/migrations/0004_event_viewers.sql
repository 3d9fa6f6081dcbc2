-- Up Migration

-- The only definition of who may see an event, for reads and for notification audiences.
-- The nil UUID stands for a guest. Always constrain user_id. If another table's column constrains
-- it, end the subquery with `offset 0`, or the planner may join each event to every user.
create view event_viewers as
  select e.id as event_id, e.calendar_id, viewer.id as user_id
  from events e
  join calendars c on c.id = e.calendar_id
  cross join (
    select id from users where deleted_at is null
    union all
    select '00000000-0000-0000-0000-000000000000'::uuid
  ) viewer
  cross join lateral (
    select exists (
      select from member_viewers m where m.calendar_id = c.id and m.user_id = viewer.id
    ) as is_member
    -- Prevents inlining, which would repeat the lookup for each event of the calendar.
    offset 0
  ) membership
  where e.taken_down_at is null and c.taken_down_at is null
    and (membership.is_member or (e.visibility = 'public' and c.visibility = 'public'));
