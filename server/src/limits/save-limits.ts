import {
  changedLimits,
  DEFAULT_LIMITS,
  LIMIT_NAMES,
  type Limits,
  takesLimit,
  temperatureLimitsCross,
} from "@vanwarden/contract";
import { toPhones } from "../access/topics";
import type { VisibleVehicle } from "../access/vehicle-access";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { found, invalidField, Refusal } from "../platform/http/refusal";
import { type StepContext, stepUnit } from "../state/step-unit";
import { lockVehicle } from "../state/unit-records";
import { capabilitiesOf } from "../watch/tracker/capabilities";
import type { Equipment } from "../watch/tracker/equipment";

export async function readLimits(db: Queryable, vehicleId: string) {
  const { limits, equipment } = found(
    await db.query<{ limits: Partial<Limits> | null; equipment: Equipment | null }>(
      `SELECT v.limits, u.equipment FROM vehicles v JOIN units u ON u.serial = v.unit_serial
       WHERE v.id = $1`,
      [vehicleId],
    ),
  );
  return { limits: { ...DEFAULT_LIMITS, ...limits }, capabilities: capabilitiesOf(equipment) };
}

/** A default that is sent back unchanged stays a default. */
export function saveLimits(context: StepContext, vehicle: VisibleVehicle, wanted: Partial<Limits>) {
  return context.db.transaction(async (tx): Promise<Limits> => {
    await lockVehicle(tx, vehicle);
    const { limits: before, capabilities } = await readLimits(tx, vehicle.id);
    const change = changedLimits(before, wanted);
    const limits = { ...before, ...change };
    const changed = LIMIT_NAMES.filter((name) => name in change);

    const unmeasured = changed.find(
      (name) => limits[name] !== null && !takesLimit(capabilities, name),
    );
    if (unmeasured)
      throw new Refusal("not_fitted", `${unmeasured}: the unit does not measure that.`);
    if (temperatureLimitsCross(limits)) {
      throw invalidField("interiorBelowC", "must be lower than interiorAboveC");
    }
    if (changed.length === 0) return limits;

    await tx.query("UPDATE vehicles SET limits = coalesce(limits, '{}') || $2 WHERE id = $1", [
      vehicle.id,
      change,
    ]);
    await stepUnit(tx, context, vehicle.unitSerial, { kind: "limits_changed", names: changed });
    await publish(tx, [toPhones.message(["vehicle", vehicle.id])]);
    return limits;
  });
}
