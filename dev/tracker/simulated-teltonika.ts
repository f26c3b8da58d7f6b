import { type ReportedFix, SECOND_MS } from "@vanwarden/contract";
import type { Clock } from "../../server/src/platform/context";
import type { DriveStep } from "../unit/drive";
import type { Measurement } from "../unit/firmware";
import { beginJourney, type Journey } from "../unit/journey";
import type { Temper } from "../unit/simulated-unit";
import { IO } from "./installation";
import { storedRecord, TeltonikaFirmware } from "./teltonika-firmware";
import { TeltonikaModem } from "./teltonika-modem";

type Options = { port: number; imei: string; fix?: ReportedFix; clock?: Clock };

/** An FMC130 in a motor home, speaking Codecs 8E and 12 to a server on loopback. */
export class SimulatedTeltonika {
  readonly firmware: TeltonikaFirmware;
  readonly radio: TeltonikaModem;
  temper: Temper = "obeys";
  lastCommand: string | undefined;
  private readonly clock: Clock;
  private journey: Journey | null = null;
  private ticker: NodeJS.Timeout | undefined;

  constructor({ port, imei, fix, clock = Date }: Options) {
    this.clock = clock;
    this.radio = new TeltonikaModem({ port, imei, onCommand: (text) => this.answer(text) });
    this.firmware = new TeltonikaFirmware(
      () => clock.now(),
      (record) => this.radio.store([record]),
    );
    this.firmware.fix = fix;
  }

  get isSirenOn(): boolean {
    return this.firmware.isSet(IO.siren);
  }

  get isMoving(): boolean {
    return this.journey !== null;
  }

  get fix(): ReportedFix | undefined {
    return this.firmware.fix;
  }

  /** `past` is what it recorded before it first had a link. */
  start(past: Measurement[] = []): void {
    Object.assign(this.firmware.vehicle, past.findLast(({ state }) => state)?.state);
    this.radio.store(past.map(storedRecord));
    this.radio.switchOn();
    this.tick();
    this.ticker = setInterval(() => this.tick(), SECOND_MS);
  }

  /** Resolves once the server has acknowledged every record. */
  settled(): Promise<void> {
    return this.radio.settled();
  }

  stop(): void {
    clearInterval(this.ticker);
    this.radio.switchOff();
  }

  /** Follows the steps in real time. Without the ignition, its towing sensor trips. */
  move(steps: DriveStep[], ignition: boolean): void {
    this.journey = beginJourney(steps, this.clock);
    if (ignition) this.firmware.setIgnition(true);
    else this.firmware.recordEvent(IO.towing, 1);
  }

  private tick() {
    const progress = this.journey?.();
    if (progress) this.firmware.fix = progress.fix;
    if (progress?.hasArrived) {
      this.journey = null;
      this.firmware.setIgnition(false);
    }
    this.firmware.tick();
  }

  private answer(command: string) {
    this.lastCommand = command;
    this.firmware.outputs.isLocked = this.temper === "rejects";
    return this.temper === "ignores" ? undefined : this.firmware.outputs.obey(command);
  }
}
