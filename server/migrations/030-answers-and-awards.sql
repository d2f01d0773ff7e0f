alter table answers
  add question_text text not null,
  add question_type text not null check (question_type in ('text', 'number', 'yes_no', 'choice')),
  add unique (team_id, request_id, question_set_id, question_id) initially deferred;
drop index answers_team_id_request_id_idx;

-- What each record earns. Scores are counted from it, and it never leaves the server.
create table league_awards (
  team_id uuid not null,
  record_id uuid not null,
  kind text not null check (kind in ('request', 'appointment', 'offer', 'won', 'task')),
  user_id uuid not null,
  at timestamptz not null,
  month text not null,
  primary key (team_id, record_id, kind),
  foreign key (team_id, user_id) references users on delete cascade initially deferred
);
create index on league_awards (team_id, user_id, month);
