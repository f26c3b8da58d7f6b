import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { followChangedLimits } from "./limits/changed-limits";
import { type LimitCheck, setEpisode } from "./limits/limit-check";
import { checkLongSilence, nextSilenceCheck } from "./limits/long-silence";
import { presentTemporaryMode } from "./temporary/mode-at";
import { endTemporaryModeOnTime, type Raise, switchTemporaryMode } from "./temporary/switch-mode";
import type { WatchConfig, WatchInput } from "./watch-input";
import type { WatchState } from "./watch-state";

const CHECK_WITHIN_MS = HOUR_MS;

/** A check further off than this was planned by a clock that ran ahead. */
export const FURTHEST_CHECK_MS = CHECK_WITHIN_MS + MINUTE_MS;

/** The part of limits, Ferry and Workshop that needs no reading. It goes before every other rule. */
export function runChecks(watch: WatchState, input: WatchInput, config: WatchConfig, raise: Raise) {
  // Its events would not be stored.
  if (input.kind === "reconfigured") return;
  endTemporaryModeOnTime(watch, config, raise);
  if (input.kind === "temporary_mode") switchTemporaryMode(watch, input, config, raise);
  if (input.kind === "limits_changed") followChangedLimits(watch, input.names, config);
  if (input.kind === "report" || input.kind === "records") setEpisode(watch.memory, "silentForMin");
  if (input.kind !== "deadline") return;
  const check: LimitCheck = { memory: watch.memory, limits: config.limits, events: [] };
  checkLongSilence(check, input.isSilenceShared, config);
  raise(check.events);
}

/** A check that is planned stays, even if it will find nothing: moving it would rewrite an index. */
export function planCheck({ memory, checkMs }: WatchState, config: WatchConfig): number | null {
  const { now, limits } = config;
  const wantedMs =
    presentTemporaryMode(memory)?.toMs ?? nextSilenceCheck({ memory, limits, events: [] }, config);
  if (wantedMs === null) return null;
  const isPlanned = checkMs !== null && checkMs > now && checkMs <= now + FURTHEST_CHECK_MS;
  return Math.min(wantedMs, isPlanned ? checkMs : now + CHECK_WITHIN_MS);
}
