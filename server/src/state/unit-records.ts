import type { Queryable } from "../platform/database/database";
import { STATE_COLUMNS } from "../watch/describe-state";
import type { LiveVehicle } from "./effects";

/** A unit's row with its vehicle, which is all that a report is folded into. */
export type UnitRecord = Omit<LiveVehicle, "vehicleId"> & {
  serial: string;
  epoch: number;
  lastSeq: number;
  /** The revision in the database, of which this is a copy. */
  storedRevision: number;
  vehicleId: string | null;
};

export function hasOwner(record: UnitRecord): record is UnitRecord & LiveVehicle {
  return record.vehicleId !== null;
}

export async function lockUnitRecords(tx: Queryable, serials: string[]): Promise<UnitRecord[]> {
  if (serials.length === 0) return [];
  // Two statements, because one that has waited for a lock still sees the other tables as they were.
  await tx.query("SELECT FROM units WHERE serial = ANY($1) ORDER BY serial FOR NO KEY UPDATE", [
    serials,
  ]);
  return tx.query(
    `SELECT u.serial, u.epoch, u.last_seq AS "lastSeq", u.revision AS "storedRevision",
       u.contact_due_ms AS "contactDueMs", v.user_id AS "userId", ${STATE_COLUMNS},
       CASE WHEN v.second_hand THEN (extract(epoch FROM v.created_at) * 1000)::bigint
       END AS "handoverMs",
       EXISTS (
         SELECT FROM commands WHERE vehicle_id = v.id AND open AND queued AND dispatched_at IS NULL
       ) AS "hasQueuedCommand"
     FROM units u
     LEFT JOIN vehicles v ON v.unit_serial = u.serial LEFT JOIN readings r ON r.vehicle_id = v.id
     WHERE u.serial = ANY($1)`,
    [serials],
  );
}

/** Writes each record unless its row has changed since it was read. Returns the serials that had. */
export async function saveUnitRecords(tx: Queryable, records: UnitRecord[]): Promise<string[]> {
  if (records.length === 0) return [];
  const rows = records.map((record) => {
    const was = record.storedRevision;
    record.revision = Math.max(record.revision, was + 1);
    record.storedRevision = record.revision;
    const { serial, revision, lastSeq: seq, reportedMs: at, contactDueMs: due, watch } = record;
    return { serial, was, revision, seq, at, due, watch };
  });
  const outdated = await tx.query<{ serial: string }>(
    `WITH given AS (
       SELECT * FROM json_to_recordset($1) AS given(
         serial text, was bigint, revision bigint, seq bigint, at bigint, due bigint, watch json)
     ),
     saved AS (
       UPDATE units u SET revision = given.revision, last_seq = seq, reported_ms = at,
         contact_due_ms = due, watch = given.watch
       FROM given WHERE u.serial = given.serial AND u.revision = was RETURNING given.serial
     )
     SELECT serial FROM given EXCEPT SELECT serial FROM saved`,
    [JSON.stringify(rows)],
  );
  return outdated.map(({ serial }) => serial);
}
