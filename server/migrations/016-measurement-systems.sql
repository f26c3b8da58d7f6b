-- Up Migration

ALTER TABLE users
  ADD distance_in text NOT NULL DEFAULT 'km' CHECK (distance_in IN ('km', 'miles')),
  ADD temperature_in text NOT NULL DEFAULT 'celsius' CHECK (temperature_in IN ('celsius', 'fahrenheit'));
