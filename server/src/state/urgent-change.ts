import { MEASURED_FIELDS, readingSchema } from "@vanwarden/contract";
import equal from "fast-deep-equal";
import { describeFindings } from "../watch/describe-state";
import type { WatchState } from "../watch/watch-state";

const MAY_WAIT = new Set<string>(MEASURED_FIELDS.filter((field) => field !== "gasPpm"));
const URGENT_FIELDS = readingSchema.keyof().options.filter((field) => !MAY_WAIT.has(field));

/** Whether phones would see more than another position, time, temperature, voltage or signal. */
export function isUrgentChange(before: WatchState, after: WatchState): boolean {
  const [was, is] = [before.reading, after.reading];
  if (was !== is && URGENT_FIELDS.some((field) => !equal(was?.[field], is?.[field]))) return true;
  return !equal(describeFindings(before.memory, was), describeFindings(after.memory, is));
}
