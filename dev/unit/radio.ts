import {
  type Fittings,
  MAX_UNACKNOWLEDGED,
  type Report,
  type ServerFrame,
  type UnitFrame,
} from "@vanwarden/contract";
import type { WebSocket } from "ws";
import type { Measurement } from "./firmware";

const REDIAL_MS = 500;

type RadioOptions = { dial(): WebSocket; fittings: Fittings; onFrame(frame: ServerFrame): void };

/** A unit's side of the link: it numbers reports, and keeps each until it is acknowledged. */
export class Radio {
  private socket: WebSocket | null = null;
  private welcomed = false;
  private redial: NodeJS.Timeout | undefined;
  private nextSeq = 1;
  private readonly awaitingSettled: (() => void)[] = [];
  private unacknowledged: { seq: number; measurement: Measurement }[] = [];
  private backlog: Measurement[] = [];

  constructor(private readonly options: RadioOptions) {}

  get hasSignal(): boolean {
    return this.socket !== null;
  }

  settled(): Promise<void> {
    return new Promise((resolve) => {
      this.awaitingSettled.push(resolve);
      this.checkSettled();
    });
  }

  switchOn(): void {
    this.switchOff();
    const socket = this.options.dial();
    this.socket = socket;
    socket.on("error", () => {});
    socket.on("open", () =>
      socket.send(JSON.stringify({ type: "hello", ...this.options.fittings })),
    );
    socket.on("message", (data) => this.receive(JSON.parse(data.toString())));
    socket.on("close", () => {
      this.welcomed = false;
      this.redial = setTimeout(() => this.switchOn(), REDIAL_MS * (0.5 + Math.random()));
    });
  }

  switchOff(): void {
    clearTimeout(this.redial);
    this.socket?.removeAllListeners("close").removeAllListeners("message").terminate();
    this.socket = null;
    this.welcomed = false;
  }

  send(frame: UnitFrame | (Omit<Report, "state"> & Measurement)): void {
    if (this.welcomed) this.socket?.send(JSON.stringify(frame));
  }

  report(measurement: Measurement): void {
    if (this.hasRoom(0)) this.transmit(measurement);
    else this.backlog.push(measurement);
  }

  addBacklog(measurements: Measurement[]): void {
    this.backlog = this.backlog.concat(measurements);
    this.sendBacklog();
  }

  private checkSettled() {
    if (!this.welcomed || this.unacknowledged.length + this.backlog.length > 0) return;
    for (const resolve of this.awaitingSettled.splice(0)) resolve();
  }

  private hasRoom(reserve: number) {
    return this.welcomed && this.unacknowledged.length < MAX_UNACKNOWLEDGED - reserve;
  }

  private transmit(measurement: Measurement, backlog?: true) {
    const seq = this.nextSeq++;
    this.unacknowledged.push({ seq, measurement });
    this.send({ type: "report", seq, backlog, ...measurement });
  }

  private sendBacklog() {
    // Some room stays free, so that an alarm never waits behind the backlog.
    while (this.hasRoom(100)) {
      const measurement = this.backlog.shift();
      if (!measurement) return;
      this.transmit(measurement, true);
    }
  }

  private receive(frame: ServerFrame) {
    if (frame.type === "welcome") {
      const lost = this.unacknowledged.splice(0).filter(({ seq }) => seq > frame.lastSeq);
      this.backlog.unshift(...lost.map(({ measurement }) => measurement));
      this.nextSeq = frame.lastSeq + 1;
      this.welcomed = true;
    } else if (frame.type === "ack") {
      this.unacknowledged = this.unacknowledged.filter(({ seq }) => seq > frame.seq);
    } else if (frame.type === "refused") {
      this.unacknowledged = this.unacknowledged.filter(({ seq }) => seq !== frame.seq);
    }
    this.options.onFrame(frame);
    this.sendBacklog();
    this.checkSettled();
  }
}
