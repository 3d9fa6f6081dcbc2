-- Up Migration

-- A guardian cannot remove one who was linked earlier.
alter table guardianships add link_order bigint generated always as identity;

-- Using the code replaces it with the claimant, who has no access until a guardian confirms.
create table guardian_invites (
  dependent_id uuid primary key references users on delete cascade,
  code text unique check (code ~ '^[A-Z0-9]{8}$'),
  claimant_id uuid references users on delete cascade,
  expires_at timestamptz not null,
  check (num_nonnulls(code, claimant_id) = 1)
);
create index on guardian_invites (claimant_id);

-- A dependent owns the challenge that verifies the address of their future account.
alter table challenges
  drop owner_id,
  drop constraint challenges_check,
  add dependent_id uuid references users on delete cascade;
alter table challenges
  add owner_id uuid primary key
    generated always as (coalesce(flow_id, auth_session_id, dependent_id)) stored,
  add check (num_nonnulls(flow_id, auth_session_id, dependent_id) = 1);
create index on challenges (dependent_id);
