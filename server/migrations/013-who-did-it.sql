-- Up Migration

-- Neither `sent_by` nor `by_id` has a foreign key, so that deleting an account never holds up an
-- alarm. The name is looked up when read, and goes with the account.
ALTER TABLE commands ADD sent_by uuid, ADD from_timer boolean NOT NULL DEFAULT false;
ALTER TABLE events ADD by_id uuid, ADD source text NOT NULL DEFAULT 'unit';

-- So far only the owner's account could send a command.
UPDATE commands c SET sent_by = v.owner_id FROM vehicles v WHERE v.id = c.vehicle_id;

UPDATE events SET source = CASE WHEN code IN (203, 204, 703) THEN 'fob' ELSE 'server' END
WHERE code IN (203, 204, 703, 150, 151, 301, 370);

UPDATE events e SET source = 'command', by_id = c.sent_by FROM commands c
WHERE c.id = e.command_id AND c.vehicle_id = e.vehicle_id AND e.source <> 'fob';
