-- Up Migration

ALTER TABLE users
  ADD email_confirmed boolean NOT NULL DEFAULT false,
  ADD time_zone text NOT NULL DEFAULT 'UTC',
  ADD language text NOT NULL DEFAULT 'en';

UPDATE users SET language = latest.language
FROM (
  SELECT DISTINCT ON (user_id) user_id, language
  FROM devices JOIN sessions ON sessions.id = session_id ORDER BY user_id, registered_at DESC
) latest
WHERE user_id = users.id;

CREATE TABLE mail_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('confirm', 'reset')),
  -- It counts only while the account has this address.
  email text NOT NULL,
  -- Null until its mail is sent, which is when the code is drawn.
  code_hash text,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  UNIQUE (user_id, purpose)
);

-- The outbox's mail, which the SMTP server has not taken yet: a code, or an alarm.
-- Each is worded as it leaves, so neither a code nor a place waits here.
CREATE TABLE mails (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  code_id bigint REFERENCES mail_codes ON DELETE CASCADE,
  vehicle_id uuid REFERENCES vehicles ON DELETE CASCADE,
  event_id uuid,
  attempts integer NOT NULL DEFAULT 0,
  queued_at timestamptz NOT NULL,
  due_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CHECK ((code_id IS NULL) = (event_id IS NOT NULL) AND (event_id IS NULL) = (vehicle_id IS NULL))
);
CREATE INDEX ON mails (attempts, (code_id IS NOT NULL), id);
CREATE INDEX ON mails (user_id);
CREATE INDEX ON mails (code_id);
CREATE INDEX ON mails (vehicle_id);
