import type { Observation } from "../watch/observation";
import type { TrackerRecord } from "../watch/tracker/tracker-record";

export const REPORT_LANES = 4;

/** Observation number `count` of the unit's connection number `epoch`. */
export type NumberedReport = {
  serial: string;
  epoch: number;
  count: number;
  observation: Observation;
  /** The protocol's own note of how far it has got, which is committed with the observation. */
  cursor: unknown;
};

/** A record is known by what it holds, so it counts whichever connection or process brings it. */
export type TrackerReport = {
  serial: string;
  record: TrackerRecord;
  key: { at: number; digest: string };
};

export type UnitReport = NumberedReport | TrackerReport;

/** `superseded`: a newer connection has taken over. `unstorable`: the database will never take it. */
export type ReportOutcome = "stored" | "superseded" | "unstorable";
