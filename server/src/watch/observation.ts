import type { ReportedEvent, ReportedFix, ReportedState } from "@vanwarden/contract";

/** What a unit saw at one moment, in the same form from every protocol. */
export type Observation = {
  /** The time by the unit's own clock, which may be wrong. */
  claimedMs: number | null;
  arrivedMs: number;
  /** It had to wait for a connection, so it tells of the past and never sets live state. */
  isBacklog: boolean;
  fix?: ReportedFix;
  state?: ReportedState;
  events?: ReportedEvent[];
};
