import { type Reading, readingSchema } from "@vanwarden/contract";
import equal from "fast-deep-equal";
import { UNKNOWN_READING } from "../watch/reading";

/**
 * The part of a reading that differs from report to report. It is written with the unit's row, and
 * overrides the one in `readings`, which is large and changes seldom.
 */
export type Levels = ReturnType<typeof levelsOf>;

export function levelsOf(reading: Reading) {
  const { engineTempC, interiorTempC, outsideTempC, batteryV, gsmLevel, gpsSats } = reading;
  return { engineTempC, interiorTempC, outsideTempC, batteryV, gsmLevel, gpsSats };
}

const OTHER_FIELDS = readingSchema
  .keyof()
  .options.filter((field) => !(field in levelsOf(UNKNOWN_READING)));

export function withLevels(reading: Reading | null, levels: Levels | null): Reading | null {
  return reading && Object.assign(reading, levels);
}

export function differsBeyondLevels(was: Reading | null, is: Reading | null): boolean {
  return was !== is && OTHER_FIELDS.some((field) => !equal(was?.[field], is?.[field]));
}
