import { DAY_MS } from "@vanwarden/contract";
import type { Database, Queryable } from "../platform/database/database";
import { readErasedSpans } from "../trips/erased-spans";
import type { NewSpan } from "../trips/rework";
import { UNSETTLED } from "../trips/rules/trip-finder";
import { inOneSnapshot } from "../trips/snapshot";
import { workedInUntil } from "../trips/worked-in-until";
import { outdateStatementsWithin, readOutdatedStatements } from "./outdated-statements";
import { speedLimitOf } from "./speed-limit";
import { type StatementJob, workOutStatement } from "./work-out-statement";

// Every fix outdates a running rental's statement, so their share of the thread is kept small.
const STATEMENTS_PER_ROUND = 5;

async function readJob(tx: Queryable, rentalId: string) {
  const [job] = await tx.query<Omit<StatementJob, "erased"> & { revision: number }>(
    `SELECT r.vehicle_id AS "vehicleId", r.start_ms AS "fromMs",
       coalesce(r.returned_ms, ${UNSETTLED}) AS "toMs",
       CASE WHEN r.returned_ms IS NULL THEN ${speedLimitOf("r.vehicle_id")}
         ELSE r.speed_limit_kmh END AS "limitKmh",
       ${workedInUntil("r.vehicle_id")} AS "reportedMs",
       u.equipment ->> 'staysConnected' IS DISTINCT FROM 'false' AS "staysConnected",
       s.revision, s.figures, s.legs, s.gaps, s.changed_from_ms AS "changedFromMs"
     FROM rentals r JOIN statements s ON s.rental_id = r.id JOIN vehicles v ON v.id = r.vehicle_id
     LEFT JOIN units u ON u.serial = v.unit_serial
     WHERE r.id = $1 AND s.outdated_ms IS NOT NULL`,
    [rentalId],
  );
  if (!job) return undefined;
  const { ordered, done } = await readErasedSpans(tx, job.vehicleId);
  return { ...job, erased: done, erasesUntilMs: ordered.at(-1)?.toMs };
}

/** Runs on the trips thread. A change that comes meanwhile leaves the statement outdated. */
export async function updateStatement(db: Database, rentalId: string, now: number): Promise<void> {
  const worked = await inOneSnapshot(db, async (tx) => {
    const job = await readJob(tx, rentalId);
    return job && { revision: job.revision, ...(await workOutStatement(tx, job)) };
  });
  if (!worked) return;
  const { revision, figures, legs, gaps } = worked;
  await db.query(
    `UPDATE statements SET worked_revision = $2, figures = $3, legs = $4, gaps = $5,
       changed_from_ms = CASE WHEN revision > $2 THEN changed_from_ms END,
       outdated_ms = CASE WHEN revision > $2 THEN $6::bigint END
     WHERE rental_id = $1 AND worked_revision < $2`,
    [rentalId, revision, figures, JSON.stringify(legs), JSON.stringify(gaps), now],
  );
}

/** True while more of returned rentals may be waiting. One that fails holds up no other. */
export async function updateStatements(db: Database, now: number): Promise<boolean> {
  const due = await readOutdatedStatements(db, STATEMENTS_PER_ROUND);
  const failures: unknown[] = [];
  for (const { id } of due)
    await updateStatement(db, id, now).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
  return due[STATEMENTS_PER_ROUND - 1]?.isReturned ?? false;
}

/** Works out the statements in and around a span while its positions are still there. */
export async function keepStatements(db: Database, span: NewSpan, now: number): Promise<void> {
  await db.transaction((tx) =>
    outdateStatementsWithin(tx, [{ ...span, fromMs: span.fromMs - DAY_MS }], now),
  );
  const outdated = await db.query<{ id: string }>(
    `SELECT id FROM statements JOIN rentals ON id = rental_id
     WHERE outdated_ms IS NOT NULL AND vehicle_id = $1`,
    [span.vehicleId],
  );
  for (const { id } of outdated) await updateStatement(db, id, now);
}
