-- Up Migration

-- The contract's `isSerious`. A test keeps the two alike.
CREATE FUNCTION is_serious(code integer) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE WHEN code / 100 IN (1, 6, 7)
    THEN code NOT IN (160, 161, 162, 163, 611, 620, 621, 635, 702)
    ELSE code IN (
      301, 302, 304, 307, 309, 323, 324, 332, 341, 342, 352, 360, 361, 362, 363, 364, 365, 366, 370,
      390, 405, 407, 412, 416, 417, 418, 520, 521, 522, 523, 524, 525, 526, 527, 528, 529, 530, 531
    )
  END
$$;

-- The condition always holds, and so only keeps the index from queries that don't ask for it. The
-- planner would otherwise search a whole history with it for a category that has no events.
CREATE INDEX ON events (vehicle_id, occurred_at, arrival) WHERE arrival > 0;
CREATE INDEX ON events (vehicle_id, occurred_at, arrival) WHERE is_serious(code);

CREATE INDEX ON vehicle_settings (vehicle_id) WHERE status = 'failed';
