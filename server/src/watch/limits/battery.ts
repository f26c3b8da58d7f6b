import { BATTERY_LOW_V, batteryLimitAt, MINUTE_MS, voltageScale } from "@vanwarden/contract";
import { sideOf } from "./episode";
import { followLimit, type LimitCheck } from "./limit-check";

// Only charging lifts a battery this far.
const MARGIN_V = 0.5;
// A starter or a glow plug pulls the voltage down for a while.
const RULE = { beyond: { count: 2, ms: 10 * MINUTE_MS }, clear: { count: 1, ms: 0 } };

export function checkBattery(check: LimitCheck, value: number | null, atMs: number): void {
  const { batteryBelowV = BATTERY_LOW_V } = check.limits ?? {};
  if (value === null || batteryBelowV === null) return;
  const limit = batteryLimitAt(batteryBelowV, value);
  const side = sideOf(limit - value, MARGIN_V * voltageScale(value));
  followLimit(check, "batteryBelowV", RULE, { side, atMs, detail: { value, limit } });
}
