-- Up Migration

-- The watch decides `open`, `causes` and `raised_ms`, and keeps at most one open for a vehicle.
CREATE TABLE alarms (
  id uuid PRIMARY KEY,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  open boolean NOT NULL,
  causes json NOT NULL,
  raised_ms bigint NOT NULL,
  taken_by uuid,
  -- Which repeats and mails have gone, and when to look at that again.
  reminders json,
  due_ms bigint
);
CREATE INDEX ON alarms (vehicle_id, open);
CREATE INDEX ON alarms (due_ms) WHERE due_ms IS NOT NULL;
CREATE INDEX ON alarms (taken_by) WHERE open AND taken_by IS NOT NULL;

CREATE TABLE alarm_notes (
  alarm_id uuid NOT NULL REFERENCES alarms ON DELETE CASCADE,
  by_id uuid NOT NULL,
  text text NOT NULL,
  written_at timestamptz NOT NULL,
  PRIMARY KEY (alarm_id, by_id, text)
);

ALTER TABLE events ADD alarm_id uuid;
ALTER TABLE pushes ADD is_reminder boolean NOT NULL DEFAULT false;
