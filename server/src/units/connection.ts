import { setTimeout as sleep } from "node:timers/promises";
import type { Fittings } from "@vanwarden/contract";
import type { UnitMessage } from "../access/topics";
import { type CommandAnswer, dispatchCommand, recordCommandAnswer } from "../commands/dispatch";
import type { UnitChannel } from "./unit-port";
import type { UnitServices } from "./unit-services";

const FIRST_RETRY_MS = 100;
const LONGEST_RETRY_MS = 2000;

type Replaceable = Pick<UnitChannel, "onReplaced">;

/** The server's side of one connection, as far as it is the same for native units and trackers. */
export abstract class Connection<Channel extends Replaceable = Replaceable> {
  /** When the oldest report arrived that is being stored. */
  waitingSinceMs: number | undefined;
  /** Which of the unit's connections this is. 0 until it has begun. */
  protected epoch = 0;
  protected hasEnded = false;
  protected sending: Promise<void> | null = null;
  /** When the latest live state arrived on this connection. */
  private stateMs = 0;
  private outgoingIsDue = false;
  private hasQueuedCommand = false;

  constructor(
    protected readonly services: UnitServices,
    protected readonly serial: string,
    protected readonly channel: Channel,
    private readonly onEnd: () => void,
  ) {}

  protected abstract sendOutgoing(): Promise<void>;

  async begin(fittings?: Fittings): Promise<unknown> {
    const { services, serial } = this;
    const record = await this.persist(() => services.handshake({ serial, fittings }));
    if (!record) return this.channel.onReplaced();
    this.epoch = record.epoch;
    this.checkOutgoing();
    return record.cursor;
  }

  answerCommand(answer: CommandAnswer): Promise<void> {
    return this.persist(() => recordCommandAnswer(this.services.context, this.serial, answer));
  }

  end(): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.onEnd();
    // Without this note, the unit's silence tells the same a little later.
    this.services.endConnection({ serial: this.serial, epoch: this.epoch }).catch(() => {});
  }

  onMessage([kind, , epoch]: UnitMessage): void {
    if (this.epoch === 0) return;
    if (kind !== "connected") this.checkOutgoing();
    else if (this.epoch < epoch) this.channel.onReplaced();
  }

  /** Every step can be repeated safely, so the connection waits out a database outage. */
  protected async persist<Result>(step: () => Promise<Result>): Promise<Result> {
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

  /** A live state has been stored, which may release a queued command. */
  protected onLiveState() {
    this.stateMs = this.services.context.clock.now();
    if (this.hasQueuedCommand || this.sending) this.checkOutgoing();
  }

  protected async takeCommand(isOneOpen: boolean) {
    const { services, serial, stateMs } = this;
    const command = isOneOpen
      ? await dispatchCommand(services.context, serial, stateMs)
      : undefined;
    this.hasQueuedCommand = isOneOpen && !command;
    return command;
  }

  /** Something may be waiting for this unit. */
  protected checkOutgoing() {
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
}
