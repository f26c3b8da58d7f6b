import {
  DAY_MS,
  instantSchema,
  MINUTE_MS,
  type ReportedEvent,
  type ReportedState,
  toInstant,
} from "@vanwarden/contract";
import { isUsable } from "../geo/fix";
import type { Observation } from "./observation";
import type { AccurateFix, WatchMemory } from "./watch-state";

export const OLDEST_LIVE_MS = 2 * MINUTE_MS;
export const OLDEST_BACKLOG_MS = 365 * DAY_MS;
// A stalled link can deliver a live report this late.
const LONGEST_STALL_MS = 15 * MINUTE_MS;
const BACKLOG_EMPTY_AFTER_MS = MINUTE_MS;

/** An observation that came on the unit's connection number `epoch`. */
export type Arrival = { epoch: number; observation: Observation };

export type Measurement = Pick<Observation, "state" | "isBacklog"> & {
  atMs: number;
  /** The time that its fix has, or would have. It is earlier than `atMs` after a stalled link. */
  fixMs?: number;
  /** It is backlog whose own time can't be right. */
  isUndated: boolean;
  fix: AccurateFix | null;
  /** A fix too inaccurate for any rule. */
  roughFix?: AccurateFix;
  events: ReportedEvent[];
};

/** A unit sends its backlog as soon as it connects, so a quiet minute shows that it has no more. */
function followInheritedBacklog(memory: WatchMemory, { epoch, observation }: Arrival) {
  const { isBacklog, arrivedMs } = observation;
  if (!memory.inherited) return;
  if (isBacklog || epoch !== memory.inherited.epoch)
    memory.inherited = { epoch, quietSinceMs: arrivedMs };
  else if (arrivedMs - memory.inherited.quietSinceMs >= BACKLOG_EMPTY_AFTER_MS)
    memory.inherited = undefined;
}

/** The heater's end is on the unit's clock, so it is as far off as that. */
function onOurClock(state: ReportedState | undefined, behindMs: number) {
  if (!state?.heaterEndsAt || !behindMs) return state;
  const endsMs = Date.parse(state.heaterEndsAt) + behindMs;
  return { ...state, heaterEndsAt: instantSchema.safeParse(toInstant(endsMs)).data ?? null };
}

/**
 * A clock that agreed with ours and has run on since is still believed for its fixes: then the link
 * has stalled, or it is our clock that has jumped.
 */
function followUnitClock(memory: WatchMemory, { epoch, observation }: Arrival, isTrusted: boolean) {
  const { claimedMs, arrivedMs, isBacklog } = observation;
  if (isBacklog || claimedMs === null) return isTrusted;
  const [lastEpoch, lastMs = 0] = memory.unitClock ?? [];
  const runsOn = epoch === lastEpoch && claimedMs > lastMs && claimedMs <= arrivedMs;
  if (isTrusted || runsOn) memory.unitClock = [epoch, claimedMs];
  return isTrusted || runsOn;
}

/** The part of a report that this vehicle's owner may see, under a time that can be right. */
export function admit(
  memory: WatchMemory,
  arrival: Arrival,
  handoverMs: number | null,
): Measurement | null {
  const { arrivedMs, isBacklog, fix, events = [] } = arrival.observation;
  const claimedMs = arrival.observation.claimedMs ?? Number.NaN;
  const ageMs = arrivedMs - claimedMs;
  // Units' clocks go wrong.
  const isTrusted = ageMs >= 0 && ageMs <= (isBacklog ? OLDEST_BACKLOG_MS : OLDEST_LIVE_MS);
  const [atMs, isUndated] = [isTrusted ? claimedMs : arrivedMs, isBacklog && !isTrusted];
  const state = onOurClock(arrival.observation.state, atMs - claimedMs);

  followInheritedBacklog(memory, arrival);
  if (isUndated && memory.inherited) return null;
  if (handoverMs !== null && claimedMs < handoverMs && (isTrusted || ageMs <= LONGEST_STALL_MS)) {
    if (isBacklog) return null;
    return { atMs: arrivedMs, isBacklog, isUndated, state, fix: null, events: [] };
  }

  const t = followUnitClock(memory, arrival, isTrusted) ? claimedMs : atMs;
  const measurement: Measurement = {
    atMs,
    fixMs: t,
    isBacklog,
    isUndated,
    state,
    fix: null,
    events,
  };
  if (!fix || isUndated || !isUsable({ ...fix, accuracyM: 0 })) return measurement;
  measurement[isUsable(fix) ? "fix" : "roughFix"] = { t, ...fix };
  return measurement;
}
