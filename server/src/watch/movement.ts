import { type ArmMode, GUARD_LIMITS, MINUTE_MS } from "@vanwarden/contract";
import { apartM } from "../geo/distance";
import { judgeFix } from "../geo/fix";
import type { PinFix, Watch } from "./watch-state";

const ANCHOR_WITHIN_MS = 10 * MINUTE_MS;
const FIXES_TO_COUNT_AS_MOVED = 3;

/** Returns the fixes that the pin has moved along: none, this one, or three that overruled the pin. */
export function movePin(watch: Watch, fix: PinFix): PinFix[] {
  const { pin, guard } = watch;
  if (pin && fix.t < pin.t) return [];
  const isRepeat = (other: PinFix | null) =>
    other?.t === fix.t && other.lat === fix.lat && other.lon === fix.lon;
  if (isRepeat(pin) || watch.doubted.some(isRepeat)) return [];

  const { accepted, doubted, overruled } = judgeFix(pin, watch.doubted, fix);
  if (overruled && guard && guard.anchor?.t === pin?.t) guard.anchor = null;
  accepted.sort((a, b) => a.t - b.t);
  watch.doubted = doubted;
  watch.pin = accepted.at(-1) ?? pin;
  return accepted;
}

/** A change of mode ends the moved episode, and the new mode measures from where the vehicle is. */
export function beginGuard(watch: Watch, sinceMs: number, otherModeMs: number): void {
  const anchor = watch.pin && sinceMs - watch.pin.t <= ANCHOR_WITHIN_MS ? watch.pin : null;
  watch.guard = { sinceMs, otherModeMs, anchor, fixesBeyond: 0, moved: false };
}

type PastState = { atMs: number; fix: PinFix | null; isSameMode: boolean };

/** Backlog can show that the mode began earlier or later than it seemed, and so in another place. */
export function redateGuard(
  watch: Watch,
  { atMs, fix, isSameMode }: PastState,
  reportedMs: number,
) {
  const { guard } = watch;
  if (!guard || atMs <= guard.otherModeMs) return;
  if (isSameMode) {
    if (fix && atMs < guard.sinceMs) Object.assign(guard, { sinceMs: atMs, anchor: fix });
  } else if (atMs < guard.sinceMs) {
    guard.otherModeMs = atMs;
  } else {
    beginGuard(watch, Math.max(atMs, reportedMs), atMs);
  }
}

/** True when these good fixes start a moved episode. */
export function detectMove({ guard }: Watch, mode: ArmMode, fixes: PinFix[]): boolean {
  if (!guard || guard.moved || mode === "disarmed") return false;

  for (const fix of fixes) {
    // A fix from before arming can arrive late.
    if (fix.t < guard.sinceMs - ANCHOR_WITHIN_MS) continue;
    if (!guard.anchor || fix.t <= guard.sinceMs) guard.anchor = fix;
    const isBeyond = apartM(guard.anchor, fix) > GUARD_LIMITS[mode].movedM + fix.accuracyM;
    guard.fixesBeyond = isBeyond ? guard.fixesBeyond + 1 : 0;
    guard.moved ||= guard.fixesBeyond >= FIXES_TO_COUNT_AS_MOVED;
  }
  return guard.moved;
}
