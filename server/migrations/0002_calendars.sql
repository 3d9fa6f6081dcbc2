-- Up Migration

create table calendars (
  id uuid primary key default gen_random_uuid(),
  name text not null check (char_length(name) between 1 and 120),
  organization text not null check (organization in ('demolay', 'jobsDaughters', 'rainbow')),
  description text not null default '' check (char_length(description) <= 5000),
  address text not null default '',
  city text not null,
  state text not null,
  -- Coordinates of the city, never of the address.
  lat double precision not null,
  lng double precision not null,
  time_zone text not null,
  meeting_schedule text not null default '',
  visibility text not null default 'members' check (visibility in ('public', 'members')),
  version integer not null default 1,
  created_at timestamptz not null,
  taken_down_at timestamptz
);

create table follows (
  user_id uuid not null references users on delete cascade,
  calendar_id uuid not null references calendars on delete cascade,
  primary key (user_id, calendar_id)
);
create index on follows (calendar_id, user_id);

create table memberships (
  calendar_id uuid not null references calendars on delete cascade,
  user_id uuid not null references users on delete cascade,
  status text not null check (status in ('requested', 'active', 'declined', 'removed')),
  joined_at timestamptz,
  primary key (calendar_id, user_id)
);
create index on memberships (user_id);

create table roles (
  id uuid primary key default gen_random_uuid(),
  calendar_id uuid not null references calendars on delete cascade,
  name text not null check (char_length(name) between 1 and 120),
  preset text not null check (preset in ('member', 'officer', 'scribe', 'serviceLead', 'advisor')),
  permissions text[] not null check (
    permissions <@ '{editEvents,reviewSuggestions,reviewRequests,manageMembers,recordHours}'
  ),
  version integer not null default 1,
  unique (calendar_id, id)
);

-- The composite foreign keys below reject a role, office or member of another calendar.
create table membership_roles (
  calendar_id uuid not null,
  user_id uuid not null,
  role_id uuid not null,
  primary key (calendar_id, user_id, role_id),
  foreign key (calendar_id, user_id) references memberships on delete cascade,
  foreign key (calendar_id, role_id) references roles (calendar_id, id) on delete cascade
);

create table offices (
  id uuid primary key default gen_random_uuid(),
  calendar_id uuid not null references calendars on delete cascade,
  title text not null check (char_length(title) between 1 and 120),
  role_id uuid,
  sort_order integer not null,
  unique (calendar_id, id),
  foreign key (calendar_id, role_id) references roles (calendar_id, id) on delete set null (role_id)
);

create table installations (
  id uuid primary key default gen_random_uuid(),
  calendar_id uuid not null,
  office_id uuid not null,
  user_id uuid not null,
  term_start date not null,
  term_end date not null check (term_end >= term_start),
  slate_id uuid not null,
  foreign key (calendar_id, office_id) references offices (calendar_id, id) on delete cascade,
  foreign key (calendar_id, user_id) references memberships on delete cascade
);
create index on installations (calendar_id, user_id);
create index on installations (office_id);

-- One row per active member: the union of direct roles and of the roles of offices whose term
-- covers the calendar's local date at `instant`.
create function effective_permissions(instant timestamptz)
returns table (calendar_id uuid, user_id uuid, is_advisor boolean, permissions text[])
language sql stable as $$
  select
    m.calendar_id,
    m.user_id,
    exists (
      select from membership_roles mr
      join roles r on r.id = mr.role_id
      where mr.calendar_id = m.calendar_id and mr.user_id = m.user_id and r.preset = 'advisor'
    ),
    array(
      select distinct unnest(r.permissions)
      from roles r
      where r.id in (
        select mr.role_id from membership_roles mr
        where mr.calendar_id = m.calendar_id and mr.user_id = m.user_id
        union all
        select o.role_id from installations i
        join offices o on o.id = i.office_id
        where i.calendar_id = m.calendar_id and i.user_id = m.user_id
          and (instant at time zone c.time_zone)::date between i.term_start and i.term_end
      )
    )
  from memberships m
  join calendars c on c.id = m.calendar_id
  where m.status = 'active' and c.taken_down_at is null
$$;

-- Users who see what a member of the calendar sees: active members and their guardians.
-- A pair can repeat, so query it with `exists`.
create view member_viewers as
  select calendar_id, user_id from memberships where status = 'active'
  union all
  select m.calendar_id, g.guardian_id
  from memberships m
  join guardianships g on g.dependent_id = m.user_id
  where m.status = 'active';
