import type { VisibleVehicle } from "../access/vehicle-access";
import { awaitErasures, beginErasure } from "../erasure/begin-erasure";
import type { Database } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import { lockVehicle } from "../state/unit-records";
import type { TimeSpan } from "../trips/rules/ignition";

/** Erases up to now while it is running. The instant of the return goes too, unless the next begins with it. */
export async function eraseRental(db: Database, vehicle: VisibleVehicle, id: string, now: number) {
  await db.transaction(async (tx) => {
    await lockVehicle(tx, vehicle);
    const spans = await tx.query<TimeSpan>(
      `SELECT start_ms AS "fromMs", least(coalesce(returned_ms, $2) + 1, (
         SELECT min(start_ms) FROM rentals WHERE vehicle_id = r.vehicle_id AND start_ms > r.start_ms
       )) AS "toMs" FROM rentals r WHERE id = $1`,
      [id, now],
    );
    await beginErasure(tx, vehicle.unitSerial, found(spans), now);
  });
  await awaitErasures(db, vehicle.id);
}
