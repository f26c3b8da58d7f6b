import { createHmac } from "node:crypto";
import { DAY_MS, THEFT_LINK_DAYS, type TheftLink, toInstant } from "@vanwarden/contract";
import { personWithId } from "../access/person";
import type { Caller } from "../access/sessions";
import { toPhones } from "../access/topics";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { fingerprint } from "../platform/crypto";
import type { Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";

export const THEFT_PATH = "/stolen";

export async function insertReport(tx: Queryable, vehicleId: string, userId: string, now: number) {
  await tx.query(
    `INSERT INTO theft_reports (vehicle_id, user_id, reported_at, expires_at, start_fix_ms)
     SELECT v.id, $2, $3, $4, (watch #>> '{lastFix,t}')::bigint
     FROM vehicles v JOIN units ON serial = unit_serial WHERE v.id = $1`,
    [vehicleId, userId, toInstant(now), toInstant(now + THEFT_LINK_DAYS * DAY_MS)],
  );
  await publish(tx, [toPhones.message(["vehicle", vehicleId])]);
}

/**
 * The caller's own link to the report's page. Its secret is derived from their token, so it can be shown
 * again although the database holds only hashes of both.
 */
export async function handOutLink(
  tx: Queryable,
  vehicleId: string,
  { userId, token }: Caller,
  now: number,
): Promise<TheftLink> {
  const { id, ...report } = found(
    await tx.query<Omit<TheftLink, "path"> & { id: string }>(
      `SELECT r.id, reported_at AS "reportedAt", expires_at AS "expiresAt",
         ${personWithId("r.user_id")} AS "reportedBy"
       FROM theft_reports r WHERE vehicle_id = $1 AND expires_at > $2 FOR KEY SHARE`,
      [vehicleId, toInstant(now)],
    ),
  );
  const secret = createHmac("sha256", token).update(id).digest("hex").slice(0, 32);
  await tx.query(
    "INSERT INTO theft_links (secret_hash, report_id, user_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING",
    [fingerprint(secret), id, userId],
  );
  return { path: `${THEFT_PATH}/${secret}`, ...report };
}

export async function endReports(tx: Queryable, condition: string, values: unknown[]) {
  const ended = await tx.query<{ id: string }>(
    `DELETE FROM theft_reports WHERE ${condition} RETURNING vehicle_id AS id`,
    values,
  );
  await publish(
    tx,
    ended.map(({ id }) => toPhones.message(["vehicle", id])),
  );
  return ended.length;
}

export function dropExpiredReports({ db, clock }: Context) {
  return endReports(db, "expires_at <= $1", [toInstant(clock.now())]);
}

/** A report ends with its last link. Until then, the police may be using someone else's. */
export async function endLinksOfPerson(tx: Queryable, userId: string, vehicleIds: string[]) {
  await tx.query(
    `DELETE FROM theft_links l USING theft_reports r
     WHERE r.id = l.report_id AND l.user_id = $1 AND r.vehicle_id = ANY($2)`,
    [userId, vehicleIds],
  );
  const hasLink = "EXISTS (SELECT FROM theft_links WHERE report_id = theft_reports.id)";
  await endReports(tx, `vehicle_id = ANY($1) AND NOT ${hasLink}`, [vehicleIds]);
}
