import type { ArmMode } from "@vanwarden/contract";
import { beginGuard } from "../movement";
import { restartSilence } from "../silence";
import type { WatchMemory } from "../watch-state";
import { beginPeriod, periodAt } from "./periods";
import { readingAt } from "./reading-at";
import { silenceSiren } from "./siren";
import type { TrackerStep } from "./tracker-step";

const STANDING_BELOW_KMH = 10;

/** A parked tracker may give no fix for hours, so where it last stood is where it was armed. */
export function anchorWhereItStood(memory: WatchMemory): void {
  const { guard, lastFix } = memory;
  if (!guard || !lastFix || lastFix.t > guard.sinceMs) return;
  if ((lastFix.kmh ?? 0) < STANDING_BELOW_KMH) memory.guard = { ...guard, anchor: lastFix };
  else beginGuard(memory, guard.sinceMs, guard.otherModeMs);
}

/** Choosing a mode, even the same one, ends an alarm. */
export function setMode(step: TrackerStep, mode: ArmMode): void {
  const { watch, reading, tracker, config, now } = step;
  const { memory } = watch;
  if (mode === "disarmed") memory.guard = null;
  else if (mode !== reading.armMode) beginGuard(memory, now, now);
  anchorWhereItStood(memory);

  beginPeriod(tracker, { mode, modeSinceMs: now }, now);
  Object.assign(reading, readingAt(step), { alarm: false });
  memory.contactLost = false;
  if (config.staysConnected) restartSilence(watch, now);
  silenceSiren(step);
}

export function setBypass(step: TrackerStep, zoneId: string, isBypassed: boolean): void {
  const { tracker, reading, now } = step;
  const others = periodAt(tracker).bypassed.filter((id) => id !== zoneId);
  beginPeriod(tracker, { bypassed: isBypassed ? [...others, zoneId] : others }, now);
  Object.assign(reading, readingAt(step));
}
