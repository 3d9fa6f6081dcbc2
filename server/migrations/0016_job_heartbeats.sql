-- Up Migration

-- When a worker last reported that it was running a job of the queue.
create table job_heartbeats (
  job_id bigint primary key,
  reported_at timestamptz not null
);
