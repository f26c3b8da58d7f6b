-- Up Migration

-- A rental takes up the time from its start until just before its return, or all later time while it
-- has none. Whoever changes one locks all of the vehicle's first, so that none overlap.
CREATE TABLE rentals (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the rentals of different vehicles that share a start.
  arrival bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  idempotency_key text,
  reference text NOT NULL,
  start_ms bigint NOT NULL,
  due_ms bigint NOT NULL CHECK (due_ms > start_ms),
  returned_ms bigint CHECK (returned_ms > start_ms),
  included_km double precision,
  -- The vehicle's speed limit when the rental was returned.
  speed_limit_kmh double precision,
  overdue_alerted boolean NOT NULL DEFAULT false,
  UNIQUE (vehicle_id, idempotency_key)
);
CREATE INDEX ON rentals (vehicle_id, start_ms, arrival) INCLUDE (id);
CREATE UNIQUE INDEX one_open_rental ON rentals (vehicle_id) WHERE returned_ms IS NULL;
CREATE INDEX ON rentals (due_ms) WHERE returned_ms IS NULL AND NOT overdue_alerted;

-- What a rental's trips amount to. It holds no position, and so outlives their erasure.
CREATE TABLE statements (
  rental_id uuid PRIMARY KEY REFERENCES rentals ON DELETE CASCADE,
  -- Rises with every change to the rental or its trips. The figures are those of `worked_revision`.
  revision bigint NOT NULL DEFAULT 1,
  worked_revision bigint NOT NULL DEFAULT 0,
  -- Since when the figures have waited to be worked out again.
  outdated_ms bigint,
  -- No report before this time has changed since then.
  changed_from_ms bigint,
  figures json,
  legs json NOT NULL DEFAULT '[]',
  -- Those that the reports show. Each leg adds its own.
  gaps json NOT NULL DEFAULT '[]'
) WITH (fillfactor = 70, toast_tuple_target = 512);
CREATE INDEX ON statements (outdated_ms) WHERE outdated_ms IS NOT NULL;

-- Such a grant begins and ends with its rental.
ALTER TABLE grants ADD rental_id uuid REFERENCES rentals ON DELETE CASCADE;
CREATE INDEX ON grants (rental_id) WHERE rental_id IS NOT NULL;

-- For each vehicle that has backlog in this row, the time at which that begins.
ALTER TABLE fix_inbox ADD backlog_from jsonb;

-- The unit's last live report before the backlog that its latest connection brings.
ALTER TABLE units ADD backlog_from_ms bigint;
