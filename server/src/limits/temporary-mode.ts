import {
  DAY_MS,
  LONGEST_TEMPORARY_MODE_MS,
  permitsTemporaryMode,
  type TemporaryMode,
  toInstant,
} from "@vanwarden/contract";
import { holdAccess, type VisibleVehicle } from "../access/vehicle-access";
import { advanceCommands } from "../commands/command-store";
import { only, type Queryable } from "../platform/database/database";
import { forbidden, invalidField } from "../platform/http/refusal";
import { type StepContext, stepUnit } from "../state/step-unit";
import { lockUnitRecords, lockVehicle } from "../state/unit-records";
import { presentTemporaryMode } from "../watch/temporary/mode-at";

/** A guest's ends with their access at the latest. */
function endOf({ kind, until }: TemporaryMode, vehicle: VisibleVehicle, now: number): number {
  const [toMs, longestMs] = [Date.parse(until), LONGEST_TEMPORARY_MODE_MS[kind]];
  if (toMs <= now || toMs > now + longestMs) {
    throw invalidField("until", `must be within the next ${longestMs / DAY_MS} days`);
  }
  return vehicle.role === "guest" && vehicle.until
    ? Math.min(toMs, Date.parse(vehicle.until))
    : toMs;
}

async function lockForSwitch(tx: Queryable, vehicle: VisibleVehicle): Promise<void> {
  await holdAccess(tx, vehicle);
  await lockVehicle(tx, vehicle);
  const present = presentTemporaryMode(
    only(await lockUnitRecords(tx, [vehicle.unitSerial])).watch.memory,
  );
  if (present && !permitsTemporaryMode(vehicle.role, present.kind)) throw forbidden();
}

export function startTemporaryMode(
  context: StepContext,
  vehicle: VisibleVehicle,
  wanted: TemporaryMode,
) {
  const { kind } = wanted;
  return context.db.transaction(async (tx): Promise<TemporaryMode> => {
    if (!permitsTemporaryMode(vehicle.role, kind)) throw forbidden();
    await lockForSwitch(tx, vehicle);
    const toMs = endOf(wanted, vehicle, context.clock.now());
    await stepUnit(tx, context, vehicle.unitSerial, {
      kind: "temporary_mode",
      mode: { kind, toMs, guestId: vehicle.role === "guest" ? vehicle.userId : undefined },
      byId: vehicle.userId,
    });
    const waitingStart = {
      set: "status = 'failed', error = $2",
      where: "v.id = $1 AND c.type = 'heater_start' AND c.dispatched_at IS NULL",
    };
    await advanceCommands(tx, waitingStart, [
      vehicle.id,
      kind === "ferry" ? "on_ferry" : "in_workshop",
    ]);
    return { kind, until: toInstant(toMs) };
  });
}

export function endTemporaryMode(context: StepContext, vehicle: VisibleVehicle) {
  return context.db.transaction(async (tx): Promise<undefined> => {
    await lockForSwitch(tx, vehicle);
    await stepUnit(tx, context, vehicle.unitSerial, {
      kind: "temporary_mode",
      mode: null,
      byId: vehicle.userId,
    });
  });
}

/** For a guest whose access ends before its time. */
export async function endFerriesOf(
  tx: Queryable,
  context: StepContext,
  guestId: string,
  vehicleIds: string[],
): Promise<void> {
  const units = await tx.query<{ serial: string }>(
    `SELECT u.serial FROM vehicles v JOIN units u ON u.serial = v.unit_serial
     WHERE v.id = ANY($2) AND u.watch -> 'temporaryModes' -> -1 ->> 'guestId' = $1
     ORDER BY u.serial FOR NO KEY UPDATE OF u`,
    [guestId, vehicleIds],
  );
  for (const { serial } of units)
    await stepUnit(tx, context, serial, { kind: "temporary_mode", mode: null });
}
