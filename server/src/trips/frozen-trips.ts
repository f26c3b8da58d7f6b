import type { Queryable } from "../platform/database/database";
import { readTrack } from "./read-track";
import { readTrip } from "./read-trips";
import type { TimeSpan } from "./rules/ignition";
import { lengthKm, topKmh } from "./rules/odometer";

// Less than this is rounding.
const LEAST_GROWTH_KM = 0.001;

/** A frozen trip can't be found anew, but late fixes in what is left of its track still add to it. */
export async function growFrozenTrip(tx: Queryable, id: string, { fromMs, toMs }: TimeSpan) {
  const track = await readTrack(tx, await readTrip(tx, id));
  const late = track.slice(1, -1).filter(({ t }) => t >= fromMs && t <= toMs);
  await tx.query(
    `UPDATE trips SET max_kmh = greatest(max_kmh, $3), distance_km = CASE
       WHEN erased_km + $2 > distance_km + ${LEAST_GROWTH_KM} THEN erased_km + $2 ELSE distance_km END
     WHERE id = $1`,
    [id, lengthKm(track), topKmh(late)],
  );
}
