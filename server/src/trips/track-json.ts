import { MINUTE_MS, type TrackPoint, type TripSummary, toInstant } from "@vanwarden/contract";
import type { Point } from "../geo/fix";

/** Formats each minute only once: for a long track, toISOString would take most of the answer's time. */
export function toTrackPoints(points: Point[]): TrackPoint[] {
  let minute = { startMs: -1, text: "" };
  return points.map(({ lat, lon, kmh, t }) => {
    const ms = t % MINUTE_MS;
    if (t - ms !== minute.startMs) minute = { startMs: t - ms, text: toInstant(t).slice(0, 17) };
    const digits = String(ms).padStart(5, "0");
    return { lat, lon, kmh, t: `${minute.text}${digits.slice(0, 2)}.${digits.slice(2)}Z` };
  });
}

export function* tripJson(summary: TripSummary, pages: Iterable<TrackPoint[]>) {
  yield `${JSON.stringify(summary).slice(0, -1)},"points":[`;
  let comma = "";
  for (const points of pages) {
    yield comma + JSON.stringify(points).slice(1, -1);
    comma = ",";
  }
  yield "]}";
}
