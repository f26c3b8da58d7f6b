import type { Point } from "../geo/fix";
import { newTripFinder, type TripFinder } from "./rules/trip-finder";

/** The trip finder's state after the sample at `atMs`, as JSON. */
export type Checkpoint = { atMs: number; finder: string };
export type NewCheckpoint = Checkpoint & {
  vehicleId: string;
  points: Point[];
  sampleCount: number;
};

const RENAMED_SINCE_FIRST_FORMAT: Record<string, string> = {
  sieve: "outliers",
  journey: "splitter",
  leap: "jump",
  stand: "stop",
  leftAStand: "leftAStop",
};

/** Version 1.0.0 wrote it. There may be millions, so each is converted when it is read. */
export function isFirstFormat(finder: string): boolean {
  return finder.startsWith('{"sieve"');
}

export function parseFinder(json: string): TripFinder {
  if (!isFirstFormat(json)) return JSON.parse(json);

  const old = JSON.parse(
    json.replace(/\w+(?=":)/g, (key) => RENAMED_SINCE_FIRST_FORMAT[key] ?? key),
  );
  const finder = newTripFinder();
  for (const part of ["outliers", "detour", "speeds", "splitter"] as const) {
    Object.assign(finder[part], old[part]);
  }
  const { splitter } = finder;
  splitter.movement &&= { ...splitter.movement, carried: false, undecided: [] };
  splitter.repeatedSinceMs = splitter.last?.t ?? 0;
  return finder;
}

/** The times of the positions that a stored finder remembers. */
export function rememberedTimes(finder: string): number[] {
  return Array.from(finder.matchAll(/"t":(\d+)/g), ([, t]) => Number(t));
}

export function resumeFinder(checkpoint: Checkpoint | undefined) {
  const finder = checkpoint ? parseFinder(checkpoint.finder) : newTripFinder();
  return { finder, atMs: checkpoint?.atMs ?? -1 };
}
