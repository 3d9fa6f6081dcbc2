-- Up Migration

-- Who may see an event is the conjunction of calendar_viewers and is_event_visible.

-- The nil UUID stands for a guest. Always constrain user_id. If another table's column constrains
-- it, end the subquery with `offset 0`, or the planner may join each calendar to every user.
create view calendar_viewers as
  select c.id as calendar_id, viewer.id as user_id, membership.is_member
  from calendars c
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
  where c.taken_down_at is null and (membership.is_member or c.visibility = 'public');

create function is_event_visible(visibility text, taken_down_at timestamptz, is_member boolean)
returns boolean language sql immutable parallel safe
return taken_down_at is null and (is_member or visibility = 'public');

create or replace view event_viewers as
  select e.id as event_id, e.calendar_id, v.user_id
  from events e
  join calendar_viewers v on v.calendar_id = e.calendar_id
  where is_event_visible(e.visibility, e.taken_down_at, v.is_member);

-- A page of occurrences lists the events that its viewer may not see, which are usually few.
create index on events (calendar_id) include (id, visibility, taken_down_at)
  where taken_down_at is not null or visibility <> 'public';
