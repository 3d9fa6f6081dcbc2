-- Up Migration

-- Users who see what a member of the calendar sees: active members, and those of their guardians
-- whom the calendar does not block. A pair can repeat, so query it with `exists`.
create or replace view member_viewers as
  select calendar_id, user_id from memberships where status = 'active'
  union all
  select m.calendar_id, g.guardian_id
  from memberships m
  join guardianships g on g.dependent_id = m.user_id
  where m.status = 'active' and not exists (
    select from memberships b
    where b.calendar_id = m.calendar_id and b.user_id = g.guardian_id and b.is_blocked
  );
