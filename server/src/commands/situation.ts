import {
  type CommandSituation,
  type Fittings,
  settingsInForce,
  type VehicleState,
} from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";
import { STATE_COLUMNS, STATE_TABLES, type StoredState, toVehicleState } from "../state/read-state";
import type { AlarmRecord } from "../watch/alarm-record";
import { capabilitiesOf } from "../watch/tracker/capabilities";
import type { Equipment } from "../watch/tracker/equipment";

export type Situation = CommandSituation & {
  reading: VehicleState | null;
  isConnected: boolean;
  openAlarm?: AlarmRecord;
};

type Row = StoredState & {
  fittings: Fittings;
  connected: boolean;
  equipment: Equipment | null;
  settings: Parameters<typeof settingsInForce>[0];
};

/** What decides whether a vehicle takes a command. Its unit must be locked. */
export async function readSituation(tx: Queryable, vehicleId: string): Promise<Situation> {
  const rows = await tx.query<Row>(
    `SELECT ${STATE_COLUMNS}, u.fittings, u.equipment, u.connected,
       t.unit_values || jsonb_build_object('status', t.status, 'confirmed', t.confirmed_values) AS settings
     FROM ${STATE_TABLES}
     JOIN vehicle_settings t ON t.vehicle_id = v.id
     WHERE v.id = $1`,
    [vehicleId],
  );
  const { fittings, equipment, settings, connected, ...stored } = only(rows);
  const heaterCutoffV = settingsInForce(settings)?.heaterCutoffV ?? 0;
  return {
    fittings: { ...fittings, capabilities: capabilitiesOf(equipment) },
    heaterCutoffV,
    reading: stored.reading && toVehicleState(stored),
    isConnected: connected,
    openAlarm: stored.memory.alarm,
  };
}
