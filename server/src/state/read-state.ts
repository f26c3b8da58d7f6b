import type { VehicleState } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";
import { describeState } from "../watch/describe-state";
import { type StoredMemory, upgradeMemory } from "../watch/upgrade-memory";
import type { WatchState } from "../watch/watch-state";
import { type Levels, withLevels } from "./levels";

export type StoredState = Pick<WatchState, "reading" | "reportedMs"> & {
  vehicleId: string;
  revision: number;
  levels: Levels | null;
  memory: StoredMemory;
};

export const STATE_COLUMNS = `v.id AS "vehicleId", u.revision, r.reading, u.levels, u.watch AS memory,
  u.reported_ms AS "reportedMs"`;

export const STATE_TABLES =
  "vehicles v JOIN units u ON u.serial = v.unit_serial JOIN readings r ON r.vehicle_id = v.id";

export function toVehicleState(stored: StoredState): VehicleState | null {
  const { vehicleId, revision, reportedMs } = stored;
  if (reportedMs === null) return null;
  const reading = withLevels(stored.reading, stored.levels);
  const description = describeState(upgradeMemory(stored.memory, reportedMs), reading, reportedMs);
  return reading || description.fixAt ? { vehicleId, revision, ...description } : null;
}

export async function readStatesByIds(db: Queryable, ids: string[]): Promise<VehicleState[]> {
  const rows = await db.query<StoredState>(
    `SELECT ${STATE_COLUMNS} FROM ${STATE_TABLES} WHERE v.id = ANY($1)`,
    [ids],
  );
  return rows.flatMap((row) => toVehicleState(row) ?? []);
}
