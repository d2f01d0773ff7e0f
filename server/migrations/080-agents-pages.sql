-- The one agent who sees a row beside the leads. The team's id stands for any other audience.
create function sole_agent(team_id uuid, audience uuid[]) returns uuid
  immutable parallel safe
  return case when cardinality(audience) = 2 and audience[1] = team_id then audience[2] else team_id end;

-- With these, an agent's page passes over no row that is a colleague's alone.
create index on requests (team_id, sole_agent(team_id, audience), version);
create index on notes (team_id, sole_agent(team_id, audience), version);
create index on answers (team_id, sole_agent(team_id, audience), version);
create index on history_events (team_id, sole_agent(team_id, audience), version);
