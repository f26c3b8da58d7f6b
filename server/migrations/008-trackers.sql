-- Up Migration

-- Units that speak another maker's protocol, and how each proves who it is.
CREATE TABLE trackers (
  serial text COLLATE "C" PRIMARY KEY REFERENCES units,
  protocol text NOT NULL,
  key_hash bytea UNIQUE,
  imei text COLLATE "C" UNIQUE,
  -- An IMEI is no secret, so it counts only from these address ranges.
  allowed_from text[],
  wiring json,
  CHECK ((key_hash IS NULL) <> (imei IS NULL) AND (imei IS NULL) = (allowed_from IS NULL))
);
