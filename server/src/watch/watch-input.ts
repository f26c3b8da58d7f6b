import type { Command, LimitName } from "@vanwarden/contract";
import type { Arrival, Measurement } from "./admission";
import type { AlarmRecord } from "./alarm-record";
import type { EventBatch, RaisedEvent } from "./event-batch";
import type { Atlas } from "./limits/countries";
import type { ChosenLimits } from "./limits/limit-check";
import type { RedatedBatch } from "./redated-events";
import type { Listening } from "./silence";
import type { OutputSwitch } from "./tracker/equipment";
import type { Order } from "./tracker/tracker-memory";
import type { TrackerRecord } from "./tracker/tracker-record";
import type { TrackerConfig } from "./tracker/tracker-step";
import type { TemporaryModeSpan, WatchState } from "./watch-state";

export type WatchChange =
  /** The unit was added to an account while its connection was number `epoch`. */
  | { kind: "claimed"; epoch: number }
  | { kind: "removed" }
  /** A tracker's equipment or settings have changed. */
  | { kind: "reconfigured" };

/** A null `mode` ends the present one. */
export type TemporaryModeInput = {
  kind: "temporary_mode";
  mode: Pick<TemporaryModeSpan, "kind" | "toMs" | "guestId"> | null;
  byId?: string;
};

export type WatchInput =
  | WatchChange
  | TemporaryModeInput
  | { kind: "limits_changed"; names: LimitName[] }
  | { kind: "deadline"; isSilenceShared: boolean }
  | ({ kind: "report" } & Arrival)
  | { kind: "records"; records: TrackerRecord[] }
  | { kind: "event"; event: RaisedEvent }
  /** These two close no cause of an alarm from before `since`. */
  | { kind: "close_alarm"; byId: string; since: string | null }
  | { kind: "command"; command: Command; since: string | null }
  /** A command's switch is about to be sent, or has found its output on. */
  | { kind: "switching" | "was_on_already"; change: OutputSwitch }
  /** The tracker has confirmed a switch that the watch ordered. */
  | { kind: "switched"; order: Order };

export type WatchConfig = Listening & {
  /** When the unit changed hands. Null for its first owner. */
  handoverMs: number | null;
  /** Null for a unit that guards its vehicle by itself. */
  tracker: TrackerConfig | null;
  limits: ChosenLimits;
  /** Null for a step that brings no fix. */
  atlas: Atlas | null;
  newId(): string;
};

export type StepResult = {
  /** With `dueMs`, the time of the next deadline. */
  state: WatchState;
  events: EventBatch[];
  redated?: RedatedBatch[];
  /** What belongs in the vehicle's history. */
  measurements: Measurement[];
  /** The alarm, if this step has opened, changed or closed it. */
  alarm?: AlarmRecord;
  /** Why a command was not carried out. */
  failure?: string;
};
