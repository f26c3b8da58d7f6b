-- Up Migration

CREATE TABLE theft_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL UNIQUE REFERENCES vehicles ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  reported_at timestamptz NOT NULL,
  -- The time of the fix that was the latest then, where the trail starts.
  start_fix_ms bigint,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON theft_reports (user_id);

-- A path to a report's page, with the person who was given it.
CREATE TABLE theft_links (
  secret_hash bytea PRIMARY KEY,
  report_id uuid NOT NULL REFERENCES theft_reports ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON theft_links (report_id);
CREATE INDEX ON theft_links (user_id);
