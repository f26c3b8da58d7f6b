import { DEFAULT_SPEED_LIMIT_KMH, HOUR_MS, toInstant } from "@vanwarden/contract";
import { countryAt } from "../geo/country";
import type { Database, Queryable } from "../platform/database/database";
import { readErasedSpans } from "../trips/erased-spans";
import { readCoverage } from "../trips/read-coverage";
import { readTrack } from "../trips/read-track";
import { readTrips } from "../trips/read-trips";
import type { TimeSpan } from "../trips/rules/ignition";
import { clip, merge, without } from "../trips/rules/spans";
import { UNSETTLED } from "../trips/rules/trip-finder";
import { inOneSnapshot } from "../trips/snapshot";
import { readSamplesAfter } from "../trips/track-store";
import { readOutdatedStatements } from "./outdated-statements";
import { findBlindRuns, isLongRun } from "./rules/blind-runs";
import { addUp, type Figures } from "./rules/figures";
import { basisOf, type Leg, measureLeg, recallLeg } from "./rules/legs";
import { silencesDespite } from "./rules/silences";
import { speedLimitOf } from "./speed-limit";

// Every fix outdates a running rental's statement, so their share of the thread is kept small.
const STATEMENTS_PER_ROUND = 5;

type Job = TimeSpan & {
  vehicleId: string;
  revision: number;
  limitKmh: number | null;
  figures: Figures | null;
  legs: Leg[];
  blindRuns: TimeSpan[];
  changedFromMs: number;
};

async function readJob(tx: Queryable, rentalId: string): Promise<Job | undefined> {
  const [job] = await tx.query<Job>(
    `SELECT r.vehicle_id AS "vehicleId", r.start_ms AS "fromMs",
            coalesce(r.returned_ms, ${UNSETTLED}) AS "toMs",
            CASE WHEN r.returned_ms IS NULL THEN ${speedLimitOf("r.vehicle_id")}
              ELSE r.speed_limit_kmh END AS "limitKmh",
            s.revision, s.figures, s.legs, s.blind_runs AS "blindRuns",
            s.changed_from_ms AS "changedFromMs"
     FROM rentals r JOIN statements s ON s.rental_id = r.id
     WHERE r.id = $1 AND s.outdated_ms IS NOT NULL`,
    [rentalId],
  );
  return job;
}

/** Reads the tracks of only those trips that have changed. */
async function findLegs(tx: Queryable, job: Job): Promise<Leg[]> {
  const { vehicleId, fromMs, toMs } = job;
  const terms = { fromMs, toMs, limitKmh: job.limitKmh ?? DEFAULT_SPEED_LIMIT_KMH };
  const page = { beforeMs: toMs, limit: UNSETTLED };
  const trips = await readTrips(tx, vehicleId, { from: toInstant(fromMs + 1) }, page);
  const knownLegs = new Map(job.legs.map((leg) => [leg.tripId, leg]));

  const legs: Leg[] = [];
  for (const trip of trips.reverse()) {
    const known = knownLegs.get(trip.id);
    if (known?.basis === basisOf(trip, terms)) legs.push(known);
    else {
      const leg = measureLeg(trip, await readTrack(tx, trip), terms);
      legs.push(trip.frozen ? recallLeg(known, leg) : leg);
    }
  }
  return legs;
}

/** This takes every report, so it waits for the return, and then reads again only from a change on. */
async function readBlindRuns(tx: Queryable, job: Job, erased: TimeSpan[]) {
  const { vehicleId, fromMs, toMs, changedFromMs } = job;
  if (toMs === UNSETTLED) return [];
  const atMs = Math.max(fromMs - 1, changedFromMs - 2 * HOUR_MS);
  const known = clip(job.blindRuns, { fromMs, toMs: changedFromMs - HOUR_MS });
  const found = await findBlindRuns(readSamplesAfter(tx, { vehicleId, atMs }), toMs);
  // Backlog for an erased time is stored without its positions, and so only looks blind.
  const knownErased = erased.flatMap((span) => clip(clip(job.blindRuns, job), span));
  return merge([...known, ...knownErased, ...without(found, erased)]).filter(isLongRun);
}

async function workOut(tx: Queryable, job: Job) {
  const { vehicleId, limitKmh, figures: before, revision } = job;
  const legs = await findLegs(tx, job);
  const { silences, firstFix, reportedMs } = await readCoverage(tx, vehicleId, job);
  const { ordered, done: erased } = await readErasedSpans(tx, vehicleId);
  const blindRuns = await readBlindRuns(tx, job, ordered);
  const country = firstFix && countryAt(firstFix);
  const figures = addUp(legs, {
    limitKmh,
    reportedMs: Math.max(reportedMs ?? 0, before?.reportedMs ?? 0),
    silences: [...clip(silencesDespite(erased, silences, before?.gaps ?? []), job), ...blindRuns],
    parkedIn: country ? [country] : (clip(erased, job).length > 0 && before?.countries) || [],
  });
  return { revision, figures, legs: JSON.stringify(legs), blindRuns: JSON.stringify(blindRuns) };
}

/** Runs on the trips thread. A change that comes meanwhile leaves the statement outdated. */
export async function updateStatement(db: Database, rentalId: string, now: number): Promise<void> {
  const worked = await inOneSnapshot(db, async (tx) => {
    const job = await readJob(tx, rentalId);
    return job && workOut(tx, job);
  });
  if (!worked) return;
  await db.query(
    `UPDATE statements SET worked_revision = $2, figures = $3, legs = $4, blind_runs = $6,
       changed_from_ms = CASE WHEN revision > $2 THEN changed_from_ms END,
       outdated_ms = CASE WHEN revision > $2 THEN $5::bigint END
     WHERE rental_id = $1 AND worked_revision < $2`,
    [rentalId, worked.revision, worked.figures, worked.legs, now, worked.blindRuns],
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
