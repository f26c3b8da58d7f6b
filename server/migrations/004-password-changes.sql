-- Up Migration

-- The sign-in that last changed the password, which may ask again if it missed the answer.
ALTER TABLE users ADD password_changed_by uuid;
