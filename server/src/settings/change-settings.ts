import { isDeepStrictEqual } from "node:util";
import {
  concernsUnit,
  DEFAULT_SETTINGS,
  permits,
  type Role,
  type SettingsChange,
  type UnitSettings,
  unitSettingsSchema,
} from "@vanwarden/contract";
import { toUnit } from "../access/topics";
import type { VisibleVehicle } from "../access/vehicle-access";
import { changeChoices } from "../alerts/alert-choices";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { only, type Queryable } from "../platform/database/database";
import { forbidden } from "../platform/http/refusal";
import { changeState } from "../state/change-state";
import { lockVehicle } from "../state/unit-records";
import { lockSettings, writeSettings } from "./settings-store";
import {
  type SettingsAnswer,
  type UnitSync,
  withAnswer,
  withNewVersion,
  withSameVersion,
} from "./unit-sync";

async function numberRequest(tx: Queryable, serial: string, values: UnitSettings) {
  const rows = await tx.query<{ version: number }>(
    `UPDATE units SET settings_version = settings_version + 1 WHERE serial = $1
     RETURNING settings_version AS version`,
    [serial],
  );
  return { version: only(rows).version, values };
}

async function isTracker(tx: Queryable, serial: string): Promise<boolean> {
  const sql = "SELECT FROM units WHERE serial = $1 AND equipment IS NOT NULL";
  return (await tx.query(sql, [serial])).length > 0;
}

/** The server itself holds a tracker's settings, so there is no answer to wait for. */
function confirmed(sync: UnitSync): UnitSync {
  return withAnswer(sync, { version: sync.version, ok: true });
}

export async function createSettings(
  tx: Queryable,
  { id, unitSerial }: Pick<VisibleVehicle, "id" | "unitSerial">,
  now: number,
) {
  const request = await numberRequest(tx, unitSerial, unitSettingsSchema.parse(DEFAULT_SETTINGS));
  const asked = withNewVersion({ confirmed: null, unanswered: [] }, request, now);
  const sync = (await isTracker(tx, unitSerial)) ? confirmed(asked) : asked;
  await writeSettings(tx, [{ ...sync, vehicleId: id }], now);
}

/** A guest's program may send the whole Settings back with their alert choices. */
function permittedChange(role: Role, change: SettingsChange, present: UnitSettings) {
  const { notify, notifyExceptions, ...unitChange } = change;
  if (permits(role, "configure")) return unitChange;
  const keepsUnitSettings = isDeepStrictEqual({ ...present, ...unitChange }, present);
  if (!keepsUnitSettings || !(notify || notifyExceptions)) throw forbidden();
  return {};
}

export function saveSettings(
  { db, clock }: Context,
  vehicle: VisibleVehicle,
  change: SettingsChange,
) {
  const { id: vehicleId, userId, role, unitSerial } = vehicle;
  return db.transaction(async (tx) => {
    await lockVehicle(tx, vehicle);
    const before = only(await lockSettings(tx, [unitSerial]));
    const unitChange = permittedChange(role, change, before.requested);
    const now = clock.now();

    async function askUnit(values: UnitSettings) {
      await publish(tx, [toUnit.message(["outgoing", unitSerial])]);
      return (
        withSameVersion(before, values, now) ??
        withNewVersion(before, await numberRequest(tx, unitSerial, values), now)
      );
    }

    const asked = concernsUnit(unitChange)
      ? await askUnit({ ...before.requested, ...unitChange })
      : before;
    const isHeldHere = concernsUnit(unitChange) && (await isTracker(tx, unitSerial));
    const sync = isHeldHere ? confirmed(asked) : asked;
    const choices = await changeChoices(tx, { vehicleId, userId }, change);
    // Also for choices alone, since phones go by the settings' time.
    const settings = only(await writeSettings(tx, [{ ...before, ...sync }], now));
    if (isHeldHere) await changeState(tx, [unitSerial], { kind: "reconfigured" }, now);
    return { ...settings, ...choices };
  });
}

export function recordSettingsAnswers(
  { db, clock }: Context,
  answers: (SettingsAnswer & { serial: string })[],
) {
  const serials = answers.map(({ serial }) => serial);
  return db.transaction(async (tx) => {
    const changed = (await lockSettings(tx, serials)).flatMap((before) => {
      const after = answers
        .filter(({ serial }) => serial === before.serial)
        .reduce(withAnswer, before);
      return after === before ? [] : { ...before, ...after };
    });
    await writeSettings(tx, changed, clock.now());
    return answers;
  });
}
