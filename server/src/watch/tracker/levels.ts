import { filterTemperatures } from "../temperatures";
import type { DatedRecord } from "./date-records";
import type { Levels } from "./tracker-record";
import type { TrackerStep } from "./tracker-step";

export const TEMPERATURES = ["engineTempC", "interiorTempC", "outsideTempC"] as const;
const BEST_GSM_LEVEL = 5;

/** Each value keeps its own time, since a late record may still hold the latest word on one. */
export function followLevels(step: TrackerStep, { measurement, signals }: DatedRecord): void {
  const { watch, tracker } = step;
  const reading: { [Name in keyof Levels]: Levels[Name] | null } = step.reading;
  const readMs = { ...tracker.readMs };

  function take<Name extends keyof Levels>(name: Name, value: Levels[Name] | undefined) {
    if (value === undefined || measurement.atMs < (readMs[name] ?? 0)) return;
    reading[name] = value;
    readMs[name] = measurement.atMs;
  }

  take("batteryV", measurement.state?.batteryV);
  take("gsmLevel", signals.gsmLevel && Math.min(signals.gsmLevel, BEST_GSM_LEVEL));
  take("gpsSats", signals.gpsSats);

  const probes = TEMPERATURES.filter((name) => signals[name] !== undefined);
  if (probes.length > 0) filterTemperatures(watch, measurement);
  // A doubted value leaves the last one standing, while a probe's error takes it away.
  for (const name of probes)
    take(name, signals[name] === null ? null : (measurement.state?.[name] ?? undefined));
  tracker.readMs = readMs;
}
