import { type Language, type MeasurementSystem, toInstant } from "@vanwarden/contract";
import { accessAt, type Viewer } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { outboxOf } from "../platform/outbox";
import type { CodePurpose } from "./code-text";
import { MAIL_WITHIN_MS } from "./mail-sender";

export const mailOutbox = outboxOf("mails", MAIL_WITHIN_MS);

type NewMail = { userId: string; email: string } & (
  | { codeId: number }
  | { vehicleId: string; eventId: string }
);

export async function addMails(tx: Queryable, mails: NewMail[], now: number, retryForMs: number) {
  await tx.query(
    `INSERT INTO mails (user_id, email, code_id, vehicle_id, event_id, queued_at, due_at, expires_at)
     SELECT *, $2, $2, $3 FROM json_to_recordset($1)
       AS mail("userId" uuid, email text, "codeId" bigint, "vehicleId" uuid, "eventId" uuid)`,
    [JSON.stringify(mails), toInstant(now), toInstant(now + retryForMs)],
  );
}

export type Reader = MeasurementSystem &
  Pick<Viewer, "since"> & { language: Language; timeZone: string };

export type ClaimedMail = Reader & {
  id: number;
  to: string;
  /** False once the person has another address, or no longer has the vehicle. */
  isWanted: boolean;
} & ({ eventId: string } | { eventId: null; codeId: number; purpose: CodePurpose });

/** Leases the next mail: new ones first, and alarms before codes. */
export async function claimMail({ db, clock }: Context, inHand: number[]) {
  const [mail] = await db.query<ClaimedMail>(
    `WITH leased AS (
       UPDATE mails SET ${mailOutbox.lease("$1")} WHERE id = (
         SELECT id FROM mails WHERE ${mailOutbox.isDue("$1")} AND id <> ALL($2)
         ORDER BY attempts, code_id IS NOT NULL, id LIMIT 1 FOR UPDATE SKIP LOCKED
       ) RETURNING *
     )
     SELECT m.id, m.email AS "to", u.language, u.time_zone AS "timeZone",
       u.distance_in AS "distanceIn",
       u.temperature_in AS "temperatureIn", m.event_id AS "eventId", m.code_id AS "codeId",
       (SELECT purpose FROM mail_codes WHERE id = m.code_id), a.since,
       u.email = m.email AND (m.vehicle_id IS NULL OR a.role IS NOT NULL) AS "isWanted"
     FROM leased m JOIN users u ON u.id = m.user_id LEFT JOIN LATERAL (
       SELECT role, since FROM ${accessAt("$1")} access
       WHERE access.vehicle_id = m.vehicle_id AND access.user_id = m.user_id LIMIT 1
     ) a ON true`,
    [toInstant(clock.now()), inHand],
  );
  return mail;
}

export async function removeMail({ db }: Context, id: number): Promise<void> {
  await db.query("DELETE FROM mails WHERE id = $1", [id]);
}

export async function pauseMail({ db, clock }: Context, id: number): Promise<void> {
  await db.query(`UPDATE mails SET ${mailOutbox.pause("$2")} WHERE id = $1`, [
    id,
    toInstant(clock.now()),
  ]);
}
