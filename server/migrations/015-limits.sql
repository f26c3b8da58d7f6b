-- Up Migration

-- Only the limits that a person has set. The others have their defaults, which alert without sound.
ALTER TABLE vehicles ADD COLUMN limits jsonb;

-- When the watch looks at the silence limit, Ferry and Workshop again. Unlike `due_ms`, a report never
-- moves it on, so the row is still updated in place.
ALTER TABLE units ADD COLUMN check_ms bigint;
CREATE INDEX ON units (check_ms) WHERE check_ms IS NOT NULL;

ALTER TABLE events ADD COLUMN detail json;
ALTER TABLE pushes ADD COLUMN detail json;
