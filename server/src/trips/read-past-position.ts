import { only, type Queryable } from "../platform/database/database";
import { resumeFinder } from "./checkpoint";
import { readTrack } from "./read-track";
import { readTrips } from "./read-trips";
import { findParking } from "./rules/parking";
import { minuteOf, speedsInMinute, whereOnTrack } from "./rules/past-position";
import { readCheckpointsBefore, readPagesAfter } from "./track-store";

// A fix nearly always follows at once. The second page reaches across weeks of states without one.
const PAGE_SIZES = [300, 20_000];

async function readParking(tx: Queryable, vehicleId: string, at: number) {
  const checkpoints = await readCheckpointsBefore(tx, [{ vehicleId, atMs: at }]);
  let { finder, atMs } = resumeFinder(checkpoints.get(vehicleId));
  const parking = findParking(finder, at);
  for (const size of PAGE_SIZES) {
    const { samples, isLast } = only(await readPagesAfter(tx, [{ vehicleId, atMs }], size));
    if (parking.take(samples) || isLast) break;
    atMs = samples.at(-1)?.t ?? atMs;
  }
  return parking.conclude();
}

/** Needs one snapshot. `trip` is the one under way at `at`, or else at some time in that minute. */
export async function estimatePosition(tx: Queryable, vehicleId: string, at: number) {
  const minute = minuteOf(at);
  const latest = await readTrips(tx, vehicleId, {}, { beforeMs: minute.toMs + 1, limit: 2 });
  const trip =
    latest.find(({ startMs, endMs }) => startMs <= at && endMs >= at) ??
    latest.find(({ endMs }) => endMs > minute.fromMs);

  const track = trip ? await readTrack(tx, trip) : [];
  const onTrack = whereOnTrack(track, at);
  const where = onTrack === "standing" ? await readParking(tx, vehicleId, at) : onTrack;
  return { trip, where, minuteKmh: where && speedsInMinute(track, at, where.kmh) };
}
