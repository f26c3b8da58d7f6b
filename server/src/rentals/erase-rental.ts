import { DAY_MS } from "@vanwarden/contract";
import type { VisibleVehicle } from "../access/vehicle-access";
import { awaitErasures, beginErasure } from "../erasure/begin-erasure";
import type { Database } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import { lockVehicle } from "../state/unit-records";
import type { NewSpan } from "../trips/rework";
import type { TimeSpan } from "../trips/rules/ignition";
import { outdateStatementsWithin } from "./outdated-statements";
import { updateStatement } from "./update-statements";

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
