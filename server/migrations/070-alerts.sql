alter table notifications add column count integer not null default 1;

create table alert_mailings (
  account_id uuid primary key references accounts on delete cascade,
  covered_until timestamptz not null
);
