import { apartM } from "../../geo/distance";
import type { Point } from "../../geo/fix";
import type { TripRow } from "../../trips/read-trips";
import { ORDINARY_GAP_MS } from "../../trips/rules/evidence";
import type { TimeSpan } from "../../trips/rules/ignition";
import { cutTrip, lengthKm } from "../../trips/rules/odometer";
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
  pointCount: number;
  /** It was cut after its positions had been erased. */
  isEstimate?: true;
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
  const { points: own, km, maxKmh } = cutTrip(trip, track, terms);
  // A ferry crosses the waters of countries that nobody visits.
  const ends = own.filter(({ t }) => t === trip.startMs || t === trip.endMs);
  return {
    ...span,
    tripId: trip.id,
    basis: basisOf(trip, terms),
    carried,
    km,
    maxKmh,
    speeding: findSpeeding(own, terms.limitKmh),
    countries: countriesAlong(carried ? ends : own),
    gaps: carried ? [] : clip(unseenStretches(track), span),
    pointCount: own.length,
  };
}

/** For a trip that an erasure has touched. `known` is its leg as it was last measured. */
export function measureFrozenLeg(
  trip: Trip,
  track: Point[],
  terms: Terms,
  { known, erased }: { known: Leg | undefined; erased: TimeSpan[] },
): Leg {
  const leg = measureLeg(trip, track, terms);
  const isCutAnew = known?.fromMs !== leg.fromMs || known.toMs !== leg.toMs;

  if (clip(erased, leg).length > 0) {
    if (!isCutAnew) return known;
    // Nobody is charged with speeding that may lie outside their time.
    const hasGrown = known && leg.fromMs <= known.fromMs && leg.toMs >= known.toMs;
    return { ...(hasGrown ? known : { ...leg, gaps: [] }), km: leg.km, isEstimate: true };
  }
  if (isCutAnew) return leg;
  return leg.pointCount > known.pointCount
    ? { ...leg, km: Math.max(known.km, lengthKm(cutTrip(trip, track, terms).points)) }
    : { ...known, speeding: leg.speeding };
}
