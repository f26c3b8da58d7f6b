import { MINUTE_MS, WATCH_CODES } from "@vanwarden/contract";
import { isStanding, measureFromAnchor } from "../movement";
import type { AccurateFix, Guard, GuardedMode } from "../watch-state";
import { readingAt } from "./reading-at";
import type { TrackerStep } from "./tracker-step";

// A tracker sends its backlog as soon as it is back.
const BACKLOG_WITHIN_MS = 10 * MINUTE_MS;

function withLateFix({ watch }: TrackerStep, guard: Guard, mode: GuardedMode, fix: AccurateFix) {
  if (fix.t > guard.sinceMs) return measureFromAnchor(watch.memory, guard, mode, [fix]);
  // It was armed in another place than it seemed.
  const isNearer = fix.t > Number(guard.anchor?.t);
  return isNearer ? { ...guard, anchor: isStanding(fix) ? fix : null, fixesBeyond: 0 } : guard;
}

/** True when this fix, which came behind a newer one, starts a moved episode. */
export function detectLateMove(step: TrackerStep, fix: AccurateFix): boolean {
  const { memory } = step.watch;
  const [{ guard }, mode] = [memory, step.reading.armMode];
  if (!guard?.anchor || guard.moved || mode === "disarmed") return false;

  // Backlog has a run of its own, so that it can't break off that of the live fixes.
  const fixesBeyond = guard.lateFixesBeyond || guard.fixesBeyond;
  const late = withLateFix(step, { ...guard, fixesBeyond }, mode, fix);
  memory.guard = { ...late, fixesBeyond: guard.fixesBeyond, lateFixesBeyond: late.fixesBeyond };
  return late.moved;
}

/** A mode ends at once, also out of signal, so fixes from its time may still come. */
export function keepEndedGuard({ watch: { memory }, reading, now }: TrackerStep): void {
  const { guard, endedGuard } = memory;
  const isEarlierWaiting = endedGuard && endedGuard.heardMs === undefined;
  if (!guard || guard.moved || reading.armMode === "disarmed" || isEarlierWaiting) return;
  memory.endedGuard = { ...guard, mode: reading.armMode, untilMs: now };
}

/** A move from the time of the last mode is told, but that alarm is over. */
export function followEndedGuard(step: TrackerStep, atMs: number, fix: AccurateFix | null): void {
  const { memory } = step.watch;
  const ended = memory.endedGuard;
  if (!ended) return;

  if (atMs >= ended.untilMs) {
    if (ended.heardMs === undefined) memory.endedGuard = { ...ended, heardMs: step.now };
    else if (step.now - ended.heardMs > BACKLOG_WITHIN_MS) memory.endedGuard = undefined;
  } else if (fix) {
    const guard = withLateFix(step, ended, ended.mode, fix);
    memory.endedGuard = guard.moved ? undefined : { ...ended, ...guard };
    if (!guard.moved) return;
    const pastReading = { ...step.reading, ...readingAt(step, atMs), alarm: true };
    step.raise([{ code: WATCH_CODES.moved }], { atMs, fix, pastReading });
  }
}
