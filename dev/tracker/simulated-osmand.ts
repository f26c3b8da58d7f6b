import { type ReportedFix, SECOND_MS, toInstant } from "@vanwarden/contract";
import type { Clock } from "../../server/src/platform/context";
import type { DriveStep } from "../unit/drive";
import type { Measurement } from "../unit/firmware";
import { beginJourney, type Journey } from "../unit/journey";

const REPORT_EVERY_MS = 5 * SECOND_MS;
const KMH_PER_KNOT = 1.852;

type Options = { serverUrl: string; key: string; fix?: ReportedFix; clock?: Clock };
type Position = { at: string; fix: ReportedFix };

/** A spare phone with a tracking app. It reports only when it moves, and buffers without signal. */
export class SimulatedOsmand {
  fix: ReportedFix | undefined;
  hasSignal = true;
  /** Oldest first. */
  readonly buffered: Position[] = [];
  private readonly clock: Clock;
  private lastBuffered: ReportedFix | undefined;
  private journey: Journey | null = null;
  private sending = Promise.resolve();
  private ticker: NodeJS.Timeout | undefined;

  constructor(private readonly options: Options) {
    this.fix = options.fix;
    this.clock = options.clock ?? Date;
  }

  get isMoving(): boolean {
    return this.journey !== null;
  }

  /** `past` is what it recorded before it first had signal. */
  start(past: Measurement[] = []): void {
    for (const measurement of past) this.buffer(measurement);
    // The app reports once when it is opened, wherever it is.
    this.lastBuffered = undefined;
    this.tick();
    this.ticker = setInterval(() => this.tick(), REPORT_EVERY_MS);
  }

  /** Resolves once it has tried to send all that it has buffered. */
  settled(): Promise<void> {
    return this.sending;
  }

  stop(): void {
    clearInterval(this.ticker);
    this.hasSignal = false;
  }

  move(steps: DriveStep[]): void {
    this.journey = beginJourney(steps, this.clock);
  }

  private tick() {
    const { fix = this.fix, hasArrived = false } = this.journey?.() ?? {};
    this.fix = fix;
    if (hasArrived) this.journey = null;
    this.buffer({ at: toInstant(this.clock.now()), fix });
    this.sending = this.sending.then(() => this.sendBuffered());
  }

  private buffer({ at, fix }: Measurement) {
    if (fix && fix !== this.lastBuffered) this.buffered.push({ at, fix });
    this.lastBuffered = fix;
  }

  private async sendBuffered() {
    while (this.hasSignal && this.buffered[0] && (await this.send(this.buffered[0])))
      this.buffered.shift();
  }

  private send({ at, fix }: Position): Promise<boolean> {
    const query = new URLSearchParams({
      id: this.options.key,
      timestamp: at,
      lat: String(fix.lat),
      lon: String(fix.lon),
      accuracy: String(fix.accuracyM),
      speed: String(Number(fix.kmh) / KMH_PER_KNOT),
    });
    return fetch(`${this.options.serverUrl}/osmand?${query}`).then(
      ({ ok }) => ok,
      () => false,
    );
  }
}
