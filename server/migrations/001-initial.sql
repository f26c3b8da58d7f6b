-- Up Migration

-- Accounts

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Both are hashes: `subject` of the email or serial that was guessed at, `source` of who guessed.
CREATE TABLE failed_attempts (
  subject bytea NOT NULL,
  source bytea NOT NULL,
  failed_at timestamptz NOT NULL
);
CREATE INDEX ON failed_attempts (subject, failed_at);
CREATE INDEX ON failed_attempts (source, failed_at);

-- Units and vehicles

-- Holds all that every report changes, so that most reports write one narrow row. Whoever changes
-- anything that a report depends on locks this row and raises its revision.
CREATE TABLE units (
  serial text COLLATE "C" PRIMARY KEY,
  pin_hash bytea NOT NULL,
  key_hash bytea NOT NULL,
  fittings jsonb NOT NULL
    DEFAULT '{"hasGasSensor": false, "hasOutsideTemp": false, "heaterType": "none"}',
  last_seq bigint NOT NULL DEFAULT 0,
  -- Counts connections. Only the latest may store reports.
  epoch bigint NOT NULL DEFAULT 0,
  -- Counts across owners, so that a late answer can't confirm another owner's settings.
  settings_version integer NOT NULL DEFAULT 0,
  ever_linked boolean NOT NULL DEFAULT false,
  revision bigint NOT NULL DEFAULT 0,
  -- These three are null while the unit has no owner.
  watch json,
  reported_ms bigint,
  contact_due_ms bigint
) WITH (fillfactor = 25);
CREATE INDEX ON units (contact_due_ms) WHERE contact_due_ms IS NOT NULL;

-- A removed vehicle has no user and no unit. Its row goes once its history has been erased.
CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid REFERENCES users,
  unit_serial text COLLATE "C" UNIQUE REFERENCES units,
  name text NOT NULL,
  plate text,
  created_at timestamptz NOT NULL,
  -- Its unit has had an owner before, of whose time nothing may show.
  second_hand boolean NOT NULL,
  CHECK ((user_id IS NULL) = (unit_serial IS NULL))
);
CREATE INDEX ON vehicles (user_id);

CREATE TABLE readings (
  vehicle_id uuid PRIMARY KEY REFERENCES vehicles ON DELETE CASCADE,
  reading json
) WITH (fillfactor = 50);

CREATE TABLE vehicle_settings (
  vehicle_id uuid PRIMARY KEY REFERENCES vehicles ON DELETE CASCADE,
  unit_values jsonb NOT NULL,
  notify jsonb NOT NULL,
  version integer NOT NULL,
  status text NOT NULL CHECK (status IN ('synced', 'pending', 'failed')),
  updated_at timestamptz NOT NULL
);

CREATE TABLE commands (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  idempotency_key text,
  type text NOT NULL,
  params jsonb NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'delivered', 'done', 'failed', 'timeout')),
  open boolean NOT NULL GENERATED ALWAYS AS (status IN ('pending', 'delivered')) STORED,
  error text,
  queued boolean NOT NULL,
  sent_at timestamptz NOT NULL,
  dispatched_at timestamptz,
  expires_at timestamptz NOT NULL,
  UNIQUE (vehicle_id, idempotency_key)
);
CREATE UNIQUE INDEX one_open_command ON commands (vehicle_id) WHERE open;

-- Events and alerts

CREATE TABLE events (
  id uuid PRIMARY KEY,
  -- Orders the events that share a timestamp.
  arrival bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  occurred_at timestamptz NOT NULL,
  code integer NOT NULL,
  category text NOT NULL,
  zone_id text,
  command_id uuid,
  lat double precision,
  lon double precision,
  place json,
  snapshot json NOT NULL,
  pushed_at timestamptz
);
CREATE INDEX ON events (vehicle_id, category, occurred_at, arrival);
CREATE INDEX ON events (vehicle_id, pushed_at)
  WHERE pushed_at IS NOT NULL AND category NOT IN ('gas', 'emergency');

CREATE TABLE devices (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  token text NOT NULL UNIQUE,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL,
  language text NOT NULL,
  registered_at timestamptz NOT NULL
);
CREATE INDEX ON devices (session_id);

-- Pushes that the relay has not taken yet. `due_at` is also the lease of one being sent.
CREATE TABLE pushes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  device_id bigint NOT NULL REFERENCES devices ON DELETE CASCADE,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  event_id uuid NOT NULL,
  code integer NOT NULL,
  zone_label text,
  occurred_at timestamptz NOT NULL,
  silent boolean NOT NULL,
  urgent boolean NOT NULL,
  attempts integer NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON pushes (urgent, due_at);
CREATE INDEX ON pushes (device_id);
CREATE INDEX ON pushes (vehicle_id);

-- One row: when a server was last known to be listening.
CREATE TABLE service_pulse (beat_ms bigint);
INSERT INTO service_pulse VALUES (NULL);

-- Trips and trends

-- Each row holds the fixes of one batch of reports, until the trip finder files them.
CREATE TABLE fix_inbox (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  fixes text NOT NULL
);
ALTER TABLE fix_inbox ALTER fixes SET STORAGE EXTERNAL;

-- Vehicles whose trips are not yet up to date with their fixes.
CREATE TABLE new_spans (
  vehicle_id uuid PRIMARY KEY REFERENCES vehicles ON DELETE CASCADE,
  turn bigint NOT NULL GENERATED ALWAYS AS IDENTITY UNIQUE,
  from_ms bigint NOT NULL,
  to_ms bigint NOT NULL
);

-- No foreign key, which would be checked for each fix: filing locks each vehicle once instead.
CREATE TABLE fixes (
  vehicle_id uuid NOT NULL,
  at_ms bigint NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  kmh double precision,
  PRIMARY KEY (vehicle_id, at_ms)
);

-- The trip finder's state after the fix at `at_ms`, and the track since the checkpoint before.
CREATE TABLE track_checkpoints (
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  at_ms bigint NOT NULL,
  finder text NOT NULL,
  points bytea NOT NULL,
  PRIMARY KEY (vehicle_id, at_ms)
) WITH (toast_tuple_target = 8160);
ALTER TABLE track_checkpoints ALTER finder SET STORAGE EXTERNAL, ALTER points SET STORAGE EXTERNAL;

CREATE TABLE trips (
  id uuid PRIMARY KEY,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  start_ms bigint NOT NULL,
  end_ms bigint NOT NULL,
  distance_km double precision NOT NULL,
  max_kmh double precision NOT NULL,
  -- The time of the fix that ended the trip, or the largest safe integer until one does.
  settled_ms bigint NOT NULL,
  start_place json,
  end_place json
) WITH (fillfactor = 80);
CREATE INDEX ON trips (vehicle_id, start_ms);

CREATE TABLE trend_hours (
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  hour timestamptz NOT NULL,
  battery_min double precision, battery_max double precision,
  battery_sum double precision NOT NULL, battery_count integer NOT NULL,
  engine_min double precision, engine_max double precision,
  engine_sum double precision NOT NULL, engine_count integer NOT NULL,
  interior_min double precision, interior_max double precision,
  interior_sum double precision NOT NULL, interior_count integer NOT NULL,
  outside_min double precision, outside_max double precision,
  outside_sum double precision NOT NULL, outside_count integer NOT NULL,
  PRIMARY KEY (vehicle_id, hour)
) WITH (fillfactor = 80);
