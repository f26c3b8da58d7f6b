-- Up Migration

ALTER TABLE vehicles
  -- The times of which no position may be stored, in order: [{fromMs, toMs}], each without its end.
  ADD erased_spans json,
  -- When an erasure last finished.
  ADD erased_at timestamptz,
  -- Null keeps positions for ever.
  ADD keep_positions_days integer,
  ADD positions_expire_ms bigint;
CREATE INDEX ON vehicles (positions_expire_ms) WHERE positions_expire_ms IS NOT NULL;

-- Erasures that are under way.
CREATE TABLE erasures (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
  from_ms bigint NOT NULL,
  to_ms bigint NOT NULL,
  -- The last row of `fix_inbox` that can hold one of its positions.
  inbox_id bigint,
  -- What is left to do: the track before this time, and the events from that time on.
  track_before_ms bigint NOT NULL,
  events_from_ms bigint
);
CREATE INDEX ON erasures (vehicle_id);

-- No trip reaches across this row. After `erased`, the trip finder also forgets where the vehicle was.
ALTER TABLE fixes ADD boundary text;

ALTER TABLE trips
  -- Its fixes no longer give its figures, so trip work may only add to it.
  ADD frozen boolean NOT NULL DEFAULT false,
  -- For a frozen trip with some track left: the part of its distance that this track lacks for good.
  ADD erased_km double precision,
  ADD positions_erased boolean NOT NULL DEFAULT false;
