-- How far each running Calculate or Approve is. Its own transaction is uncommitted, so the server
-- writes this from another connection. Only the owner has access, as with `rate_limits`.

create unlogged table calculation_progress (
  -- The ids of the company and the period.
  key text primary key,
  done_count integer not null,
  total_count integer not null,
  updated_at timestamptz not null default now()
);
