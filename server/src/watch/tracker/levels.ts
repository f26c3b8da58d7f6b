import { MINUTE_MS } from "@vanwarden/contract";
import { filterTemperatures } from "../temperatures";
import type { DatedRecord } from "./date-records";
import type { TrackerStep } from "./tracker-step";

export const TEMPERATURES = ["engineTempC", "interiorTempC", "outsideTempC"] as const;
const MEASURED = ["batteryV", ...TEMPERATURES] as const;
const BEST_GSM_LEVEL = 5;
// A parked Teltonika saves a record an hour, unless it is set otherwise.
const STANDS_FOR_MS = 90 * MINUTE_MS;

/** Each value keeps its own time, since a late record may still hold the latest word on one. */
export function followLevels(step: TrackerStep, { measurement, signals }: DatedRecord): void {
  const { watch, reading, tracker } = step;

  function take(name: (typeof MEASURED)[number], value: number | null | undefined) {
    if (value === undefined || measurement.atMs < (tracker.readMs[name] ?? 0)) return;
    reading[name] = value;
    tracker.readMs = { ...tracker.readMs, [name]: measurement.atMs };
  }

  take("batteryV", measurement.state?.batteryV);
  const probes = TEMPERATURES.filter((name) => signals[name] !== undefined);
  if (probes.length > 0) filterTemperatures(watch, measurement);
  // A doubted value leaves the last one standing, while a probe's error takes it away.
  for (const name of probes)
    take(name, signals[name] === null ? null : (measurement.state?.[name] ?? undefined));
  if (measurement.atMs < (watch.reportedMs ?? 0)) return;

  reading.gsmLevel = Math.min(signals.gsmLevel ?? reading.gsmLevel, BEST_GSM_LEVEL);
  reading.gpsSats = signals.gpsSats ?? reading.gpsSats;
  // A lost wireless probe is just left out, and its last value must not pass for live.
  for (const name of MEASURED)
    if (measurement.atMs - Number(tracker.readMs[name]) > STANDS_FOR_MS) reading[name] = null;
}
