import type { Command, Fittings, UnitSettings } from "@vanwarden/contract";
import type { CommandAnswer } from "../commands/dispatch";
import type { SettingsAnswer } from "../settings/unit-sync";
import type { NumberedReport, ReportOutcome } from "../state/unit-report";
import type { OutputSwitch } from "../watch/tracker/equipment";
import type { TrackerRecord } from "../watch/tracker/tracker-record";

/** What a protocol does for the server, on one unit's connection. */
export type UnitChannel = {
  /** Asks for the unit's present state. */
  poll(): void;
  sendCommand(command: Command): void;
  sendSettings(settings: UnitSettings & { version: number }): void;
  /** A newer connection of the unit has taken over. */
  onReplaced(): void;
};

/** What the server does for a protocol, which calls one at a time. Each waits out a database outage. */
export type UnitSession = {
  /** Says what the unit can do, and makes this its only connection. Gives the last stored cursor. */
  begin(fittings: Fittings): Promise<unknown>;
  /** Resolves after the commit, and only then may the unit be acknowledged. */
  store(reports: Pick<NumberedReport, "observation" | "cursor">[]): Promise<ReportOutcome[]>;
  answerCommand(answer: CommandAnswer): Promise<void>;
  answerSettings(answer: SettingsAnswer): Promise<void>;
  /** The connection is over: nothing more is sent, and a call that fails is not tried again. */
  end(): void;
};

export type UnitPort = { connect(serial: string, channel: UnitChannel): UnitSession };

/**
 * `on_already`: it is on, but may not have taken the hold time.
 * `unanswered`: no reply came in time or the link closed, so it may have been switched or not.
 */
export type SwitchOutcome = "confirmed" | "on_already" | "refused" | "unanswered";

/** What a protocol does for the server, on one tracker's connection. */
export type TrackerChannel = Pick<UnitChannel, "onReplaced"> & {
  /** Called for one switch of each output at a time. It always resolves. */
  switchOutput(change: OutputSwitch): Promise<SwitchOutcome>;
};

export type TrackerSession = Pick<UnitSession, "end"> & {
  /** Makes this the tracker's only connection. */
  begin(): Promise<unknown>;
  /** Takes one frame's records, in any order. Resolves after the commit. */
  store(records: TrackerRecord[]): Promise<void>;
};

export type TrackerPort = {
  connectTracker(serial: string, channel: TrackerChannel): TrackerSession;
  /** For a tracker that holds no connection. It rejects while the database is away. */
  storeRecords(serial: string, records: TrackerRecord[]): Promise<void>;
};
