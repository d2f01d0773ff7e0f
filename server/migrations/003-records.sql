create domain amount as numeric(15, 2) check (value >= 0);
create domain currency_code as text check (value ~ '^[A-Z]{3}$');
create domain transaction_type as text check (value in ('sale', 'rental', 'other'));
create domain property_type as text check (value in ('flat', 'house', 'land', 'commercial', 'other'));
create domain source_kind as text
  check (value in ('phone', 'walk_in', 'portal', 'social', 'referral', 'other'));

create table teams (
  like tracked_columns including all,
  name text not null,
  country text not null,
  currency currency_code not null,
  time_zone text not null,
  league_enabled boolean not null,
  intake_enabled boolean not null,
  out_of_rotation uuid[] not null,
  response_minutes integer not null check (response_minutes > 0),
  invite_code text not null unique,
  intake_key text unique,
  check (id = team_id),
  foreign key (team_id) references team_counters on delete cascade
);

create table users (
  like tracked_columns including all,
  name text not null,
  email text not null,
  phone text,
  role text not null check (role in ('lead', 'agent')),
  push_opt_in jsonb not null,
  email_opt_in boolean not null,
  google_linked boolean not null,
  foreign key (team_id) references team_counters on delete cascade
);

create table campaigns (
  like tracked_columns including all,
  name text not null,
  active boolean not null,
  cost amount,
  currency currency_code not null,
  foreign key (team_id) references team_counters on delete cascade
);

create table sources (
  like tracked_columns including all,
  name text not null,
  kind source_kind not null,
  active boolean not null,
  foreign key (team_id) references team_counters on delete cascade
);

create table question_sets (
  like tracked_columns including all,
  name text not null,
  questions jsonb not null,
  foreign key (team_id) references team_counters on delete cascade
);

create table league_scores (
  like record_columns including all,
  user_id uuid not null,
  month text not null check (month ~ '^\d{4}-\d{2}$'),
  points integer not null check (points >= 0),
  tier text not null check (tier in ('bronze', 'silver', 'gold', 'platinum')),
  breakdown jsonb not null,
  foreign key (team_id, user_id) references users initially deferred
);
create index on league_scores (team_id, user_id);

create table customers (
  like tracked_columns including all,
  name text not null check (name <> ''),
  phones text[] not null,
  email text,
  tags text[] not null,
  owner_id uuid not null,
  do_not_contact boolean not null,
  creator_id uuid,
  import_id uuid,
  foreign key (team_id, owner_id) references users initially deferred
);
create index on customers (team_id, owner_id);
create index on customers (team_id, email) where email is not null;
create index on customers (team_id, import_id) where import_id is not null;

create table projects (
  like tracked_columns including all,
  name text not null,
  location text,
  description text not null,
  owner_id uuid not null,
  image_ids uuid[] not null,
  creator_id uuid,
  foreign key (team_id, owner_id) references users initially deferred
);

create table listings (
  like tracked_columns including all,
  title text not null,
  property_type property_type not null,
  transaction_type transaction_type not null,
  price amount not null,
  currency currency_code not null,
  area_m2 double precision check (area_m2 > 0),
  rooms text,
  address_text text not null,
  status text not null check (status in ('active', 'reserved', 'sold', 'rented', 'archived')),
  description text not null,
  project_id uuid,
  customer_id uuid,
  owner_id uuid not null,
  image_ids uuid[] not null,
  creator_id uuid,
  import_id uuid,
  foreign key (team_id, project_id) references projects initially deferred,
  foreign key (team_id, customer_id) references customers initially deferred,
  foreign key (team_id, owner_id) references users initially deferred
);
create index on listings (team_id, project_id) where project_id is not null;
create index on listings (team_id, customer_id) where customer_id is not null;
create index on listings (team_id, import_id) where import_id is not null;

create table images (
  like tracked_columns including all,
  owner_type text not null check (owner_type in ('listing', 'project')),
  owner_id uuid not null,
  position double precision not null,
  url text not null,
  width integer not null,
  height integer not null,
  upload_state text not null check (upload_state in ('local', 'uploading', 'done', 'failed')),
  creator_id uuid,
  foreign key (team_id) references team_counters on delete cascade
);
create index on images (team_id, owner_id);

create table requests (
  like tracked_columns including all,
  customer_id uuid not null,
  transaction_type transaction_type not null,
  side text not null check (side in ('seeking', 'offering')),
  property_type property_type not null,
  budget_min amount,
  budget_max amount,
  currency currency_code not null,
  target_area text,
  min_rooms integer,
  min_area_m2 double precision,
  source source_kind not null,
  source_id uuid,
  campaign_id uuid,
  listing_id uuid,
  assignee_id uuid not null,
  shared_with uuid[] not null,
  status text not null check (status in ('new', 'contacted', 'appointment_set', 'offer', 'won', 'lost')),
  lost_reason text,
  description text not null,
  question_set_ids uuid[] not null,
  follow_up_at timestamptz,
  closing_price amount,
  commission amount,
  creator_id uuid,
  import_id uuid,
  check (budget_min <= budget_max),
  check ((status = 'lost') = (lost_reason is not null)),
  foreign key (team_id, customer_id) references customers initially deferred,
  foreign key (team_id, assignee_id) references users initially deferred,
  foreign key (team_id, source_id) references sources initially deferred,
  foreign key (team_id, campaign_id) references campaigns initially deferred,
  foreign key (team_id, listing_id) references listings initially deferred
);
create index on requests (team_id, customer_id);
create index on requests (team_id, assignee_id);
create index on requests (team_id, listing_id) where listing_id is not null;
create index on requests (team_id, import_id) where import_id is not null;

create table appointments (
  like tracked_columns including all,
  request_id uuid not null,
  owner_id uuid not null,
  start_at timestamptz not null,
  end_at timestamptz not null check (end_at > start_at),
  place text,
  listing_id uuid,
  sync_to_calendar boolean not null,
  outcome text not null check (outcome in ('planned', 'held', 'no_show', 'cancelled')),
  feedback text,
  external_event_id text,
  sync_state text not null check (sync_state in ('none', 'pending', 'synced', 'failed')),
  sync_error text,
  foreign key (team_id, request_id) references requests initially deferred,
  foreign key (team_id, owner_id) references users initially deferred,
  foreign key (team_id, listing_id) references listings initially deferred
);
create index on appointments (team_id, request_id);
create index on appointments (team_id, owner_id);
create index on appointments (team_id, listing_id) where listing_id is not null;

create table tasks (
  like tracked_columns including all,
  title text not null,
  due_at timestamptz,
  request_id uuid,
  assignee_id uuid not null,
  creator_id uuid not null,
  done boolean not null,
  done_at timestamptz,
  foreign key (team_id, request_id) references requests initially deferred,
  foreign key (team_id, assignee_id) references users initially deferred
);
create index on tasks (team_id, request_id) where request_id is not null;
create index on tasks (team_id, assignee_id);

create table notifications (
  like tracked_columns including all,
  recipient_id uuid not null,
  actor_id uuid,
  kind text not null,
  title text not null,
  body text not null,
  path text not null,
  request_id uuid,
  subject_id uuid,
  read_at timestamptz,
  foreign key (team_id, recipient_id) references users initially deferred,
  foreign key (team_id, request_id) references requests initially deferred
);
create index on notifications (team_id, recipient_id);
create index on notifications (team_id, request_id) where request_id is not null;
create index on notifications (team_id, subject_id) where subject_id is not null;

create table notes (
  like tracked_columns including all,
  parent_type text not null check (parent_type in ('request', 'customer')),
  parent_id uuid not null,
  author_id uuid,
  text text not null check (text <> ''),
  call_outcome text check (call_outcome in ('reached', 'no_answer', 'call_back')),
  edited_at timestamptz,
  revisions jsonb not null,
  foreign key (team_id, author_id) references users initially deferred
);
create index on notes (team_id, parent_id);

create table answers (
  like tracked_columns including all,
  request_id uuid not null,
  question_set_id uuid not null,
  question_id text not null,
  value text not null,
  answered_by uuid not null,
  answered_at timestamptz not null,
  foreign key (team_id, request_id) references requests initially deferred
);
create index on answers (team_id, request_id);

create table history_events (
  like record_columns including all,
  request_id uuid not null,
  actor_id uuid,
  kind text not null,
  payload json not null,
  at timestamptz not null,
  foreign key (team_id, request_id) references requests initially deferred
);
create index on history_events (team_id, request_id);
