create index requests_still_looking on requests (team_id, transaction_type, property_type)
  where side = 'seeking' and status not in ('won', 'lost') and deleted_at is null;
