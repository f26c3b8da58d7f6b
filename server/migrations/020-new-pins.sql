-- Up Migration

-- Who added each unit last. Any other account gets a new PIN, as does everyone where this is unknown.
CREATE TABLE last_owners (
  serial text COLLATE "C" PRIMARY KEY REFERENCES units,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON last_owners (user_id);
INSERT INTO last_owners SELECT unit_serial, owner_id FROM vehicles WHERE NOT removed;

ALTER TABLE vehicles
  -- The new PIN less the one that was typed, so that a repeated Add vehicle gets the same answer.
  ADD pin_shift smallint,
  -- The owner has not yet said that the new PIN is written down.
  ADD pin_unconfirmed boolean NOT NULL DEFAULT false;
