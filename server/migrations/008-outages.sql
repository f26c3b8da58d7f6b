-- Up Migration

-- The latest time during which no server could listen.
ALTER TABLE service_pulse ADD outage json;

-- False once the latest connection has closed.
ALTER TABLE units ADD connected boolean NOT NULL DEFAULT true;
