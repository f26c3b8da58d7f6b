-- Up Migration

-- What a tracker is wired to. Null for a unit that guards its vehicle by itself.
ALTER TABLE units ADD equipment json;
-- What its inputs have said.
ALTER TABLE units ADD inputs json;

-- Trackers don't number their records, so a resent one is known by its time and a hash of the rest.
CREATE TABLE seen_records (
  at_ms bigint NOT NULL,
  digest uuid NOT NULL,
  PRIMARY KEY (at_ms, digest)
);
