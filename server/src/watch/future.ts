import { MINUTE_MS, toInstant } from "@vanwarden/contract";
import type { AccurateFix, WatchState } from "./watch-state";

// The clocks of several processes may differ by this much.
const CLOCK_TOLERANCE_MS = MINUTE_MS;

function mapValues<Value>(record: Record<string, Value>, change: (value: Value) => Value) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));
}

/** After our clock has run ahead, moves what it dated into the past, where it blocks nothing. */
export function redateFuture(watch: WatchState, now: number): void {
  const { memory } = watch;
  if (memory.heardMs <= now + CLOCK_TOLERANCE_MS) return;

  const past = (ms: number) => Math.min(ms, now - CLOCK_TOLERANCE_MS);
  const pastFix = (fix: AccurateFix | null) => fix && { ...fix, t: past(fix.t) };
  const { guard, causes, parts, inherited, batteryLowSinceMs } = memory;
  watch.reportedMs &&= past(watch.reportedMs);
  watch.memory = {
    ...memory,
    lastFix: pastFix(memory.lastFix),
    heardMs: now,
    doubted: [],
    roughFix: pastFix(memory.roughFix ?? null),
    guard: guard && {
      ...guard,
      sinceMs: past(guard.sinceMs),
      otherModeMs: past(guard.otherModeMs),
      anchor: pastFix(guard.anchor),
    },
    batteryReadMs: past(memory.batteryReadMs),
    batteryLowSinceMs: batteryLowSinceMs && past(batteryLowSinceMs),
    causes: mapValues(
      causes,
      (cause) => cause && { ...cause, occurredAt: toInstant(past(Date.parse(cause.occurredAt))) },
    ),
    parts: parts && mapValues(parts, (part) => ({ ...part, atMs: past(part.atMs) })),
    inherited: inherited && { ...inherited, quietSinceMs: now },
  };
}
