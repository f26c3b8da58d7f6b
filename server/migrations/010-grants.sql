-- Up Migration

-- An invitation until someone accepts its code, and that person's access from then on.
CREATE TABLE grants (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Null for all of the owner's vehicles, later ones too.
  vehicle_id uuid REFERENCES vehicles ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('manager', 'guest')),
  user_id uuid REFERENCES users ON DELETE CASCADE,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz,
  invited_by uuid REFERENCES users ON DELETE SET NULL,
  idempotency_key text,
  note text,
  -- Null once it is used.
  code_hash bytea UNIQUE,
  code_expires_at timestamptz,
  -- When phones and what its person has under way were last brought into line with it.
  applied_at timestamptz,
  due_at timestamptz GENERATED ALWAYS AS (
    CASE WHEN applied_at < starts_at THEN starts_at WHEN applied_at < ends_at THEN ends_at END
  ) STORED,
  CHECK (role = 'manager' OR vehicle_id IS NOT NULL)
);
CREATE INDEX ON grants (vehicle_id);
CREATE INDEX ON grants (owner_id, vehicle_id);
CREATE INDEX ON grants (user_id);
CREATE INDEX ON grants (invited_by);
CREATE INDEX ON grants (due_at);
CREATE INDEX ON grants (applied_at);
