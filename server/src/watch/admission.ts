import { DAY_MS, MINUTE_MS, type Report, type ReportedEvent } from "@vanwarden/contract";
import { isUsable } from "../geo/fix";
import type { LiveVehicle } from "../state/effects";
import type { PinFix, Watch } from "./watch-state";

const OLDEST_LIVE_MS = 2 * MINUTE_MS;
const OLDEST_BACKLOG_MS = 365 * DAY_MS;
// A stalled link can deliver a live report this late.
const LONGEST_STALL_MS = 15 * MINUTE_MS;
const BACKLOG_EMPTY_AFTER_MS = MINUTE_MS;

export type Arrival = { epoch: number; arrivedMs: number; report: Report };

export type Measurement = Pick<Report, "state"> & {
  atMs: number;
  /** It is backlog whose own time can't be right. */
  isUndated: boolean;
  fix: PinFix | null;
  events: ReportedEvent[];
};

/** A unit sends its backlog as soon as it connects, so a quiet minute shows that it has no more. */
function followInheritedBacklog(watch: Watch, { epoch, arrivedMs, report }: Arrival) {
  if (!watch.inherited) return;
  if (report.backlog || epoch !== watch.inherited.epoch)
    watch.inherited = { epoch, quietSinceMs: arrivedMs };
  else if (arrivedMs - watch.inherited.quietSinceMs >= BACKLOG_EMPTY_AFTER_MS)
    watch.inherited = undefined;
}

/** The part of a report that this vehicle's owner may see, under a time that can be right. */
export function admit({ handoverMs, watch }: LiveVehicle, arrival: Arrival): Measurement | null {
  const { report, arrivedMs } = arrival;
  const { at = "", backlog = false, state, events = [] } = report;
  const claimedMs = Date.parse(at);
  const ageMs = arrivedMs - claimedMs;
  // Units' clocks go wrong.
  const isTrusted = ageMs >= 0 && ageMs <= (backlog ? OLDEST_BACKLOG_MS : OLDEST_LIVE_MS);
  const [atMs, isUndated] = [isTrusted ? claimedMs : arrivedMs, backlog && !isTrusted];

  followInheritedBacklog(watch, arrival);
  if (isUndated && watch.inherited) return null;
  if (handoverMs !== null && claimedMs < handoverMs && (isTrusted || ageMs <= LONGEST_STALL_MS)) {
    return backlog ? null : { atMs: arrivedMs, isUndated, state, fix: null, events: [] };
  }

  const usable = report.fix && !isUndated && isUsable(report.fix) ? report.fix : null;
  const fix = usable && {
    t: atMs,
    lat: usable.lat,
    lon: usable.lon,
    kmh: usable.kmh,
    accuracyM: usable.accuracyM,
  };
  return { atMs, isUndated, state, fix, events };
}
