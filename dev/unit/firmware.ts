import {
  type CommandRequest,
  DEFAULT_SETTINGS,
  type Fittings,
  MINUTE_MS,
  type Reading,
  type ReportedEvent,
  type ReportedFix,
  SECOND_MS,
  toInstant,
} from "@vanwarden/contract";
import { superviseHeater } from "./appliances";
import type { Board } from "./board";
import { parkedReading } from "./motor-home";
import { obey } from "./obey";
import { passTime } from "./physics";

const STATE_EVERY_MS = 2 * MINUTE_MS;

/** A report before it gets its number. */
export type Measurement = {
  at: string;
  fix?: ReportedFix;
  state?: Reading;
  events?: ReportedEvent[];
};

const roundSensors = (key: string, value: unknown) =>
  typeof value === "number" ? Number(value.toFixed(key === "batteryV" ? 2 : 1)) : value;

/** A unit without its radio: it decides what to report, and when. */
export class Firmware {
  readonly board: Board;
  fix: ReportedFix | undefined;
  private events: ReportedEvent[] = [];
  private tickedAt: number;
  private reportedAt = 0;
  private lastState = { json: "", at: 0 };

  constructor(
    fittings: Fittings,
    now: () => number,
    public onReport: (measurement: Measurement) => void,
  ) {
    this.tickedAt = now();
    this.board = {
      fittings,
      now,
      reading: parkedReading(fittings),
      settings: DEFAULT_SETTINGS,
      note: (code, details) => this.events.push({ code, ...details }),
    };
  }

  /** Lets something happen to the vehicle, and reports it at once. */
  act(change: (board: Board) => unknown): void {
    change(this.board);
    superviseHeater(this.board);
    this.report(true);
  }

  run(commandId: string, request: CommandRequest): string | undefined {
    const error = obey(this.board, request);
    for (const event of this.events) event.commandId = commandId;
    this.report(true);
    return error;
  }

  tick(): void {
    const now = this.board.now();
    passTime(this.board, now - this.tickedAt);
    this.tickedAt = now;
    superviseHeater(this.board);
    if (this.events.length > 0 || now - this.reportedAt >= this.intervalMs()) this.report(false);
  }

  report(withState: boolean): void {
    const now = this.board.now();
    const events = this.events.splice(0);
    const json = JSON.stringify(this.board.reading, roundSensors);
    const measurement: Measurement = { at: toInstant(now), fix: this.fix };
    if (events.length > 0) measurement.events = events;

    const isNews = json !== this.lastState.json || now - this.lastState.at >= STATE_EVERY_MS;
    if (withState || isNews || measurement.events) {
      measurement.state = JSON.parse(json);
      this.lastState = { json, at: now };
    }
    this.reportedAt = now;
    this.onReport(measurement);
  }

  private intervalMs(): number {
    if (this.fix?.kmh) return 5 * SECOND_MS;
    return this.board.reading.armMode === "active_security" ? 20 * SECOND_MS : STATE_EVERY_MS;
  }
}
