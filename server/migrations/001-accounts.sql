create table accounts (
  id uuid primary key,
  email text not null unique,
  name text not null,
  password_hash text,
  email_confirmed_at timestamptz,
  team_id uuid,
  removed_at timestamptz,
  sync_epoch uuid not null default gen_random_uuid(),
  created_at timestamptz not null
);
create index on accounts (team_id);

-- Ids alone, so that an erased user's devices can be told to clear themselves.
create table erased_accounts (id uuid primary key);

create table sessions (
  id uuid primary key,
  account_id uuid not null references accounts on delete cascade,
  generation integer not null default 0,
  user_agent text not null,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  expires_at timestamptz not null
);
create index on sessions (account_id);

create table mailed_codes (
  email text primary key,
  nonce uuid not null unique,
  tries integer not null,
  expires_at timestamptz not null
);
