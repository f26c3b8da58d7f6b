import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { sideOf } from "./episode";
import { followLimit, type LimitCheck } from "./limit-check";

const MARGIN_C = 2;
const TWO_READINGS = { count: 2, ms: 0 };
// A cabin that only just cools down must still alert on the next hot day.
const TEMPERATURE = {
  beyond: TWO_READINGS,
  clear: TWO_READINGS,
  near: { count: 2, ms: 2 * HOUR_MS },
};
const PROBE_ERROR = { beyond: TWO_READINGS, clear: { count: 2, ms: 10 * MINUTE_MS } };
// A tracker leaves a lost wireless probe out of its records, but a working one out of some too.
const PROBE_LEFT_OUT = { ...PROBE_ERROR, beyond: { count: 3, ms: 15 * MINUTE_MS } };

/**
 * `celsius` is as reported, since two in a row rule out a glitch. It is null for a probe's error, and
 * undefined in a tracker's record without the probe.
 */
export function checkInterior(check: LimitCheck, celsius: number | null | undefined, atMs: number) {
  const { interiorAboveC = null, interiorBelowC = null } = check.limits ?? {};
  if (interiorAboveC === null && interiorBelowC === null) return;

  const isRead = typeof celsius === "number";
  const probeRule = celsius === undefined ? PROBE_LEFT_OUT : PROBE_ERROR;
  followLimit(check, "interiorProbe", probeRule, { side: isRead ? "clear" : "beyond", atMs });
  if (!isRead) return;

  for (const [name, limit, direction] of [
    ["interiorAboveC", interiorAboveC, 1],
    ["interiorBelowC", interiorBelowC, -1],
  ] as const) {
    if (limit === null) continue;
    const side = sideOf((celsius - limit) * direction, MARGIN_C);
    followLimit(check, name, TEMPERATURE, { side, atMs, detail: { value: celsius, limit } });
  }
}
