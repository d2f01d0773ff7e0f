-- A key is a keyed hash, so the table names no address.
create unlogged table rate_limits (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);

-- The entries of the revocation log whose effect this database holds.
create table applied_revocations (id uuid primary key);

-- Erasing an account reaches every team that it was ever in.
create index on users (id);
