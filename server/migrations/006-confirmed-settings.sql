-- Up Migration

-- `unit_values` is what was asked of the unit, which may refuse it.
ALTER TABLE vehicle_settings
  ADD confirmed_values jsonb,
  -- The versions that the unit may still confirm, with their values, oldest first.
  ADD unanswered jsonb NOT NULL DEFAULT '[]',
  ADD requested_at timestamptz;

UPDATE vehicle_settings SET confirmed_values = unit_values WHERE status = 'synced';
UPDATE vehicle_settings
  SET requested_at = updated_at,
    unanswered = jsonb_build_array(jsonb_build_object('version', version, 'values', unit_values))
  WHERE status = 'pending';
