import { DEFAULT_SPEED_LIMIT_KMH, toInstant } from "@vanwarden/contract";
import { countryAt } from "../geo/country";
import type { Queryable } from "../platform/database/database";
import { readTrack } from "../trips/read-track";
import { readTrips } from "../trips/read-trips";
import { clip } from "../trips/rules/spans";
import { UNSETTLED } from "../trips/rules/trip-finder";
import { readSamplesAfter, resumeBefore } from "../trips/track-store";
import { addUp, type Figures } from "./rules/figures";
import { findGaps, type GapSearch, LONGEST_RUN_WITHOUT_FIX_MS } from "./rules/gaps";
import { basisOf, type Leg, measureFrozenLeg, measureLeg } from "./rules/legs";

/** A rental's time, with its statement as it was last worked out. */
export type StatementJob = GapSearch & {
  vehicleId: string;
  limitKmh: number | null;
  reportedMs: number | null;
  changedFromMs: number;
  figures: Figures | null;
  legs: Leg[];
};

/** Reads the tracks of only those trips that may have changed. */
async function readLegs(tx: Queryable, job: StatementJob): Promise<Leg[]> {
  const { vehicleId, fromMs, toMs, erased } = job;
  const terms = { fromMs, toMs, limitKmh: job.limitKmh ?? DEFAULT_SPEED_LIMIT_KMH };
  const page = { beforeMs: toMs, limit: UNSETTLED };
  const trips = await readTrips(tx, vehicleId, { from: toInstant(fromMs + 1) }, page);
  const knownLegs = new Map(job.legs.map((leg) => [leg.tripId, leg]));

  const legs: Leg[] = [];
  for (const trip of trips.reverse()) {
    const known = knownLegs.get(trip.id);
    if (trip.frozen)
      legs.push(measureFrozenLeg(trip, await readTrack(tx, trip), terms, { known, erased }));
    else if (known?.basis === basisOf(trip, terms)) legs.push(known);
    else legs.push(measureLeg(trip, await readTrack(tx, trip), terms));
  }
  return legs;
}

/** Reads the samples again only from just before the change. */
async function readGaps(tx: Queryable, job: StatementJob) {
  const { vehicleId, fromMs, toMs, changedFromMs } = job;
  const againFromMs = Math.max(fromMs, Math.min(toMs, changedFromMs - LONGEST_RUN_WITHOUT_FIX_MS));
  const checkpoint = await resumeBefore(tx, vehicleId, againFromMs);
  const gaps = findGaps(checkpoint, job);
  for await (const samples of readSamplesAfter(tx, { vehicleId, atMs: checkpoint.atMs }))
    if (gaps.take(samples)) break;
  return gaps.conclude();
}

async function readParkedIn(tx: Queryable, job: StatementJob): Promise<string[]> {
  const { vehicleId, fromMs, toMs, erased, figures } = job;
  if (figures?.countries.length && clip(erased, job).length > 0) return figures.countries;
  for await (const samples of readSamplesAfter(tx, { vehicleId, atMs: fromMs - 1 })) {
    const first = samples.find((sample) => "lat" in sample || sample.t >= toMs);
    if (!first) continue;
    const country = "lat" in first && first.t < toMs && countryAt(first);
    return country ? [country] : [];
  }
  return [];
}

/** Needs one snapshot. */
export async function workOutStatement(tx: Queryable, job: StatementJob) {
  const [legs, gaps] = [await readLegs(tx, job), await readGaps(tx, job)];
  const figures = addUp(legs, {
    limitKmh: job.limitKmh,
    reportedMs: Math.max(job.reportedMs ?? 0, job.figures?.reportedMs ?? 0),
    gaps: clip(gaps, job),
    parkedIn: legs.some(({ countries }) => countries.length > 0) ? [] : await readParkedIn(tx, job),
  });

  // Legs of erased time can't be measured again, so they outlast a correction, which may be undone.
  const exact = legs.filter(({ isEstimate }) => !isEstimate);
  const spare = job.legs.filter(
    (leg) => clip(job.erased, leg).length > 0 && !exact.some(({ tripId }) => tripId === leg.tripId),
  );
  return { figures, legs: [...exact, ...spare], gaps };
}
