import { type ProfileChange, toInstant, type User } from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";
import { isDuplicate } from "../platform/database/errors";
import { found, Refusal } from "../platform/http/refusal";
import type { StoredPassword } from "./passwords";

type NewUser = { email: string; displayName: string; passwordHash: string };

const USER_COLUMNS = `id, email, display_name AS "displayName", created_at AS "createdAt",
  distance_in AS "distanceIn", temperature_in AS "temperatureIn"`;

function refuseTakenEmail(error: unknown): never {
  throw isDuplicate(error)
    ? new Refusal("email_taken", "That email already has an account.")
    : error;
}

export function createUser(
  tx: Queryable,
  { email, displayName, passwordHash }: NewUser,
  now: number,
) {
  return tx
    .query<User>(
      `INSERT INTO users (email, display_name, password_hash, created_at) VALUES ($1, $2, $3, $4)
       RETURNING ${USER_COLUMNS}`,
      [email, displayName, passwordHash, toInstant(now)],
    )
    .then(only, refuseTakenEmail);
}

export function readUser(db: Queryable, id: string): Promise<User> {
  return db.query<User>(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [id]).then(found);
}

/** Null when the password is no longer the one verified, so that nothing slips past its change. */
export async function lockUser(tx: Queryable, verified: StoredPassword): Promise<User | null> {
  const [user] = await tx.query<User>(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE`,
    [verified.userId, verified.hash],
  );
  return user ?? null;
}

export async function findUser(db: Queryable, email: string): Promise<User | undefined> {
  const [user] = await db.query<User>(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [
    email,
  ]);
  return user;
}

export function updateProfile(db: Queryable, id: string, change: ProfileChange): Promise<User> {
  return db
    .query<User>(
      `UPDATE users SET email = coalesce($2, email), display_name = coalesce($3, display_name),
         distance_in = coalesce($4, distance_in), temperature_in = coalesce($5, temperature_in)
       WHERE id = $1 RETURNING ${USER_COLUMNS}`,
      [id, change.email, change.displayName, change.distanceIn, change.temperatureIn],
    )
    .then(found, refuseTakenEmail);
}
