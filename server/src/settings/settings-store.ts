import { type Settings, toInstant } from "@vanwarden/contract";
import { type SharedSettings, toPhones } from "../access/topics";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import type { UnitSync } from "./unit-sync";

type StoredSettings = UnitSync & Pick<Settings, "vehicleId">;
type SettingsRow = StoredSettings & Pick<Settings, "updatedAt">;

const SETTINGS_COLUMNS = `t.vehicle_id AS "vehicleId", t.unit_values AS requested,
  t.confirmed_values AS confirmed, t.unanswered, t.version, t.status,
  t.requested_at AS "requestedAt", t.updated_at AS "updatedAt"`;

function toSettings({ requested, unanswered, ...row }: SettingsRow): SharedSettings {
  return { ...row, ...requested };
}

export async function readSettings(db: Queryable, vehicleId: string): Promise<SharedSettings> {
  const rows = await db.query<SettingsRow>(
    `SELECT ${SETTINGS_COLUMNS} FROM vehicle_settings t WHERE vehicle_id = $1`,
    [vehicleId],
  );
  return toSettings(found(rows));
}

/** The settings of these units' vehicles. A unit without an owner has none. */
export function lockSettings(tx: Queryable, serials: string[]) {
  return tx.query<StoredSettings & { serial: string }>(
    `SELECT v.unit_serial AS serial, ${SETTINGS_COLUMNS}
     FROM vehicles v JOIN vehicle_settings t ON t.vehicle_id = v.id
     WHERE v.unit_serial = ANY($1) ORDER BY serial FOR UPDATE OF t`,
    [serials],
  );
}

/** Stores them and tells the phones. */
export async function writeSettings(tx: Queryable, changed: StoredSettings[], now: number) {
  // Phones keep whichever copy has the later time, so it must rise even when two clocks disagree.
  const rows = await tx.query<SettingsRow>(
    `INSERT INTO vehicle_settings AS t (vehicle_id, unit_values, confirmed_values, unanswered,
       version, status, requested_at, updated_at)
     SELECT *, $2 FROM json_to_recordset($1) AS changed("vehicleId" uuid, requested jsonb,
       confirmed jsonb, unanswered jsonb, version int, status text,
       "requestedAt" timestamptz)
     ON CONFLICT (vehicle_id) DO UPDATE SET unit_values = excluded.unit_values,
       confirmed_values = excluded.confirmed_values, unanswered = excluded.unanswered,
       version = excluded.version, status = excluded.status,
       requested_at = excluded.requested_at,
       updated_at = greatest(excluded.updated_at, t.updated_at + interval '1 millisecond')
     RETURNING ${SETTINGS_COLUMNS}`,
    [JSON.stringify(changed), toInstant(now)],
  );
  const written = rows.map(toSettings);
  await publish(
    tx,
    written.map((settings) => toPhones.message(["settings", settings.vehicleId, settings])),
  );
  return written;
}
