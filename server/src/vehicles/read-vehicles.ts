import { additionalZonesOf, type Fittings, toInstant, type Vehicle } from "@vanwarden/contract";
import { asSeenBy, type StoredVehicle } from "../access/as-seen-by";
import type { Access } from "../access/vehicle-access";
import { openAlarmOf } from "../alarms/read-alarm";
import { openCommandOf, parseCommand } from "../commands/command-store";
import type { Clock } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import type { EncodedJson } from "../platform/http/send-json";
import { slicesOf } from "../platform/slices";
import { OPEN_RENTAL, type StoredOpenRental, toOpenRental } from "../rentals/open-rental";
import { STATE_COLUMNS, STATE_TABLES, type StoredState, toVehicleState } from "../state/read-state";
import { capabilitiesOf } from "../watch/tracker/capabilities";
import type { Equipment } from "../watch/tracker/equipment";

const VEHICLES_PER_READ = 250;

type Reader = { db: Queryable; clock: Clock };

type VehicleRow = StoredState & {
  fittings: Fittings;
  equipment: Equipment | null;
  rental: StoredOpenRental | null;
  pinUnconfirmed: boolean;
  keepPositionsDays: number | null;
  erasedAt: string | null;
  settingsRefused: boolean;
  stolenAt: string | null;
  stolenUntil: string;
} & Pick<
    StoredVehicle,
    "openAlarm" | "openCommand" | "userId" | "unitSerial" | "name" | "plate" | "createdAt"
  >;

export async function readVehiclesByIds(
  { db, clock }: Reader,
  ids: string[],
): Promise<StoredVehicle[]> {
  // One statement, so that a new alarm reaches phones as fast as its event.
  const rows = await db.query<VehicleRow>(
    `SELECT v.owner_id AS "userId", v.unit_serial AS "unitSerial", v.name, v.plate,
            v.pin_unconfirmed AS "pinUnconfirmed", v.erased_at AS "erasedAt",
            v.keep_positions_days AS "keepPositionsDays",
            v.id IN (SELECT vehicle_id FROM vehicle_settings WHERE status = 'failed') AS "settingsRefused",
            v.created_at AS "createdAt", u.fittings, u.equipment, ${STATE_COLUMNS},
            ${openAlarmOf("v.id")} AS "openAlarm", ${openCommandOf("v.id", "$2")} AS "openCommand",
            ${OPEN_RENTAL} AS rental, theft.reported_at AS "stolenAt", theft.expires_at AS "stolenUntil"
     FROM ${STATE_TABLES}
     LEFT JOIN theft_reports theft ON theft.vehicle_id = v.id AND theft.expires_at > $2
     WHERE v.id = ANY($1)`,
    [ids, toInstant(clock.now())],
  );
  return rows.map((row) => ({
    id: row.vehicleId,
    userId: row.userId,
    unitSerial: row.unitSerial,
    name: row.name,
    plate: row.plate,
    hasGasSensor: row.fittings.hasGasSensor,
    hasOutsideTemp: row.fittings.hasOutsideTemp,
    heaterType: row.fittings.heaterType,
    capabilities: capabilitiesOf(row.equipment),
    additionalZones: additionalZonesOf(row.reading?.zones ?? []),
    createdAt: row.createdAt,
    keepPositionsDays: row.keepPositionsDays ?? undefined,
    erasedAt: row.erasedAt ?? undefined,
    pinUnconfirmed: row.pinUnconfirmed || undefined,
    settingsRefused: row.settingsRefused || undefined,
    stolen: row.stolenAt ? { reportedAt: row.stolenAt, expiresAt: row.stolenUntil } : undefined,
    state: toVehicleState(row),
    rental: toOpenRental(row.rental),
    openAlarm: row.openAlarm,
    openCommand: row.openCommand && parseCommand(row.openCommand),
  }));
}

export async function readVisibleVehicles(reader: Reader, access: Access[]): Promise<Vehicle[]> {
  const ids = access.map(({ id }) => id);
  const vehicles = new Map((await readVehiclesByIds(reader, ids)).map((each) => [each.id, each]));
  return access.flatMap((viewer) => {
    const vehicle = vehicles.get(viewer.id);
    return vehicle ? asSeenBy(vehicle, viewer) : [];
  });
}

/** Each slice leaves the heap before the next is read, and an alarm can pass between two. */
export async function listVisibleVehicles(reader: Reader, access: Access[]): Promise<EncodedJson> {
  const parts: Buffer[] = [];
  for (const slice of slicesOf(access, VEHICLES_PER_READ)) {
    const items = JSON.stringify(await readVisibleVehicles(reader, slice)).slice(1, -1);
    if (items) parts.push(Buffer.from(","), Buffer.from(items));
  }
  return Buffer.concat([Buffer.from("["), ...parts.slice(1), Buffer.from("]")]);
}
