-- Up Migration

-- Someone without a row has the defaults.
CREATE TABLE alert_choices (
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Levels by category, and by event code.
  notify jsonb NOT NULL,
  exceptions jsonb NOT NULL,
  PRIMARY KEY (vehicle_id, user_id)
);
CREATE INDEX ON alert_choices (user_id);

INSERT INTO alert_choices
SELECT id, owner_id, notify, '{}' FROM vehicles JOIN vehicle_settings ON vehicle_id = id
WHERE NOT removed;
ALTER TABLE vehicle_settings DROP notify;

-- One device of each person who got the push, so that each is throttled by what they have had.
ALTER TABLE events ADD pushed_to bigint[];
