create table rotations (
  team_id uuid primary key references team_counters on delete cascade,
  last_member_id uuid not null
);
