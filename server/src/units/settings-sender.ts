import { isDeepStrictEqual } from "node:util";
import { MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import type { Clock } from "../platform/context";
import type { PendingSettings } from "./outgoing";
import type { UnitChannel } from "./unit-port";

const FIRST_WAIT_MS = 15 * SECOND_MS;
const LONGEST_WAIT_MS = 10 * MINUTE_MS;
const READ_CLOCK_EVERY_MS = 500;

/** Sends settings on one connection, and repeats them at growing intervals until they are answered. */
export class SettingsSender {
  private last: { pending: PendingSettings; sentMs: number; waitMs: number } | undefined;
  private timer: NodeJS.Timeout | undefined;

  /** `onDue` must look up what is pending by then, and offer it. */
  constructor(
    private readonly clock: Clock,
    private readonly channel: Pick<UnitChannel, "sendSettings">,
    private readonly onDue: () => void,
  ) {}

  /** A request goes at once when it is new, and otherwise when its wait is over. */
  offer(pending: PendingSettings | null): void {
    this.stop();
    if (!pending) return;
    const repeated = isDeepStrictEqual(pending, this.last?.pending) ? this.last : undefined;
    if (!repeated || this.isDue()) {
      const waitMs = repeated ? Math.min(2 * repeated.waitMs, LONGEST_WAIT_MS) : FIRST_WAIT_MS;
      this.last = { pending, sentMs: this.clock.now(), waitMs };
      this.channel.sendSettings({ ...pending.values, version: pending.version });
    }
    this.timer = setInterval(() => this.isDue() && this.onDue(), READ_CLOCK_EVERY_MS);
  }

  onAnswer(version: number): void {
    if (version === this.last?.pending.version) this.stop();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  /** In both directions, since the clock may have been ahead when they were sent. */
  private isDue(): boolean {
    const { last, clock } = this;
    return !last || Math.abs(clock.now() - last.sentMs) >= last.waitMs;
  }
}
