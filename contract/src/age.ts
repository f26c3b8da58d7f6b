import { DAY_MS, HOUR_MS, MINUTE_MS } from "./time";

/** An age in the unit that people would say it in. Days start at two, so the app needs no singular. */
export function roundAge(ms: number): { count: number; unit: "minutes" | "hours" | "days" } {
  if (ms >= 2 * DAY_MS) return { count: Math.floor(ms / DAY_MS), unit: "days" };
  if (ms >= HOUR_MS) return { count: Math.floor(ms / HOUR_MS), unit: "hours" };
  return { count: Math.floor(ms / MINUTE_MS), unit: "minutes" };
}
