import { MEASURED_FIELDS, readingSchema } from "@vanwarden/contract";
import { describeFindings } from "./describe-state";
import type { WatchState } from "./watch-state";

const MAY_WAIT = new Set<string>(MEASURED_FIELDS.filter((field) => field !== "gasPpm"));
const URGENT_FIELDS = readingSchema.keyof().options.filter((field) => !MAY_WAIT.has(field));

const differ = (a: unknown, b: unknown) => a !== b && JSON.stringify(a) !== JSON.stringify(b);

/** Whether phones would see more than another position, time, temperature, voltage or signal. */
export function isUrgentChange(before: WatchState, after: WatchState): boolean {
  const [was, is] = [before.reading, after.reading];
  if (was !== is && URGENT_FIELDS.some((field) => differ(was?.[field], is?.[field]))) return true;
  const found = Object.values(describeFindings(before.memory, was));
  return Object.values(describeFindings(after.memory, is)).some((now, n) => differ(now, found[n]));
}
