import { setTimeout as sleep } from "node:timers/promises";
import { type Fittings, toInstant } from "@vanwarden/contract";
import type { WebSocket } from "ws";
import {
  dispatchCommand,
  recordCommandAnswer,
  releaseQueuedCommand,
} from "../../commands/dispatch";
import { DatabaseUnavailable } from "../../platform/database/errors";
import type { SentReport } from "../../state/unit-report";
import type { LinkServices } from "../../units/unit-services";
import { type Received, UnitSocket } from "./unit-socket";

// A unit's share of one batch, so that its backlog holds up nobody else.
const WEIGHT_PER_TURN = 100;
const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 2000;

/** The conversation with one unit. One step runs at a time, so frames take effect in their order. */
export class UnitLink {
  readonly socket: UnitSocket;
  /** Which of the unit's connections this is. 0 until it has been welcomed. */
  epoch = 0;
  private working: Promise<void> | null = null;
  private stopping = false;
  private outgoingIsDue = false;
  private sentCommandId: string | undefined;
  private sentSettingsVersion: number | undefined;

  constructor(
    private readonly services: LinkServices,
    private readonly serial: string,
    socket: WebSocket,
  ) {
    this.socket = new UnitSocket(socket, services.context.clock, () => this.wake());
  }

  /** A command or new settings may be waiting for this unit. */
  checkOutgoing(): void {
    this.outgoingIsDue = true;
    this.wake();
  }

  /** Finishes the step under way, and leaves the rest for the unit to send again. */
  async stop(): Promise<void> {
    this.stopping = true;
    await this.working;
    this.socket.close("stopping");
  }

  private wake() {
    this.working ??= Promise.resolve().then(() => this.work());
  }

  private async work() {
    try {
      while (!this.stopping) {
        const next = this.socket.peek();
        if (this.outgoingIsDue && this.epoch > 0) await this.sendOutgoing();
        else if (next) await this.handle(next);
        else break;
      }
    } catch {
      // Only a link that is ending gives up, and nothing may be stored past the gap that leaves.
      this.stopping = true;
    }
    this.working = null;
  }

  /** Every step can be repeated safely, so the link waits out a database outage. */
  private async persist<Result>(step: () => Promise<Result>): Promise<Result> {
    for (let waitMs = FIRST_RETRY_MS; ; waitMs = Math.min(2 * waitMs, LONGEST_RETRY_MS)) {
      try {
        return await step();
      } catch (err) {
        if (!(err instanceof DatabaseUnavailable)) {
          this.services.context.log.error({ err, serial: this.serial }, "Could not serve a unit.");
        }
        if (this.stopping || !this.socket.isOpen) throw err;
        await sleep(waitMs * (0.5 + Math.random()));
      }
    }
  }

  private async handle({ frame }: Received) {
    const { services, serial, socket } = this;
    if (frame.type === "report" && this.epoch > 0) return this.storeReports();
    socket.advance();

    if (frame.type === "refused") {
      socket.send(frame);
      return sleep(1);
    }
    if (frame.type === "hello") {
      const { type, ...fittings } = frame;
      return this.epoch === 0 ? this.welcome(fittings) : sleep(1);
    }
    if (frame.type === "report" || this.epoch === 0) return socket.close("noHello");
    await this.persist<unknown>(() =>
      frame.type === "settings_result"
        ? services.recordSettingsAnswer({ ...frame, serial })
        : recordCommandAnswer(services.context, serial, frame),
    );
  }

  private async welcome(fittings: Fittings) {
    const { context, greet } = this.services;
    const greeting = await this.persist(() => greet({ serial: this.serial, fittings }));
    if (!greeting) return this.socket.close("replaced");

    this.epoch = greeting.epoch;
    this.outgoingIsDue = true;
    this.socket.send({
      type: "welcome",
      lastSeq: greeting.lastSeq,
      time: toInstant(context.clock.now()),
    });
  }

  private async storeReports() {
    const { serial, epoch, socket } = this;
    const reports: SentReport[] = [];
    const numbers: number[] = [];
    let weight = 0;
    for (let next = socket.peek(); next && weight < WEIGHT_PER_TURN; next = socket.peek()) {
      const { frame, arrivedMs } = next;
      if (frame.type !== "report") break;
      reports.push({ serial, epoch, arrivedMs, text: frame.text, weight: frame.weight });
      numbers.push(frame.seq);
      weight += frame.weight;
      socket.advance();
    }

    const startedAt = performance.now();
    const outcomes = await this.persist(() => this.services.storeReports(reports));
    if (outcomes.includes("superseded")) return socket.close("replaced");

    let highestStored = -1;
    for (const [index, seq] of numbers.entries()) {
      const outcome = outcomes[index];
      if (typeof outcome === "object")
        socket.send({ type: "refused", seq, reason: outcome.refused });
      else highestStored = Math.max(highestStored, seq);
    }
    if (highestStored >= 0) socket.send({ type: "ack", seq: highestStored });

    if (outcomes.includes("releases_command") && socket.isOpen) {
      await this.persist(() => releaseQueuedCommand(this.services.context, serial));
      this.outgoingIsDue = true;
    }
    // A unit that fills its share rests for as long as that took, and so can't keep a lane to itself.
    if (weight >= WEIGHT_PER_TURN) await sleep(Math.min(500, performance.now() - startedAt));
  }

  private async sendOutgoing() {
    const {
      serial,
      socket,
      services: { context, readOutgoing },
    } = this;
    this.outgoingIsDue = false;
    if (!socket.isOpen) return;

    // Settings first: a heater start must meet the cut-off that the server checked it against.
    const { settings, hasCommand } = (await this.persist(() => readOutgoing(serial))) ?? {};
    if (settings && settings.version !== this.sentSettingsVersion) {
      this.sentSettingsVersion = settings.version;
      socket.send({ type: "settings", ...settings });
    }

    if (!hasCommand) return;
    const command = await this.persist(() => dispatchCommand(context, serial));
    if (command && command.id !== this.sentCommandId) {
      const { id, type, params, expiresAt } = command;
      this.sentCommandId = id;
      socket.send({ type: "command", id, command: type, params, expiresAt });
    }
  }
}
