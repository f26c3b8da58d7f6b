import { type ProfileChange, type Registration, toInstant, type User } from "@vanwarden/contract";
import { publish } from "../platform/bus/publish";
import { topic } from "../platform/bus/topic";
import { only, type Queryable } from "../platform/database/database";
import { isDuplicate } from "../platform/database/errors";
import { found, Refusal } from "../platform/http/refusal";
import type { StoredPassword } from "./passwords";

type NewUser = Omit<Registration, "password"> & { passwordHash: string };

/** For the account's own phones. */
export const profileChanged = topic<User>("profile");

const USER_COLUMNS = `id, email, display_name AS "displayName", created_at AS "createdAt",
  email_confirmed AS "emailConfirmed", language, time_zone AS "timeZone",
  distance_in AS "distanceIn", temperature_in AS "temperatureIn"`;

function refuseTakenEmail(error: unknown): never {
  throw isDuplicate(error)
    ? new Refusal("email_taken", "That email already has an account.")
    : error;
}

export function createUser(
  tx: Queryable,
  { email, displayName, passwordHash, language = "en" }: NewUser,
  now: number,
) {
  return tx
    .query<User>(
      `INSERT INTO users (email, display_name, password_hash, language, created_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING ${USER_COLUMNS}`,
      [email, displayName, passwordHash, language, toInstant(now)],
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

async function updateUser(tx: Queryable, id: string, changes: string, values: unknown[] = []) {
  const user = await tx
    .query<User>(`UPDATE users SET ${changes} WHERE id = $1 RETURNING ${USER_COLUMNS}`, [
      id,
      ...values,
    ])
    .then(found, refuseTakenEmail);
  await publish(tx, [profileChanged.message(user)]);
  return user;
}

export function updateProfile(tx: Queryable, id: string, change: ProfileChange): Promise<User> {
  return updateUser(
    tx,
    id,
    `email = coalesce($2, email), email_confirmed = email_confirmed AND email = coalesce($2, email),
     display_name = coalesce($3, display_name), language = coalesce($4, language),
     distance_in = coalesce($5, distance_in), temperature_in = coalesce($6, temperature_in),
     time_zone = coalesce($7, time_zone)`,
    [
      change.email,
      change.displayName,
      change.language,
      change.distanceIn,
      change.temperatureIn,
      change.timeZone,
    ],
  );
}

export function confirmEmail(tx: Queryable, id: string): Promise<User> {
  return updateUser(tx, id, "email_confirmed = true");
}
