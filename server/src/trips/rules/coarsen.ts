import { SECOND_MS } from "@vanwarden/contract";
import type { Fix } from "../../geo/fix";
import { isNear, isRepeat, reportsRest } from "./evidence";
import type { Sample } from "./fix-cleaner";
import { feed, type TripFinder } from "./trip-finder";

// Sparser fixes take little room as they are, and backlog may yet bring a drive between them.
const FREQUENT_WITHIN_MS = 100 * SECOND_MS;
const AT_MOST_EVERY_MS = 15 * SECOND_MS;
// The rules look this far to each side of a fix.
const MARGIN = { fixes: 6, ms: 45 * SECOND_MS };
// As many as the app shows, which is about a metre.
const DECIMALS = 5;

const rounded = (degrees: number) => Number(degrees.toFixed(DECIMALS));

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
  const kept: Sample[] = [];
  let ignition: Sample["ignition"];
  for (const sample of samples) {
    const isSwitched = sample.ignition !== undefined && sample.ignition !== ignition;
    if (isSwitched) ignition = sample.ignition;
    if (!("lat" in sample) || !drift.has(sample) || isSwitched || sample.boundary)
      kept.push(sample);
    else if (sample.t - Number(kept.at(-1)?.t) >= AT_MOST_EVERY_MS) {
      const { lat, lon, kmh } = sample;
      // The finder remembers since when the last position has been repeated.
      const position =
        last && isRepeat(sample, last) ? {} : { lat: rounded(lat), lon: rounded(lon) };
      kept.push({ ...sample, ...position, kmh: reportsRest(sample) ? 0 : kmh });
    }
  }
  return kept;
}

/**
 * Rounds and thins a receiver's drift, which would not compress. If the trip finder would notice the
 * difference, the samples stay as they are.
 */
export function coarsenDrift(finder: TripFinder, samples: Sample[]): Sample[] {
  const coarse = coarsen(samples);
  const [withExact, withCoarse] = [samples, coarse].map((each) => {
    const copy = structuredClone(finder);
    return JSON.stringify([feed(copy, each), copy]);
  });
  return withExact === withCoarse ? coarse : samples;
}
