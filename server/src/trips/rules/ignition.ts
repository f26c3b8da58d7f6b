/** Null is unknown, which counts as driven. */
export type Ignition = boolean | null;

export type TimeSpan = { fromMs: number; toMs: number };

/** The ignition's recent changes. Each holds until the next, also through a silence. */
export type IgnitionLog = {
  /** A unit without the wire says "off" for ever, so that counts only once it has said "on". */
  isWired: boolean;
  changes: { t: number; on: Ignition }[];
};

const MAX_CHANGES = 64;

export function newIgnitionLog(): IgnitionLog {
  return { isWired: false, changes: [{ t: 0, on: null }] };
}

export function ignitionAt({ changes }: IgnitionLog, at: number): Ignition {
  return changes.findLast(({ t }) => t <= at)?.on ?? null;
}

/** Also forgets since when it has been as it was then, so that equal presents give equal logs. */
export function forgetIgnitionBefore(log: IgnitionLog, at: number): void {
  log.changes = [{ t: 0, on: ignitionAt(log, at) }, ...log.changes.filter(({ t }) => t > at)];
}

export function noteIgnition(log: IgnitionLog, t: number, reported: Ignition, keepFromMs: number) {
  log.isWired ||= reported === true;
  const on = log.isWired ? reported : null;
  if (on === log.changes.at(-1)?.on) return;
  forgetIgnitionBefore(log, keepFromMs);
  log.changes.push({ t, on });

  // Weeks without a fix: the oldest span joins the next of its kind, which keeps the total time.
  const [, begun, ended, next] = log.changes;
  if (log.changes.length > MAX_CHANGES && begun && ended && next) {
    log.changes.splice(1, 3, { ...next, t: next.t - (ended.t - begun.t) });
  }
}

function spansWhere(
  { changes }: IgnitionLog,
  fromMs: number,
  toMs: number,
  matches: (on: Ignition) => boolean,
): TimeSpan[] {
  const spans: TimeSpan[] = [];
  for (const [index, { t, on }] of changes.entries()) {
    const span = {
      fromMs: Math.max(t, fromMs),
      toMs: Math.min(changes[index + 1]?.t ?? toMs, toMs),
    };
    if (span.toMs <= span.fromMs || !matches(on)) continue;
    const last = spans.at(-1);
    if (last?.toMs === span.fromMs) last.toMs = span.toMs;
    else spans.push(span);
  }
  return spans;
}

/** When the vehicle could have been driven. */
export function drivableSpans(log: IgnitionLog, fromMs: number, toMs: number): TimeSpan[] {
  return spansWhere(log, fromMs, toMs, (on) => on !== false);
}

export function stayedOff(log: IgnitionLog, fromMs: number, toMs: number): boolean {
  return drivableSpans(log, fromMs, toMs).length === 0;
}

export function totalMs(spans: TimeSpan[]): number {
  return spans.reduce((sum, { fromMs, toMs }) => sum + toMs - fromMs, 0);
}

export function wasEverOff(log: IgnitionLog, fromMs: number, toMs: number): boolean {
  return spansWhere(log, fromMs, toMs, (on) => on === false).length > 0;
}

export function spansOn(log: IgnitionLog, fromMs: number, toMs: number): TimeSpan[] {
  return spansWhere(log, fromMs, toMs, (on) => on === true);
}

export function timeOnMs(log: IgnitionLog, fromMs: number, toMs: number): number {
  return totalMs(spansOn(log, fromMs, toMs));
}

export function wasSwitchedOn({ changes }: IgnitionLog, fromMs: number, toMs: number): boolean {
  return changes.slice(1).some(({ t, on }) => on && t >= fromMs && t <= toMs);
}
