import { DAY_MS, TEMPORARY_MODE_CODES, toInstant } from "@vanwarden/contract";
import type { RaisedEvent } from "../event-batch";
import { setEpisode } from "../limits/limit-check";
import { beginGuard } from "../movement";
import { restartSilence } from "../silence";
import type { TemporaryModeInput, WatchConfig } from "../watch-input";
import type { WatchState } from "../watch-state";
import { presentTemporaryMode } from "./mode-at";

export type Raise = (events: RaisedEvent[], when?: { atMs: number }) => void;

// For backlog, which a unit that has no roaming may bring weeks and several crossings later.
const MODES_KEPT = 4;
const KEPT_FOR_MS = 30 * DAY_MS;

function restartGuarding(watch: WatchState, { now, tracker }: WatchConfig) {
  watch.memory.contactLost = false;
  setEpisode(watch.memory, "silentForMin");
  if (tracker?.staysConnected ?? true) restartSilence(watch, now);
}

function endPresentMode(watch: WatchState, config: WatchConfig, raise: Raise, byId?: string) {
  const { memory } = watch;
  const span = presentTemporaryMode(memory);
  if (!span) return;
  const { kind, fromMs } = span;
  const toMs = Math.min(span.toMs, config.now);
  memory.temporaryModes = memory.temporaryModes?.with(-1, { kind, fromMs, toMs, isOver: true });
  if (memory.guard) beginGuard(memory, toMs, toMs);
  restartGuarding(watch, config);
  raise([{ code: TEMPORARY_MODE_CODES[kind].off, byId }], { atMs: toMs });
}

export function endTemporaryModeOnTime(watch: WatchState, config: WatchConfig, raise: Raise): void {
  const last = watch.memory.temporaryModes?.at(-1);
  if (!last || last.toMs > config.now) return;
  endPresentMode(watch, config, raise);
  if (config.now - last.toMs > KEPT_FOR_MS) watch.memory.temporaryModes = undefined;
}

export function switchTemporaryMode(
  watch: WatchState,
  { mode, byId }: TemporaryModeInput,
  config: WatchConfig,
  raise: Raise,
): void {
  const { memory } = watch;
  if (presentTemporaryMode(memory)?.kind !== mode?.kind) endPresentMode(watch, config, raise, byId);
  const present = presentTemporaryMode(memory);
  if (!mode || mode.toMs === present?.toMs) return;

  const span = { ...mode, fromMs: present?.fromMs ?? config.now };
  const past = memory.temporaryModes?.filter(({ isOver }) => isOver) ?? [];
  memory.temporaryModes = [...past, span].slice(-MODES_KEPT);
  // Whoever remembers it only once the ferry has left has already had that alarm.
  memory.guard &&= { ...memory.guard, fixesBeyond: 0, moved: false };
  if (mode.kind === "workshop") memory.episodes = undefined;
  restartGuarding(watch, config);
  raise([
    { code: TEMPORARY_MODE_CODES[mode.kind].on, byId, detail: { until: toInstant(mode.toMs) } },
  ]);
}
