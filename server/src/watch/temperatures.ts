import { OFFLINE_AFTER_MS } from "@vanwarden/contract";
import type { Measurement } from "./admission";
import type { Temperatures, WatchState } from "./watch-state";

/** How far each can move between two readings, and where a first reading is expected to lie. */
const PROBES = [
  { name: "engineTempC", step: 50, min: -40, max: 130 },
  { name: "interiorTempC", step: 25, min: -40, max: 70 },
  { name: "outsideTempC", step: 25, min: -50, max: 60 },
] as const;

function judge(now: Temperatures, before: Temperatures | null, doubtedBefore: Temperatures = {}) {
  const believed: Temperatures = {};
  let doubted: Temperatures | undefined;
  for (const { name, step, min, max } of PROBES) {
    const last = before?.[name] ?? null;
    const [low, high] = last === null ? [min, max] : [last - step, last + step];
    const sideOf = (c?: number | null) => Number((c ?? low) > high) - Number((c ?? low) < low);

    const side = sideOf(now[name]);
    const isDoubted = side !== 0 && side !== sideOf(doubtedBefore[name]);
    believed[name] = isDoubted ? last : now[name];
    if (isDoubted) doubted = { ...doubted, [name]: now[name] };
  }
  return { believed, doubted };
}

/**
 * Probes glitch, so a leap counts only once the next reading bears it out. Returns the temperatures
 * to show, and takes the doubted ones out of the measurement.
 */
export function filterTemperatures(watch: WatchState, measurement: Measurement): Temperatures {
  const { memory, reading, reportedMs } = watch;
  const { state, atMs, isBacklog } = measurement;
  if (!state) return {};

  const live = { atMs: reportedMs ?? 0, believed: reading, doubted: memory.doubtedC };
  const earlier = isBacklog ? (memory.backlogC ?? live) : live;
  const isRecent = Math.abs(atMs - earlier.atMs) <= OFFLINE_AFTER_MS;
  const { believed, doubted } = judge(state, isRecent ? earlier.believed : null, earlier.doubted);
  if (isBacklog) memory.backlogC = { atMs, believed, doubted };
  else Object.assign(memory, { doubtedC: doubted, backlogC: undefined });

  for (const name of Object.keys(doubted ?? {}))
    measurement.state = { ...state, ...measurement.state, [name]: null };
  return believed;
}
