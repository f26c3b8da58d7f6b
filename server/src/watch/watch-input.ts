import type { Arrival, Measurement } from "./admission";
import type { EventBatch, RaisedEvent } from "./event-batch";
import type { Listening } from "./silence";
import type { TrackerCommand } from "./tracker/obey";
import type { Order } from "./tracker/tracker-memory";
import type { TrackerRecord } from "./tracker/tracker-record";
import type { TrackerConfig } from "./tracker/tracker-step";
import type { WatchState } from "./watch-state";

export type WatchChange =
  /** The unit was added to an account while its connection was number `epoch`. */
  | { kind: "claimed"; epoch: number }
  | { kind: "removed" }
  /** A tracker's equipment or settings have changed. */
  | { kind: "reconfigured" };

export type WatchInput =
  | WatchChange
  | { kind: "deadline"; isSilenceShared: boolean }
  | ({ kind: "report" } & Arrival)
  | { kind: "records"; records: TrackerRecord[] }
  | { kind: "event"; event: RaisedEvent }
  | { kind: "command"; command: TrackerCommand }
  /** The tracker has confirmed a switch that the watch ordered. */
  | { kind: "switched"; order: Order };

export type WatchConfig = Listening & {
  /** When the unit changed hands. Null for its first owner. */
  handoverMs: number | null;
  /** Null for a unit that guards its vehicle by itself. */
  tracker: TrackerConfig | null;
  newId(): string;
};

export type StepResult = {
  /** With `dueMs`, the time of the next deadline. */
  state: WatchState;
  events: EventBatch[];
  /** What belongs in the vehicle's history. */
  measurements: Measurement[];
  /** Why a command was not carried out. */
  failure?: string;
};
