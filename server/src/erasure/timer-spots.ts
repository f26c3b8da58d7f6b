import { type Coordinates, TIMER_LIMITS, toInstant } from "@vanwarden/contract";
import { apartM } from "../geo/distance";
import type { Fix } from "../geo/fix";
import type { Queryable } from "../platform/database/database";
import { type ErasedSpans, isErasedAt } from "../watch/erased-positions";

/** A heater timer whose vehicle has not moved takes the present position, and so keeps running. */
export async function eraseTimerSpots(
  tx: Queryable,
  vehicleId: string,
  spans: ErasedSpans,
  lastFix: Fix | null,
) {
  const here = lastFix && { lat: lastFix.lat, lon: lastFix.lon, fixAt: toInstant(lastFix.t) };
  const timers = await tx.query<{ id: string; spot: Coordinates & { fixAt: string } }>(
    "SELECT id, spot FROM heater_timers WHERE vehicle_id = $1 AND spot IS NOT NULL",
    [vehicleId],
  );
  for (const { id, spot } of timers) {
    if (!isErasedAt(spans, Date.parse(spot.fixAt))) continue;
    const stayed = here && apartM(here, spot) <= TIMER_LIMITS.movedM;
    await tx.query("UPDATE heater_timers SET spot = $2 WHERE id = $1", [id, stayed ? here : null]);
  }
}
