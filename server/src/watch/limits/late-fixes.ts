import type { Fix } from "../../geo/fix";
import type { WatchMemory } from "../watch-state";
import type { Episodes } from "./episode";
import { type LimitCheck, setEpisode } from "./limit-check";
import { LONGEST_GAP_MS } from "./speed";

const TRAVEL_LIMITS = ["speedAboveKmh", "countries"] as const;
type TravelLimit = (typeof TRAVEL_LIMITS)[number];

function noteTold(memory: WatchMemory, name: TravelLimit): void {
  memory.toldUntilMs = { ...memory.toldUntilMs, [name]: memory.lastFix?.t };
}

/** The backlog of an episode that is over must not tell of it again. */
export function noteEndedEpisodes(memory: WatchMemory, before: Episodes | undefined): void {
  for (const name of TRAVEL_LIMITS)
    if (before?.[name]?.alerted && !memory.episodes?.[name]?.alerted) noteTold(memory, name);
}

/**
 * Most backlog comes behind a newer fix, as after a country without roaming. It has runs of its own,
 * which leave the live state alone, and alerts at most once for each limit.
 */
export function checkLateFix(
  check: LimitCheck,
  fix: Fix,
  judge: (check: LimitCheck, name: TravelLimit) => void,
): void {
  const { memory } = check;
  const past = { ...memory, episodes: memory.lateRuns?.episodes };
  if (Math.abs(fix.t - (memory.lateRuns?.atMs ?? 0)) > LONGEST_GAP_MS)
    setEpisode(past, "speedAboveKmh");

  for (const name of TRAVEL_LIMITS) {
    const live = memory.episodes?.[name];
    const isTold = live?.alerted || fix.t <= (memory.toldUntilMs?.[name] ?? 0);
    if (!isTold) judge({ ...check, memory: past }, name);
    const alerts = past.episodes?.[name]?.alerted;
    if (isTold || alerts) setEpisode(past, name);
    if (!alerts) continue;
    noteTold(memory, name);
    if (live) setEpisode(memory, name, { ...live, alerted: true });
  }
  memory.lateRuns = past.episodes && { atMs: fix.t, episodes: past.episodes };
}
