import type { ArmMode } from "@vanwarden/contract";
import { beginGuard, isStanding } from "../movement";
import { restartSilence } from "../silence";
import type { WatchMemory } from "../watch-state";
import { keepEndedGuard } from "./late-movement";
import { beginPeriod, periodAt } from "./periods";
import { readingAt } from "./reading-at";
import type { TrackerStep } from "./tracker-step";

/** A parked tracker may give no fix for hours, so where it last stood is where it was armed. */
export function anchorWhereItStood(memory: WatchMemory): void {
  const { guard, lastFix } = memory;
  if (!guard || !lastFix || lastFix.t > guard.sinceMs) return;
  if (isStanding(lastFix)) memory.guard = { ...guard, anchor: lastFix };
  else beginGuard(memory, guard.sinceMs, guard.otherModeMs);
}

export function setMode(step: TrackerStep, mode: ArmMode): void {
  const { watch, reading, config, now } = step;
  const { memory } = watch;
  if (mode !== reading.armMode) {
    keepEndedGuard(step);
    if (mode === "disarmed") memory.guard = null;
    else beginGuard(memory, now, now);
  }
  anchorWhereItStood(memory);

  beginPeriod(step, { mode, modeSinceMs: now });
  Object.assign(reading, readingAt(step));
  memory.contactLost = false;
  if (config.staysConnected) restartSilence(watch, now);
}

export function setBypass(step: TrackerStep, zoneId: string, isBypassed: boolean): void {
  const { tracker, reading } = step;
  const others = periodAt(tracker).bypassed.filter((id) => id !== zoneId);
  beginPeriod(step, { bypassed: isBypassed ? [...others, zoneId] : others });
  Object.assign(reading, readingAt(step));
}
