alter table customers
  add merged_into_id uuid check (merged_into_id is null or deleted_at is not null),
  add distinct_from uuid[] not null,
  add foreign key (team_id, merged_into_id) references customers initially deferred;
create index on customers (team_id, merged_into_id) where merged_into_id is not null;

create table imports (
  team_id uuid not null references team_counters on delete cascade,
  id uuid not null,
  user_id uuid not null,
  kind text not null check (kind in ('customer', 'listing', 'request')),
  file_name text not null,
  added integer not null,
  version bigint not null,
  created_at timestamptz not null,
  kept integer,
  primary key (team_id, id)
);

-- Written outside an import's transaction, so that any server process can tell how far it is.
create table import_progress (
  team_id uuid not null references team_counters on delete cascade,
  id uuid not null,
  share real not null,
  primary key (team_id, id)
);
