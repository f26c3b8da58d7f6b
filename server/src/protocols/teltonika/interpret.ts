import type { ReportedFix } from "@vanwarden/contract";
import { estimateAccuracyM } from "../../geo/accuracy";
import type { Signals, TrackerRecord } from "../../watch/tracker/tracker-record";
import type { DeviceRecord } from "./codecs";
import { DETECTORS, IO, LOCATING_IOS, OUTPUT_IOS, PROBE_BY_IO } from "./io-ids";
import { OUTPUTS, TEMPERATURES, type WiredContact, type Wiring, zoneIdOf } from "./wiring";

const GNSS_HAS_FIX = 1;

/** By IO id. */
export type IoValues = Map<number, number>;

/** Longer values are serial numbers and lists, which no wiring can name. */
function numbersOf({ io }: DeviceRecord): IoValues {
  const values: IoValues = new Map();
  for (const [id, bytes] of io) {
    const { length } = bytes;
    if (length < 1 || length > 4 || LOCATING_IOS.has(id)) continue;
    values.set(id, PROBE_BY_IO.has(id) ? bytes.readIntBE(0, length) : bytes.readUIntBE(0, length));
  }
  return values;
}

/** Without a fix, a device repeats its last position. */
function fixOf({ lat, lon, sats, kmh }: DeviceRecord, values: IoValues): ReportedFix | undefined {
  const hasFix = sats > 0 && (values.get(IO.gnssState) ?? GNSS_HAS_FIX) === GNSS_HAS_FIX;
  if (!hasFix || Math.abs(lat) > 90 || Math.abs(lon) > 180) return undefined;
  return { lat, lon, kmh, accuracyM: estimateAccuracyM((values.get(IO.hdop) ?? 0) / 10) };
}

function builtInSignals(values: IoValues): Signals {
  const signals: Signals = {};
  for (const { contact, io, when } of DETECTORS) {
    const value = values.get(io);
    if (value !== undefined) signals[contact] = when.includes(value);
  }
  const supplyMv = values.get(IO.supplyMv) ?? values.get(IO.supplyMvOfFt);
  if (supplyMv !== undefined) signals.batteryV = supplyMv / 1000;
  if (values.has(IO.gsmLevel)) signals.gsmLevel = values.get(IO.gsmLevel);
  return signals;
}

/** What these values mean. An id that is missing says nothing. */
export function signalsOf(values: IoValues, wiring: Wiring): Signals {
  const { zones, gasAlarm, temperatures, outputs } = wiring;
  const signals = builtInSignals(values);
  const levelOf = ({ io, mask = -1 }: WiredContact) => ((values.get(io) ?? 0) & mask ? 1 : 0);

  for (const zone of zones) {
    if (!values.has(zone.io)) continue;
    signals.zonesOpen ??= {};
    signals.zonesOpen[zoneIdOf(zone)] = levelOf(zone) === zone.openWhen;
  }
  if (gasAlarm && values.has(gasAlarm.io)) signals.gas = levelOf(gasAlarm) === gasAlarm.when;

  for (const name of TEMPERATURES) {
    const io = temperatures[name] ?? 0;
    const [probe, value] = [PROBE_BY_IO.get(io), values.get(io)];
    if (probe && value !== undefined)
      signals[`${name}TempC`] = probe.errors.includes(value) ? null : value / probe.stepsPerC;
  }
  for (const name of OUTPUTS) {
    const io = OUTPUT_IOS[(outputs[name] ?? 0) - 1];
    if (io && values.has(io))
      signals.outputsOn = { ...signals.outputsOn, [name]: values.get(io) === 1 };
  }
  return signals;
}

export function interpret(record: DeviceRecord, wiring: Wiring, arrivedMs: number): TrackerRecord {
  const raw = numbersOf(record);
  const fix = fixOf(record, raw);
  const signals = signalsOf(raw, wiring);
  signals.gpsSats = fix ? record.sats : 0;
  return { claimedMs: record.atMs, arrivedMs, fix, signals, raw };
}
