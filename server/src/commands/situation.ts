import type { CommandSituation, Fittings, VehicleState } from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";
import { STATE_COLUMNS, STATE_TABLES, type StoredState, toVehicleState } from "../state/read-state";

type Situation = CommandSituation & { reading: VehicleState | null };

/** What decides whether a vehicle takes a command. Its unit must be locked. */
export async function readSituation(tx: Queryable, vehicleId: string): Promise<Situation> {
  const rows = await tx.query<StoredState & { fittings: Fittings; heaterCutoffV: number }>(
    `SELECT ${STATE_COLUMNS}, u.fittings, t.unit_values -> 'heaterCutoffV' AS "heaterCutoffV"
     FROM ${STATE_TABLES}
     JOIN vehicle_settings t ON t.vehicle_id = v.id
     WHERE v.id = $1`,
    [vehicleId],
  );
  const { fittings, heaterCutoffV, ...stored } = only(rows);
  return { fittings, heaterCutoffV, reading: toVehicleState(stored) };
}
