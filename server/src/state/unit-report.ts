export const REPORT_LANES = 4;

/** A report frame as it came in, on the unit's connection number `epoch`. */
export type SentReport = {
  serial: string;
  epoch: number;
  arrivedMs: number;
  text: string;
  weight: number;
};

/** `releases_command`: stored, and it is the fresh state that a queued command has waited for. */
export type ReportOutcome = "stored" | "releases_command" | "superseded" | { refused: string };
