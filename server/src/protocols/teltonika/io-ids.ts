import type { Contact } from "../../watch/tracker/tracker-record";

export const IO = { gsmLevel: 21, supplyMv: 66, supplyMvOfFt: 800, gnssState: 69, hdop: 182 };

/** The ids under which outputs 1, 2 and 3 report their state. */
export const OUTPUT_IOS = [179, 180, 380];

/** What the device itself detects, and the values that mean yes. */
export const DETECTORS: { contact: Contact; name: string; io: number; when: number[] }[] = [
  { contact: "ignition", name: "Ignition", io: 239, when: [1] },
  { contact: "alarmInput", name: "Alarm input", io: 236, when: [1] },
  { contact: "towing", name: "Towing", io: 246, when: [1] },
  // 2 to 5 are traces of the accelerometer.
  { contact: "crash", name: "Crash", io: 247, when: [1, 6] },
  { contact: "gsmJammed", name: "Mobile network jammed", io: 249, when: [1] },
  { contact: "unplugged", name: "Unplugged", io: 252, when: [1] },
  // 1 is a warning, under which it still has a fix.
  { contact: "gpsJammed", name: "GNSS jammed", io: 318, when: [2] },
];

type Probe = { ios: number[]; stepsPerC: number; errors: number[] };

const RADIO_ERRORS = [32765, 32766, 32767];
const PROBES: Record<string, Probe> = {
  dallas: { ios: [72, 73, 74, 75], stepsPerC: 10, errors: [850, 2000, 3000, 4000, 5000] },
  ble: { ios: [25, 26, 27, 28], stepsPerC: 100, errors: [2000, 3000, 4000, ...RADIO_ERRORS] },
  eye: { ios: [10800, 10801, 10802, 10803], stepsPerC: 100, errors: RADIO_ERRORS },
  obd: { ios: [32, 53], stepsPerC: 1, errors: [] },
  can: { ios: [115], stepsPerC: 10, errors: [] },
};

export const PROBE_BY_IO = new Map(
  Object.values(PROBES).flatMap((probe) => probe.ios.map((io) => [io, probe] as const)),
);

/** The mobile cell, its area and the coordinates as text, which all tell where the vehicle is. */
export const LOCATING_IOS = new Set([205, 206, 387, 636]);
