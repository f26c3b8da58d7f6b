-- Up Migration

-- Every report of an armed unit moves `due_ms`, and a row whose indexed column changes can't be updated
-- in place. So the index holds a time that is never later, and that moves seldom.
ALTER TABLE units ADD due_from_ms bigint;
UPDATE units SET due_from_ms = due_ms WHERE due_ms IS NOT NULL;
DROP INDEX units_contact_due_ms_idx;
CREATE INDEX ON units (due_from_ms) WHERE due_from_ms IS NOT NULL;
