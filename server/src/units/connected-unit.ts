import { setTimeout as sleep } from "node:timers/promises";
import type { Fittings } from "@vanwarden/contract";
import type { UnitMessage } from "../access/topics";
import { type CommandAnswer, dispatchCommand, recordCommandAnswer } from "../commands/dispatch";
import type { SettingsAnswer } from "../settings/unit-sync";
import { SettingsSender } from "./settings-sender";
import type { UnitChannel, UnitSession } from "./unit-port";
import type { UnitServices } from "./unit-services";

const LONGEST_HOLD_MS = 500;
const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 2000;

/** The server's side of one unit's connection, the same for every protocol. */
export class ConnectedUnit implements UnitSession {
  /** When the oldest report arrived that is being stored. */
  waitingSinceMs: number | undefined;
  /** Which of the unit's connections this is. 0 until it has begun. */
  private epoch = 0;
  private reportCount = 0;
  /** When the latest live state arrived on this connection. */
  private stateMs = 0;
  private hasEnded = false;
  private outgoingIsDue = false;
  private sending: Promise<void> | null = null;
  private hasQueuedCommand = false;
  private sentCommandId: string | undefined;
  private readonly settings: SettingsSender;

  constructor(
    private readonly services: UnitServices,
    private readonly serial: string,
    private readonly channel: UnitChannel,
    private readonly onEnd: () => void,
  ) {
    this.settings = new SettingsSender(services.context.clock, channel, () => this.checkOutgoing());
  }

  async begin(fittings: Fittings): Promise<unknown> {
    const { services, serial } = this;
    const record = await this.persist(() => services.handshake({ serial, fittings }));
    if (!record) return this.channel.onReplaced();
    this.epoch = record.epoch;
    this.checkOutgoing();
    return record.cursor;
  }

  async store(given: Parameters<UnitSession["store"]>[0]) {
    const { services, serial, epoch } = this;
    const reports = given.map(({ observation, cursor }) => {
      return { serial, epoch, count: ++this.reportCount, observation, cursor };
    });
    this.waitingSinceMs = given[0]?.observation.arrivedMs;
    // A queued command is judged by the state that released it, not by the next one.
    if (this.sending) await Promise.race([this.sending, sleep(LONGEST_HOLD_MS)]);
    const outcomes = await this.persist(() => services.storeReports(reports));
    this.waitingSinceMs = undefined;
    services.failures.succeeded();
    if (outcomes.includes("superseded")) this.channel.onReplaced();

    const fresh = reports.findLast(
      ({ observation }, n) =>
        observation.state && !observation.isBacklog && outcomes[n] === "stored",
    );
    if (fresh) this.stateMs = services.context.clock.now();
    if (fresh && (this.hasQueuedCommand || this.sending)) this.checkOutgoing();
    return outcomes;
  }

  answerCommand(answer: CommandAnswer): Promise<void> {
    return this.persist(() => recordCommandAnswer(this.services.context, this.serial, answer));
  }

  async answerSettings(answer: SettingsAnswer): Promise<void> {
    await this.persist(() =>
      this.services.recordSettingsAnswer({ ...answer, serial: this.serial }),
    );
    this.settings.onAnswer(answer.version);
  }

  end(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.settings.stop();
    this.onEnd();
    // Without this note, the unit's silence tells the same a little later.
    this.services.endConnection({ serial: this.serial, epoch: this.epoch }).catch(() => {});
  }

  onMessage([kind, , epoch]: UnitMessage): void {
    if (this.epoch === 0) return;
    if (kind === "claimed") this.channel.poll();
    if (kind !== "connected") this.checkOutgoing();
    else if (this.epoch < epoch) this.channel.onReplaced();
  }

  /** Every step can be repeated safely, so the connection waits out a database outage. */
  private async persist<Result>(step: () => Promise<Result>): Promise<Result> {
    for (let waitMs = FIRST_RETRY_MS; ; waitMs = Math.min(2 * waitMs, LONGEST_RETRY_MS)) {
      try {
        return await step();
      } catch (err) {
        if (waitMs === FIRST_RETRY_MS) this.services.failures.failed(err);
        if (this.hasEnded) throw err;
        await sleep(waitMs * (0.5 + Math.random()));
      }
    }
  }

  /** A command or new settings may be waiting for this unit. */
  private checkOutgoing() {
    this.outgoingIsDue = true;
    this.sending ??= this.keepSending();
  }

  private async keepSending() {
    while (this.outgoingIsDue && !this.hasEnded) {
      this.outgoingIsDue = false;
      // It fails only once the connection has ended, and the next one sends the same.
      await this.persist(() => this.sendOutgoing()).catch(() => {});
    }
    this.sending = null;
  }

  private async sendOutgoing() {
    const { services, serial, channel } = this;
    // Settings first: a heater start must meet the cutoff that was saved before it.
    const { settings = null, hasCommand = false } = (await services.readOutgoing(serial)) ?? {};
    if (this.hasEnded) return;
    this.settings.offer(settings);

    const command = hasCommand && (await dispatchCommand(services.context, serial, this.stateMs));
    this.hasQueuedCommand = hasCommand && !command;
    if (command && command.id !== this.sentCommandId) {
      this.sentCommandId = command.id;
      channel.sendCommand(command);
    }
  }
}
