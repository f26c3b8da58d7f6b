import type { Fittings, ReportedFix, ServerFrame, UnitFrame } from "@vanwarden/contract";
import type { Clock } from "../../server/src/platform/context";
import type { UnitCard } from "../../server/src/units/registry";
import { dial } from "./dial";
import type { DriveStep } from "./drive";
import { Firmware } from "./firmware";
import { beginJourney, type Journey } from "./journey";
import { FULLY_FITTED } from "./motor-home";
import { Radio } from "./radio";
import { setIgnition } from "./security";

const TICK_MS = 1000;

export type Temper = "obeys" | "rejects" | "ignores";

export type UnitOptions = { serverUrl: string; card: UnitCard; fittings?: Fittings; clock?: Clock };

/** Firmware and radio together, speaking the real link. */
export class SimulatedUnit {
  readonly firmware: Firmware;
  readonly radio: Radio;
  /** How it treats commands and settings. */
  temper: Temper = "obeys";
  private readonly clock: Clock;
  private readonly results = new Map<string, UnitFrame>();
  private journey: Journey | null = null;
  private ticker: NodeJS.Timeout | undefined;

  constructor({ serverUrl, card, fittings = FULLY_FITTED, clock = Date }: UnitOptions) {
    this.clock = clock;
    this.radio = new Radio({
      dial: () => dial(serverUrl, card),
      fittings,
      onFrame: (frame) => this.receive(frame),
    });
    this.firmware = new Firmware(
      fittings,
      () => clock.now(),
      (measurement) => this.radio.report(measurement),
    );
  }

  get fix(): ReportedFix | undefined {
    return this.firmware.fix;
  }

  get isMoving(): boolean {
    return this.journey !== null;
  }

  start(): void {
    this.ticker = setInterval(() => this.tick(), TICK_MS);
    this.radio.switchOn();
  }

  stop(): void {
    clearInterval(this.ticker);
    this.radio.switchOff();
  }

  /** Resolves once the server has acknowledged everything. */
  settled(): Promise<void> {
    return this.radio.settled();
  }

  /** Follows the steps in real time. Without the ignition, it is being towed. */
  move(steps: DriveStep[], ignition: boolean): void {
    this.journey = beginJourney(steps, this.clock);
    this.firmware.act((board) => setIgnition(board, ignition));
  }

  private tick() {
    if (this.journey) {
      const { fix, hasArrived } = this.journey();
      this.firmware.fix = fix;
      if (hasArrived) {
        this.journey = null;
        this.firmware.act((board) => setIgnition(board, false));
      }
    }
    this.firmware.tick();
  }

  private receive(frame: ServerFrame) {
    if (frame.type === "ack") return;
    if (frame.type !== "command" && frame.type !== "settings") return this.firmware.report(true);
    if (this.temper === "ignores") return;
    if (frame.type === "command") return this.answerCommand(frame);

    const { type, version, ...settings } = frame;
    const ok = this.temper === "obeys";
    if (ok) this.firmware.board.settings = settings;
    this.radio.send({ type: "settings_result", version, ok });
  }

  private answerCommand({
    id,
    command,
    params,
    expiresAt,
  }: Extract<ServerFrame, { type: "command" }>) {
    const earlier = this.results.get(id);
    if (earlier) return this.radio.send(earlier);
    if (Date.parse(expiresAt) <= this.clock.now()) return;

    this.radio.send({ type: "receipt", id });
    const error =
      this.temper === "rejects" ? "rejected" : this.firmware.run(id, { type: command, params });
    const result: UnitFrame = { type: "result", id, ok: !error, error };
    this.results.set(id, result);
    this.radio.send(result);
  }
}
