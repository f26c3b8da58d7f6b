import { type Coordinates, SECOND_MS } from "@vanwarden/contract";
import type { Fix } from "../../geo/fix";
import { isNear, isRepeat, reportsRest } from "./evidence";
import type { Sample } from "./fix-cleaner";
import { feed, type TripFinder } from "./trip-finder";

// Sparser fixes take little room as they are, and backlog may yet bring a drive between them.
export const FREQUENT_WITHIN_MS = 100 * SECOND_MS;
// The rules look this far to each side of a fix.
const MARGIN = { fixes: 6, ms: 45 * SECOND_MS };
// About a centimetre, which is as fine as receivers report.
export const STEPS_PER_DEGREE = 1e7;

export function toWholeSteps({ lat, lon }: Coordinates): Coordinates {
  const rounded = (degrees: number) => Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  return { lat: rounded(lat), lon: rounded(lon) };
}

/** The frequent fixes on one spot that lie well clear of any gap, stray or end. */
function findDrift(fixes: Fix[]): Set<Sample> {
  const runs: Fix[][] = [];
  for (const [index, fix] of fixes.entries()) {
    const before = fixes[index - 1];
    if (before && fix.t - before.t < FREQUENT_WITHIN_MS && isNear(before, fix))
      runs.at(-1)?.push(fix);
    else runs.push([fix]);
  }
  return new Set(
    runs.flatMap((run) => {
      const [fromMs, toMs] = [Number(run[0]?.t) + MARGIN.ms, Number(run.at(-1)?.t) - MARGIN.ms];
      return run.slice(MARGIN.fixes, -MARGIN.fixes).filter(({ t }) => t > fromMs && t < toMs);
    }),
  );
}

function coarsen(samples: Sample[]): Sample[] {
  const fixes = samples.filter((sample) => "lat" in sample);
  const [drift, last] = [findDrift(fixes), fixes.at(-1)];
  return samples.map((sample) => {
    // A fix that version 1.0.0 stored may be the track of a trip that today's rules don't find.
    if (!("lat" in sample) || !drift.has(sample) || sample.ignition === null) return sample;
    // The finder remembers since when the last position has been repeated.
    const position = last && isRepeat(sample, last) ? {} : toWholeSteps(sample);
    return { ...sample, ...position, kmh: reportsRest(sample) ? 0 : sample.kmh };
  });
}

/**
 * Drops what no answer shows and would not compress: the speed of drift, and digits below a centimetre.
 * If the trip finder would notice, the samples stay as they are.
 */
export function coarsenDrift(finder: TripFinder, samples: Sample[]): Sample[] {
  const coarse = coarsen(samples);
  const [withExact, withCoarse] = [samples, coarse].map((each) => {
    const copy = structuredClone(finder);
    return JSON.stringify([feed(copy, each), copy]);
  });
  return withExact === withCoarse ? coarse : samples;
}
