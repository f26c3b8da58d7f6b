import type { Reading, ReportedFix } from "@vanwarden/contract";
import type { Output } from "./equipment";

/** A temperature is null when its probe reports an error. */
export type Levels = Pick<
  Reading,
  "engineTempC" | "interiorTempC" | "outsideTempC" | "gsmLevel" | "gpsSats"
> & { batteryV: number };

export type Contact =
  "ignition" | "gas" | "towing" | "unplugged" | "gsmJammed" | "gpsJammed" | "crash" | "alarmInput";

/** What a tracker's inputs mean, by its wiring. Whatever is missing is unchanged. */
export type Signals = Partial<Levels & Record<Contact, boolean>> & {
  /** By zone id. */
  zonesOpen?: Record<string, boolean>;
  outputsOn?: Partial<Record<Output, boolean>>;
};

/** What a tracker saw at one moment. Records may come in any order, late, and more than once. */
export type TrackerRecord = {
  /** The time by the tracker's own clock, which may be wrong. */
  claimedMs: number | null;
  arrivedMs: number;
  fix?: ReportedFix;
  signals: Signals;
  /** The inputs as the tracker numbers them, for an installer. No rule reads them. */
  raw?: ReadonlyMap<number, number>;
};
