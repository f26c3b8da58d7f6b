import { MINUTE_MS } from "@vanwarden/contract";
import type { Sample } from "../../trips/rules/fix-cleaner";
import { newIgnitionLog, noteIgnition, spansOn, type TimeSpan } from "../../trips/rules/ignition";
import { stayedBetween } from "../../trips/rules/parking";
import { clip, merge, without } from "../../trips/rules/spans";
import { type TripFinder, UNSETTLED } from "../../trips/rules/trip-finder";

const LONGEST_SILENCE_MS = 30 * MINUTE_MS;
// Longer than it takes to leave a garage and find the satellites.
export const LONGEST_RUN_WITHOUT_FIX_MS = 10 * MINUTE_MS;

/** A rental's time, with the gaps that were found before. */
export type GapSearch = TimeSpan & {
  gaps: TimeSpan[];
  erased: TimeSpan[];
  /** Where the latest erasure ends, also one that has yet to run. No backlog can fill a gap in it. */
  erasesUntilMs?: number;
  /** False for a phone, which reports only while it moves. */
  staysConnected: boolean;
};

const touch = (a: TimeSpan, b: TimeSpan) => a.fromMs <= b.toMs && b.fromMs <= a.toMs;

/**
 * Finds long silences, and long runs of the engine without a position, in the samples after a
 * checkpoint. A round trip with the unit unplugged or its antenna covered leaves no other trace.
 */
export function findGaps(
  { finder, atMs }: { finder: TripFinder; atMs: number },
  search: GapSearch,
) {
  const { fromMs, toMs, erased, erasesUntilMs = 0, staysConnected } = search;
  const gaps = clip(search.gaps, { fromMs, toMs: atMs });
  // These can't be found again, so each stays until a late fix falls into it.
  let besideErased = search.gaps.filter((gap) => erased.some((span) => touch(gap, span)));
  gaps.push(...erased.flatMap((span) => clip(besideErased, span)));

  let [ignition, heardMs, lastFix] = [finder.ignition, atMs, finder.outliers.held];
  let lastFixMs = finder.outliers.lastFixMs || atMs - LONGEST_RUN_WITHOUT_FIX_MS;

  function note(spans: TimeSpan[], longestMs: number) {
    const own = without(clip(spans, search), erased);
    gaps.push(...own.filter((span) => span.toMs - span.fromMs > longestMs));
  }
  function endSilence(t: number) {
    if (t - heardMs > LONGEST_SILENCE_MS) note([{ fromMs: heardMs, toMs: t }], LONGEST_SILENCE_MS);
  }
  function endTimeWithoutFix(t: number) {
    if (t - lastFixMs > LONGEST_RUN_WITHOUT_FIX_MS)
      note(spansOn(ignition, lastFixMs, t), LONGEST_RUN_WITHOUT_FIX_MS);
  }

  function takeReport(sample: Sample) {
    const { t } = sample;
    const fix = "lat" in sample ? sample : null;
    if (sample.ignition !== undefined) noteIgnition(ignition, t, sample.ignition, lastFixMs);
    const hasStood = !staysConnected && lastFix && fix && stayedBetween(lastFix, fix, ignition);
    if (!hasStood) endSilence(t);
    heardMs = t;
    if (!fix) return;
    endTimeWithoutFix(t);
    [lastFix, lastFixMs] = [fix, t];
    besideErased = besideErased.filter((gap) => t <= gap.fromMs || t >= gap.toMs);
  }

  return {
    /** True once later samples can't change the answer. */
    take: (samples: Sample[]) =>
      samples.some((sample) => {
        if (sample.boundary === "erased") [ignition, lastFix] = [newIgnitionLog(), null];
        else if ("lat" in sample || typeof sample.ignition === "boolean") takeReport(sample);
        return heardMs >= toMs;
      }),

    conclude(): TimeSpan[] {
      const endMs = toMs === UNSETTLED ? Math.max(heardMs, erasesUntilMs) : toMs;
      endSilence(endMs);
      endTimeWithoutFix(endMs);
      return merge([...gaps, ...besideErased]);
    },
  };
}
