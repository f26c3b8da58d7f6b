import { isDeepStrictEqual } from "node:util";
import {
  DEFAULT_SETTINGS,
  type Settings,
  type SettingsChange,
  toInstant,
  type UnitSettings,
} from "@vanwarden/contract";
import { toPhones, toUnit } from "../access/topics";
import type { VisibleVehicle } from "../access/vehicle-access";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { columnsOf, only, type Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import { lockVehicle } from "../state/unit-records";

type SettingsRow = Omit<Settings, keyof UnitSettings> & { unitValues: UnitSettings };

const SETTINGS_COLUMNS = `vehicle_id AS "vehicleId", unit_values AS "unitValues", notify, version,
  status, updated_at AS "updatedAt"`;

// Phones keep whichever copy has the later time, so it must rise even when two clocks disagree.
const LATER_THAN_BEFORE = "greatest($1, updated_at + interval '1 millisecond')";

function toSettings({ unitValues, ...row }: SettingsRow): Settings {
  return { ...row, ...unitValues };
}

function readRow(db: Queryable, vehicleId: string, lock: "" | "FOR UPDATE" = "") {
  return db
    .query<SettingsRow>(
      `SELECT ${SETTINGS_COLUMNS} FROM vehicle_settings WHERE vehicle_id = $1 ${lock}`,
      [vehicleId],
    )
    .then(found);
}

export function readSettings(db: Queryable, vehicleId: string): Promise<Settings> {
  return readRow(db, vehicleId).then(toSettings);
}

async function nextVersion(tx: Queryable, serial: string): Promise<number> {
  const rows = await tx.query<{ version: number }>(
    `UPDATE units SET settings_version = settings_version + 1 WHERE serial = $1
     RETURNING settings_version AS version`,
    [serial],
  );
  return only(rows).version;
}

export async function createSettings(
  tx: Queryable,
  vehicle: Pick<VisibleVehicle, "id" | "unitSerial">,
  now: number,
) {
  const { notify, ...unitValues } = DEFAULT_SETTINGS;
  const version = await nextVersion(tx, vehicle.unitSerial);
  await tx.query(
    `INSERT INTO vehicle_settings (vehicle_id, unit_values, notify, version, status, updated_at)
     VALUES ($1, $2, $3, $4, 'pending', $5)`,
    [vehicle.id, unitValues, notify, version, toInstant(now)],
  );
}

export function saveSettings(
  { db, clock }: Context,
  vehicle: VisibleVehicle,
  change: SettingsChange,
) {
  const { id: vehicleId, unitSerial } = vehicle;
  const { notify, ...unitValues } = change;
  return db.transaction(async (tx) => {
    await lockVehicle(tx, vehicle);
    const before = await readRow(tx, vehicleId, "FOR UPDATE");
    // Saving after a refusal asks the unit again.
    const asksUnit =
      before.status === "failed" || !isDeepStrictEqual(unitValues, before.unitValues);
    const { version, status } = asksUnit
      ? { version: await nextVersion(tx, unitSerial), status: "pending" }
      : before;

    const rows = await tx.query<SettingsRow>(
      `UPDATE vehicle_settings
       SET updated_at = ${LATER_THAN_BEFORE}, unit_values = $3, notify = $4, version = $5, status = $6
       WHERE vehicle_id = $2 RETURNING ${SETTINGS_COLUMNS}`,
      [toInstant(clock.now()), vehicleId, unitValues, notify, version, status],
    );
    const settings = toSettings(only(rows));
    await publish(tx, [
      toPhones.message(["settings", vehicleId, settings]),
      toUnit.message(["outgoing", unitSerial]),
    ]);
    return settings;
  });
}

export type SettingsAnswer = { version: number; ok: boolean };

export function recordSettingsAnswers(
  { db, clock }: Context,
  answers: (SettingsAnswer & { serial: string })[],
) {
  return db.transaction(async (tx) => {
    const rows = await tx.query<SettingsRow>(
      `UPDATE vehicle_settings
       SET updated_at = ${LATER_THAN_BEFORE}, status = CASE WHEN ok THEN 'synced' ELSE 'failed' END
       FROM unnest($2::text[], $3::int[], $4::boolean[]) AS answer(serial, answered, ok), vehicles v
       WHERE v.unit_serial = serial AND v.id = vehicle_id AND version = answered AND status = 'pending'
       RETURNING ${SETTINGS_COLUMNS}`,
      [toInstant(clock.now()), ...columnsOf(answers, "serial", "version", "ok")],
    );
    await publish(
      tx,
      rows.map((row) => toPhones.message(["settings", row.vehicleId, toSettings(row)])),
    );
    return answers;
  });
}
