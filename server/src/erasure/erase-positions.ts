import { toInstant } from "@vanwarden/contract";
import { toPhones } from "../access/topics";
import { eraseEventPositions } from "../events/erase-positions";
import type { FindPlace } from "../geo/find-place";
import { publish } from "../platform/bus/publish";
import type { Database, Queryable } from "../platform/database/database";
import { eraseTrack } from "../trips/erase-track";
import { holdTrips } from "../trips/new-spans";
import type { NewSpan } from "../trips/rework";

type Erasure = NewSpan & { id: number; trackBeforeMs: number; eventsFromMs: number | null };

type Eraser = {
  db: Database;
  findPlace: FindPlace;
  /** Works out whatever is to outlive these positions. */
  keepFigures(span: NewSpan, now: number): Promise<void>;
};

// What was acknowledged before the erasure is worked into trips first, so that its distance counts.
const READY_ERASURES = `
  SELECT id, vehicle_id AS "vehicleId", from_ms AS "fromMs", to_ms AS "toMs",
    track_before_ms AS "trackBeforeMs", events_from_ms AS "eventsFromMs"
  FROM erasures e WHERE (inbox_id >= (SELECT min(id) FROM fix_inbox)) IS NOT TRUE
    AND NOT EXISTS (SELECT FROM new_spans WHERE vehicle_id = e.vehicle_id)`;

export async function hasErasures(db: Queryable): Promise<boolean> {
  return (await db.query("SELECT FROM erasures LIMIT 1")).length > 0;
}

async function advance(tx: Queryable, findPlace: FindPlace, erasure: Erasure, now: number) {
  const { id, vehicleId, fromMs } = erasure;
  let { trackBeforeMs, eventsFromMs } = erasure;
  if (trackBeforeMs > fromMs)
    trackBeforeMs = await eraseTrack(tx, findPlace, { vehicleId, fromMs, toMs: trackBeforeMs });
  if (eventsFromMs !== null) eventsFromMs = await eraseEventPositions(tx, erasure, eventsFromMs);

  if (trackBeforeMs > fromMs || eventsFromMs !== null) {
    await tx.query("UPDATE erasures SET track_before_ms = $2, events_from_ms = $3 WHERE id = $1", [
      id,
      trackBeforeMs,
      eventsFromMs,
    ]);
    return;
  }
  await tx.query(
    "WITH done AS (DELETE FROM erasures WHERE id = $1) UPDATE vehicles SET erased_at = $3 WHERE id = $2",
    [id, vehicleId, toInstant(now)],
  );
  await publish(tx, [toPhones.message(["vehicle", vehicleId])]);
}

/** Does one step of one erasure, in one transaction. True while there may be more to do. */
export async function erasePositions({ db, findPlace, keepFigures }: Eraser, now: number) {
  // At random, so that neither a long one nor one that fails holds up the others.
  const [next] = await db.query<Erasure>(`${READY_ERASURES} ORDER BY random() LIMIT 1`);
  if (!next) return false;
  if (next.trackBeforeMs === next.toMs) await keepFigures(next, now);

  return db.transaction(async (tx) => {
    if (!(await holdTrips(tx, next.vehicleId))) return false;
    const [erasure] = await tx.query<Erasure>(`${READY_ERASURES} AND id = $1`, [next.id]);
    if (erasure) await advance(tx, findPlace, erasure, now);
    return true;
  });
}
