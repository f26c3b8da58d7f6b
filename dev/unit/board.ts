import type {
  EventCode,
  Fittings,
  Reading,
  ReportedEvent,
  UnitSettings,
} from "@vanwarden/contract";

/** What the parts of the firmware share. */
export type Board = {
  fittings: Fittings;
  reading: Reading;
  settings: UnitSettings;
  now(): number;
  /** Adds an event to the next report. */
  note(code: EventCode, details?: Omit<ReportedEvent, "code">): void;
};
