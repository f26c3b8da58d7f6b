import type { VisibleVehicle } from "../access/vehicle-access";
import type { Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import type { ErasedSpans } from "../watch/erased-positions";
import type { ChosenLimits } from "../watch/limits/limit-check";
import type { TrackerConfig } from "../watch/tracker/tracker-step";
import { upgradeMemory } from "../watch/upgrade-memory";
import { newWatchState, type WatchState } from "../watch/watch-state";
import { withLevels } from "./levels";
import { STATE_COLUMNS, type StoredState } from "./read-state";
import { type RawValues, type TrackerInputs, withInputs } from "./tracker-inputs";

/** A unit's row with its vehicle, which is all that a step of the watch reads. */
export type UnitRecord = {
  serial: string;
  revision: number;
  epoch: number;
  storedCount: number;
  cursor: unknown;
  rawValues?: RawValues;
  /** Null while the unit has no owner. */
  vehicleId: string | null;
  /** When the unit changed hands. Null for its first owner. */
  handoverMs: number | null;
  /** Null for a unit that guards its vehicle by itself. */
  tracker: TrackerConfig | null;
  limits: ChosenLimits;
  erased: ErasedSpans | null;
  watch: WatchState;
};

type Row = Omit<UnitRecord, "watch"> &
  Omit<WatchState, "memory"> &
  Pick<StoredState, "levels" | "memory"> & { inputs: TrackerInputs | null };

const LOCK_UNITS = "SELECT FROM units WHERE serial = ANY($1) ORDER BY serial FOR NO KEY UPDATE";

/** Waits for reports that are being stored, and holds back further ones until the commit. */
export async function lockUnits(tx: Queryable, serials: string[]): Promise<void> {
  await tx.query(LOCK_UNITS, [serials]);
}

/** Locks a vehicle's unit, and refuses if the vehicle was removed since the access check. */
export async function lockVehicle(tx: Queryable, { id, unitSerial }: VisibleVehicle) {
  await tx.execute(LOCK_UNITS, [[unitSerial]]);
  found(await tx.query("SELECT FROM vehicles WHERE id = $1 AND NOT removed", [id]));
}

export async function lockUnitRecords(tx: Queryable, serials: string[]): Promise<UnitRecord[]> {
  if (serials.length === 0) return [];
  // Two statements, because one that has waited for a lock still sees the other tables as they were.
  await tx.execute(LOCK_UNITS, [serials]);
  const rows = await tx.query<Row>(
    `SELECT u.serial, u.epoch, u.stored_count AS "storedCount", u.cursor, u.due_ms AS "dueMs",
       u.check_ms AS "checkMs", u.inputs, v.limits, v.erased_spans AS erased,
       CASE WHEN v.second_hand THEN (extract(epoch FROM v.created_at) * 1000)::bigint
       END AS "handoverMs", ${STATE_COLUMNS},
       CASE WHEN u.equipment IS NOT NULL THEN u.equipment::jsonb || jsonb_build_object(
         'heaterCutoffV',
         (SELECT unit_values -> 'heaterCutoffV' FROM vehicle_settings WHERE vehicle_id = v.id)
       ) END AS tracker
     FROM units u
     LEFT JOIN vehicles v ON v.unit_serial = u.serial LEFT JOIN readings r ON r.vehicle_id = v.id
     WHERE u.serial = ANY($1)`,
    [serials],
  );
  return rows.map(({ reading, levels, reportedMs, dueMs, checkMs, memory, inputs, ...unit }) => ({
    ...unit,
    rawValues: inputs?.raw,
    watch: memory
      ? {
          reading: withLevels(reading, levels),
          reportedMs,
          dueMs,
          checkMs,
          memory: withInputs(upgradeMemory(memory, reportedMs), inputs),
        }
      : newWatchState(),
  }));
}
