import { setTimeout as sleep } from "node:timers/promises";
import { type Command, type Fittings, toInstant, type UnitSettings } from "@vanwarden/contract";
import type { WebSocket } from "ws";
import type { Clock } from "../../platform/context";
import type { UnitChannel, UnitPort, UnitSession } from "../../units/unit-port";
import type { InboundFrame } from "./read-frame";
import { type ArrivedReport, type Cursor, FIRST_CURSOR, storeReports } from "./report-intake";
import { UnitSocket } from "./unit-socket";

// A unit's share of one batch, so that its backlog holds up nobody else.
const WEIGHT_PER_TURN = 100;
const HELLO_WITHIN_MS = 30_000;

/** The conversation with one unit. One step runs at a time, so frames take effect in their order. */
export class UnitConnection implements UnitChannel {
  readonly socket: UnitSocket;
  private readonly session: UnitSession;
  private readonly helloTimer: NodeJS.Timeout;
  /** Null until the unit has been welcomed. */
  private cursor: Cursor | null = null;
  private working: Promise<void> | null = null;
  private stopping = false;

  constructor(
    port: UnitPort,
    private readonly clock: Clock,
    serial: string,
    socket: WebSocket,
  ) {
    this.socket = new UnitSocket(socket, clock, () => this.wake());
    this.session = port.connect(serial, this);
    this.helloTimer = setTimeout(() => this.close("noHello"), HELLO_WITHIN_MS).unref();
    socket.on("close", () => this.session.end());
  }

  poll(): void {
    this.socket.send({ type: "poll" });
  }

  sendCommand({ id, type, params, expiresAt }: Command): void {
    this.socket.send({ type: "command", id, command: type, params, expiresAt });
  }

  sendSettings(settings: UnitSettings & { version: number }): void {
    this.socket.send({ type: "settings", ...settings });
  }

  onReplaced(): void {
    this.close("replaced");
  }

  /** Finishes the step under way, and leaves the rest for the unit to send again. */
  async stop(): Promise<void> {
    this.stopping = true;
    this.session.end();
    await this.working;
    this.socket.close("stopping");
  }

  private close(why: "noHello" | "replaced") {
    this.session.end();
    this.socket.close(why);
  }

  private wake() {
    this.working ??= Promise.resolve().then(() => this.work());
  }

  private async work() {
    try {
      for (let next = this.socket.peek(); next && !this.stopping; next = this.socket.peek())
        await this.handle(next.frame);
    } catch {
      // Only a connection that has ended gives up, and nothing may be stored past the gap that leaves.
      this.stopping = true;
    }
    this.working = null;
  }

  private async handle(frame: InboundFrame) {
    const { session, socket, cursor } = this;
    if (frame.type === "report" && cursor) return this.takeReports(cursor);
    socket.advance();

    if (frame.type === "refused") {
      socket.send(frame);
      return sleep(1);
    }
    if (frame.type === "hello") {
      const { type, ...fittings } = frame;
      return cursor ? sleep(1) : this.welcome(fittings);
    }
    if (frame.type === "report" || !cursor) return this.close("noHello");
    if (frame.type === "settings_result") return session.answerSettings(frame);

    const { id } = frame;
    if (frame.type === "receipt") return session.answerCommand({ id, status: "delivered" });
    if (frame.ok) return session.answerCommand({ id, status: "done" });
    return session.answerCommand({ id, status: "failed", error: frame.error || "rejected" });
  }

  private async welcome(fittings: Fittings) {
    clearTimeout(this.helloTimer);
    this.cursor = ((await this.session.begin(fittings)) as Cursor | null) ?? FIRST_CURSOR;
    const time = toInstant(this.clock.now());
    this.socket.send({ type: "welcome", lastSeq: this.cursor.seq, time });
  }

  private async takeReports(from: Cursor) {
    const { socket } = this;
    const reports: ArrivedReport[] = [];
    let weight = 0;
    for (let next = socket.peek(); next && weight < WEIGHT_PER_TURN; next = socket.peek()) {
      const { frame, arrivedMs } = next;
      if (frame.type !== "report") break;
      reports.push({ report: frame, arrivedMs });
      weight += 1 + (frame.events?.length ?? 0);
      socket.advance();
    }

    const startedAt = performance.now();
    const { answers, cursor } = await storeReports(this.session, from, reports);
    this.cursor = cursor;
    for (const answer of answers) socket.send(answer);
    // A unit that fills its share rests for as long as that took, and so can't keep a lane to itself.
    if (weight >= WEIGHT_PER_TURN) await sleep(Math.min(500, performance.now() - startedAt));
  }
}
