-- Up Migration

-- The latest turn of each job that a server has claimed.
CREATE TABLE job_turns (
  job        text PRIMARY KEY,
  next_due   timestamptz NOT NULL,
  claimed_at timestamptz NOT NULL DEFAULT now()
);
