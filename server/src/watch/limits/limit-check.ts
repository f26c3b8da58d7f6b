import {
  type EventDetail,
  type ExceededLimit,
  LIMIT_CODES,
  type Limits,
} from "@vanwarden/contract";
import type { RaisedEvent } from "../event-batch";
import { temporaryModeAt } from "../temporary/mode-at";
import type { WatchMemory } from "../watch-state";
import { type Episode, type EpisodeRule, nextEpisode, type Side } from "./episode";

/** The limits that a person has set. The others have their defaults. */
export type ChosenLimits = Partial<Limits> | null;

/** What the rules for limits work on. They add to `events`, which starts with the unit's own. */
export type LimitCheck = { memory: WatchMemory; limits: ChosenLimits; events: RaisedEvent[] };

type Sample = { side: Side; atMs: number; detail?: EventDetail };

const AT_ONCE = { count: 1, ms: 0 };

export function setEpisode(memory: WatchMemory, name: ExceededLimit, episode?: Episode): void {
  if (episode === memory.episodes?.[name]) return;
  const episodes = { ...memory.episodes, [name]: episode };
  memory.episodes = Object.values(episodes).some(Boolean) ? episodes : undefined;
}

/** When the unit raises the same code, that bears the reading out, and the two make one event. */
export function followLimit(
  { memory, limits, events }: LimitCheck,
  name: ExceededLimit,
  rule: EpisodeRule,
  sample: Sample,
): void {
  const before = memory.episodes?.[name];
  if (!before && sample.side !== "beyond") return;
  if (temporaryModeAt(memory, sample.atMs) === "workshop") return;

  const code = LIMIT_CODES[name];
  const ofUnit = events.findIndex((event) => event.code === code);
  const after = nextEpisode(before, ofUnit < 0 ? rule : { ...rule, beyond: AT_ONCE }, sample);
  setEpisode(memory, name, after);
  if (before?.alerted || !after?.alerted) return;

  const isRequested = name === "interiorProbe" || limits?.[name] !== undefined;
  events[ofUnit < 0 ? events.length : ofUnit] = { code, detail: sample.detail, isRequested };
}
