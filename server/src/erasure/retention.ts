import { DAY_MS } from "@vanwarden/contract";
import { toPhones } from "../access/topics";
import type { VisibleVehicle } from "../access/vehicle-access";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { lockUnits, lockVehicle } from "../state/unit-records";
import { beginErasure } from "./begin-erasure";

async function expire(tx: Queryable, serial: string, now: number) {
  const [vehicle] = await tx.query<{ days: number | null }>(
    `UPDATE vehicles SET positions_expire_ms = CASE WHEN keep_positions_days > 0 THEN $2::bigint END
     WHERE unit_serial = $1 RETURNING keep_positions_days AS days`,
    [serial, now + DAY_MS],
  );
  if (vehicle?.days)
    await beginErasure(tx, serial, { fromMs: 0, toMs: now - vehicle.days * DAY_MS }, now);
}

export async function keepPositionsFor(
  tx: Queryable,
  vehicle: VisibleVehicle,
  days: number | null,
  now: number,
) {
  await lockVehicle(tx, vehicle);
  await tx.query("UPDATE vehicles SET keep_positions_days = $2 WHERE id = $1", [vehicle.id, days]);
  await expire(tx, vehicle.unitSerial, now);
  await publish(tx, [toPhones.message(["vehicle", vehicle.id])]);
}

/** Begins one vehicle's daily erasure, also if a clock that ran ahead put it off. True if there was one. */
export async function expirePositions({ db, clock }: Context): Promise<boolean> {
  const now = clock.now();
  const [due] = await db.query<{ serial: string }>(
    `SELECT unit_serial AS serial FROM vehicles WHERE positions_expire_ms <= $1 AND NOT removed UNION ALL
     SELECT unit_serial FROM vehicles WHERE positions_expire_ms > $2 AND NOT removed LIMIT 1`,
    [now, now + 2 * DAY_MS],
  );
  if (!due) return false;
  await db.transaction(async (tx) => {
    await lockUnits(tx, [due.serial]);
    await expire(tx, due.serial, now);
  });
  return true;
}
