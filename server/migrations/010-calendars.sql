create table calendar_feeds (
  team_id uuid not null,
  user_id uuid not null,
  token text not null unique,
  primary key (team_id, user_id),
  foreign key (team_id, user_id) references users on delete cascade
);
create index on calendar_feeds (user_id);

create table google_link_attempts (
  session_id uuid primary key references sessions on delete cascade,
  state text not null,
  expires_at timestamptz not null
);

-- The last two refer to no record: events at Google are removed after their user, their
-- appointment or their whole team is gone.
create table google_links (
  id uuid primary key default gen_random_uuid(),
  team_id uuid not null,
  -- Null once the link only waits to be revoked.
  user_id uuid unique,
  subject text not null,
  sealed_grant text not null
);
create index on google_links (subject);

create table google_events (
  team_id uuid not null,
  appointment_id uuid not null,
  subject text not null,
  user_id uuid,
  -- In place of a user who left: the link that removes the event before it is revoked.
  retired_link_id uuid references google_links on delete cascade,
  generation integer not null,
  primary key (team_id, appointment_id, subject)
);
create index on google_events (user_id);
create index on google_events (retired_link_id) where retired_link_id is not null;
