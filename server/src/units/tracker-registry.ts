import { randomBytes } from "node:crypto";
import { publish } from "../platform/bus/publish";
import { topic } from "../platform/bus/topic";
import { fingerprint } from "../platform/crypto";
import { only, type Queryable } from "../platform/database/database";
import { registerUnits, type UnitCard } from "./registry";

export const TRACKER_PROTOCOLS = ["teltonika", "osmand"] as const;
export type TrackerProtocol = (typeof TRACKER_PROTOCOLS)[number];

/** Of a tracker that is known by its IMEI. Only its protocol reads the wiring. */
type Installation = { wiring: unknown; allowedFrom: string[] };

export type InstalledTracker = Installation & { serial: string; imei: string };

/** For the process that holds the tracker's connection. */
export const installationChanged = topic<{ imei: string }>("installation");

// Short enough to be typed into a phone.
const randomKey = () => randomBytes(16).toString("hex");

/** A tracker without an IMEI gets a key. Nobody learns the one for our own protocol. */
export async function registerTracker(
  tx: Queryable,
  tracker: { protocol: TrackerProtocol; imei?: string } & Partial<Installation>,
): Promise<UnitCard> {
  const { protocol, imei, allowedFrom, wiring } = tracker;
  const { serial, pin } = only(await registerUnits(tx, 1));
  const key = imei ? "" : randomKey();
  await tx.query(
    `INSERT INTO trackers (serial, protocol, key_hash, imei, allowed_from, wiring)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [serial, protocol, key ? fingerprint(key) : null, imei, allowedFrom, wiring],
  );
  return { serial, pin, key };
}

/** What is left out stays as it is. */
export async function changeInstallation(
  tx: Queryable,
  imei: string,
  { wiring, allowedFrom }: Partial<Installation>,
): Promise<void> {
  await tx.query(
    `UPDATE trackers SET wiring = coalesce($2, wiring), allowed_from = coalesce($3, allowed_from)
     WHERE imei = $1`,
    [imei, wiring, allowedFrom],
  );
  await publish(tx, [installationChanged.message({ imei })]);
}

export async function replaceKey(tx: Queryable, serial: string): Promise<string> {
  const key = randomKey();
  await tx.query("UPDATE trackers SET key_hash = $2 WHERE serial = $1", [serial, fingerprint(key)]);
  return key;
}

export async function findByImeis(db: Queryable, imeis: string[]) {
  const rows = await db.query<InstalledTracker>(
    `SELECT serial, imei, wiring, allowed_from AS "allowedFrom" FROM trackers WHERE imei = ANY($1)`,
    [imeis],
  );
  const byImei = new Map(rows.map((row) => [row.imei, row]));
  return imeis.map((imei) => byImei.get(imei));
}

export async function findSerialsByKeys(db: Queryable, keys: string[]) {
  const rows = await db.query<{ serial: string | null }>(
    `SELECT (SELECT serial FROM trackers WHERE key_hash = hash)
     FROM unnest($1::bytea[]) WITH ORDINALITY AS given(hash, turn) ORDER BY turn`,
    [keys.map(fingerprint)],
  );
  return rows.map(({ serial }) => serial);
}
