import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import { isReachable, type Point } from "../../geo/fix";
import {
  BRISK_KMH,
  between,
  FLAT_OUT_KMH,
  isNear,
  ORDINARY_GAP_MS,
  reportsRolling,
  travelMs,
  wasCarried,
} from "./evidence";
import { drivableSpans, type IgnitionLog, spansOn, type TimeSpan, totalMs } from "./ignition";
import { type Movement, TRIP_BEYOND_M } from "./movement";
import { STANDING_AFTER_MS, TRIP_ENDS_AFTER_MS } from "./stops";

const SLOWEST_DRIVE_KMH = 20;
const SLOWEST_FERRY_KMH = 8;
const ASSUMED_KMH = 40;
const LONGEST_BREAK_MS = 3 * HOUR_MS;

/** The ignition's longest run, lengthened by the others if it can't have covered the gap alone. */
function timeDriven(from: Point, to: Point, ignition: IgnitionLog): TimeSpan {
  const neededMs = travelMs(apartM(from, to), BRISK_KMH);
  const known = spansOn(ignition, from.t, to.t);
  const spans = totalMs(known) >= neededMs ? known : drivableSpans(ignition, from.t, to.t);
  const longest = spans.reduce((a, b) => (totalMs([b]) >= totalMs([a]) ? b : a));
  if (totalMs([longest]) >= neededMs) return longest;
  const fromMs = Math.max(from.t, longest.toMs - totalMs(spans));
  return { fromMs, toMs: fromMs + totalMs(spans) };
}

/** A span that is far too long for its distance was mostly standing, and the move came at its end. */
function withoutStanding(span: TimeSpan, metres: number, slowestKmh: number, paceKmh: number) {
  const longestMs = Math.min(
    travelMs(metres, slowestKmh),
    travelMs(metres, 2 * slowestKmh) + LONGEST_BREAK_MS,
  );
  if (totalMs([span]) <= Math.max(TRIP_ENDS_AFTER_MS, longestMs)) return span;
  const likelyMs = travelMs(metres, Math.max(paceKmh, ASSUMED_KMH));
  return { fromMs: span.toMs - Math.round(likelyMs), toMs: span.toMs };
}

/** Whether this step was made without the engine, given the movement that it follows. */
export function isCarriedStep(
  from: Point,
  to: Point,
  movement: Movement | null,
  ignition: IgnitionLog,
) {
  if (movement?.carried) return wasCarried(from, to, ignition);
  const briefKmh = to.t - from.t <= TRIP_ENDS_AFTER_MS ? FLAT_OUT_KMH : 0;
  return wasCarried(from, to, ignition, Math.max(briefKmh, movement?.maxKmh ?? 0));
}

/** The points at which the vehicle left `from` and reached `to`, where it did so within the gap. */
export function bridgeGap(from: Point, to: Point, carried: boolean, ignition: IgnitionLog) {
  if (to.t - from.t <= STANDING_AFTER_MS || isNear(from, to)) return {};
  const metres = apartM(from, to);
  const { fromMs, toMs } = carried
    ? withoutStanding({ fromMs: from.t, toMs: to.t }, metres, SLOWEST_FERRY_KMH, 0)
    : withoutStanding(timeDriven(from, to, ignition), metres, SLOWEST_DRIVE_KMH, to.kmh);
  return {
    departure: fromMs - from.t >= MINUTE_MS ? { ...from, t: fromMs, kmh: 0 } : undefined,
    arrival: to.t - toMs >= MINUTE_MS ? { ...to, t: toMs, kmh: 0 } : undefined,
  };
}

/** Where a vehicle that was still being carried at `from` began to drive, had it kept its speed until then. */
export function droveOffAt(from: Point, to: Point, ignition: IgnitionLog): Point | null {
  const [drive] = drivableSpans(ignition, from.t, to.t);
  const startedBetween = drive && drive.fromMs > from.t && drive.toMs === to.t;
  if (!startedBetween || to.t - from.t > ORDINARY_GAP_MS || isNear(from, to)) return null;
  if (!reportsRolling(from) || !isReachable(from, to)) return null;

  const metres = apartM(from, to);
  const share = (drive.fromMs - from.t) / travelMs(metres, from.kmh);
  if (metres * (1 - share) < TRIP_BEYOND_M) return null;
  return { t: drive.fromMs, ...between(from, to, share), kmh: Math.min(from.kmh, to.kmh) };
}
