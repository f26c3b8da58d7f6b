-- Up Migration

CREATE TABLE heater_timers (
  id uuid PRIMARY KEY,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  idempotency_key text,
  time_of_day text NOT NULL,
  weekdays int[] NOT NULL,
  time_zone text NOT NULL,
  minutes int NOT NULL,
  until timestamptz NOT NULL,
  enabled boolean NOT NULL,
  -- Where the vehicle stood when the timer was last switched on.
  spot json,
  next_at timestamptz,
  -- When `next_at` was worked out. If that lies ahead, a clock has been set back since.
  planned_at timestamptz NOT NULL,
  -- The latest start that was made or skipped. No clock brings it back.
  last_due_at timestamptz,
  -- The start whose outcome is still to be told.
  command_id uuid
);
CREATE INDEX ON heater_timers (vehicle_id);
CREATE INDEX ON heater_timers (user_id);
CREATE INDEX ON heater_timers (next_at);
CREATE INDEX ON heater_timers (planned_at);
CREATE INDEX ON heater_timers (command_id) WHERE command_id IS NOT NULL;
