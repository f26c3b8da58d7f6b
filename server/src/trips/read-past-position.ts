import type { Queryable } from "../platform/database/database";
import { isErasedAt } from "../watch/erased-positions";
import { readTrackFromMs } from "./cut-trips";
import { readErasedSpans } from "./erased-spans";
import { readTrack } from "./read-track";
import { readTrips } from "./read-trips";
import { findParking } from "./rules/parking";
import { minuteOf, speedsInMinute, whereOnTrack } from "./rules/past-position";
import { readSamplesAfter, resumeBefore } from "./track-store";

// A fix nearly always follows at once. This many reach across weeks of states without one.
const MAX_SAMPLES = 20_000;

async function readParking(tx: Queryable, vehicleId: string, at: number) {
  const { finder, atMs } = await resumeBefore(tx, vehicleId, at);
  const parking = findParking(finder, at);
  let count = 0;
  for await (const samples of readSamplesAfter(tx, { vehicleId, atMs })) {
    count += samples.length;
    if (parking.take(samples) || count > MAX_SAMPLES) break;
  }
  return parking.conclude();
}

/** Needs one snapshot. `trip` is the one under way at `at`, or else at some time in that minute. */
export async function estimatePosition(
  tx: Queryable,
  vehicleId: string,
  at: number,
  sinceMs: number,
) {
  if (at < sinceMs) return { trip: undefined, where: null, minuteKmh: null };
  const minute = minuteOf(at);
  const page = { beforeMs: minute.toMs + 1, limit: 2 };
  const latest = (await readTrips(tx, vehicleId, {}, page)).filter(({ endMs }) => endMs > sinceMs);
  const trip =
    latest.find(({ startMs, endMs }) => startMs <= at && endMs >= at) ??
    latest.find(({ endMs }) => endMs > minute.fromMs);

  const { ordered } = await readErasedSpans(tx, vehicleId);
  if (isErasedAt(ordered, at)) return { trip, where: null, minuteKmh: null, erased: true as const };

  if (trip && at < (await readTrackFromMs(tx, vehicleId, sinceMs)))
    return { trip, where: null, minuteKmh: null };

  const track = trip ? await readTrack(tx, trip) : [];
  const onTrack = whereOnTrack(track, at);
  const where = onTrack === "standing" ? await readParking(tx, vehicleId, at) : onTrack;
  const seen = track.filter(({ t }) => t >= sinceMs);
  return { trip, where, minuteKmh: where && speedsInMinute(seen, at, where.kmh) };
}
