-- Up Migration

alter table memberships
  add column note text not null default '' check (char_length(note) <= 300),
  add column requested_at timestamptz,
  add column is_invited boolean not null default false,
  add column decline_reason text check (char_length(decline_reason) <= 300),
  -- When a manager last declined or removed the user.
  add column rejected_at timestamptz,
  add column is_blocked boolean not null default false,
  add check (not is_blocked or status in ('declined', 'removed'));

-- The default role is given to each new member.
alter table roles add column is_default boolean not null default false;
create unique index on roles (calendar_id) where preset = 'advisor';

create table invites (
  id uuid primary key default gen_random_uuid(),
  calendar_id uuid not null references calendars on delete cascade,
  code text not null unique check (code ~ '^[A-Z0-9]{8}$'),
  kind text not null check (kind in ('standard', 'instant')),
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on invites (calendar_id);
