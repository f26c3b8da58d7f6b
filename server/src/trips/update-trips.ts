import { setImmediate } from "node:timers/promises";
import type { FindPlace } from "../geo/find-place";
import { type Database, only, type Queryable } from "../platform/database/database";
import type { NewCheckpoint } from "./checkpoint";
import { fileFixes } from "./fix-inbox";
import { resumeLater, sendFirstSpanToTheBack, type TakenSpan, takeNewSpans } from "./new-spans";
import { advanceRework, beginRework, type NewSpan, type Rework } from "./rework";
import { readCheckpointsBefore, readPagesAfter, writeCheckpoints } from "./track-store";
import { unpackFixes } from "./unpack-fixes";
import { writeTrips } from "./write-trips";

// Small steps, so that an alarm never waits long for the event loop.
const VEHICLES_PER_STEP = 20;
const FIXES_PER_STEP = 2400;
const SLICE_MS = 1;

/** Writes their checkpoints, and returns the trips found. */
export async function reworkSpans(tx: Queryable, spans: NewSpan[]): Promise<Rework[]> {
  const starts = spans.map(({ vehicleId, fromMs }) => ({ vehicleId, atMs: fromMs }));
  const checkpoints = await readCheckpointsBefore(tx, starts);
  const reworks = spans.map((span) => beginRework(span, checkpoints.get(span.vehicleId)));

  for (let open = reworks; open.length > 0; open = open.filter(({ done }) => !done)) {
    const reached = open.map(({ span, reachedMs }) => ({
      vehicleId: span.vehicleId,
      atMs: reachedMs,
    }));
    const pages = await readPagesAfter(tx, reached, Math.ceil(FIXES_PER_STEP / open.length));
    let yieldedAt = performance.now();
    const written: NewCheckpoint[] = [];
    for (const rework of open) {
      written.push(...advanceRework(rework, only(pages.splice(0, 1))));
      if (performance.now() - yieldedAt < SLICE_MS) continue;
      await setImmediate();
      yieldedAt = performance.now();
    }
    await writeCheckpoints(tx, written);
  }
  for (const rework of reworks) if (rework.isPaused) await resumeLater(tx, rework);
  return reworks;
}

/** Each vehicle's spans one after another, leaving out what an earlier one's rework has covered. */
export async function reworkVehicles(tx: Queryable, findPlace: FindPlace, vehicles: TakenSpan[][]) {
  await unpackFixes(
    tx,
    vehicles.flat().filter((span) => span.mayBePacked),
  );
  const changed: NewSpan[] = [];
  for (let left = vehicles; left.length > 0;) {
    const reworks = await reworkSpans(
      tx,
      left.flatMap((spans) => spans.slice(0, 1)),
    );
    changed.push(...(await writeTrips(tx, findPlace, reworks)));
    left = reworks
      .map(({ reachedMs }, index) => left[index]?.filter(({ toMs }) => toMs > reachedMs) ?? [])
      .filter((spans) => spans.length > 0);
  }
  return changed;
}

/** Brings trips up to date with the inbox. True when more is waiting. */
export async function updateTrips(
  db: Database,
  findPlace: FindPlace,
  onChanged?: (tx: Queryable, spans: NewSpan[]) => Promise<void>,
): Promise<boolean> {
  const more = await db.transaction(fileFixes);

  // A short transaction for each step: a long one would keep PostgreSQL from tidying the busy tables.
  const step = (size: number) =>
    db.transaction(async (tx) => {
      const vehicles = await takeNewSpans(tx, size);
      const changed = await reworkVehicles(tx, findPlace, vehicles);
      if (changed.length > 0) await onChanged?.(tx, changed);
      return vehicles.length === size;
    });
  const drain = async (size: number) => {
    while (await step(size));
  };

  // One computes while the other waits for the database.
  const lanes = await Promise.allSettled([drain(VEHICLES_PER_STEP), drain(VEHICLES_PER_STEP)]);
  if (lanes.every(({ status }) => status === "fulfilled")) return more;

  // One by one, up to the vehicle that fails, which must not hold up the others for good.
  await drain(1).catch(async (error) => {
    await sendFirstSpanToTheBack(db);
    throw error;
  });
  return more;
}
