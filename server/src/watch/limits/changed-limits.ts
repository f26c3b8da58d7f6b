import { type LimitName, MINUTE_MS } from "@vanwarden/contract";
import type { WatchState } from "../watch-state";
import { type ChosenLimits, setEpisode } from "./limit-check";

/** The battery starts afresh, since its default alerted without sound. So do the countries. */
function goesOn({ reading, memory }: WatchState, name: LimitName, limit: number, now: number) {
  const celsius = reading?.interiorTempC ?? limit;
  switch (name) {
    case "interiorAboveC":
      return celsius > limit;
    case "interiorBelowC":
      return celsius < limit;
    case "speedAboveKmh":
      return Number(memory.lastFix?.kmh) > limit;
    case "silentForMin":
      return now - memory.heardMs > limit * MINUTE_MS;
    default:
      return false;
  }
}

/** An episode goes on, with no second alert, only if the new limit is exceeded too. */
export function followChangedLimits(
  watch: WatchState,
  names: LimitName[],
  { limits, now }: { limits: ChosenLimits; now: number },
): void {
  for (const name of names) {
    const limit = limits?.[name];
    if (typeof limit !== "number" || !goesOn(watch, name, limit, now))
      setEpisode(watch.memory, name);
  }
  if ((limits?.interiorAboveC ?? limits?.interiorBelowC ?? null) === null)
    setEpisode(watch.memory, "interiorProbe");
}
