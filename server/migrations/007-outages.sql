-- Up Migration

-- The latest time during which no server could listen.
ALTER TABLE service_pulse ADD outage json;

-- Whether the latest connection is open, and when it began if there was one before it.
ALTER TABLE units ADD connected boolean NOT NULL DEFAULT true, ADD reconnected_ms bigint;

-- Since when fixes have waited for the trip finder.
ALTER TABLE fix_inbox ADD posted_ms bigint;
ALTER TABLE new_spans ADD posted_ms bigint;
