import { hash, verify } from "@node-rs/argon2";
import {
  type Credentials,
  type ProfileChange,
  type Registration,
  toInstant,
  type User,
} from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";
import { isDuplicate } from "../platform/database/errors";
import { found, Refusal } from "../platform/http/refusal";

const USER_COLUMNS = `id, email, display_name AS "displayName", created_at AS "createdAt"`;

function refuseTakenEmail(error: unknown): never {
  throw isDuplicate(error)
    ? new Refusal("email_taken", "That email already has an account.")
    : error;
}

export async function createUser(tx: Queryable, registration: Registration, now: number) {
  const { email, displayName, password } = registration;
  return tx
    .query<User>(
      `INSERT INTO users (email, display_name, password_hash, created_at) VALUES ($1, $2, $3, $4)
       RETURNING ${USER_COLUMNS}`,
      [email, displayName, await hash(password), toInstant(now)],
    )
    .then(only, refuseTakenEmail);
}

export function readUser(db: Queryable, id: string): Promise<User> {
  return db.query<User>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [id]).then(found);
}

/** Locks the user, so that no sign-in slips past a change of password. */
export async function checkCredentials(tx: Queryable, { email, password }: Credentials) {
  const [row] = await tx.query<User & { passwordHash: string }>(
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1
     FOR NO KEY UPDATE`,
    [email],
  );
  // An unknown email takes as long as a wrong password.
  if (!row) return hash(password).then(() => null);
  const { passwordHash, ...user } = row;
  return (await verify(passwordHash, password)) ? user : null;
}

export function updateProfile(db: Queryable, id: string, change: ProfileChange): Promise<User> {
  return db
    .query<User>(
      `UPDATE users SET email = coalesce($2, email), display_name = coalesce($3, display_name)
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [id, change.email, change.displayName],
    )
    .then(found, refuseTakenEmail);
}

export async function setPassword(tx: Queryable, { email, password }: Credentials) {
  const [user] = await tx.query<User>(
    `UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING ${USER_COLUMNS}`,
    [email, await hash(password)],
  );
  return user;
}
