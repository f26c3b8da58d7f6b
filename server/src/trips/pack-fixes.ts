import { type Database, only, type Queryable } from "../platform/database/database";
import { compressSamples, decompressSamples } from "./compressed-samples";
import { holdTrips } from "./new-spans";
import { coarsenDrift } from "./rules/coarsen";
import type { Sample } from "./rules/fix-cleaner";
import { readPagesAfter, resumeBefore } from "./track-store";

// A pack grows until it has this many. A look-up reads one whole.
const SAMPLES_PER_PACK = 4000;
const ROWS_PER_STEP = 2400;

export async function hasFixesToPack(db: Queryable): Promise<boolean> {
  return (await db.query("SELECT FROM unpacked_fixes WHERE due LIMIT 1")).length > 0;
}

/** Takes out the pack that ends at `toMs`, if it has room for more. */
async function reopenPack(tx: Queryable, vehicleId: string, toMs: number): Promise<Sample[]> {
  const [pack] = await tx.query<{ samples: Buffer }>(
    `DELETE FROM fix_packs p USING track_checkpoints c
     WHERE p.vehicle_id = $1 AND p.to_ms = $2 AND sample_count < $3
       AND c.vehicle_id = $1 AND c.at_ms = $2 AND points = ''
     RETURNING samples`,
    [vehicleId, toMs, SAMPLES_PER_PACK],
  );
  return pack ? decompressSamples(pack.samples) : [];
}

/** Replaces these samples' rows, and the checkpoints before the last. */
async function writePack(tx: Queryable, vehicleId: string, exact: Sample[]) {
  const { finder } = await resumeBefore(tx, vehicleId, only(exact).t);
  const samples = coarsenDrift(finder, exact);
  await tx.query(
    `WITH packed AS (DELETE FROM fixes WHERE vehicle_id = $1 AND at_ms BETWEEN $2 AND $3),
     inside AS (DELETE FROM track_checkpoints WHERE vehicle_id = $1 AND at_ms >= $2 AND at_ms < $3)
     INSERT INTO fix_packs VALUES ($1, $2, $3, $4, $5)`,
    [vehicleId, samples[0]?.t, samples.at(-1)?.t, samples.length, compressSamples(samples)],
  );
}

/** Packs the next rows that add nothing to a track. Returns how far it got, or null at the end. */
async function packNext(tx: Queryable, vehicleId: string): Promise<number | null> {
  const [first] = await tx.query<{ atMs: number }>(
    `SELECT at_ms AS "atMs" FROM track_checkpoints c
     WHERE vehicle_id = $1 AND at_ms >= (SELECT from_ms FROM unpacked_fixes WHERE vehicle_id = $1)
       AND points = '' AND NOT EXISTS (SELECT FROM fix_packs WHERE vehicle_id = $1 AND to_ms = c.at_ms)
     ORDER BY at_ms LIMIT 1`,
    [vehicleId],
  );
  if (!first) return null;

  const { atMs } = await resumeBefore(tx, vehicleId, first.atMs);
  const { samples } = only(await readPagesAfter(tx, [{ vehicleId, atMs }], ROWS_PER_STEP));
  const [last] = await tx.query<{ atMs: number }>(
    `SELECT at_ms AS "atMs" FROM (
       SELECT at_ms, bool_and(points = '') OVER (ORDER BY at_ms) AS stands FROM track_checkpoints
       WHERE vehicle_id = $1 AND at_ms > $2 AND at_ms <= $3
     ) AS following WHERE stands ORDER BY at_ms DESC LIMIT 1`,
    [vehicleId, atMs, samples.at(-1)?.t],
  );
  if (!last) return first.atMs;

  const standing = samples.filter(({ t }) => t <= last.atMs);
  await writePack(tx, vehicleId, [...(await reopenPack(tx, vehicleId, atMs)), ...standing]);
  return last.atMs;
}

/** Makes one pack. True while there may be more to do. */
export async function packFixes(db: Database): Promise<boolean> {
  // At random, so that a vehicle that fails holds up no other.
  const [vehicle] = await db.query<{ id: string }>(
    "SELECT vehicle_id AS id FROM unpacked_fixes WHERE due ORDER BY random() LIMIT 1",
  );
  if (!vehicle) return false;

  return db.transaction(async (tx) => {
    if (!(await holdTrips(tx, vehicle.id))) return false;
    const reachedMs = await packNext(tx, vehicle.id);
    if (reachedMs === null)
      await tx.query("DELETE FROM unpacked_fixes WHERE vehicle_id = $1", [vehicle.id]);
    else
      await tx.query("UPDATE unpacked_fixes SET from_ms = $2 WHERE vehicle_id = $1", [
        vehicle.id,
        reachedMs + 1,
      ]);
    return true;
  });
}
