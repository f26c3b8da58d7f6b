-- Up Migration

ALTER TABLE pushes
  -- The account of the device, which never changes: a token that changes hands gets a new row.
  ADD user_id uuid,
  -- 0 is a fresh alarm, and from 3 on it is not urgent.
  ADD priority smallint,
  -- The same news of the same vehicle was queued for this device just before, and still waited.
  ADD is_repeat boolean NOT NULL DEFAULT false,
  -- Its place among its own account's pushes, so that every account's first goes before any second.
  ADD turn bigint NOT NULL DEFAULT 1,
  ADD zone_kind text,
  ADD queued_at timestamptz,
  -- A test alert has none of these four, and undated backlog has no time.
  ALTER vehicle_id DROP NOT NULL,
  ALTER event_id DROP NOT NULL,
  ALTER code DROP NOT NULL,
  ALTER occurred_at DROP NOT NULL;

UPDATE pushes p SET
  user_id = placed.user_id,
  turn = placed.turn,
  queued_at = expires_at - interval '24 hours',
  zone_kind = (
    SELECT zone ->> 'kind' FROM events e, json_array_elements(e.snapshot -> 'zones') AS zone
    WHERE e.id = p.event_id AND zone ->> 'id' = e.zone_id LIMIT 1
  ),
  priority = CASE
    WHEN NOT urgent THEN 3
    WHEN code BETWEEN 160 AND 163 OR code BETWEEN 610 AND 635 OR code = 702 THEN 1
    ELSE 0
  END
FROM (
  SELECT p.id, s.user_id, row_number() OVER (PARTITION BY s.user_id, urgent ORDER BY p.id) AS turn
  FROM pushes p JOIN devices d ON d.id = p.device_id JOIN sessions s ON s.id = d.session_id
) placed
WHERE placed.id = p.id;

ALTER TABLE pushes
  DROP urgent,
  ALTER user_id SET NOT NULL,
  ALTER priority SET NOT NULL,
  ALTER queued_at SET NOT NULL;

CREATE INDEX pushes_in_order ON pushes ((priority >= 3), turn, id);
CREATE INDEX ON pushes (user_id, priority, is_repeat);
DROP INDEX pushes_device_id_idx;
CREATE INDEX ON pushes (device_id, vehicle_id, code);

-- When the newest alarm that went to this device happened. An offline phone may yet get that one.
ALTER TABLE devices ADD newest_alarm_at timestamptz;

ALTER TABLE events ADD pushed_late boolean NOT NULL DEFAULT false;

ALTER TABLE sessions ADD test_alert_at timestamptz;
