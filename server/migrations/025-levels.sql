-- Up Migration

-- The latest temperatures, voltage and signal, which override those in `readings`.
ALTER TABLE units ADD levels json;
