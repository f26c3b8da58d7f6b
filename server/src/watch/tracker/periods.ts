import type { Period, TrackerMemory } from "./tracker-memory";
import type { TrackerStep } from "./tracker-step";

const PERIODS_KEPT = 10;
// Those that no record has reached yet, since the backlog will be judged by them.
const MOST_KEPT_OUT_OF_SIGNAL = 100;

export function periodAt({ periods }: TrackerMemory, atMs = Number.POSITIVE_INFINITY): Period {
  const stored = periods.findLast(({ sinceMs }) => sinceMs <= atMs);
  return {
    sinceMs: 0,
    mode: "disarmed",
    modeSinceMs: stored?.sinceMs ?? 0,
    bypassed: [],
    ...stored,
  };
}

export function beginPeriod({ tracker, watch, now }: TrackerStep, change: Partial<Period>): void {
  const { mode, modeSinceMs, bypassed } = { ...periodAt(tracker), ...change };
  const period = {
    sinceMs: now,
    mode,
    ...(modeSinceMs !== now && { modeSinceMs }),
    ...(bypassed.length > 0 && { bypassed }),
  };
  const periods = [...tracker.periods, period].slice(-MOST_KEPT_OUT_OF_SIGNAL);
  const unreached = periods.filter(({ sinceMs }) => sinceMs > (watch.reportedMs ?? 0));
  tracker.periods = periods.slice(-Math.max(PERIODS_KEPT, unreached.length + 1));
}
