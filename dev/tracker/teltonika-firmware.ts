import { DEFAULT_SETTINGS, type ReportedFix, SECOND_MS } from "@vanwarden/contract";
import type { Measurement } from "../unit/firmware";
import { parkedReading } from "../unit/motor-home";
import { passTime } from "../unit/physics";
import { DigitalOutputs } from "./digital-outputs";
import { CONTACTS_AT_REST, IO, measuredIo, OUTPUT_IOS, WIRING } from "./installation";
import type { SentRecord } from "./teltonika-frames";

const RECORD_EVERY_MS = { parked: 30 * SECOND_MS, moving: 5 * SECOND_MS };
const SATELLITES = 11;
const HIGH_PRIORITY = 1;

/** The record that the tracker would have stored for a moment in the vehicle's past. */
export function storedRecord({ at, fix, state }: Measurement): SentRecord {
  const io = state && { ...CONTACTS_AT_REST, ...measuredIo(state) };
  return { atMs: Date.parse(at), ...gpsElement(fix), io };
}

function gpsElement(fix: ReportedFix | undefined) {
  return fix && { lat: fix.lat, lon: fix.lon, kmh: fix.kmh ?? 0, sats: SATELLITES };
}

/** A tracker without its modem. It knows no arm mode: it records its inputs, and switches outputs. */
export class TeltonikaFirmware {
  /** The motor home around it: battery, ignition and temperatures. */
  readonly vehicle = parkedReading();
  fix: ReportedFix | undefined;
  readonly outputs: DigitalOutputs;
  private readonly contacts = { ...CONTACTS_AT_REST };
  private lastFix: ReportedFix | undefined;
  private tickedAt: number;
  private recordedAt = 0;

  constructor(
    private readonly now: () => number,
    private readonly onRecord: (record: SentRecord) => void,
  ) {
    this.tickedAt = now();
    this.outputs = new DigitalOutputs(now, (index, isOn) =>
      this.set(Number(OUTPUT_IOS[index]), Number(isOn)),
    );
  }

  isSet(io: number): boolean {
    return Boolean(this.contacts[io]);
  }

  set(io: number, value: number): void {
    if ((this.contacts[io] ?? 0) === value) return;
    this.contacts[io] = value;
    this.recordEvent(io, value);
  }

  isOpen(zoneLabel: string): boolean {
    const { io, mask = 1, openWhen } = zoneNamed(zoneLabel);
    return Math.sign(Number(this.contacts[io]) & mask) === openWhen;
  }

  moveZone(zoneLabel: string, isOpen: boolean): void {
    const { io, mask = 1 } = zoneNamed(zoneLabel);
    if (this.isOpen(zoneLabel) !== isOpen) this.set(io, Number(this.contacts[io]) ^ mask);
  }

  setIgnition(isOn: boolean): void {
    if (this.vehicle.ignition === isOn) return;
    this.vehicle.ignition = isOn;
    this.recordEvent(IO.ignition, Number(isOn));
  }

  /** As on many real devices, it carries only the IO that caused it. */
  recordEvent(cause: number, value: number): void {
    this.record({ priority: HIGH_PRIORITY, cause, io: { [cause]: value } });
  }

  recordEverything(): void {
    this.recordedAt = this.now();
    const io = { ...this.contacts, ...measuredIo(this.vehicle) };
    if (this.isSet(IO.unplugged)) io[IO.supply] = 0;
    io[IO.gnssState] = this.hasFix ? 1 : 2;
    io[IO.hdop] = this.hasFix ? 9 : 0;
    this.record({ io });
  }

  tick(): void {
    const { now, vehicle: reading } = this;
    this.outputs.tick();
    reading.heaterOn = this.isSet(IO.heater);
    passTime({ reading, settings: DEFAULT_SETTINGS, now }, now() - this.tickedAt);
    this.tickedAt = now();
    if (now() - this.recordedAt >= RECORD_EVERY_MS[this.fix?.kmh ? "moving" : "parked"])
      this.recordEverything();
  }

  private get hasFix() {
    return this.fix !== undefined && !this.isSet(IO.gnssJammed);
  }

  /** Without a fix it repeats its last position, with no satellites. */
  private record(content: Omit<SentRecord, "atMs">) {
    if (this.hasFix) this.lastFix = this.fix;
    const blind = !this.hasFix && { sats: 0, kmh: 0 };
    this.onRecord({ atMs: this.now(), ...gpsElement(this.lastFix), ...blind, ...content });
  }
}

function zoneNamed(label: string) {
  const zone = WIRING.zones.find((each) => each.label === label);
  if (!zone) throw new Error(`No zone is labelled ${label}.`);
  return zone;
}
