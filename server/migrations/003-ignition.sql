-- Up Migration

-- A row is what a unit said about one moment: a fix, its ignition, or both.
ALTER TABLE fixes
  ALTER lat DROP NOT NULL,
  ALTER lon DROP NOT NULL,
  ADD ignition boolean,
  -- Stored when ignition was not, so an earlier reading says nothing about it.
  ADD predates_ignition boolean NOT NULL DEFAULT true;
ALTER TABLE fixes ALTER predates_ignition SET DEFAULT false;

ALTER TABLE trips
  ADD carried boolean NOT NULL DEFAULT false,
  -- Until when it is in progress, if nothing more is heard. Null once it has ended.
  ADD open_until_ms bigint,
  -- It may have been billed, so it stays as it is unless a new fix falls into it.
  ADD predates_ignition boolean NOT NULL DEFAULT true;
ALTER TABLE trips ALTER predates_ignition SET DEFAULT false;
UPDATE trips SET open_until_ms = end_ms + 15 * 60000 WHERE settled_ms = 9007199254740991;

-- The hours since 1970 that got new rows, so that the time between two distant ones is left alone.
ALTER TABLE new_spans ADD hours integer[];
UPDATE new_spans SET hours = ARRAY(SELECT generate_series(from_ms / 3600000, to_ms / 3600000));
ALTER TABLE new_spans ALTER hours SET NOT NULL;

-- No trip has seen these yet.
UPDATE fixes SET predates_ignition = false FROM new_spans
WHERE fixes.vehicle_id = new_spans.vehicle_id AND at_ms IN (from_ms, to_ms);

-- A vehicle that has ever reported its ignition on begins with an instant of "on", then as it last said.
INSERT INTO fixes (vehicle_id, at_ms, ignition)
SELECT vehicles.id, heard.at_ms + first.after_ms, first.ignition
FROM vehicles
JOIN units ON units.serial = vehicles.unit_serial
JOIN readings ON readings.vehicle_id = vehicles.id,
LATERAL (
  SELECT greatest(units.reported_ms, max(at_ms)) AS at_ms FROM fixes WHERE vehicle_id = vehicles.id
) AS heard,
LATERAL (VALUES (1, true), (2, (reading ->> 'ignition')::boolean)) AS first(after_ms, ignition)
WHERE reading ->> 'ignition' IS NOT NULL AND heard.at_ms IS NOT NULL AND (
  (reading ->> 'ignition')::boolean OR EXISTS (
    SELECT FROM events WHERE vehicle_id = vehicles.id AND category = 'engine' AND code = 401
  )
);
