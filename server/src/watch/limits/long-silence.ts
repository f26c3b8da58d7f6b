import { MINUTE_MS } from "@vanwarden/contract";
import type { Listening } from "../silence";
import { presentTemporaryMode } from "../temporary/mode-at";
import { followLimit, type LimitCheck, setEpisode } from "./limit-check";

const RULE = { beyond: { count: 1, ms: 0 }, clear: { count: 1, ms: 0 } };
// After a fault of ours, a unit has at least this long to be heard again.
const RETURN_WITHIN_MS = 5 * MINUTE_MS;

/** A time during which we could not listen, or Ferry or Workshop was on, does not count. */
function alertsAt({ memory, limits }: LimitCheck, { outage }: Listening): number | null {
  const { heardMs, episodes, temporaryModes } = memory;
  const episode = episodes?.silentForMin;
  if (!limits?.silentForMin || !heardMs || episode?.alerted || presentTemporaryMode(memory))
    return null;

  const sinceMs = Math.max(heardMs, temporaryModes?.at(-1)?.toMs ?? 0);
  const missed = outage && outage.toMs > sinceMs ? outage : null;
  const missedMs = missed ? missed.toMs - Math.max(missed.fromMs, sinceMs) : 0;
  const excusedMs = Math.max(missed?.toMs ?? 0, episode?.sinceMs ?? 0);
  return Math.max(
    sinceMs + limits.silentForMin * MINUTE_MS + missedMs,
    excusedMs + RETURN_WITHIN_MS,
  );
}

/** While a silence is excused, it is looked at each minute, to see when the others are back. */
export function nextSilenceCheck(check: LimitCheck, listening: Listening): number | null {
  const dueMs = alertsAt(check, listening);
  const isExcused = dueMs !== null && check.memory.episodes?.silentForMin;
  return isExcused ? Math.min(dueMs, listening.now + MINUTE_MS) : dueMs;
}

/** `isShared`: most other units fell silent at the same time. */
export function checkLongSilence(check: LimitCheck, isShared: boolean, listening: Listening): void {
  const { memory, limits } = check;
  const { now } = listening;
  const dueMs = alertsAt(check, listening);
  if (dueMs === null) return;

  if (isShared && (dueMs <= now || memory.episodes?.silentForMin)) {
    setEpisode(memory, "silentForMin", { side: "near", sinceMs: now, count: 1 });
  } else if (dueMs <= now) {
    const value = Math.floor((now - memory.heardMs) / MINUTE_MS);
    const detail = { value, limit: Number(limits?.silentForMin) };
    followLimit(check, "silentForMin", RULE, { side: "beyond", atMs: now, detail });
  }
}
