-- Up Migration

-- A standing vehicle's rows of `fixes`, compressed. A pack ends at a checkpoint, and has none inside.
CREATE TABLE fix_packs (
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  from_ms bigint NOT NULL,
  to_ms bigint NOT NULL,
  sample_count integer NOT NULL,
  samples bytea NOT NULL,
  PRIMARY KEY (vehicle_id, to_ms)
);
ALTER TABLE fix_packs ALTER samples SET STORAGE EXTERNAL;

-- From when on a vehicle has rows that could be packed, and about how many.
CREATE TABLE unpacked_fixes (
  vehicle_id uuid PRIMARY KEY REFERENCES vehicles ON DELETE CASCADE,
  from_ms bigint NOT NULL,
  sample_count bigint NOT NULL,
  due boolean NOT NULL GENERATED ALWAYS AS (sample_count >= 500) STORED
) WITH (fillfactor = 50);
CREATE INDEX ON unpacked_fixes (vehicle_id) WHERE due;
INSERT INTO unpacked_fixes SELECT id, 0, 500 FROM vehicles WHERE NOT removed;

-- After a day, a tracker's rows of `seen_records` become one for each hour, with the start of each digest.
ALTER TABLE seen_records ADD serial text COLLATE "C" NOT NULL DEFAULT '';
CREATE TABLE seen_hours (
  hour bigint NOT NULL,
  serial text COLLATE "C" NOT NULL,
  digests bytea NOT NULL,
  PRIMARY KEY (hour, serial)
);
