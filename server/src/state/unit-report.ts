import type { Observation } from "../watch/observation";

export const REPORT_LANES = 4;

/** Observation number `count` of the unit's connection number `epoch`. */
export type UnitReport = {
  serial: string;
  epoch: number;
  count: number;
  observation: Observation;
  /** The protocol's own note of how far it has got, which is committed with the observation. */
  cursor: unknown;
};

/** `superseded`: a newer connection has taken over. `unstorable`: the database will never take it. */
export type ReportOutcome = "stored" | "superseded" | "unstorable";
