import { MINUTE_MS } from "@vanwarden/contract";
import type { Sample } from "../../trips/rules/fix-cleaner";
import type { TimeSpan } from "../../trips/rules/ignition";

// Longer than it takes to leave a garage and find the satellites.
const LONGEST_HARMLESS_MS = 10 * MINUTE_MS;

export const isLongRun = ({ fromMs, toMs }: TimeSpan) => toMs - fromMs > LONGEST_HARMLESS_MS;

/** When the engine ran without a position. A round trip with the antenna covered leaves no other trace. */
export async function findBlindRuns(pages: AsyncIterable<Sample[]>, untilMs: number) {
  const runs: TimeSpan[] = [];
  let isBlind = false;
  for await (const samples of pages) {
    for (const sample of samples.filter(({ t }) => t < untilMs)) {
      const wasBlind = isBlind;
      isBlind = sample.ignition === true && !("lat" in sample);
      if (!isBlind) continue;
      const begun = wasBlind ? runs.pop() : undefined;
      runs.push({ fromMs: begun?.fromMs ?? sample.t, toMs: sample.t });
    }
    if (samples.some(({ t }) => t >= untilMs)) break;
  }
  return runs.filter(isLongRun);
}
