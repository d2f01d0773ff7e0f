create table team_counters (
  team_id uuid primary key,
  version bigint not null default 0,
  latest jsonb not null default '{}',
  removals_from bigint not null default 0
) with (fillfactor = 50);

alter table accounts add foreign key (team_id) references team_counters;

create table change_receipts (
  team_id uuid not null references team_counters on delete cascade,
  id uuid not null,
  refusal jsonb,
  primary key (team_id, id)
);

create table removals (
  team_id uuid not null references team_counters on delete cascade,
  version bigint not null,
  type text not null,
  record_id uuid not null,
  audience uuid[],
  removed_at timestamptz not null,
  primary key (team_id, version)
);

-- Templates for record tables. They hold no rows.
create table record_columns (
  team_id uuid not null,
  id uuid not null,
  version bigint not null,
  audience uuid[],
  stamps jsonb not null,
  primary key (team_id, id)
);
create index on record_columns (team_id, version);

create table tracked_columns (
  like record_columns including all,
  created_at timestamptz not null,
  updated_at timestamptz not null,
  deleted_at timestamptz,
  deleted_with uuid
);
create index on tracked_columns (team_id, deleted_at) where deleted_at is not null;
