import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { type Command, type Fittings, toInstant, type UnitSettings } from "@vanwarden/contract";
import type { WebSocket } from "ws";
import type { Clock } from "../../platform/context";
import type { UnitChannel, UnitPort, UnitSession } from "../../units/unit-port";
import type { BacklogTurns } from "./backlog-turns";
import { canWait, type PositionTurns } from "./position-turns";
import { type InboundFrame, readFrame } from "./read-frame";
import { type ArrivedReport, ReportIntake } from "./report-intake";
import { type Cursor, FIRST_CURSOR } from "./report-numbers";
import { CLOSING, UnitSocket } from "./unit-socket";

// A unit's share of one batch, so that it holds up nobody else.
const WEIGHT_PER_TURN = 100;
const HELLO_WITHIN_MS = 30_000;

export type Gateway = {
  port: UnitPort;
  clock: Clock;
  turns: BacklogTurns;
  positionTurns: PositionTurns;
  /** Logs a sign that two units use this serial's key. */
  suspectSharedKey(serial: string, sign: string): void;
};

/** The conversation with one unit. One step runs at a time, so frames take effect in their order. */
export class UnitConnection implements UnitChannel {
  readonly socket: UnitSocket;
  private readonly session: UnitSession;
  private readonly helloTimer: NodeJS.Timeout;
  /** Null until the unit has been welcomed. */
  private intake: ReportIntake | null = null;
  /** While its backlog waits for a turn. */
  private turn: { id: string; priority: number } | null = null;
  private endWelcomeTurn: (() => void) | undefined;
  private working: Promise<void> | null = null;
  private lastFrameAt = 0;
  private stopping = false;

  constructor(
    private readonly gateway: Gateway,
    private readonly serial: string,
    socket: WebSocket,
  ) {
    this.socket = new UnitSocket(socket, gateway.turns, gateway.clock, (text) =>
      this.onFrame(text),
    );
    this.session = gateway.port.connect(serial, this);
    this.helloTimer = setTimeout(() => this.close("noHello"), HELLO_WITHIN_MS).unref();
    socket.on("close", (code) => {
      this.session.end();
      // A unit that has dialled again no longer answers on its old connection.
      if (code === CLOSING.replaced[0])
        gateway.suspectSharedKey(serial, "had two live connections");
    });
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
    this.stopping = true;
    this.session.end();
    this.socket.close(why);
  }

  /** A position that waits holds nothing up, because the next frame takes it along. */
  private onFrame(text: string) {
    this.endWelcomeTurn?.();
    this.endWelcomeTurn = undefined;
    const now = performance.now();
    if (canWait(text, now - this.lastFrameAt)) this.gateway.positionTurns(() => this.wake());
    else this.wake();
    this.lastFrameAt = now;
  }

  private wake() {
    const { turn, socket } = this;
    if (turn && socket.waiting.priority > turn.priority) {
      turn.priority = socket.waiting.priority;
      this.gateway.turns.storing.setPriority(turn.id, turn.priority);
    }
    this.working ??= Promise.resolve().then(() => this.work());
  }

  private async work() {
    const { waiting } = this.socket;
    try {
      while (!waiting.isEmpty && !this.stopping)
        await (waiting.startsWithBacklog ? this.takeBlockInTurn() : this.takeBlock());
    } catch {
      // Only a connection that has ended gives up, and nothing may be stored past the gap that leaves.
      this.stopping = true;
    }
    this.working = null;
  }

  private takeBlockInTurn() {
    this.turn = { id: randomUUID(), priority: this.socket.waiting.priority };
    return this.gateway.turns.storing.add(async () => {
      this.turn = null;
      if (!this.stopping) await this.takeBlock();
    }, this.turn);
  }

  private async takeBlock() {
    const reports: ArrivedReport[] = [];
    let weight = 0;
    const flush = async () => {
      if (reports.length > 0) await this.store(reports.splice(0), weight);
      weight = 0;
    };

    for (const { text, arrivedMs } of this.socket.takeBlock()) {
      if (this.stopping) return;
      const frame = readFrame(text);
      if (frame.type === "report" && this.intake) {
        reports.push({ report: frame, arrivedMs });
        weight += 1 + (frame.events?.length ?? 0);
        if (weight >= WEIGHT_PER_TURN) await flush();
      } else {
        await flush();
        await this.handle(frame);
      }
    }
    await flush();
  }

  private async handle(frame: InboundFrame) {
    const { session, socket, intake } = this;
    if (frame.type === "refused") {
      socket.send(frame);
      return sleep(1);
    }
    if (frame.type === "hello") {
      const { type, ...fittings } = frame;
      return intake ? sleep(1) : this.welcome(fittings);
    }
    if (frame.type === "report" || !intake) return this.close("noHello");
    if (frame.type === "settings_result") return session.answerSettings(frame);

    const { id } = frame;
    if (frame.type === "receipt") return session.answerCommand({ id, status: "delivered" });
    if (frame.ok) return session.answerCommand({ id, status: "done" });
    return session.answerCommand({ id, status: "failed", error: frame.error || "rejected" });
  }

  private async welcome(fittings: Fittings) {
    clearTimeout(this.helloTimer);
    const { gateway, serial, session } = this;
    this.endWelcomeTurn = await gateway.turns.toWelcome();
    // It may have given up meanwhile, and must not replace the connection that it made next.
    if (this.stopping || !this.socket.isOpen) return this.endWelcomeTurn();
    const cursor = ((await session.begin(fittings)) as Cursor | null) ?? FIRST_CURSOR;
    this.intake = new ReportIntake(session, cursor, () =>
      gateway.suspectSharedKey(serial, "began to count its reports again"),
    );
    const time = toInstant(gateway.clock.now());
    this.socket.send({ type: "welcome", lastSeq: cursor.seq, time });
  }

  private async store(reports: ArrivedReport[], weight: number) {
    const startedAt = performance.now();
    for (const answer of (await this.intake?.store(reports)) ?? []) this.socket.send(answer);
    // A unit that fills its share rests for as long as that took, and so can't keep a lane to itself.
    if (weight >= WEIGHT_PER_TURN) await sleep(Math.min(500, performance.now() - startedAt));
  }
}
