import type { Period, TrackerMemory } from "./tracker-memory";

// A tracker that is out of signal can't be armed, so few periods pass before its backlog comes.
const PERIODS_KEPT = 10;

const NEVER_ARMED: Period = { sinceMs: 0, mode: "disarmed", modeSinceMs: 0, bypassed: [] };

export function periodAt({ periods }: TrackerMemory, atMs = Number.POSITIVE_INFINITY): Period {
  return periods.findLast(({ sinceMs }) => sinceMs <= atMs) ?? NEVER_ARMED;
}

export function beginPeriod(tracker: TrackerMemory, change: Partial<Period>, now: number): void {
  const period = { ...periodAt(tracker), ...change, sinceMs: now };
  tracker.periods = [...tracker.periods, period].slice(-PERIODS_KEPT);
}
