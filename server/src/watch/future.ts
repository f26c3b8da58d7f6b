import { MINUTE_MS, toInstant } from "@vanwarden/contract";
import type { TrackerMemory } from "./tracker/tracker-memory";
import type { AccurateFix, WatchState } from "./watch-state";

// The clocks of several processes may differ by this much.
const CLOCK_TOLERANCE_MS = MINUTE_MS;

function mapValues<Value>(record: Record<string, Value>, change: (value: Value) => Value) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value)]));
}

function redateTracker(tracker: TrackerMemory, past: (ms: number) => number): TrackerMemory {
  const { periods, spans, orders, holdEndsMs, panicEndsMs } = tracker;
  return {
    ...tracker,
    periods: periods.map(({ modeSinceMs, ...period }) => {
      return {
        ...period,
        sinceMs: past(period.sinceMs),
        ...(modeSinceMs !== undefined && { modeSinceMs: past(modeSinceMs) }),
      };
    }),
    spans: mapValues(spans, (ofContact) =>
      ofContact.map(({ fromMs, toMs, seenMs, ...span }) => {
        return { ...span, fromMs: past(fromMs), toMs: past(toMs) };
      }),
    ),
    readMs: {},
    holdEndsMs: holdEndsMs && { ...holdEndsMs, siren: holdEndsMs.siren && past(holdEndsMs.siren) },
    orders: orders.siren?.change.on ? { heater: orders.heater } : orders,
    panicEndsMs: panicEndsMs && past(panicEndsMs),
  };
}

/** After our clock has run ahead, moves what it dated into the past, where it blocks nothing. */
export function redateFuture(watch: WatchState, now: number): void {
  const { memory } = watch;
  const latestMs = Math.max(memory.heardMs, memory.tracker?.steppedMs ?? 0);
  if (latestMs <= now + CLOCK_TOLERANCE_MS) return;

  const past = (ms: number) => Math.min(ms, now - CLOCK_TOLERANCE_MS);
  const pastFix = (fix: AccurateFix | null) => fix && { ...fix, t: past(fix.t) };
  const { guard, causes, parts, inherited, episodes, temporaryModes, tracker } = memory;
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
    endedGuard: undefined,
    batteryReadMs: past(memory.batteryReadMs),
    episodes:
      episodes && mapValues(episodes, (each) => each && { ...each, sinceMs: past(each.sinceMs) }),
    toldUntilMs: undefined,
    temporaryModes: temporaryModes?.map(({ fromMs, toMs, ...span }) => ({
      ...span,
      fromMs: past(fromMs),
      toMs: span.isOver ? past(toMs) : past(fromMs) + toMs - fromMs,
    })),
    causes: mapValues(
      causes,
      (cause) => cause && { ...cause, occurredAt: toInstant(past(Date.parse(cause.occurredAt))) },
    ),
    parts: parts && mapValues(parts, (part) => ({ ...part, atMs: past(part.atMs) })),
    inherited: inherited && { ...inherited, quietSinceMs: now },
    tracker: tracker && redateTracker(tracker, past),
  };
  // How long a switched heater has run is no longer known, so its time is over.
  if (tracker && watch.reading?.heaterEndsAt)
    watch.reading = { ...watch.reading, heaterEndsAt: toInstant(now) };
}
