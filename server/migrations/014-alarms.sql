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

-- An alarm that is sounding now is open. Its reminders count as over, until a further cause joins it.
INSERT INTO alarms (id, vehicle_id, open, causes, raised_ms, reminders)
SELECT gen_random_uuid(), v.id, true,
  json_agg(cause::jsonb || jsonb_build_object('knownMs', at_ms) ORDER BY at_ms), min(at_ms),
  '{"fromMs": 0, "repeats": 3, "mailedTo": []}'
FROM vehicles v JOIN units u ON u.serial = v.unit_serial,
  json_each(u.watch -> 'causes') AS sounding(kind, cause),
  CAST(extract(epoch FROM (cause ->> 'occurredAt')::timestamptz) * 1000 AS bigint) AS at_ms
GROUP BY v.id;

UPDATE units u SET watch = u.watch::jsonb || jsonb_build_object(
  'alarm', jsonb_build_object('id', a.id, 'raisedMs', a.raised_ms, 'causes', a.causes))
FROM alarms a JOIN vehicles v ON v.id = a.vehicle_id WHERE u.serial = v.unit_serial;

UPDATE events e SET alarm_id = a.id FROM alarms a, json_array_elements(a.causes) AS cause
WHERE e.id = (cause ->> 'eventId')::uuid;
