import { setTimeout as sleep } from "node:timers/promises";
import { type Command, MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { beginCommand, confirmCommand } from "../commands/tracker-commands";
import { stepUnit } from "../state/step-unit";
import { isLate } from "../watch/tracker/date-records";
import type { Output, OutputSwitch } from "../watch/tracker/equipment";
import { openOrders } from "../watch/tracker/orders";
import { switchFor } from "../watch/tracker/switches";
import type { Order } from "../watch/tracker/tracker-memory";
import type { TrackerRecord } from "../watch/tracker/tracker-record";
import { Connection } from "./connection";
import type { TrackerChannel, TrackerSession } from "./unit-port";

const FIRST_WAIT_MS = 2 * SECOND_MS;
const LONGEST_WAIT_MS = MINUTE_MS;
// Switches go one by one, but the siren must not wait long for a reply about the heater.
const OTHER_OUTPUT_WAITS_MS = 2 * SECOND_MS;

/** The connection of a tracker, which sends records and switches its outputs. */
export class ConnectedTracker extends Connection<TrackerChannel> implements TrackerSession {
  /** The ids of the orders and commands that went unconfirmed, until it is time to try again. */
  private readonly awaitingRetry = new Set<string>();
  private readonly switching = new Set<Output>();
  /** It is dispatched, and waits for the switch before it on the same output. */
  private waitingCommand: Command | undefined;
  private retryTimer: NodeJS.Timeout | undefined;
  private waitMs = FIRST_WAIT_MS;
  private switchedOffForId: string | undefined;

  async store(records: TrackerRecord[]): Promise<void> {
    const { services, serial } = this;
    this.waitingSinceMs = records[0]?.arrivedMs;
    await this.persist(() => services.storeRecords(serial, records));
    this.waitingSinceMs = undefined;
    services.failures.succeeded();
    if (!records.every(isLate)) this.onLiveState();
  }

  override end(): void {
    clearTimeout(this.retryTimer);
    super.end();
  }

  /** Sends one thing and looks again, because what is wanted may change while a switch takes its time. */
  protected async sendOutgoing() {
    const { services, serial, awaitingRetry } = this;
    // Taken first, since what is read below may be from before a switch was confirmed.
    const busy = new Set(this.switching);
    const { orders, hasCommand = false } = (await services.readOutgoing(serial)) ?? {};
    if (this.hasEnded) return;

    const now = services.context.clock.now();
    const order = openOrders(orders ?? {}, now).find(
      ({ id, change }) => !awaitingRetry.has(id) && !busy.has(change.output),
    );
    if (order) return this.occupy(order.change.output, this.sendOrder(order));

    const command = (await this.takeCommand(hasCommand)) ?? this.waitingCommand;
    const output = command && switchFor(command)?.output;
    this.waitingCommand = output && busy.has(output) ? command : undefined;
    if (!command || this.waitingCommand || awaitingRetry.has(command.id)) return;
    const change = await beginCommand(services.context, serial, command);
    if (change) await this.occupy(change.output, this.switchForCommand(command, change));
  }

  private async occupy(output: Output, switched: Promise<void>) {
    this.switching.add(output);
    const free = () => {
      this.switching.delete(output);
      this.checkOutgoing();
    };
    // It fails only once the connection has ended.
    await Promise.race([
      switched.then(free, free),
      sleep(OTHER_OUTPUT_WAITS_MS, 0, { ref: false }),
    ]);
    this.checkOutgoing();
  }

  private async sendOrder(order: Order) {
    const { context } = this.services;
    const { id, change } = order;
    const outcome = await this.channel.switchOutput(change);
    if (outcome === "refused" || outcome === "unanswered") return this.retryLater(id);
    if (outcome === "on_already" && this.switchedOffForId !== id) return this.switchOffFor(order);
    this.waitMs = FIRST_WAIT_MS;
    await this.persist(() =>
      context.db.transaction((tx) =>
        stepUnit(tx, context, this.serial, { kind: "switched", order }),
      ),
    );
  }

  /** Only an output that is off is sure to take a hold time. The order goes again if it still stands. */
  private async switchOffFor({ id, change: { output } }: Order) {
    if ((await this.channel.switchOutput({ output, on: false })) === "unanswered")
      this.retryLater(id);
    else this.switchedOffForId = id;
  }

  private async switchForCommand(command: Command, change: OutputSwitch) {
    const { context } = this.services;
    const outcome = await this.channel.switchOutput(change);
    if (outcome === "unanswered") return this.retryLater(command.id);
    this.waitMs = FIRST_WAIT_MS;
    if (outcome === "refused")
      return this.answerCommand({ id: command.id, status: "failed", error: "rejected" });
    const toRenew = outcome === "on_already" ? change : null;
    await this.persist(() => confirmCommand(context, this.serial, command, toRenew));
  }

  private retryLater(id: string) {
    if (this.hasEnded) return;
    this.awaitingRetry.add(id);
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => {
      this.awaitingRetry.clear();
      this.checkOutgoing();
    }, this.waitMs);
    this.waitMs = Math.min(2 * this.waitMs, LONGEST_WAIT_MS);
  }
}
