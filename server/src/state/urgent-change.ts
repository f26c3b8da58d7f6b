import equal from "fast-deep-equal";
import { describeFindings } from "../watch/describe-state";
import type { WatchState } from "../watch/watch-state";
import { differsBeyondLevels } from "./levels";

/** Whether phones would see more than another position, time, temperature, voltage or signal. */
export function isUrgentChange(before: WatchState, after: WatchState): boolean {
  const [was, is] = [before.reading, after.reading];
  if (differsBeyondLevels(was, is)) return true;
  return !equal(describeFindings(before.memory, was), describeFindings(after.memory, is));
}
