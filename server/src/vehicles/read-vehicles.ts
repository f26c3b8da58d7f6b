import {
  additionalZonesOf,
  type Fittings,
  type Vehicle,
  type VehicleState,
} from "@vanwarden/contract";
import { readOpenCommands } from "../commands/command-store";
import type { Clock } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import {
  STATE_COLUMNS,
  STATE_TABLES,
  type StoredState,
  toVehicleState,
} from "../watch/describe-state";

type Reader = { db: Queryable; clock: Clock };

type VehicleRow = StoredState & { fittings: Fittings } & Pick<
    Vehicle,
    "userId" | "unitSerial" | "name" | "plate" | "createdAt"
  >;

async function readVehicles(
  { db, clock }: Reader,
  condition: string,
  value: unknown,
): Promise<Vehicle[]> {
  // Commands first: one that is gone from here has its effect in the state that is read next.
  const commands = await readOpenCommands(
    db,
    `SELECT id FROM vehicles v WHERE ${condition}`,
    value,
    clock.now(),
  );
  const openCommands = new Map(commands.map((command) => [command.vehicleId, command]));
  const rows = await db.query<VehicleRow>(
    `SELECT v.user_id AS "userId", v.unit_serial AS "unitSerial", v.name, v.plate,
            v.created_at AS "createdAt", u.fittings, ${STATE_COLUMNS}
     FROM ${STATE_TABLES}
     WHERE ${condition}`,
    [value],
  );
  // Sorted here, so that we can parse the first rows while the database finds the rest.
  rows.sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
  return rows.map((row) => ({
    id: row.vehicleId,
    userId: row.userId,
    unitSerial: row.unitSerial,
    name: row.name,
    plate: row.plate,
    ...row.fittings,
    additionalZones: additionalZonesOf(row.reading?.zones ?? []),
    createdAt: row.createdAt,
    state: toVehicleState(row),
    openCommand: openCommands.get(row.vehicleId) ?? null,
  }));
}

export function readVehiclesOfUser(reader: Reader, userId: string) {
  return readVehicles(reader, "v.user_id = $1", userId);
}

export function readVehiclesByIds(reader: Reader, ids: string[]) {
  return readVehicles(reader, "v.id = ANY($1)", ids);
}

export async function readStatesByIds(db: Queryable, ids: string[]): Promise<VehicleState[]> {
  const rows = await db.query<StoredState>(
    `SELECT ${STATE_COLUMNS} FROM ${STATE_TABLES} WHERE v.id = ANY($1)`,
    [ids],
  );
  return rows.flatMap((row) => toVehicleState(row) ?? []);
}
