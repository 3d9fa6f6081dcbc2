-- Up Migration

-- Identifies the pasted draft or imported entry that an event came from, so that it is created once.
create table event_source_keys (
  calendar_id uuid not null,
  source_key text not null,
  event_id uuid not null,
  primary key (calendar_id, source_key),
  foreign key (calendar_id, event_id) references events (calendar_id, id) on delete cascade
);
create index on event_source_keys (event_id);
