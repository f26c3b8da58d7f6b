import type { Command, Fittings, UnitSettings } from "@vanwarden/contract";
import type { CommandAnswer } from "../commands/dispatch";
import type { SettingsAnswer } from "../settings/unit-sync";
import type { ReportOutcome, UnitReport } from "../state/unit-report";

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
  store(reports: Pick<UnitReport, "observation" | "cursor">[]): Promise<ReportOutcome[]>;
  answerCommand(answer: CommandAnswer): Promise<void>;
  answerSettings(answer: SettingsAnswer): Promise<void>;
  /** The connection is over: nothing more is sent, and a call that fails is not tried again. */
  end(): void;
};

export type UnitPort = { connect(serial: string, channel: UnitChannel): UnitSession };
