-- Up Migration

-- A removed vehicle keeps its row until its history has been erased.
ALTER TABLE vehicles ADD removed boolean NOT NULL DEFAULT false, DROP CONSTRAINT vehicles_check;
UPDATE vehicles SET removed = true WHERE user_id IS NULL;
ALTER TABLE vehicles RENAME user_id TO owner_id;
ALTER TABLE vehicles ADD CHECK (removed = (owner_id IS NULL) AND removed = (unit_serial IS NULL));
CREATE INDEX ON vehicles (id) WHERE removed;

ALTER TABLE units
  -- The protocol's own note of how far it has got, which it is given back when the unit connects.
  ADD cursor json,
  -- How many reports of the latest connection are stored, so that a retry stores none twice.
  ADD stored_count bigint NOT NULL DEFAULT 0;
UPDATE units SET cursor = json_build_object('seq', last_seq, 'atMs', coalesce(reported_ms, 0))
  WHERE last_seq > 0;
ALTER TABLE units DROP last_seq;
-- When the watch must next look at the vehicle, even if no report comes.
ALTER TABLE units RENAME contact_due_ms TO due_ms;
