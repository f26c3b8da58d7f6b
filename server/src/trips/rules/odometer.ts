import { HOUR_MS } from "@vanwarden/contract";
import { geodesicM } from "../../geo/distance";
import type { Point } from "../../geo/fix";
import type { TimeSpan } from "./ignition";

type Mark = { t: number; km: number };
type Trip = { startMs: number; endMs: number; distanceKm: number };

export function lengthKm(track: Point[]): number {
  return track.reduce((m, to, index) => m + geodesicM(track[index - 1] ?? to, to), 0) / 1000;
}

export function topKmh(track: Point[]): number {
  return track.reduce((top, { kmh }) => Math.max(top, kmh), 0);
}

/** Where positions were erased, the distance that the track lacks is spread over the time that it lacks. */
function marksOf({ startMs, endMs, distanceKm }: Trip, track: Point[]): Mark[] {
  let km = 0;
  const measured = track.map((point, index) => {
    km += geodesicM(track[index - 1] ?? point, point) / 1000;
    return { t: point.t, km };
  });
  const beforeMs = (track[0]?.t ?? endMs) - startMs;
  const lackingMs = beforeMs + endMs - (track.at(-1)?.t ?? endMs);
  const lackingKm = lackingMs > 0 ? Math.max(0, distanceKm - km) : 0;
  const beforeKm = lackingKm && (lackingKm * beforeMs) / lackingMs;
  // A trip that earlier rules found keeps its distance, whatever its track measures.
  const scale = km && (distanceKm - lackingKm) / km;
  return measured.map((mark) => ({ t: mark.t, km: beforeKm + mark.km * scale }));
}

/** How far a trip had got at any time. Parts that are cut by it add up to the trip's distance. */
export function odometerOf(trip: Trip, track: Point[]): (atMs: number) => number {
  const start = { t: trip.startMs, km: 0 };
  const end = { t: trip.endMs, km: trip.distanceKm };
  return (atMs) => {
    if (atMs <= start.t) return start.km;
    if (atMs >= end.t) return end.km;
    const marks = marksOf(trip, track);
    const before = marks.findLast(({ t }) => t <= atMs) ?? start;
    const after = marks.find(({ t }) => t > atMs) ?? end;
    return before.km + ((after.km - before.km) * (atMs - before.t)) / (after.t - before.t);
  };
}

/** The part of a trip that lies within a span. Without a point of its own, its top speed is its average. */
export function cutTrip(trip: Trip & { maxKmh: number }, track: Point[], span: TimeSpan) {
  const [fromMs, toMs] = [Math.max(trip.startMs, span.fromMs), Math.min(trip.endMs, span.toMs)];
  const points = track.filter(({ t }) => t >= span.fromMs && t < span.toMs);
  const odometer = odometerOf(trip, track);
  const km = odometer(toMs) - odometer(fromMs);
  const isWhole = fromMs === trip.startMs && toMs === trip.endMs;
  const ownKmh = isWhole ? trip.maxKmh : topKmh(points) || km / ((toMs - fromMs) / HOUR_MS);
  return { points, km, maxKmh: Math.min(trip.maxKmh, ownKmh) };
}
