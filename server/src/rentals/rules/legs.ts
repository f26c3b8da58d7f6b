import { HOUR_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import type { Point } from "../../geo/fix";
import type { TripRow } from "../../trips/read-trips";
import { ORDINARY_GAP_MS } from "../../trips/rules/evidence";
import type { TimeSpan } from "../../trips/rules/ignition";
import { odometerOf } from "../../trips/rules/odometer";
import { clip } from "../../trips/rules/spans";
import { countriesAlong } from "./countries";
import { findSpeeding, type Speeding } from "./speeding";

const UNSEEN_FROM_M = 1000;

type Trip = Pick<TripRow, "id" | "startMs" | "endMs" | "distanceKm" | "maxKmh" | "carried">;

/** What a statement is worked out for. */
export type Terms = TimeSpan & { limitKmh: number };

/** The part of a trip that lies within a rental. */
export type Leg = TimeSpan & {
  tripId: string;
  /** It holds for as long as `basisOf` gives this. */
  basis: string;
  carried: boolean;
  km: number;
  maxKmh: number;
  speeding: Speeding;
  countries: string[];
  /** Stretches without a position, which count as a straight line. */
  gaps: TimeSpan[];
};

function spanOfLeg({ startMs, endMs }: Trip, { fromMs, toMs }: TimeSpan): TimeSpan {
  return { fromMs: Math.max(startMs, fromMs), toMs: Math.min(endMs, toMs) };
}

export function basisOf(trip: Trip, terms: Terms): string {
  const { fromMs, toMs } = spanOfLeg(trip, terms);
  return [fromMs, toMs, trip.distanceKm, trip.maxKmh, trip.carried, terms.limitKmh].join();
}

function unseenStretches(track: Point[]): TimeSpan[] {
  return track.flatMap((to, index) => {
    const from = track[index - 1] ?? to;
    const isUnseen = to.t - from.t > ORDINARY_GAP_MS && apartM(from, to) >= UNSEEN_FROM_M;
    return isUnseen ? { fromMs: from.t, toMs: to.t } : [];
  });
}

export function measureLeg(trip: Trip, track: Point[], terms: Terms): Leg {
  const { carried } = trip;
  const span = spanOfLeg(trip, terms);
  const { fromMs, toMs } = span;
  const odometer = odometerOf(trip, track);
  const km = odometer(toMs) - odometer(fromMs);
  const own = track.filter(({ t }) => t >= terms.fromMs && t < terms.toMs);
  const isWhole = fromMs === trip.startMs && toMs === trip.endMs;
  const averageKmh = km / ((toMs - fromMs) / HOUR_MS);
  const ownKmh = own.reduce((top, { kmh }) => Math.max(top, kmh), 0) || averageKmh;
  // A ferry crosses the waters of countries that nobody visits.
  const ends = own.filter(({ t }) => t === trip.startMs || t === trip.endMs);
  return {
    ...span,
    tripId: trip.id,
    basis: basisOf(trip, terms),
    carried,
    km,
    maxKmh: isWhole ? trip.maxKmh : Math.min(trip.maxKmh, ownKmh),
    speeding: findSpeeding(own, terms.limitKmh),
    countries: countriesAlong(carried ? ends : own),
    gaps: carried ? [] : clip(unseenStretches(track), span),
  };
}

/** For a trip whose positions are erased. Only the distance can follow a new cut, by its share of time. */
export function recallLeg(known: Leg | undefined, measured: Leg): Leg {
  if (!known) return { ...measured, gaps: [] };
  const { fromMs, toMs, km, basis } = measured;
  if (known.fromMs === fromMs && known.toMs === toMs) return { ...known, basis };
  return { ...known, fromMs, toMs, km, basis, gaps: clip(known.gaps, measured) };
}
