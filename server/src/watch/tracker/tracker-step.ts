import type { Reading } from "@vanwarden/contract";
import type { Occurrence, RaisedEvent } from "../event-batch";
import type { Atlas } from "../limits/countries";
import type { ChosenLimits } from "../limits/limit-check";
import type { Listening } from "../silence";
import type { WatchState } from "../watch-state";
import type { Equipment } from "./equipment";
import type { TrackerMemory } from "./tracker-memory";

export type TrackerConfig = Equipment & { heaterCutoffV: number };

/** What the rules for a tracker work on during one step. They may set fields of the first three. */
export type TrackerStep = Listening & {
  watch: WatchState;
  reading: Reading;
  tracker: TrackerMemory;
  config: TrackerConfig;
  limits: ChosenLimits;
  atlas: Atlas | null;
  newId(): string;
  /** By default the events happen now, where the vehicle was last seen. */
  raise(events: RaisedEvent[], when?: Partial<Occurrence>): void;
};
