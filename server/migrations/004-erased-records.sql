-- Filled by a restore, so that a device that sends its old changes again revives nothing.
create table erased_records (
  team_id uuid not null references team_counters on delete cascade,
  id uuid not null,
  erased_at timestamptz not null,
  primary key (team_id, id)
);
